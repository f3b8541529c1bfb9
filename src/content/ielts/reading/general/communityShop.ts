import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'Maureen Tasker' },
  { key: 'B', text: 'Dev Raman' },
  { key: 'C', text: 'Carla Whitlock' },
  { key: 'D', text: 'Owen Pryce' },
];

export const COMMUNITY_SHOP: ReadingSet = {
  id: 'reading-general-community-shop',
  track: 'general',
  title: 'The village that bought its shop',
  topic: 'Section 3: General interest',
  paragraphs: [
    {
      text: "When the owners of the only shop in Nether Aldwick announced that they were retiring, few of the village's six hundred residents expected it to stay closed for long. But the business was on the market for a year without attracting a single offer. The nearest supermarket was eleven kilometres away, and the bus ran only twice a day. What people missed most, however, was not the groceries. 'I realised I hadn't spoken to some of my neighbours for months,' says Maureen Tasker, a retired nurse. 'We had nowhere to bump into each other.' It was she who put a note through every door, inviting people to a meeting in the school hall.",
    },
    {
      text: "The meeting decided that the village should buy the shop itself. The sum required was £180,000, and the organisers assumed that most of it would have to come from grants. In the event, their applications brought in less than a quarter. The rest was raised by selling shares to residents at £20 each. Some people bought one and others bought hundreds, but under the rules every shareholder has a single vote. Dev Raman, an accountant who became the treasurer, was careful not to raise false hopes. 'I told everyone to invest only what they could afford to lose,' he recalls. 'I thought that would put them off, but it seemed to make them trust us.'",
    },
    {
      text: 'The first year was very nearly the last. The committee filled the shelves with handmade chutneys and expensive cheeses, which were much admired and seldom bought. Sixty volunteers had signed up to serve behind the counter, but with nobody in overall charge, orders were forgotten or placed twice. By the autumn, the shop was losing £1,500 a month. After a heated debate, the committee agreed to spend most of its remaining money on employing a professional manager. Several members resigned in protest, believing that paying someone went against the spirit of the project.',
    },
    {
      text: "The person appointed was Carla Whitlock, who had spent fifteen years working for a supermarket chain. She began by standing at the door for a week and asking customers what they had been unable to find. 'People will tell a survey that they want local honey,' she says, 'but what they actually run out of is milk and washing-up liquid.' She brought in a range of cheap basics, and extended the opening hours to catch commuters on their way home. She also turned a storeroom into a small café. It occupies a fifth of the floor space, but now earns almost half of the profit.",
    },
    {
      text: "Six years on, the shop makes a modest surplus, which is spent on village projects rather than paid to shareholders. It accepts parcels, and holds prescriptions for people who cannot get to the chemist. Staff notice if an elderly customer fails to come in for a newspaper, and someone will call round to check. Teenagers benefit too. Owen Pryce started helping on Saturdays at fourteen, mainly because his mother insisted. 'I used to be too shy to answer the phone,' he says. 'Dealing with customers cured that, and the reference got me my apprenticeship.'",
    },
    {
      text: "The future is not entirely secure. Supermarket delivery vans are now a common sight in the lanes, though they have had less effect on sales than was feared. Electricity bills have been brought under control by solar panels on the roof. The real worry is that the average volunteer is over seventy, and newcomers with full-time jobs are reluctant to commit themselves to a regular shift. Raman, who now advises other villages, tells them that opening is the easy part. 'Anyone can be enthusiastic for six months,' he says. 'You need a plan for the tenth year, when the founders are tired.'",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What customers say they want differs from what they really need.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation:
        'She contrasts the honey that people ask for with the basics that they run out of.',
      evidenceQuote: 'People will tell a survey that they want local honey',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Being honest about the risks had an unexpectedly good effect.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation: 'He expected his warning to discourage investors, but it won their trust.',
      evidenceQuote: 'I thought that would put them off, but it seemed to make them trust us.',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: "Working in the shop can build a person's confidence.",
      options: FEATURE_OPTIONS,
      answerKey: 'D',
      explanation: 'He says that serving customers cured his shyness.',
      evidenceQuote: 'Dealing with customers cured that',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Without a shop, residents lost contact with one another.',
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation: 'To "bump into" people is to meet them by chance, which no longer happened.',
      evidenceQuote: 'We had nowhere to bump into each other.',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Most of the money to buy the shop came from',
      options: [
        { key: 'A', text: 'grants.' },
        { key: 'B', text: 'a bank loan.' },
        { key: 'C', text: 'local people.' },
        { key: 'D', text: 'the previous owners.' },
      ],
      answerKey: 'C',
      explanation:
        'Grants provided under a quarter, and residents supplied the rest by buying shares.',
      evidenceQuote: 'The rest was raised by selling shares to residents at £20 each.',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why did some committee members leave?',
      options: [
        { key: 'A', text: 'They objected to having a paid employee.' },
        { key: 'B', text: 'They disliked the choice of products.' },
        { key: 'C', text: 'They had lost their own savings.' },
        { key: 'D', text: 'They were asked to work too many shifts.' },
      ],
      answerKey: 'A',
      explanation: 'They felt that paying a manager was against the spirit of the project.',
      evidenceQuote:
        'Several members resigned in protest, believing that paying someone went against the spirit of the project.',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What is the main threat to the shop now?',
      options: [
        { key: 'A', text: 'Competition from home deliveries' },
        { key: 'B', text: 'Difficulty in finding younger helpers' },
        { key: 'C', text: 'The cost of electricity' },
        { key: 'D', text: "A fall in the village's population" },
      ],
      answerKey: 'B',
      explanation:
        '"The real worry" is that volunteers are getting old and newcomers are not replacing them.',
      evidenceQuote: 'The real worry is that the average volunteer is over seventy',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'People who own more shares have more votes.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'Each shareholder has one vote, however many shares they hold.',
      evidenceQuote: 'every shareholder has a single vote',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Carla Whitlock earns less than she did in her previous job.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'Her previous job is mentioned, but her pay in the two jobs is never compared.',
      evidenceQuote: 'who had spent fifteen years working for a supermarket chain',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'For its size, the café is more profitable than the rest of the shop.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: 'It takes up only a fifth of the space but brings in almost half of the profit.',
      evidenceQuote:
        'It occupies a fifth of the floor space, but now earns almost half of the profit.',
    },
  ],
};
