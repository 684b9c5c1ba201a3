interface Topic {
  /** Completes "The visitor asked about …". */
  subject: string;
  pattern: RegExp;
  answer: string;
}

/** The first match wins, so specific topics come before general ones. */
const TOPICS: Topic[] = [
  {
    subject: 'a damaged delivery',
    pattern: /\b(damaged?|broken?|cracked|snapped|crushed|dead)\b/i,
    answer:
      'I’m sorry it arrived like that. Everything we send is covered for 30 days, so we’ll replace it free of charge. What’s your order number?',
  },
  {
    subject: 'a return or refund',
    pattern: /\b(return|refund|exchange|money back)/i,
    answer:
      'Returns are free for 30 days. Refunds go back to your original payment method within five working days of the parcel reaching us.',
  },
  {
    subject: 'an order',
    pattern: /\b(my order|order #?\d+|tracking|track|parcel|package)\b/i,
    answer:
      'Orders leave our nursery within one working day, and your dispatch email has a tracking link. If it hasn’t moved for two days, I can bring in a teammate.',
  },
  {
    subject: 'delivery',
    pattern: /\b(ship|deliver|postage|arrive)/i,
    answer:
      'Standard delivery takes two to four working days and is free over $60. Plants travel upright in insulated, plastic-free boxes.',
  },
  {
    subject: 'plants that are safe for pets',
    pattern: /\b(pets?|cats?|dogs?|kittens?|pupp(y|ies)|toxic|poisonous)\b/i,
    answer:
      'The Boston fern and the money plant are both safe around cats and dogs. Keep monsteras and snake plants out of their reach.',
  },
  {
    subject: 'a plant that looks unwell',
    pattern: /\b(yellow|brown|droop|wilt|crisp|dying|gnats?|pests?)/i,
    answer:
      'Yellow leaves usually mean too much water, and brown tips mean dry air. Let the top inch of soil dry out, and move the plant away from radiators.',
  },
  {
    subject: 'watering',
    pattern: /\b(water|mist)/i,
    answer:
      'Water when the top inch of soil feels dry: about weekly in summer and every two weeks in winter. Ferns are the exception and like to stay lightly moist.',
  },
  {
    subject: 'light',
    pattern: /\b(light|sun|shade|dark|window)/i,
    answer:
      'For a dim room, choose a snake plant or a ZZ plant. Monsteras and ferns prefer bright light that doesn’t fall on them directly.',
  },
  {
    subject: 'pots',
    pattern: /\b(pots?|planters?|repot\w*|drainage)\b/i,
    answer:
      'Choose a pot about one inch wider than the current one, with a drainage hole. Spring is the best time to repot.',
  },
  {
    subject: 'a gift',
    pattern: /\b(gift|present|birthday)/i,
    answer:
      'We can add a handwritten card and leave the price out of the box. Just tick “This is a gift” at checkout.',
  },
  {
    subject: 'prices and discounts',
    pattern: /\b(discount|coupon|promo|sale|price|cost|how much)/i,
    answer:
      'Each product page shows the current price. Newsletter subscribers get 10% off their first order.',
  },
  {
    subject: 'opening hours',
    pattern: /\b(open|hours|visit|collect|pick ?up)/i,
    answer:
      'Our nursery is open Tuesday to Sunday, 9 am to 5 pm. Online orders are ready to collect after two hours.',
  },
  {
    subject: 'which plant to choose',
    pattern: /\b(recommend|suggest|beginner|easy|easiest|which plant)/i,
    answer:
      'A snake plant is the most forgiving one we sell. It copes with low light and only needs water every two or three weeks.',
  },
];

export function findTopic(text: string): Topic | undefined {
  return TOPICS.find((topic) => topic.pattern.test(text));
}

export function getAnswer(question: string): string {
  const topic = findTopic(question);
  if (topic) return topic.answer;
  if (/\b(thanks|thank you|cheers)\b/i.test(question)) return 'You’re welcome. Happy growing!';
  return 'Thanks for writing to Fern & Field. I can help with plant care, orders, delivery and returns. Could you tell me a little more?';
}
