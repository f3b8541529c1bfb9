import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'Pottery for beginners' },
  { key: 'B', text: 'Conversational Spanish' },
  { key: 'C', text: 'Bicycle maintenance' },
  { key: 'D', text: 'Cooking on a budget' },
  { key: 'E', text: 'Bookkeeping for small businesses' },
];

export const EVENING_CLASSES: ReadingSet = {
  id: 'reading-general-evening-classes',
  track: 'general',
  title: 'Evening classes at Thornwick College',
  topic: 'Section 1: Everyday notices',
  paragraphs: [
    {
      heading: 'Pottery for beginners',
      text: 'Mondays, 6.30–8.30 pm, ten weeks, £140. Learn to shape bowls and mugs by hand before moving on to the wheel in the second half of term. The fee covers all clay and glazes, so there is nothing more to pay. Finished pieces need time in the kiln and can be collected a fortnight after the final class. Aprons are provided, but please wear old shoes and remove any rings before you start.',
    },
    {
      heading: 'Conversational Spanish',
      text: 'Tuesdays, 7–8.30 pm, twelve weeks, £110. This relaxed class is intended for people who already know the basics and want to speak with more confidence. It is not suitable for complete beginners. Before your place is confirmed, the tutor will telephone you for a five-minute chat to check your level. There is no textbook and no written homework. The term ends with an optional meal at a local restaurant, which is not included in the fee.',
    },
    {
      heading: 'Bicycle maintenance',
      text: 'Wednesdays, 6–8 pm, four weeks, £55. Stop paying for simple repairs! We cover punctures, brakes and gears, and show you how to spot worn parts before they fail. You will work on your own bicycle, so bring it every week. All tools are supplied. Please note that we cannot deal with electric models. This class is held in the workshop behind Thornwick railway station, not on the main college site.',
    },
    {
      heading: 'Cooking on a budget',
      text: 'Thursdays, 6.30–9 pm, six weeks, £60. Prepare two healthy dishes each week and take them home for the family. A list of ingredients to buy is emailed three days before each session, and vegetarian alternatives are always suggested. Young people aged twelve to sixteen may attend free of charge if they share a workstation with a parent or carer. Remember to bring containers with tight lids for the journey home.',
    },
    {
      heading: 'Bookkeeping for small businesses',
      text: 'Thursdays, 7–9 pm, ten weeks, £165. Ideal for anyone who is self-employed or thinking of becoming so. Topics include invoices, expenses and preparing for the end of the tax year. If you cannot get to the college, you can join any session live from home. Those who pass the assessment in the final week receive a certificate that is recognised by many local employers. Computers are available in the classroom.',
    },
    {
      heading: 'How to enrol',
      text: 'You can enrol on our website or at reception, which is open from 9 am to 7 pm on weekdays. We are unable to take bookings by telephone. Fees must be paid in full when you enrol, except for courses costing over £150, which may be paid for in two instalments. Full-time students and people receiving a state pension are entitled to a reduction of twenty per cent on showing proof. The college car park is free after 6 pm.',
    },
    {
      heading: 'Cancellations',
      text: 'Each course needs at least eight participants. If too few people enrol, we will tell you a week before the start date and return your whole fee. If you decide to withdraw before the first class, we will refund your fee minus an administration charge of £10. No refunds are given once a course has begun, although you may transfer to another class in the same term if there is room.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'You can take part in this class online.',
      options: FEATURE_OPTIONS,
      answerKey: 'E',
      explanation: 'Joining "live from home" means taking part online.',
      evidenceQuote: 'you can join any session live from home',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Your ability will be assessed before you are accepted.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation:
        'The tutor checks your level first. The bookkeeping assessment comes at the end of the course.',
      evidenceQuote:
        'Before your place is confirmed, the tutor will telephone you for a five-minute chat to check your level.',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'You can bring a teenager with you at no extra cost.',
      options: FEATURE_OPTIONS,
      answerKey: 'D',
      explanation: 'Young people of twelve to sixteen attend free with a parent or carer.',
      evidenceQuote: 'Young people aged twelve to sixteen may attend free of charge',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'This class takes place at a different location from the others.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation: 'It is held near the station instead of at the college.',
      evidenceQuote:
        'This class is held in the workshop behind Thornwick railway station, not on the main college site.',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'You will have to wait to take home what you have made.',
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation:
        'Pots are ready two weeks after the course. The cookery dishes go home the same evening.',
      evidenceQuote: 'can be collected a fortnight after the final class',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'You can reserve a place by calling the college.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'Enrolment is only online or at reception.',
      evidenceQuote: 'We are unable to take bookings by telephone.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The bookkeeping fee can be divided into two payments.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation:
        'Bookkeeping costs £165, and courses over £150 can be paid for in two instalments.',
      evidenceQuote: 'courses costing over £150, which may be paid for in two instalments',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The college car park is often full in the evening.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'We are told that it is free, but not how busy it gets.',
      evidenceQuote: 'The college car park is free after 6 pm.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'You get all your money back if you cancel before the course starts.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'The college keeps £10. A full refund is given only when the college cancels.',
      evidenceQuote: 'we will refund your fee minus an administration charge of £10',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'It may be possible to change to a different course after term has started.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: 'To "transfer" is to change class, which is allowed if there is room.',
      evidenceQuote: 'you may transfer to another class in the same term if there is room',
    },
  ],
};
