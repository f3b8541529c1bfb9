import type { ReadingSet } from '@/domain/ielts/questionSet';

import { TRUE_FALSE_NOT_GIVEN_OPTIONS, TWO_WORDS } from '../questionConstants';

export const HOTEL_STAFF_HANDBOOK: ReadingSet = {
  id: 'reading-general-hotel-staff-handbook',
  track: 'general',
  title: 'Starting work at the Larchmont Hotel',
  topic: 'Section 2: Workplace documents',
  paragraphs: [
    {
      heading: 'Your first day',
      text: 'Please report to the staff entrance in Weaver Street at 8.45 am, where your supervisor will meet you. Bring your passport or other proof of your right to work, together with your bank details. The morning is spent on a tour of the building and a fire safety briefing. After lunch you will be introduced to your mentor, an experienced colleague from your own department who will work the same shifts as you for the first fortnight and answer any day-to-day questions.',
    },
    {
      heading: 'Probation',
      text: "All new employees complete a probationary period of three months. You will have an informal meeting with your supervisor after six weeks and a written review at the end. If you have not quite reached the required standard, the period may be extended once, by up to a month. During probation, either you or the hotel may end your employment with one week's notice. Afterwards, the notice period is four weeks.",
    },
    {
      heading: 'Uniform and appearance',
      text: 'We supply three sets of uniform, which are washed by the hotel laundry at no cost to you. Uniform must not be worn on the journey to or from work, so please allow time to change. You need to provide your own shoes, which should be black with non-slip soles. Your name badge must be visible whenever you are in a public area. For reasons of hygiene, kitchen staff may not wear watches or jewellery, apart from a plain wedding ring.',
    },
    {
      heading: 'Shifts',
      text: "Rotas are published on the staff app two weeks in advance. You may exchange a shift with a colleague who does the same job, as long as the duty manager approves the change at least forty-eight hours beforehand. Always record your arrival and departure by touching your pass on the reader, since your wages are calculated from these records. Anyone whose shift finishes after 11 pm is entitled to a taxi home at the hotel's expense; ask reception to order it.",
    },
    {
      heading: 'Sickness',
      text: 'If you are too ill to work, telephone the duty manager at least two hours before your shift is due to begin. Text messages and emails are not acceptable, as they may not be seen in time. For absences of more than seven days, we require a note from your doctor. Employees who handle food and have had a stomach upset must stay away until they have been free of symptoms for two full days, and will be paid as normal for this time.',
    },
    {
      heading: 'Tips and lost property',
      text: 'Tips left by guests, whether in cash or by card, are pooled and divided monthly among all staff below management level, in proportion to the hours they have worked. The hotel keeps no part of this money. Anything that a guest leaves behind should be handed to the housekeeping office before the end of your shift. Do not contact the guest yourself, as we have a duty to protect their privacy. Items that remain unclaimed after three months are given to charity.',
    },
    {
      heading: 'Benefits',
      text: 'One free meal is provided in the staff canteen during every shift of six hours or more. From your first day, you may use the hotel gym between 10 am and 4 pm on weekdays, although the swimming pool is reserved for guests. Once you have passed probation, you can also stay at any hotel in the group for half the standard rate, and apply for help with the cost of language courses.',
    },
  ],
  questions: [
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'First two weeks: the colleague who shares your shifts is called your ____',
      wordLimit: TWO_WORDS,
      answerKey: ['mentor'],
      explanation:
        'The supervisor meets you on arrival, but it is the mentor who works your shifts for a fortnight.',
      evidenceQuote:
        'your mentor, an experienced colleague from your own department who will work the same shifts as you for the first fortnight',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Clothing: the hotel does not supply ____',
      wordLimit: TWO_WORDS,
      answerKey: ['(black) shoes', 'your shoes', 'own shoes', 'non-slip shoes'],
      explanation: '"Provide your own" tells you that the hotel does not supply them.',
      evidenceQuote: 'You need to provide your own shoes',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Swapping shifts: get permission from the ____',
      wordLimit: TWO_WORDS,
      answerKey: ['duty manager'],
      explanation: '"Approves the change" is paraphrased as giving permission.',
      evidenceQuote: 'as long as the duty manager approves the change',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Late finishes: the hotel pays for a ____',
      wordLimit: TWO_WORDS,
      answerKey: ['taxi (home)'],
      explanation: '"At the hotel\'s expense" means that the hotel pays.',
      evidenceQuote: "entitled to a taxi home at the hotel's expense",
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Lost property: take it to the ____',
      wordLimit: TWO_WORDS,
      answerKey: ['housekeeping (office)'],
      explanation: 'Items must be handed in there before your shift ends.',
      evidenceQuote: 'should be handed to the housekeeping office',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Employees may travel to work in their uniform.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'Staff must change at the hotel.',
      evidenceQuote: 'Uniform must not be worn on the journey to or from work',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Staff who work more hours receive a larger share of the tips.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: '"In proportion to the hours" means that more hours bring a larger share.',
      evidenceQuote: 'in proportion to the hours they have worked',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The staff canteen offers a vegetarian dish every day.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'The handbook mentions free meals, but does not say what food is served.',
      evidenceQuote: 'One free meal is provided in the staff canteen',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO benefits are available to employees who are still on probation?',
      options: [
        { key: 'A', text: 'Use of the swimming pool' },
        { key: 'B', text: 'Cheaper hotel rooms' },
        { key: 'C', text: 'Free meals on longer shifts' },
        { key: 'D', text: 'Money towards language classes' },
        { key: 'E', text: 'Use of the gym at certain times' },
      ],
      answerKey: ['C', 'E'],
      explanations: [
        {
          explanation:
            'The meal comes with every shift of six hours or more. Only rooms and courses depend on passing probation.',
          evidenceQuote: 'during every shift of six hours or more',
        },
        {
          explanation:
            'The gym is open to staff "from your first day", but the pool is only for guests.',
          evidenceQuote:
            'From your first day, you may use the hotel gym between 10 am and 4 pm on weekdays',
        },
      ],
    },
  ],
};
