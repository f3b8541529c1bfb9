import type { ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

export const TREE_RINGS: ReadingSet = {
  id: 'reading-academic-tree-rings',
  track: 'academic',
  title: 'Reading the rings',
  topic: 'Archaeology',
  paragraphs: [
    {
      text: 'Most children know that the age of a tree can be found by counting the rings in its stump. In regions with distinct seasons, a tree adds a layer of wood beneath its bark each year, beginning with large, pale cells in spring and ending with small, dark ones in late summer. Less familiar is the fact that the rings vary in width according to the conditions in which they grew. A good year leaves a broad band and a bad year a narrow one, so that over several decades a pattern builds up which is as distinctive as a bar code, and which is shared by trees of the same species across a wide area.',
    },
    {
      text: "The science based on this observation, dendrochronology, was founded by an astronomer. Andrew Ellicott Douglass, working in Arizona in the early twentieth century, hoped that trees would reveal a connection between sunspots and the Earth's weather. His lasting achievement lay elsewhere. He realised that the inner rings of a living tree could be matched with the outer rings of an older timber, and those of that timber with one older still. By this procedure, called cross-dating, a continuous sequence can be extended far into the past. In 1929 a charred beam closed the last gap in his record, and dozens of ancient settlements in the American Southwest could suddenly be given calendar dates.",
    },
    {
      text: 'Sequences have since been constructed in many parts of the world. In central Europe, oaks and pines recovered from river gravels and other deposits have yielded a record stretching back more than twelve thousand years. Living trees need not be felled to contribute: a hollow drill removes a core thinner than a pencil, and the tree seals the wound. Back in the laboratory, the sample is sanded until individual cells are visible, and each ring is measured under a microscope. Software then suggests positions at which the series might fit the master sequence, although the final judgement is still made by an experienced specialist.',
    },
    {
      text: 'No other scientific dating method is so precise, but the result must be interpreted with care. What the rings reveal is when the tree was growing, which is not necessarily when a building was put up. Good timber was valuable and was often reused, so a barn may contain beams centuries older than its walls. Moreover, the exact year of felling can be given only if the outermost ring survives. Carpenters frequently trimmed away the soft outer layer, known as sapwood, because insects attack it, and in such cases the laboratory can state only the earliest possible date. Short samples are another difficulty, as a series of thirty rings may match several periods by chance.',
    },
    {
      text: 'Because the pattern differs from region to region, it can also show where wood came from. Many of the oak panels used by Dutch and English painters, for example, proved to have grown in the forests of the eastern Baltic, providing evidence of an extensive trade. The technique has obvious attractions for anyone investigating a suspected forgery. If a panel was still part of a living tree after the supposed artist had died, the matter is settled. The reverse does not hold, however: wood of the right age cannot prove that a picture is genuine, since a careful forger may have obtained an old board.',
    },
    {
      text: 'Today, much of the effort goes into reconstructing past climates. For this purpose, researchers avoid comfortable sites, where trees grow at much the same rate every year, and seek out places where life is difficult. At the edge of a desert, ring width chiefly reflects rainfall; high on a mountain, it depends mainly on summer temperature. Individual events leave their mark as well. A fire that fails to kill a tree produces a scar that can be dated, and the cold summers that follow major volcanic eruptions may show up as bands of damaged cells in forests thousands of kilometres from the volcano.',
    },
    {
      text: 'Large gaps remain, above all in the tropics, where many species grow throughout the year and form no clear rings. Chemistry may offer a way forward, since the composition of the wood can vary between wetter and drier months even when its appearance does not. Meanwhile, there is some urgency about collecting samples. Ancient trees are being lost to logging and fire, and old timbers are thrown away whenever buildings are modernised. Each one is a document of which no copy exists.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What was Douglass's original reason for studying trees?",
      options: [
        { key: 'A', text: 'To date ancient settlements' },
        { key: 'B', text: "To investigate the sun's influence on weather" },
        { key: 'C', text: 'To improve the management of forests' },
        { key: 'D', text: 'To find the oldest living species' },
      ],
      answerKey: 'B',
      explanation: 'He hoped to link sunspots with weather. Dating settlements was a later result.',
      evidenceQuote:
        "hoped that trees would reveal a connection between sunspots and the Earth's weather",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does the writer say about work in the laboratory?',
      options: [
        { key: 'A', text: 'It usually requires a tree to be cut down.' },
        { key: 'B', text: 'It has become fully automatic.' },
        { key: 'C', text: 'It is more accurate for oak than for pine.' },
        { key: 'D', text: 'It relies on a person to confirm a match.' },
      ],
      answerKey: 'D',
      explanation: 'Software only suggests matches. A specialist makes the decision.',
      evidenceQuote: 'the final judgement is still made by an experienced specialist',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'According to the writer, dating the wood of a painted panel can',
      options: [
        { key: 'A', text: 'show that a particular artist could not have painted it.' },
        { key: 'B', text: 'prove that the painting is genuine.' },
        { key: 'C', text: 'reveal where the picture was painted.' },
        { key: 'D', text: 'indicate how long the artist worked on it.' },
      ],
      answerKey: 'A',
      explanation:
        'If the tree was alive after the artist died, the artist is ruled out. The rings show where the wood grew, not where it was painted.',
      evidenceQuote:
        'If a panel was still part of a living tree after the supposed artist had died, the matter is settled.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt:
        'The wood formed early in the growing season is lighter in colour than the wood formed later.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: 'Spring cells are "pale" and late-summer cells are "dark".',
      evidenceQuote:
        'beginning with large, pale cells in spring and ending with small, dark ones in late summer',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The central European sequence took longer to assemble than the American one.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'We are told how many years the record covers, not how long it took to put together.',
      evidenceQuote: 'a record stretching back more than twelve thousand years',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Climate researchers prefer trees that grow in favourable conditions.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation: 'They avoid "comfortable sites" and look for difficult ones.',
      evidenceQuote:
        'researchers avoid comfortable sites, where trees grow at much the same rate every year, and seek out places where life is difficult',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt:
        'Limits of the method: the exact felling year is unknown if the ____ was removed to prevent insect damage',
      wordLimit: ONE_WORD,
      answerKey: ['sapwood'],
      explanation:
        '"Trimmed away" means removed. The passage names the soft outer layer as sapwood.',
      evidenceQuote:
        'Carpenters frequently trimmed away the soft outer layer, known as sapwood, because insects attack it',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Climate evidence: trees in very dry areas mainly provide a record of ____',
      wordLimit: ONE_WORD,
      answerKey: ['rainfall'],
      explanation:
        '"The edge of a desert" is a very dry area. Temperature belongs to mountain trees.',
      evidenceQuote: 'At the edge of a desert, ring width chiefly reflects rainfall',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Climate evidence: a tree that survives a fire is left with a ____',
      wordLimit: ONE_WORD,
      answerKey: ['scar'],
      explanation: 'A fire that "fails to kill" a tree is one that the tree survives.',
      evidenceQuote: 'A fire that fails to kill a tree produces a scar that can be dated',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Future work: ____ may help with tropical trees that lack visible rings',
      wordLimit: ONE_WORD,
      answerKey: ['chemistry'],
      explanation: '"Offer a way forward" means help to solve the problem.',
      evidenceQuote: 'Chemistry may offer a way forward',
    },
  ],
};
