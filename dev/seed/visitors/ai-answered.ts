import type { SeedVisitor } from '../types';

/** New conversations that only the AI has answered. */
export const AI_ANSWERED_VISITORS: SeedVisitor[] = [
  {
    city: 'Portland',
    country: 'United States',
    device: 'iphone',
    referrer: 'https://search.example/',
    conversations: [
      {
        minutesAgo: 7,
        paths: ['/', '/plants'],
        steps: [
          { visitor: 'Which of your plants are safe for cats?' },
          {
            ai: 'The Boston fern and the money plant are both safe for cats. Keep monsteras and snake plants out of their reach.',
          },
        ],
      },
    ],
  },
  {
    name: 'Theo Lindqvist',
    city: 'Malmö',
    country: 'Sweden',
    device: 'mac',
    referrer: 'https://balcony-gardener.example/best-plant-shops',
    conversations: [
      {
        minutesAgo: 24,
        paths: ['/plants/snake-plant', '/care'],
        steps: [
          { visitor: 'I have killed every plant I ever owned. What do you recommend?' },
          {
            ai: 'A snake plant. It copes with low light and only needs water every two or three weeks.',
          },
          { visitor: 'And if I forget for a month?' },
          { ai: 'It will be fine. Too much water is the only real way to harm it.' },
        ],
      },
    ],
  },
  {
    name: '佐藤 美咲',
    city: 'Kyoto',
    country: 'Japan',
    device: 'iphone',
    conversations: [
      {
        minutesAgo: 47,
        paths: ['/plants/monstera'],
        steps: [
          { visitor: 'モンステラの水やりは冬だとどのくらいの頻度ですか？' },
          { ai: '冬は2週間に1回が目安です。土の表面が乾いてから、たっぷりあげてください。' },
        ],
      },
    ],
  },
  {
    email: 'd.kowalski@mail.example',
    city: 'Pittsburgh',
    country: 'United States',
    device: 'windows',
    conversations: [
      {
        minutesAgo: 130,
        paths: ['/plants/lavender', '/delivery'],
        steps: [
          { visitor: 'Can I add a gift note? It’s for my mom’s birthday 🎂' },
          {
            ai: 'Yes. Tick “This is a gift” at checkout, and we’ll add a handwritten card and leave out the price.',
          },
        ],
      },
    ],
  },
  {
    name: '王磊',
    city: 'Vancouver',
    country: 'Canada',
    device: 'android',
    conversations: [
      {
        minutesAgo: 260,
        paths: ['/', '/plants/money-plant'],
        steps: [
          { visitor: '你好，镜面草需要很多阳光吗？' },
          { ai: '不需要直射阳光，明亮的散射光就够了。每周转一下花盆，它会长得更匀称。' },
        ],
      },
    ],
  },
  {
    city: 'Sacramento',
    country: 'United States',
    device: 'android',
    referrer: 'https://search.example/',
    conversations: [
      {
        minutesAgo: 610,
        paths: ['/'],
        steps: [
          { visitor: 'are you open on mondays' },
          { ai: 'The nursery is closed on Mondays. We’re open Tuesday to Sunday, 9 am to 5 pm.' },
        ],
      },
    ],
  },
  {
    name: 'Олена Коваль',
    city: 'Lviv',
    country: 'Ukraine',
    device: 'windows',
    conversations: [
      {
        minutesAgo: 1720,
        paths: ['/plants/boston-fern', '/care'],
        steps: [
          { visitor: 'Добрий день! Чому в папороті сохнуть кінчики листя?' },
          {
            ai: 'Найчастіше через сухе повітря. Відсуньте її від батареї та стежте, щоб ґрунт залишався вологим.',
          },
        ],
      },
    ],
  },
];
