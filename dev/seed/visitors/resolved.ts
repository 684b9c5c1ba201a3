import type { SeedVisitor } from '../types';

/** Conversations that a member has resolved. */
export const RESOLVED_VISITORS: SeedVisitor[] = [
  {
    name: 'Isabel Moreau',
    email: 'isabel.moreau@mail.example',
    city: 'Montréal',
    country: 'Canada',
    device: 'mac',
    conversations: [
      {
        minutesAgo: 150,
        paths: ['/plants/olive-tree', '/delivery'],
        steps: [
          { visitor: 'The terracotta pot in order 4375 arrived cracked.' },
          {
            ai: 'I’m sorry about that. A teammate will put it right. [[handoff]] A pot in order 4375 arrived cracked',
          },
          {
            by: 'Ben',
            reply:
              'Sorry, Isabel. I’ve refunded the pot, and you’ll see the money within five working days.',
          },
          { by: 'Ben', tag: 'damaged' },
          { by: 'Ben', tag: 'refund' },
          { visitor: 'That was quick, merci !' },
          { by: 'Ben', action: 'resolve' },
        ],
      },
    ],
  },
  {
    name: 'Derek Holt',
    email: 'dholt@mail.example',
    city: 'Phoenix',
    country: 'United States',
    device: 'windows',
    conversations: [
      {
        minutesAgo: 1380,
        paths: ['/', '/plants'],
        steps: [
          { visitor: 'The code WELCOME10 isn’t working' },
          {
            ai: 'That code applies to a first order only. Have you ordered with this email address before?',
          },
          { visitor: 'Once, about three years ago' },
          {
            by: 'Chloe',
            reply:
              'Three years is long enough to count as new. Try BACKAGAIN for the same 10% off.',
          },
          { visitor: 'Worked. Thanks Chloe' },
          { by: 'Chloe', action: 'resolve' },
        ],
      },
    ],
  },
  {
    name: 'Aisha Rahman',
    city: 'Houston',
    country: 'United States',
    device: 'iphone',
    referrer: 'https://search.example/',
    conversations: [
      {
        minutesAgo: 2900,
        paths: ['/plants/monstera', '/care'],
        steps: [
          { visitor: 'Why doesn’t my monstera have holes in its leaves?' },
          {
            ai: 'Young plants start with whole leaves. The splits come at two or three years old, sooner in bright, indirect light.',
          },
          { visitor: 'So I just need to wait 😅' },
          { ai: 'Exactly. A moss pole helps too.' },
          { by: 'Ana', tag: 'plant care' },
          { by: 'Ana', action: 'resolve' },
        ],
      },
    ],
  },
  {
    name: 'João Almeida',
    email: 'joao.almeida@correio.example',
    city: 'Porto',
    country: 'Portugal',
    device: 'android',
    conversations: [
      {
        minutesAgo: 5800,
        paths: ['/delivery'],
        steps: [
          { visitor: 'Boa tarde, fazem entregas em Portugal?' },
          {
            ai: 'Vou confirmar com um colega. [[handoff]] Asks in Portuguese about delivery to Portugal',
          },
          {
            by: 'Tomás',
            reply:
              'Boa tarde, João! Enviamos vasos e sementes para Portugal, mas plantas vivas ainda não.',
          },
          { visitor: 'Entendido, obrigado.' },
          { by: 'Tomás', tag: 'shipping' },
          { by: 'Tomás', action: 'resolve' },
        ],
      },
    ],
  },
  {
    name: 'Ruth Abernathy-Castellanos',
    email: 'ruth.abernathy.castellanos@mail.example',
    city: 'Savannah',
    country: 'United States',
    device: 'mac',
    referrer: 'https://balcony-gardener.example/best-plant-shops',
    conversations: [
      {
        minutesAgo: 13100,
        paths: ['/', '/plants/lavender'],
        steps: [
          {
            visitor:
              'Good morning. My daughter is getting married in June, and I would like a small pot of lavender at each of the 80 places as a favor. Could you grow them so that they are in flower that weekend, and how far ahead should I order?',
          },
          {
            ai: 'What a lovely idea. A teammate will plan this with you. [[handoff]] 80 lavender pots for a June wedding',
          },
          {
            by: 'Ana',
            reply:
              'Congratulations, Ruth! June is exactly when it flowers. Order by March 1, and we’ll grow ten spare plants at no charge.',
          },
          { by: 'Ana', tag: 'vip' },
          { by: 'Ana', note: 'Reserved bench 6 for 90 pots.' },
          { visitor: 'I have just placed the order. Thank you so much.' },
          { by: 'Ana', action: 'resolve' },
        ],
      },
    ],
  },
];
