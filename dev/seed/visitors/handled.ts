import type { SeedVisitor } from '../types';

/** Open conversations that a member has handled. */
export const HANDLED_VISITORS: SeedVisitor[] = [
  {
    name: 'Grace Liu',
    email: 'grace@northlight-studio.example',
    city: 'Seattle',
    country: 'United States',
    device: 'mac',
    referrer: 'https://search.example/',
    conversations: [
      {
        minutesAgo: 38,
        paths: ['/', '/plants', '/plants/snake-plant', '/plants/monstera'],
        steps: [
          {
            visitor:
              'Hi! We’re fitting out a new office and need about 40 plants. Do you offer trade prices?',
          },
          {
            ai: 'We do. A teammate will put a quote together for you. [[handoff]] Trade enquiry for about 40 office plants',
          },
          {
            by: 'Ana',
            reply: 'Hi Grace, congratulations on the new office! How much daylight does it get?',
          },
          { visitor: 'Big north-facing windows on one side, and two meeting rooms with none' },
          { by: 'Ana', tag: 'trade' },
          { by: 'Ana', tag: 'vip' },
          {
            by: 'Ana',
            note: '@Ben Okafor do we have 25 large snake plants for the end of the month?',
          },
          { by: 'Ben', note: '@Ana Reyes 18 in stock, and 30 more arrive on the 20th.' },
          {
            by: 'Ana',
            reply:
              'Snake plants for the meeting rooms, then, and monsteras by the windows. I’ll email you a quote with 15% off this afternoon.',
          },
          { visitor: 'Wonderful. Could you include pots as a separate line?' },
        ],
      },
    ],
  },
  {
    name: 'Samuel Adeyemi',
    email: 'sam.adeyemi@mail.example',
    city: 'Atlanta',
    country: 'United States',
    device: 'android',
    conversations: [
      {
        minutesAgo: 17,
        paths: ['/plants/monstera', '/delivery'],
        steps: [
          { visitor: 'My monstera arrived with two snapped stems 😞' },
          { visitor: 'Order 4402' },
          {
            ai: 'I’m sorry it arrived like that. A teammate will sort out a replacement. [[handoff]] Order 4402 arrived damaged',
          },
          {
            by: 'Ben',
            reply:
              'Hi Samuel, that’s not how it should arrive. Would you like a replacement or a refund?',
          },
          { by: 'Ben', tag: 'damaged' },
          { visitor: 'A replacement please. Do I need to send this one back?' },
          {
            by: 'Ben',
            reply: 'No, keep it. Put the snapped stems in water and they should root in a month.',
          },
          {
            by: 'Ben',
            reply:
              'The new one leaves us tomorrow. You can follow it at https://carrier.example/track/FF4402R.',
          },
          { visitor: 'Two plants for the price of one, thank you!' },
        ],
      },
    ],
  },
  {
    name: 'Priya Nair',
    email: 'priya.n@mail.example',
    city: 'Toronto',
    country: 'Canada',
    device: 'iphone',
    conversations: [
      {
        minutesAgo: 55,
        paths: ['/', '/delivery'],
        steps: [
          { visitor: 'I returned a pot two weeks ago and still have no refund. Order 4288.' },
          {
            ai: 'That’s longer than our five working days. I’m passing this to a teammate. [[handoff]] The refund for order 4288 is overdue',
          },
          {
            by: 'Chloe',
            reply:
              'Sorry for the wait, Priya. I can see the pot came back, so I’m finding out what happened.',
          },
          { by: 'Chloe', tag: 'refund' },
          {
            by: 'Chloe',
            note: '@Ana Reyes the return was scanned but the refund was never issued. It needs an admin.',
          },
          { by: 'Chloe', assign: 'Ana' },
        ],
      },
    ],
  },
  {
    name: 'Lucía Fernández',
    email: 'lucia.f@correo.example',
    city: 'Valencia',
    country: 'Spain',
    device: 'android',
    conversations: [
      {
        minutesAgo: 95,
        paths: ['/plants/lavender', '/care'],
        steps: [
          { visitor: 'Hola, mi lavanda se está poniendo gris por abajo. ¿Qué hago?' },
          {
            ai: 'Suele ser por exceso de riego. Deja que la tierra se seque del todo y ponla a pleno sol.',
          },
          { visitor: 'La maceta no tiene agujero, ¿importa?' },
          {
            by: 'Chloe',
            reply:
              'Sí, mucho. Cámbiala a una maceta con drenaje y mezcla un poco de arena con la tierra.',
          },
          { by: 'Chloe', tag: 'plant care' },
        ],
      },
    ],
  },
  {
    name: 'Owen Gallagher',
    email: 'owen.g@mail.example',
    city: 'Boston',
    country: 'United States',
    device: 'windows',
    referrer: 'https://balcony-gardener.example/best-plant-shops',
    conversations: [
      {
        minutesAgo: 190,
        paths: ['/plants/olive-tree', '/delivery'],
        steps: [
          { visitor: 'Can you hold my olive tree until the 20th? I’m away until then.' },
          {
            ai: 'A teammate can change the dispatch date for you. [[handoff]] The visitor wants to delay a delivery',
          },
          { by: 'Ben', reply: 'Done, Owen. It now leaves us on the 19th.' },
          { by: 'Ben', tag: 'shipping' },
          { by: 'Ben', action: 'returnToAi' },
          { visitor: 'Thanks. Can it live outside in winter?' },
          {
            ai: 'Olive trees cope with a light frost, but a Boston winter is too cold. Keep it somewhere cool and bright until April.',
          },
        ],
      },
    ],
  },
  {
    name: 'ليلى منصور',
    city: 'Amman',
    country: 'Jordan',
    device: 'iphone',
    conversations: [
      {
        minutesAgo: 320,
        paths: ['/', '/delivery'],
        steps: [
          { visitor: 'مرحبًا، أين طلبي رقم FF-4391؟' },
          {
            ai: 'أهلًا بكِ. سأحوّلكِ إلى أحد زملائي للتحقق من الشحنة. [[handoff]] Asks in Arabic where order FF-4391 is',
          },
          { by: 'Ben', reply: 'طلبكِ في الجمارك، ومن المتوقع أن يصل خلال يومين.' },
          { by: 'Ben', tag: 'shipping' },
          { visitor: 'Thank you! English is fine too.' },
          { by: 'Ben', reply: 'Great. I’ll write again as soon as it clears customs.' },
        ],
      },
    ],
  },
  {
    name: 'Hannah Brooks',
    email: 'hannah.brooks@mail.example',
    city: 'Denver',
    country: 'United States',
    device: 'mac',
    conversations: [
      {
        minutesAgo: 72,
        paths: ['/plants/money-plant', '/care'],
        steps: [
          { visitor: 'There are tiny flies around my money plant' },
          {
            ai: 'Those are fungus gnats. Let the soil dry out between waterings and they usually go within two weeks.',
          },
          { by: 'Chloe', tag: 'plant care' },
          { by: 'Chloe', action: 'resolve' },
          { visitor: 'One more thing: are the sticky traps safe around a cat?' },
          {
            ai: 'They aren’t toxic, but they do stick to fur. Push them low into the pot, out of reach.',
          },
        ],
      },
    ],
  },
  {
    name: 'Marcus Bell',
    email: 'marcus@thecopperkettle.example',
    city: 'Chicago',
    country: 'United States',
    device: 'iphone',
    conversations: [
      {
        minutesAgo: 1510,
        paths: ['/plants', '/plants/boston-fern'],
        steps: [
          {
            visitor:
              'I’d like twelve hanging ferns for my café. Can you deliver before we open at 7?',
          },
          {
            ai: 'A teammate will check early delivery for you. [[handoff]] A café wants twelve ferns delivered before 7 am',
          },
          {
            by: 'Ana',
            reply:
              'Hi Marcus, we can. Dara plans our van routes and will confirm the day with you.',
          },
          { by: 'Ana', tag: 'trade' },
          { by: 'Ana', tag: 'shipping' },
          { by: 'Ana', tag: 'vip' },
          { by: 'Ana', assign: 'Dara' },
          {
            by: 'Ana',
            note: '@Dara Singh any weekday suits him. The loading door is in the alley.',
          },
        ],
      },
    ],
  },
];
