export type Species = 'fern' | 'monstera' | 'snake' | 'olive' | 'lavender' | 'pilea';

export interface Product {
  slug: string;
  name: string;
  botanicalName: string;
  price: string;
  description: string;
  light: string;
  water: string;
  species: Species;
  potColor: string;
  backgroundColor: string;
}

export const PRODUCTS: Product[] = [
  {
    slug: 'boston-fern',
    name: 'Boston fern',
    botanicalName: 'Nephrolepis exaltata',
    price: '$24',
    description:
      'A fountain of soft fronds that loves a steamy bathroom. Safe around cats and dogs.',
    light: 'Bright shade',
    water: 'Twice a week',
    species: 'fern',
    potColor: '#c4673f',
    backgroundColor: '#e3ead7',
  },
  {
    slug: 'monstera',
    name: 'Monstera',
    botanicalName: 'Monstera deliciosa',
    price: '$42',
    description:
      'Big glossy leaves that split as they grow up. Give it a corner and it will fill it.',
    light: 'Bright, indirect',
    water: 'Once a week',
    species: 'monstera',
    potColor: '#fbf6ec',
    backgroundColor: '#f3d9c4',
  },
  {
    slug: 'snake-plant',
    name: 'Snake plant',
    botanicalName: 'Dracaena trifasciata',
    price: '$28',
    description:
      'Upright, striped and very hard to upset. The one for dim hallways and long holidays.',
    light: 'Low to bright',
    water: 'Every three weeks',
    species: 'snake',
    potColor: '#33413c',
    backgroundColor: '#efe5bf',
  },
  {
    slug: 'olive-tree',
    name: 'Olive tree',
    botanicalName: 'Olea europaea',
    price: '$68',
    description:
      'Silver leaves on a slender trunk, for the sunniest window or a sheltered doorstep.',
    light: 'Full sun',
    water: 'When the soil is dry',
    species: 'olive',
    potColor: '#c4673f',
    backgroundColor: '#dce6e6',
  },
  {
    slug: 'lavender',
    name: 'English lavender',
    botanicalName: 'Lavandula angustifolia',
    price: '$14',
    description: 'Scented all summer and busy with bees. Trim it after flowering to keep it neat.',
    light: 'Full sun',
    water: 'Sparingly',
    species: 'lavender',
    potColor: '#fbf6ec',
    backgroundColor: '#e6dfee',
  },
  {
    slug: 'money-plant',
    name: 'Money plant',
    botanicalName: 'Pilea peperomioides',
    price: '$18',
    description: 'Coin-round leaves, and a steady supply of small offshoots to pass on to friends.',
    light: 'Bright, indirect',
    water: 'Once a week',
    species: 'pilea',
    potColor: '#d9a441',
    backgroundColor: '#f1dcd8',
  },
];
