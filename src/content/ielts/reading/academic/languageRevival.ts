import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { YES_NO_NOT_GIVEN_OPTIONS } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'Hebrew' },
  { key: 'B', text: 'Māori' },
  { key: 'C', text: 'Irish' },
  { key: 'D', text: 'Manx' },
];

export const LANGUAGE_REVIVAL: ReadingSet = {
  id: 'reading-academic-language-revival',
  track: 'academic',
  title: 'Bringing a language back',
  topic: 'Linguistics',
  paragraphs: [
    {
      text: 'Of the roughly seven thousand languages in use today, around four in ten are considered to be endangered. A language rarely disappears because its speakers do. More commonly, parents conclude that their children will have better prospects with a more widely spoken one, and the change is complete within three generations: the grandparents speak the old language, the parents speak both, and the children can manage only a few phrases. It is tempting to describe this as a free choice, but I think that is misleading. People who have been punished at school for using their mother tongue, or refused work because of it, are hardly choosing freely.',
    },
    {
      text: 'Campaigners often argue that languages should be saved because they contain irreplaceable knowledge, such as the names and uses of local plants. There is something in this, but it is not the strongest case that can be made. Information can, after all, be translated, and the argument implies that a language without useful secrets may be allowed to die. The better reason is simply that the language matters to the people whose inheritance it is. It links them to their ancestors, their songs and their landscape, and they should no more have to prove its usefulness to outsiders than to justify keeping their family names.',
    },
    {
      text: 'The most celebrated revival is that of Hebrew, which for many centuries was used mainly for worship and scholarship, and is now the everyday language of millions. Its example has inspired activists everywhere, yet it makes a poor model for them. Hebrew had an enormous written literature, a large number of people who had studied it since childhood, and a population of immigrants who needed some common means of communication. Most threatened languages have none of these advantages, and their communities already share another language. Measured against such an exceptional case, almost any other project will be judged a failure, however much it has achieved.',
    },
    {
      text: "More relevant lessons come from New Zealand. By the 1970s, few Māori children were growing up fluent, and most good speakers were middle-aged or older. The response, beginning in the early 1980s, was the 'language nest', a nursery in which elders cared for small children and spoke to them only in Māori. No formal lessons were involved. The idea was soon taken up in Hawaii, and in both places parents went on to demand schools in which their children could continue. Where speakers are too few even for a nursery, an alternative developed in California pairs one elder with one adult apprentice, and the two spend many hours a week on ordinary tasks such as cooking.",
    },
    {
      text: 'Schools, nevertheless, cannot do the job alone. Irish has been a compulsory subject in the Republic of Ireland for about a century, and a large minority of the population report that they can speak it, but only a small percentage do so daily outside the education system. Pupils anywhere may come to associate a language with examinations and abandon it at the school gate. What keeps it alive is having somewhere to use it: a workplace, a sports club and, above all, the home. Governments like to pay for bilingual road signs, which are visible and easily counted, but the same money would achieve more if it were spent on supporting young families.',
    },
    {
      text: 'Success brings disputes of its own. Learners carry over the accent and sentence patterns of their first language, and they need words for things that earlier generations never encountered. Older speakers sometimes find the result artificial, and say so. Their feelings are understandable, but constant correction does real harm, since a beginner who is afraid of making mistakes will soon stop speaking altogether. All living languages change, and a revived one is bound to change more than most. The choice is seldom between a pure form and an impure one; it is between an altered language and silence.',
    },
    {
      text: 'Technology is frequently presented as the solution, and it certainly has its uses. Recordings of the last native speakers of Manx, made in the middle of the twentieth century, have been an invaluable guide to pronunciation for later learners on the Isle of Man. Online classes can unite a scattered community. But downloading an application is not the same as holding a conversation, and an archive, however complete, is not a speech community. The true test of a revival is whether, a generation from now, children are using the language to argue in the playground.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'Families who give up a language usually do so without any outside pressure.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'N',
      explanation:
        'The writer calls the idea of a free choice "misleading" and gives examples of pressure.',
      evidenceQuote:
        'It is tempting to describe this as a free choice, but I think that is misleading.',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'The knowledge held in a language is the best reason for preserving it.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'N',
      explanation: 'The writer sees some truth in this, but says there is a "better reason".',
      evidenceQuote:
        'There is something in this, but it is not the strongest case that can be made.',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'It is unfair to assess other revivals by comparing them with Hebrew.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'Y',
      explanation:
        'Hebrew is "exceptional", so the comparison makes real achievements look like failure.',
      evidenceQuote:
        'Measured against such an exceptional case, almost any other project will be judged a failure, however much it has achieved.',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'Teachers of Irish need better training than they currently receive.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'The writer discusses Irish in schools, but gives no opinion on how teachers are trained.',
      evidenceQuote:
        'Irish has been a compulsory subject in the Republic of Ireland for about a century',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Learners have benefited from being able to hear speakers from the past.',
      options: FEATURE_OPTIONS,
      answerKey: 'D',
      explanation: 'Recordings of the last native speakers show learners how Manx sounded.',
      evidenceQuote: 'Recordings of the last native speakers of Manx',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It met a need among people who had arrived from different places.',
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation: 'Immigrants needed a language that they could all use.',
      evidenceQuote: 'a population of immigrants who needed some common means of communication',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Far more people claim to know it than use it in everyday life.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation:
        'A "large minority" say they can speak Irish, but only a "small percentage" use it daily.',
      evidenceQuote: 'only a small percentage do so daily outside the education system',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Very young children acquired it from older people without being taught.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation:
        'In language nests, elders simply talked to the children, with no formal lessons.',
      evidenceQuote: 'elders cared for small children and spoke to them only in Māori',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What is the writer's view of the way learners change a language?",
      options: [
        { key: 'A', text: 'It can be prevented by careful correction.' },
        { key: 'B', text: 'It is welcomed by most older speakers.' },
        { key: 'C', text: 'It is a price that has to be accepted.' },
        { key: 'D', text: 'It affects vocabulary but not pronunciation.' },
      ],
      answerKey: 'C',
      explanation:
        'The writer believes the only alternative to a changed language is no language at all.',
      evidenceQuote: 'it is between an altered language and silence',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What is the writer's main point in the final paragraph?",
      options: [
        { key: 'A', text: 'Archives should be made more complete.' },
        { key: 'B', text: 'Tools cannot replace everyday use between people.' },
        { key: 'C', text: 'Children learn best from applications.' },
        { key: 'D', text: 'Online classes are too difficult to organise.' },
      ],
      answerKey: 'B',
      explanation:
        'Technology "has its uses", but success means people really talking to each other.',
      evidenceQuote: 'downloading an application is not the same as holding a conversation',
    },
  ],
};
