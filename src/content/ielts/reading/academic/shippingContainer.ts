import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const HEADING_OPTIONS: ChoiceOption[] = [
  { key: 'i', text: 'Decline for some communities' },
  { key: 'ii', text: 'The drawbacks of ever larger vessels' },
  { key: 'iii', text: 'A slow and wasteful way of working' },
  { key: 'iv', text: 'Government opposition to a new idea' },
  { key: 'v', text: 'The struggle to establish common standards' },
  { key: 'vi', text: 'Improving safety for crews' },
  { key: 'vii', text: 'An outsider rethinks the whole process' },
];

export const SHIPPING_CONTAINER: ReadingSet = {
  id: 'reading-academic-shipping-container',
  track: 'academic',
  title: 'The box that shrank the world',
  topic: 'Economic history',
  paragraphs: [
    {
      text: 'In the early 1950s, loading a cargo ship was much the same job as it had been a century before. Goods arrived at the quayside in sacks, barrels and crates of every size, and gangs of dockers carried them aboard and wedged them into place one at a time. A vessel might spend as long in port as it did at sea. Breakages were frequent, and theft was so routine that merchants allowed for it in their prices. For many products, moving a consignment the few metres between land and ship cost more than carrying it across an ocean, and manufacturers consequently found it sensible to stay close to their customers.',
    },
    {
      text: "The man usually credited with changing this had no background in shipping. Malcom McLean ran an American trucking company, and he regarded a ship as simply another stretch of road. In April 1956 his converted oil tanker, the Ideal X, sailed from Newark to Houston with fifty-eight metal boxes on deck. The idea of putting freight in boxes was not itself new; railways had been experimenting with it for decades. McLean's contribution was to see that every part of the system, including the ships, cranes, storage yards and lorries, would have to be redesigned around the box, so that nobody need touch the contents between the factory and the final destination.",
    },
    {
      text: 'At first, the benefits were limited by the fact that each company chose its own dimensions. A container belonging to one line might not fit the ships of another, or be suitable for its lifting equipment. Years of negotiation in national and international committees followed, with every participant anxious to protect the investment it had already made. By about 1970, agreement had been reached on a small family of sizes and, just as importantly, on the fittings at each corner by which boxes are lifted and locked together. Only then could ports and leasing companies spend heavily in the confidence that their equipment would not become useless.',
    },
    {
      text: "The consequences for traditional harbour districts were severe. Container ships needed deep water and vast areas of flat land, neither of which was available in the centre of old cities. London's upstream docks closed one after another, while Felixstowe, previously a minor port on the east coast, grew into the busiest container terminal in Britain. In New York, business moved across the harbour to New Jersey. A crane driver and a few assistants could now do the work of several gangs, and although some unions won compensation for their members, neighbourhoods that had depended on the waterfront for generations lost their purpose. Many waited decades for redevelopment.",
    },
    {
      text: 'For manufacturers, the greatest gain was arguably not cheapness but predictability. Sealed boxes were seldom robbed, which reduced the cost of insurance, and they arrived according to a published timetable. A factory could therefore rely on components made on another continent without holding months of stock in a warehouse. Production was gradually divided into stages, each located wherever it could be done most economically. As a result, much of what travels in containers today is not finished merchandise at all, but parts and materials on their way from one plant to another. Economists still disagree about how much of the growth in trade is due to the container, since tariffs were falling during the same period.',
    },
    {
      text: 'The pursuit of lower costs has since produced ships of astonishing size. The largest are about four hundred metres long and carry the equivalent of more than twenty thousand standard boxes, with a crew of only two dozen or so. Yet savings at sea can create expenses on land. Channels must be dredged and taller cranes installed, often with public money, and the arrival of so much cargo at once can overwhelm local roads. The risks are concentrated too. When one such vessel became stuck in the Suez Canal for six days in 2021, hundreds of others were held up behind it.',
    },
    {
      text: "One problem has never been solved. Because some regions export far more goods than they import, boxes pile up where they are not needed, and a substantial share of those on the move contain nothing but air. Folding designs have been developed to save space on the return journey, but they cost more to buy and maintain, and have not been widely adopted. For the foreseeable future, the world's trade seems likely to depend on a plain steel object that its pioneers would recognise instantly.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph A',
      options: HEADING_OPTIONS,
      answerKey: 'iii',
      explanation: 'The paragraph lists the delays, breakages, theft and cost of loading by hand.',
      evidenceQuote: 'A vessel might spend as long in port as it did at sea.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph B',
      options: HEADING_OPTIONS,
      answerKey: 'vii',
      explanation:
        'McLean came from trucking, so he was an outsider, and he redesigned "every part of the system".',
      evidenceQuote: 'The man usually credited with changing this had no background in shipping.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph C',
      options: HEADING_OPTIONS,
      answerKey: 'v',
      explanation: 'The paragraph is about the long effort to agree on sizes and fittings.',
      evidenceQuote: 'Years of negotiation in national and international committees followed',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph D',
      options: HEADING_OPTIONS,
      answerKey: 'i',
      explanation: 'Old dock districts lost their trade and their jobs.',
      evidenceQuote:
        'neighbourhoods that had depended on the waterfront for generations lost their purpose',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO benefits of containers for manufacturers does the writer mention?',
      options: [
        { key: 'A', text: 'Lower taxes on imported parts' },
        { key: 'B', text: 'Cheaper insurance' },
        { key: 'C', text: 'Easier recruitment of workers' },
        { key: 'D', text: 'Less need to store supplies' },
        { key: 'E', text: 'Government help with building factories' },
      ],
      answerKey: ['B', 'D'],
      explanations: [
        {
          explanation:
            'Less theft brought insurance costs down. Tariffs fell too, but not because of containers.',
          evidenceQuote: 'Sealed boxes were seldom robbed, which reduced the cost of insurance',
        },
        {
          explanation:
            'Reliable deliveries meant that factories no longer had to keep large stocks.',
          evidenceQuote: 'without holding months of stock in a warehouse',
        },
      ],
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'McLean was the first person to think of transporting goods in large boxes.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'Railways had already been trying the idea for decades.',
      evidenceQuote: 'The idea of putting freight in boxes was not itself new',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: "There is a lack of agreement among experts about the container's effect on trade.",
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation:
        '"Economists still disagree" is paraphrased as "a lack of agreement among experts".',
      evidenceQuote:
        'Economists still disagree about how much of the growth in trade is due to the container',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The rules for using the Suez Canal were changed after the incident in 2021.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'The passage mentions the delay, but says nothing about any change to the rules.',
      evidenceQuote: 'When one such vessel became stuck in the Suez Canal for six days in 2021',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Folding containers are cheaper to look after than ordinary ones.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'To "maintain" is to look after, and folding designs cost more, not less.',
      evidenceQuote: 'they cost more to buy and maintain',
    },
  ],
};
