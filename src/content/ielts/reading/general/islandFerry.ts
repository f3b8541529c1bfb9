import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TWO_WORDS_OR_NUMBER } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'Saver ticket' },
  { key: 'B', text: 'Flexible ticket' },
  { key: 'C', text: 'Explorer ticket' },
  { key: 'D', text: 'Regular traveller card' },
];

export const ISLAND_FERRY: ReadingSet = {
  id: 'reading-general-island-ferry',
  track: 'general',
  title: 'Travelling to Skerra Island',
  topic: 'Section 1: Everyday notices',
  paragraphs: [
    {
      heading: 'Sailings',
      text: 'Ferries leave Port Callan for Skerra at 8 am, 11 am, 2 pm and 5 pm every day from April to October. In winter, only the first and last of these sailings operate. The crossing takes fifty minutes. Foot passengers must check in at least fifteen minutes before departure, and drivers at least forty. If you arrive later than this, your space may be given to someone on the waiting list, even if the ship is still in the harbour.',
    },
    {
      heading: 'Saver ticket',
      text: 'Our lowest fare, at £12 return, is sold only on our website and must be bought at least seven days in advance. It is valid solely on the sailings that you select when booking, and cannot be changed or refunded if your plans alter. Numbers are limited, so book early for weekends and school holidays. There is no need to print anything: just show the code on your phone.',
    },
    {
      heading: 'Flexible ticket',
      text: 'For £20 return, you can travel out on any sailing and come back whenever you like within one month. If you do not use the ticket at all, we will return the full price on request. Holders may also use the quiet lounge on the upper deck, where hot drinks are served free of charge. Buy online or at the harbour office.',
    },
    {
      heading: 'Explorer ticket',
      text: "This £27 ticket is designed for day visitors. It includes the return crossing, unlimited travel on the island's buses and admission to Skerra Castle. Both crossings must be made on the same date. It is available from April to October only, as the castle is closed for the rest of the year. Ask for your free walking map when you board.",
    },
    {
      heading: 'Regular traveller card',
      text: 'If you cross frequently for work or study, £150 buys twenty single journeys, to be used within six months. The card carries your photograph and may not be lent to anyone else, including members of your family. When a sailing is busy, card holders are invited to board ahead of other passengers. Apply in person at the harbour office.',
    },
    {
      heading: 'Vehicles, bicycles and pets',
      text: "Roads on Skerra are narrow, and we encourage visitors to leave their cars in the long-stay car park in Mill Street, five minutes' walk from the terminal. If you do take a vehicle, it must be booked in advance, and you may not remain in it during the crossing. Bicycles are carried free. Dogs are welcome on the outside decks and in the main lounge if kept on a lead, but only assistance dogs may enter the café.",
    },
    {
      heading: 'Bad weather',
      text: 'Strong winds occasionally force us to cancel sailings. The captain makes a decision two hours before departure, and we immediately send a text message to everyone who has booked. Whatever type of ticket you hold, you may then choose between a later sailing and a full refund. We regret that we cannot pay for accommodation if you are unable to leave the island, and we therefore recommend that you take out travel insurance.',
    },
    {
      heading: 'Accessibility',
      text: 'A lift connects all decks. At very low tide the ramp to the ship can be steep, so wheelchair users are asked to contact us the day before travelling, and we will advise on the most suitable sailing.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It covers entry to a tourist attraction.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation: '"Admission to Skerra Castle" is entry to an attraction.',
      evidenceQuote: "unlimited travel on the island's buses and admission to Skerra Castle",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It can only be bought online.',
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation:
        'The Saver is sold only on the website. The Flexible ticket is also sold at the harbour.',
      evidenceQuote: 'is sold only on our website',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It sometimes allows you to get on the ship first.',
      options: FEATURE_OPTIONS,
      answerKey: 'D',
      explanation: 'To "board ahead of other passengers" is to get on first.',
      evidenceQuote: 'card holders are invited to board ahead of other passengers',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It includes refreshments.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation: 'Free hot drinks are served in the quiet lounge.',
      evidenceQuote:
        'Holders may also use the quiet lounge on the upper deck, where hot drinks are served free of charge.',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It is not offered in winter.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation: 'It is sold only in the months when the castle is open.',
      evidenceQuote: 'It is available from April to October only',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO things does the company do when a sailing is cancelled?',
      options: [
        { key: 'A', text: 'It pays for a hotel room.' },
        { key: 'B', text: 'It contacts passengers who have reservations.' },
        { key: 'C', text: 'It provides a free meal.' },
        { key: 'D', text: 'It offers passengers their money back.' },
        { key: 'E', text: "It arranges a place on another company's boat." },
      ],
      answerKey: ['B', 'D'],
      explanations: [
        {
          explanation: 'Everyone who has booked receives a text message.',
          evidenceQuote: 'we immediately send a text message to everyone who has booked',
        },
        {
          explanation: 'Any ticket, even a Saver, can be refunded when the company cancels.',
          evidenceQuote: 'you may then choose between a later sailing and a full refund',
        },
      ],
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt:
        'People taking a car must check in no less than ____ minutes before the ferry leaves.',
      wordLimit: TWO_WORDS_OR_NUMBER,
      answerKey: ['forty', '40'],
      explanation: 'Fifteen minutes applies to foot passengers. Drivers need forty.',
      evidenceQuote:
        'Foot passengers must check in at least fifteen minutes before departure, and drivers at least forty.',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Ordinary pet dogs are not allowed in the ____.',
      wordLimit: TWO_WORDS_OR_NUMBER,
      answerKey: ['café', 'cafe'],
      explanation: 'Only assistance dogs may go into the café, so pets may not.',
      evidenceQuote: 'only assistance dogs may enter the café',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Wheelchair users may find the ____ difficult when the sea level is low.',
      wordLimit: TWO_WORDS_OR_NUMBER,
      answerKey: ['(steep) ramp'],
      explanation: '"At very low tide" is paraphrased as "when the sea level is low".',
      evidenceQuote: 'At very low tide the ramp to the ship can be steep',
    },
  ],
};
