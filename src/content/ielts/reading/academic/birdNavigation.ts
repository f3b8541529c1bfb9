import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'The sun compass' },
  { key: 'B', text: 'The star compass' },
  { key: 'C', text: 'The magnetic compass' },
];

export const BIRD_NAVIGATION: ReadingSet = {
  id: 'reading-academic-bird-navigation',
  track: 'academic',
  title: 'How birds find their way',
  topic: 'Zoology',
  paragraphs: [
    {
      text: "Every autumn, billions of birds leave their breeding grounds for warmer regions, and the following spring many return to the same hedge or the same barn. The distances can be extraordinary. Bar-tailed godwits fitted with satellite transmitters have flown from Alaska to New Zealand, some eleven thousand kilometres, without once stopping to feed. For most of history such journeys were not even suspected, and it was seriously proposed that swallows spent the winter in the mud at the bottom of ponds. Only when naturalists began attaching numbered rings to birds' legs did the routes become clear, and with them a harder question: how do the travellers know where to go?",
    },
    {
      text: 'Part of the answer is inherited. A young cuckoo, raised by foster parents of another species, sets off for Africa weeks after the adult cuckoos have gone, so it cannot be following them. Songbirds reared in captivity become restless at the season when they would normally migrate, and hop persistently towards one side of their cage. Researchers have recorded this behaviour by placing a bird in a paper funnel with an ink pad at the bottom; the footprints show its preferred heading. The restlessness lasts roughly as long as the natural journey would, which suggests that a beginner is born with a simple instruction to fly in a certain direction for a certain time.',
    },
    {
      text: 'To follow such an instruction, a bird needs a compass, and it turns out to have several. The first to be demonstrated was the sun. Because the sun moves across the sky, it is useful only to an animal that knows the time of day, and birds make the necessary correction by means of their internal clock. This can be shown by keeping pigeons for several days in a room where the lights go on and off six hours early. When released on a clear day, they depart at roughly a right angle to the correct course, exactly the kind of mistake that the theory predicts.',
    },
    {
      text: 'Many small species, however, travel at night, when the air is cooler and calmer. Experiments in planetariums have established that they are guided by the stars, although they do not hatch with a chart of the heavens in their heads. Instead, young birds watch the night sky during their first summer and identify the point around which it appears to rotate. When an artificial sky was made to turn around a different star, birds raised beneath it later treated that star as north. The arrangement has an advantage over a fixed, inherited pattern, since the apparent positions of the stars alter over thousands of years.',
    },
    {
      text: "The most mysterious compass is the magnetic one, which continues to function when the sky is completely overcast. It does not work like the instrument carried by walkers. Rather than distinguishing north from south, it detects the angle at which the Earth's magnetic field meets the ground, telling the bird whether it is heading towards a pole or towards the equator. Curiously, it requires light, and the leading hypothesis is that it depends on a protein in the eye. It is also delicate: in robins, it has been disrupted by the weak radio noise that electrical equipment produces in cities.",
    },
    {
      text: 'A compass alone is not enough for a traveller who has been blown off course. In a classic experiment, thousands of migrating starlings were caught in the Netherlands and released in Switzerland. The young birds carried on in their original direction, and many ended up in Spain or southern France. The adults, by contrast, changed course towards their usual winter home. Evidently they had acquired something like a map. What it consists of is still debated, although smell appears to be involved in some species: seabirds deprived of this sense have difficulty over the open ocean, but recover their bearings once the coastline is in view.',
    },
    {
      text: 'These findings have practical consequences. Night migrants are drawn towards brightly lit buildings, particularly in cloudy weather, and may circle until they are exhausted or collide with the glass. A number of cities now ask the owners of tall buildings to switch off unnecessary lighting at the height of the season, and weather radar, which detects flocks as well as rain, is used to forecast the busiest nights. Having spent a century discovering how birds find their way, we are beginning to learn how to avoid leading them astray.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Young cuckoos make their first migration in the company of adult cuckoos.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation:
        'The young birds leave weeks later than the adults, so they do not travel together.',
      evidenceQuote: 'sets off for Africa weeks after the adult cuckoos have gone',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Caged songbirds stay unsettled for about the time that their migration would take.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: '"Unsettled" paraphrases "restlessness", and "about" matches "roughly".',
      evidenceQuote: 'The restlessness lasts roughly as long as the natural journey would',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Birds that migrate at night cover greater distances than those that migrate by day.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'The passage describes the air at night, but never compares the distances flown by night and by day.',
      evidenceQuote:
        'Many small species, however, travel at night, when the air is cooler and calmer.',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It can be disturbed by signals from human technology.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation:
        'Radio noise from electrical equipment disrupted the magnetic compass of robins.',
      evidenceQuote:
        'it has been disrupted by the weak radio noise that electrical equipment produces in cities',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: "It gives a false result if the bird's sense of time is altered.",
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation:
        'Pigeons whose internal clock had been shifted by six hours misread the sun and flew the wrong way.',
      evidenceQuote:
        'When released on a clear day, they depart at roughly a right angle to the correct course',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It is learned early in life by finding the centre of a circular movement.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation:
        '"The point around which it appears to rotate" is the centre of the night sky\'s movement.',
      evidenceQuote:
        'young birds watch the night sky during their first summer and identify the point around which it appears to rotate',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'It remains usable under thick cloud.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation: '"Completely overcast" means covered by cloud.',
      evidenceQuote:
        'the magnetic one, which continues to function when the sky is completely overcast',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'When starlings were moved to another country, only the ____ corrected their route.',
      wordLimit: ONE_WORD,
      answerKey: ['adults'],
      explanation:
        'The young birds kept to their original direction. "By contrast" introduces the group that corrected its route.',
      evidenceQuote: 'The adults, by contrast, changed course towards their usual winter home.',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'Some seabirds seem to rely on ____ when they are far from land.',
      wordLimit: ONE_WORD,
      answerKey: ['smell'],
      explanation:
        'Without smell they struggle "over the open ocean", which is paraphrased as "far from land".',
      evidenceQuote: 'smell appears to be involved in some species',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt:
        'To protect migrating birds, ____ is used to predict when the largest numbers will be flying.',
      wordLimit: ONE_WORD,
      answerKey: ['radar'],
      explanation:
        '"Forecast the busiest nights" means predict when most birds will fly. The limit is one word, so leave out "weather".',
      evidenceQuote:
        'weather radar, which detects flocks as well as rain, is used to forecast the busiest nights',
    },
  ],
};
