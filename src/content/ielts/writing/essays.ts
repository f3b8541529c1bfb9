import type { EssayTask } from '@/domain/ielts/writing/writingTask';

export const ESSAY_TASKS: EssayTask[] = [
  {
    id: 'essay-remote-work',
    title: 'Working from home',
    essayType: 'advantages',
    statement:
      'In many companies, employees now work from home for most of the week and rarely meet their colleagues.',
    question: 'Do the advantages of this outweigh the disadvantages?',
  },
  {
    id: 'essay-car-free-centres',
    title: 'Car-free city centres',
    essayType: 'opinion',
    statement:
      'Private cars should be kept out of city centres, even if this makes life harder for some residents and businesses.',
    question: 'To what extent do you agree or disagree?',
  },
  {
    id: 'essay-school-subjects',
    title: 'Choosing school subjects',
    essayType: 'discussion',
    statement:
      'Some people think that teenagers should study only the subjects that interest them. Others believe that everyone should follow the same broad course until they leave school.',
    question: 'Discuss both views and give your own opinion.',
  },
  {
    id: 'essay-food-waste',
    title: 'Wasted food',
    essayType: 'problem_solution',
    statement:
      'In many countries, shops and households throw away large amounts of food that could have been eaten.',
    question: 'What are the causes of this problem, and what can be done to reduce it?',
  },
  {
    id: 'essay-living-alone',
    title: 'Living alone',
    essayType: 'two_part',
    statement:
      'A growing number of adults are choosing to live on their own rather than with family or friends.',
    question: 'Why is this happening? Is this a positive or a negative development?',
  },
  {
    id: 'essay-arts-funding',
    title: 'Paying for the arts',
    essayType: 'opinion',
    statement:
      'Theatres and concert halls should be paid for by the people who attend them, and not by taxpayers.',
    question: 'To what extent do you agree or disagree?',
  },
  {
    id: 'essay-prison',
    title: 'The purpose of prison',
    essayType: 'discussion',
    statement:
      'Some people believe that people who commit non-violent crimes should go to prison. Others say that unpaid work in the community is a better response.',
    question: 'Discuss both views and give your own opinion.',
  },
  {
    id: 'essay-cashless',
    title: 'Life without cash',
    essayType: 'advantages',
    statement:
      'In some places, coins and banknotes have almost disappeared because nearly every payment is made by card or phone.',
    question: 'Do the advantages of this outweigh the disadvantages?',
  },
  {
    id: 'essay-sleep',
    title: 'Too little sleep',
    essayType: 'problem_solution',
    statement: 'Many adults today regularly get less sleep than they need.',
    question:
      'What problems does this cause, and what could individuals and employers do about it?',
  },
  {
    id: 'essay-repair',
    title: 'Repair or replace',
    essayType: 'two_part',
    statement:
      'When a household item breaks, most people now buy a new one instead of having it repaired.',
    question: 'Why do people do this? What effects does it have on society?',
  },
  {
    id: 'essay-translation',
    title: 'Languages and translation apps',
    essayType: 'opinion',
    statement:
      'Now that phones can translate speech instantly, schools no longer need to spend time teaching foreign languages.',
    question: 'To what extent do you agree or disagree?',
  },
  {
    id: 'essay-career-change',
    title: 'One career or several',
    essayType: 'discussion',
    statement:
      'Some people think that staying in one profession for life brings the greatest satisfaction. Others believe that it is better to change career several times.',
    question: 'Discuss both views and give your own opinion.',
  },
  {
    id: 'essay-study-abroad',
    title: 'Studying abroad',
    essayType: 'advantages',
    statement: 'More young people are taking their whole university degree in another country.',
    question:
      'What are the advantages and disadvantages of this for the students and their home countries?',
  },
  {
    id: 'essay-housing-costs',
    title: 'The cost of a home',
    essayType: 'problem_solution',
    statement:
      'In many large cities, nurses, teachers and other essential workers can no longer afford to live near their jobs.',
    question: 'What problems does this create, and how could they be solved?',
  },
  {
    id: 'essay-online-reviews',
    title: 'Trusting online reviews',
    essayType: 'two_part',
    statement:
      'Many people now rely on the opinions of strangers on the internet when they decide what to buy or where to go.',
    question: 'Why is this the case? Is this a positive or a negative development?',
  },
  {
    id: 'essay-sugar-tax',
    title: 'Taxing unhealthy food',
    essayType: 'opinion',
    statement:
      'Raising the price of unhealthy food is the most effective way for a government to improve public health.',
    question: 'To what extent do you agree or disagree?',
  },
  {
    id: 'essay-wildlife',
    title: 'Protecting wildlife',
    essayType: 'discussion',
    statement:
      'Some people say that land should be set aside for wild animals and plants. Others argue that a growing population needs this land for farms and homes.',
    question: 'Discuss both views and give your own opinion.',
  },
  {
    id: 'essay-late-retirement',
    title: 'Working later in life',
    essayType: 'advantages',
    statement:
      'In many countries, people are continuing to work well beyond the age at which their parents retired.',
    question: 'Do the advantages of this outweigh the disadvantages?',
  },
  {
    id: 'essay-overtourism',
    title: 'Too many tourists',
    essayType: 'problem_solution',
    statement: 'Some historic towns now receive far more visitors than they have residents.',
    question:
      'What difficulties does this cause for local people, and what measures could address them?',
  },
  {
    id: 'essay-outdoor-play',
    title: 'Children and outdoor play',
    essayType: 'two_part',
    statement:
      'Children today spend less time playing outside without adults than earlier generations did.',
    question: 'What are the reasons for this? How might it affect their development?',
  },
  {
    id: 'essay-advertising',
    title: 'Advertising to children',
    essayType: 'opinion',
    statement:
      'Companies should not be allowed to aim any advertising at children under the age of twelve.',
    question: 'To what extent do you agree or disagree?',
  },
  {
    id: 'essay-libraries',
    title: 'The future of libraries',
    essayType: 'discussion',
    statement:
      'Some people think that public libraries are unnecessary now that so much can be read online. Others believe that they matter more than ever.',
    question: 'Discuss both views and give your own opinion.',
  },
  {
    id: 'essay-automation',
    title: 'Machines serving customers',
    essayType: 'advantages',
    statement:
      'Shops, banks and airports are replacing many of their staff with self-service machines and automated assistants.',
    question: 'Do the advantages of this outweigh the disadvantages?',
  },
  {
    id: 'essay-rural-decline',
    title: 'Young people leaving villages',
    essayType: 'problem_solution',
    statement:
      'In many parts of the world, young people leave the countryside after finishing school and do not return.',
    question: 'Why does this happen, and what could be done to encourage them to stay?',
  },
];
