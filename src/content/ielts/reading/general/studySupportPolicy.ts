import type { ReadingSet } from '@/domain/ielts/questionSet';

import { TWO_WORDS } from '../questionConstants';

export const STUDY_SUPPORT_POLICY: ReadingSet = {
  id: 'reading-general-study-support-policy',
  track: 'general',
  title: 'Support for staff who want to study',
  topic: 'Section 2: Workplace documents',
  paragraphs: [
    {
      heading: 'Who can apply',
      text: "Halden & Rowe encourages employees to gain qualifications that will help them in their present job or prepare them for another role in the company. The study support scheme is open to all permanent staff, whether full-time or part-time, who have completed twelve months' service. It does not cover training that the company requires you to take, such as data protection courses, which is arranged and paid for by your department. You may receive support for only one qualification at a time.",
    },
    {
      heading: 'What we pay for',
      text: 'The company will pay seventy-five per cent of tuition fees, up to a maximum of £3,000 a year. Payment is made directly to the college, so you must send us its invoice rather than settling the bill yourself. We also meet the whole cost of your first attempt at each examination, but any resits are at your own expense. You may claim up to £100 a year for textbooks on production of receipts. Travel costs and computer equipment are not covered.',
    },
    {
      heading: 'Time off',
      text: 'Full-time employees may take up to six days of paid study leave a year, in addition to the days on which they sit examinations. The allowance for part-time staff is reduced according to their hours. Dates must be agreed with your line manager a month in advance, and unused days cannot be carried forward to the following year. If your course involves daytime classes, you may ask to start or finish work at different times, provided that your total weekly hours stay the same.',
    },
    {
      heading: 'Making an application',
      text: 'Begin by discussing your plans with your line manager. Then complete the form on the intranet, attaching the course syllabus and a personal statement of no more than five hundred words that explains how the company will benefit. Applications are considered by a panel twice a year, in May and November. Do not enrol until you have received a decision in writing, as we cannot fund a course that you have already joined. When there are more suitable requests than the budget allows, priority goes to people who have not had support before.',
    },
    {
      heading: 'While you are studying',
      text: 'At the end of each term, you must send a progress report from your tutor to the human resources team. If you are finding it hard to combine work and study, tell us early. It is usually possible to pause your funding for up to a year, for example because of illness or the birth of a child. After completing the course, you will be asked to give a short presentation to your colleagues on what you have learned. Gaining a qualification does not automatically lead to promotion or to a rise in salary.',
    },
    {
      heading: 'If you leave the company',
      text: 'Employees who resign during their course, or within a year of finishing it, must repay all the tuition fees that the company has contributed. Those who resign in the second year after finishing repay half, and after that nothing is owed. The amount is normally deducted from your final salary, although a monthly repayment plan can be arranged if this would cause hardship. You will not be asked to repay anything if your post is made redundant.',
    },
  ],
  questions: [
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO costs will the company help with under the scheme?',
      options: [
        { key: 'A', text: 'Books needed for the course' },
        { key: 'B', text: 'Fares to and from college' },
        { key: 'C', text: 'A laptop' },
        { key: 'D', text: 'Taking an examination for the first time' },
        { key: 'E', text: 'Repeating a failed examination' },
      ],
      answerKey: ['A', 'D'],
      explanations: [
        {
          explanation: 'Staff can claim up to £100 a year for textbooks.',
          evidenceQuote: 'You may claim up to £100 a year for textbooks',
        },
        {
          explanation: 'The first attempt is paid for, but resits are not.',
          evidenceQuote: 'We also meet the whole cost of your first attempt at each examination',
        },
      ],
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does the policy say about study leave?',
      options: [
        { key: 'A', text: 'It includes the days of examinations.' },
        { key: 'B', text: 'It is the same for all employees.' },
        { key: 'C', text: 'It is lost if it is not taken within the year.' },
        { key: 'D', text: 'It is unpaid.' },
      ],
      answerKey: 'C',
      explanation: 'Days that "cannot be carried forward" are lost at the end of the year.',
      evidenceQuote: 'unused days cannot be carried forward to the following year',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'If funds are limited, the panel will favour employees who',
      options: [
        { key: 'A', text: 'have worked for the company longest.' },
        { key: 'B', text: 'have never been funded by the scheme.' },
        { key: 'C', text: 'have chosen the cheapest courses.' },
        { key: 'D', text: 'have already enrolled at a college.' },
      ],
      answerKey: 'B',
      explanation: '"Priority goes to" means that the panel favours them.',
      evidenceQuote: 'priority goes to people who have not had support before',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'An employee who resigns eighteen months after completing a course must repay',
      options: [
        { key: 'A', text: 'nothing.' },
        { key: 'B', text: "all of the company's contribution to tuition." },
        { key: 'C', text: 'the examination fees only.' },
        { key: 'D', text: "half of the company's contribution to tuition." },
      ],
      answerKey: 'D',
      explanation: 'Eighteen months falls in the second year after finishing.',
      evidenceQuote: 'Those who resign in the second year after finishing repay half',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'To apply, first talk to your ____.',
      wordLimit: TWO_WORDS,
      answerKey: ['(line) manager'],
      explanation: '"Begin by discussing" is paraphrased as "first talk to".',
      evidenceQuote: 'Begin by discussing your plans with your line manager.',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt:
        'With the form, send details of the course and a ____ describing the advantages for the firm.',
      wordLimit: TWO_WORDS,
      answerKey: ['(personal) statement'],
      explanation:
        'The syllabus gives the course details. The statement explains how the company will benefit.',
      evidenceQuote:
        'a personal statement of no more than five hundred words that explains how the company will benefit',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt:
        "If you are accepted, pass the college's ____ to the company so that the fees can be paid.",
      wordLimit: TWO_WORDS,
      answerKey: ['invoice', 'bill'],
      explanation: 'The company pays the college directly, so it needs the invoice.',
      evidenceQuote: 'you must send us its invoice rather than settling the bill yourself',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'Every term, you will need to supply a ____ written by your tutor.',
      wordLimit: TWO_WORDS,
      answerKey: ['(progress) report'],
      explanation: '"At the end of each term" matches "every term".',
      evidenceQuote: 'you must send a progress report from your tutor',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'When the course is over, you will share your new knowledge in a ____.',
      wordLimit: TWO_WORDS,
      answerKey: ['(short) presentation'],
      explanation: 'You present what you have learned to your colleagues.',
      evidenceQuote: 'give a short presentation to your colleagues on what you have learned',
    },
  ],
};
