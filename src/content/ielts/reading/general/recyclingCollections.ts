import type { ReadingSet } from '@/domain/ielts/questionSet';

import { THREE_WORDS, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

export const RECYCLING_COLLECTIONS: ReadingSet = {
  id: 'reading-general-recycling-collections',
  track: 'general',
  title: 'Changes to your bin collections',
  topic: 'Section 1: Everyday notices',
  paragraphs: [
    {
      heading: 'What is changing',
      text: 'From Monday 3 March, Eastmere District Council is changing the way it collects household waste. General rubbish will be collected every three weeks instead of every two, and we are introducing a weekly collection of food waste. Most households will keep their present collection day. If yours is changing, you will receive a postcard in February. Flats with shared bins are not affected for the moment and will join the scheme in the autumn.',
    },
    {
      heading: 'Food waste',
      text: 'Every home will be given a small grey caddy for the kitchen and a larger one, with a locking handle, to put outside. Use them for all cooked and uncooked food, including bones and tea bags. Please do not pour in liquids such as milk or oil. You may line the caddy with newspaper or with compostable bags, which are available free from any library. The waste is taken to a local plant, where it is used to generate electricity.',
    },
    {
      heading: 'Recycling',
      text: 'Your blue bin will still be emptied fortnightly. It takes paper, cardboard, tins and plastic bottles, all of which should be clean and loose, not in bags. Glass must now go in the separate green box, because broken pieces spoil the paper. If our crew find the wrong items in your bin, they will leave it unemptied and attach a yellow tag explaining why. Batteries can start fires in our vehicles and must never be placed in any bin. Take them to a supermarket collection point instead.',
    },
    {
      heading: 'Garden waste',
      text: 'This is an optional service costing £48 a year. Subscribers receive a brown bin, which is emptied every two weeks except in December and January. We accept grass, leaves and small branches, but not soil or stones. You are welcome to share a subscription with a neighbour, provided that the bin is always left outside the same address. If you would rather make your own compost, we sell compost bins at a reduced price.',
    },
    {
      heading: 'On collection day',
      text: 'Put your bins at the edge of your property by 6.30 am, and no earlier than 6 pm the evening before. Lids must be fully closed, and extra sacks left beside the bin will not be taken. If we miss your bin, report it on our website within two working days and we will come back. Residents who cannot move their bins because of age or disability, and who have nobody at home to help, can apply for an assisted collection.',
    },
    {
      heading: 'Large items',
      text: 'We can take away furniture and electrical appliances for a charge of £25 for up to three items. Book at least five days ahead and leave the items outside, as our staff are not insured to enter your home. Mattresses must be kept dry. Alternatively, you can take large items to the recycling centre in Quarry Lane free of charge. Cars may arrive at any time during opening hours, but anyone driving a van needs a permit, which can be requested online.',
    },
    {
      heading: 'Need more space?',
      text: 'Households of six or more people, and those with two or more children in nappies, may ask for a larger rubbish bin. An adviser will visit first to check that you are already recycling as much as possible. Additional blue bins are supplied to anyone on request.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'General rubbish will be collected less often than before.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: 'Every three weeks is less often than every two.',
      evidenceQuote: 'General rubbish will be collected every three weeks instead of every two',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'All residents will get a postcard about their collection day.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'A postcard goes only to households whose day is changing, and most are not.',
      evidenceQuote: 'If yours is changing, you will receive a postcard in February.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The price of the garden waste service has gone up this year.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'The notice gives the current price but no earlier price.',
      evidenceQuote: 'This is an optional service costing £48 a year.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Two households may use the same brown bin.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: 'Sharing a subscription with a neighbour means sharing the bin.',
      evidenceQuote: 'You are welcome to share a subscription with a neighbour',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Council staff will carry old furniture out of your house.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'Staff cannot come inside, so you must put the items out yourself.',
      evidenceQuote: 'leave the items outside, as our staff are not insured to enter your home',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'Where can residents get free bags for food waste?',
      wordLimit: THREE_WORDS,
      answerKey: ['(any) library', 'a library', 'the library', 'from any library'],
      explanation:
        'The compostable bags are free at libraries. Supermarkets are mentioned only for batteries.',
      evidenceQuote: 'compostable bags, which are available free from any library',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'Which container should be used for glass jars?',
      wordLimit: THREE_WORDS,
      answerKey: ['(the) green box', '(a) green box', 'separate green box'],
      explanation: 'Glass no longer goes in the blue bin.',
      evidenceQuote: 'Glass must now go in the separate green box',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What will be left on a recycling bin that contains unsuitable things?',
      wordLimit: THREE_WORDS,
      answerKey: ['(a) (yellow) tag'],
      explanation: '"Unsuitable things" paraphrases "the wrong items".',
      evidenceQuote: 'attach a yellow tag explaining why',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What can people request if they are physically unable to put their bins out?',
      wordLimit: THREE_WORDS,
      answerKey: ['(an) assisted collection'],
      explanation: 'This service is for people who cannot move bins because of age or disability.',
      evidenceQuote: 'can apply for an assisted collection',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What must van drivers have in order to use the recycling centre?',
      wordLimit: THREE_WORDS,
      answerKey: ['(a) permit'],
      explanation: 'Cars can simply arrive, but vans need a permit.',
      evidenceQuote: 'anyone driving a van needs a permit',
    },
  ],
};
