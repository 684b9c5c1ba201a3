import type { SeedVisitor } from '../types';

/** Open conversations that wait for a member. */
export const ESCALATED_VISITORS: SeedVisitor[] = [
  {
    name: 'Mara Olsen',
    email: 'mara.olsen@mail.example',
    city: 'Minneapolis',
    country: 'United States',
    device: 'iphone',
    referrer: 'https://search.example/',
    conversations: [
      {
        minutesAgo: 27400,
        paths: ['/', '/plants/boston-fern'],
        steps: [
          { visitor: 'Would a Boston fern be happy in a bathroom with a small window?' },
          { ai: 'Very happy. Ferns love the humidity, and a small window gives enough light.' },
          { visitor: 'Perfect, ordering one now' },
          { ai: 'Lovely. Keep its soil lightly moist and it will do well.' },
          { by: 'Chloe', action: 'resolve' },
        ],
      },
      {
        minutesAgo: 4,
        paths: ['/', '/delivery'],
        steps: [
          { visitor: 'Where is order 4417? It was due on Tuesday' },
          {
            ai: 'Your dispatch email has a tracking link with the latest scan. Does it show any movement?',
          },
          {
            visitor:
              'It has said “in transit” for four days. It’s well below freezing here and I’m worried about the plant',
          },
          {
            ai: 'That’s too long for a plant in the cold. I’m bringing in a teammate who can contact the carrier. [[handoff]] Order 4417 is stuck in transit in freezing weather',
          },
        ],
      },
    ],
  },
  {
    name: 'Jonas Weber',
    email: 'j.weber@post.example',
    city: 'Hamburg',
    country: 'Germany',
    device: 'windows',
    conversations: [
      {
        minutesAgo: 11,
        paths: ['/plants', '/plants/olive-tree'],
        steps: [
          { visitor: 'I think I was charged twice for the olive tree. Can you check?' },
          { event: 'aiFailure' },
        ],
      },
    ],
  },
  {
    city: 'Austin',
    country: 'United States',
    device: 'android',
    conversations: [
      {
        minutesAgo: 2,
        paths: ['/plants/monstera', '/delivery'],
        steps: [
          { visitor: 'can i change the address on an order i placed an hour ago' },
          {
            ai: 'Orders can be changed until they’re packed. A teammate has to make the change, so tap “Talk to a person” and have your order number ready.',
          },
          { event: 'askForHuman' },
        ],
      },
    ],
  },
];
