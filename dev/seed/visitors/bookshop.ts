import type { SeedVisitor } from '../types';

/** Conversations of the second workspace, which start in human mode. */
export const BOOKSHOP_VISITORS: SeedVisitor[] = [
  {
    name: 'Felix Amari',
    email: 'felix.amari@mail.example',
    city: 'Halifax',
    country: 'Canada',
    device: 'iphone',
    conversations: [
      {
        minutesAgo: 9,
        paths: [],
        steps: [{ visitor: 'Do you buy second-hand sea charts? I have a box of about thirty.' }],
      },
    ],
  },
  {
    name: 'Nora Quinn',
    city: 'Galway',
    country: 'Ireland',
    device: 'mac',
    conversations: [
      {
        minutesAgo: 240,
        paths: [],
        steps: [
          { visitor: 'Are there seats left for Thursday’s poetry evening?' },
          { by: 'Dara', reply: 'There are six. Shall I put your name down?' },
          { visitor: 'Two, please.' },
          { by: 'Dara', reply: 'Done. Doors open at half past six.' },
        ],
      },
    ],
  },
];
