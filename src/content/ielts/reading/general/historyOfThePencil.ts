import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const HEADING_OPTIONS: ChoiceOption[] = [
  { key: 'i', text: 'A shortage leads to a better product' },
  { key: 'ii', text: 'Why it is still in demand' },
  { key: 'iii', text: 'An accidental find' },
  { key: 'iv', text: 'Health risks for miners' },
  { key: 'v', text: 'Ways of correcting mistakes' },
  { key: 'vi', text: 'Protecting a valuable resource' },
  { key: 'vii', text: 'The pencil in the classroom' },
  { key: 'viii', text: 'Making it practical to hold' },
];

export const HISTORY_OF_THE_PENCIL: ReadingSet = {
  id: 'reading-general-history-of-the-pencil',
  track: 'general',
  title: 'The story of the pencil',
  topic: 'Section 3: General interest',
  paragraphs: [
    {
      text: "Some time in the sixteenth century, people in Borrowdale, a valley in the north-west of England, came across a strange black substance in the ground. According to local tradition, it was exposed when a storm blew down a tree. It was shiny, slightly greasy and left a dark mark on whatever it touched, and shepherds were soon using it to identify their sheep. Because it resembled lead, it became known as black lead, and we still speak of the 'lead' in a pencil today. In fact, it was graphite, a form of carbon, and the Borrowdale deposit was so pure and solid that it could simply be sawn into sticks.",
    },
    {
      text: 'Artists across Europe were delighted with the new material, but the government had another use for it: lining the moulds in which cannonballs were made. Its price rose so high that the mine was placed under armed guard, and workers were searched before they went home. At times the owners dug out enough to last several years and then closed the mine, in order to keep the supply low. None of this prevented a lively illegal trade, and in the middle of the eighteenth century Parliament passed a law that made stealing graphite a serious crime.',
    },
    {
      text: "Raw graphite breaks easily and dirties the fingers, so early users wrapped the sticks in string, which could be unwound as the point wore down. Later, carpenters began to glue them inside pieces of wood. The method used in factories today is not very different. Grooves are cut in a thin, flat board, a lead is laid in each, and a second board is glued on top, after which the 'sandwich' is cut into individual pencils. Cedar has long been the preferred timber, as it can be sharpened without splitting. Most pencils are given six sides, a shape that wastes less wood than a round one and stops them rolling off the desk.",
    },
    {
      text: 'The greatest advance came about because of a war. In the 1790s, France was fighting Britain and could no longer obtain English graphite. An engineer named Nicolas-Jacques Conté was asked to find an alternative. He ground low-quality graphite to a powder, mixed it with clay and water, and baked thin rods of the paste in a kiln. The result was more than a substitute. By altering the proportions, manufacturers could for the first time control exactly how a pencil behaved: the more clay it contained, the harder the point and the paler the line. The range of grades found in any art shop is based on this discovery.',
    },
    {
      text: "One of the pencil's chief attractions is that its marks can be removed. For two centuries, people did this with lumps of bread, until it was noticed in about 1770 that a substance from South American trees worked better. It was named 'rubber' after the action of rubbing out. In 1858, an American obtained a patent for a pencil with an eraser in the end, and later sold the rights for a fortune. The buyer was less fortunate. The country's highest court eventually ruled that joining two existing objects together did not amount to an invention, leaving anyone free to copy the idea.",
    },
    {
      text: 'The end of the pencil has been predicted many times, following the arrival of the typewriter, the ballpoint pen and the computer. Nevertheless, billions are still made each year. A pencil needs no battery, cannot leak and does not dry out if it is forgotten in a drawer. Divers write with pencils on plastic boards, and scientists in polar regions depend on them in temperatures at which ink freezes. Many libraries allow nothing else in the rooms where rare books are read. The Borrowdale mine closed long ago, but the simple tool that it gave the world shows no sign of following it.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph B',
      options: HEADING_OPTIONS,
      answerKey: 'vi',
      explanation: 'Guards, searches and a new law were all used to protect the graphite.',
      evidenceQuote:
        'the mine was placed under armed guard, and workers were searched before they went home',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph C',
      options: HEADING_OPTIONS,
      answerKey: 'viii',
      explanation: 'String and then wood made the dirty, fragile sticks easier to hold.',
      evidenceQuote:
        'Raw graphite breaks easily and dirties the fingers, so early users wrapped the sticks in string',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph D',
      options: HEADING_OPTIONS,
      answerKey: 'i',
      explanation:
        'France could not get English graphite, and the replacement turned out to be an improvement.',
      evidenceQuote: 'The result was more than a substitute.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph F',
      options: HEADING_OPTIONS,
      answerKey: 'ii',
      explanation: 'The paragraph gives reasons why people continue to use pencils.',
      evidenceQuote: 'Nevertheless, billions are still made each year.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The substance found in Borrowdale was a type of lead.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'It only looked like lead. It was really carbon.',
      evidenceQuote: 'In fact, it was graphite, a form of carbon',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Conté became wealthy as a result of his method.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'Nothing is said about Conté\'s earnings. The "fortune" belongs to the story of the eraser.',
      evidenceQuote: 'An engineer named Nicolas-Jacques Conté was asked to find an alternative.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: "Increasing the amount of clay makes a pencil's mark lighter.",
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: '"Paler" means lighter in colour.',
      evidenceQuote: 'the more clay it contained, the harder the point and the paler the line',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Graphite was used by local farm workers to mark their ____.',
      wordLimit: ONE_WORD,
      answerKey: ['sheep'],
      explanation: 'The "farm workers" are shepherds, who used it to identify their animals.',
      evidenceQuote: 'shepherds were soon using it to identify their sheep',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Pencil makers favour ____ because it does not crack when cut to a point.',
      wordLimit: ONE_WORD,
      answerKey: ['cedar'],
      explanation:
        '"Sharpened without splitting" is paraphrased as "does not crack when cut to a point".',
      evidenceQuote:
        'Cedar has long been the preferred timber, as it can be sharpened without splitting.',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Before rubber was available, pencil marks were erased with ____.',
      wordLimit: ONE_WORD,
      answerKey: ['bread'],
      explanation: 'Bread was used for two centuries before rubber replaced it.',
      evidenceQuote: 'people did this with lumps of bread',
    },
  ],
};
