import type { ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

export const DEEP_SEA_VENTS: ReadingSet = {
  id: 'reading-academic-deep-sea-vents',
  track: 'academic',
  title: 'Life without sunlight',
  topic: 'Ocean science',
  paragraphs: [
    {
      text: 'In 1977, a team of scientists exploring the floor of the Pacific near the Galápagos Islands made a discovery for which they were entirely unprepared. They were looking for hot springs, whose existence had been predicted by the theory of plate tectonics, and they found them at a depth of about two and a half kilometres. What nobody had predicted was that the springs would be surrounded by dense colonies of clams, crabs and giant worms. The deep ocean was thought to be a near desert, sustained only by scraps sinking from the surface. The expedition had been planned by geologists and chemists, and had brought little with which to preserve animals.',
    },
    {
      text: "The springs, known as hydrothermal vents, occur mainly where the plates of the Earth's crust are moving apart. Seawater seeps down through cracks in the rock, is heated by the magma below, and dissolves metals and sulphur compounds before rising again. It may emerge at more than 350 degrees Celsius, prevented from boiling by the immense pressure. On meeting the near-freezing water of the ocean, the dissolved minerals turn into fine dark particles, which look like smoke. Some settle around the opening and build up into chimneys, which can reach the height of a block of flats before they collapse.",
    },
    {
      text: 'The puzzle was what the animals were eating. Almost all familiar food chains begin with plants or algae, which need light, and no sunlight reaches such depths. The answer lay in microbes that obtain energy from hydrogen sulphide, a gas poisonous to most animals, and use it to make sugars. The giant tube worm has taken its dependence on them to an extreme. As an adult it has neither mouth nor gut. Instead, its red plume collects chemicals from the water, and its blood delivers them to billions of bacteria housed inside its body. Strictly speaking, even this partnership is not independent of the sun, since it consumes oxygen that was produced near the surface.',
    },
    {
      text: 'Vents do not last for ever. An eruption may bury a site overnight, or the flow may simply stop, leaving the inhabitants to starve. As many of the adults are fixed to the rock, the survival of each species depends on its larvae, which drift in the currents and may travel for weeks before encountering another vent. The vast majority never do. Those that succeed grow with remarkable speed, and at one site in the eastern Pacific, tube worms more than a metre long were found within two years of an eruption. Recovery is not always so rapid, however, and communities in geologically quieter regions may remain almost unchanged for decades.',
    },
    {
      text: 'The discovery has influenced thinking on a much larger question. Some researchers propose that life itself began at vents, particularly the cooler, alkaline kind, whose rock is riddled with tiny pores that could have concentrated the necessary chemicals. Others favour pools on land, where repeated drying would have helped small molecules to join into chains. The argument is far from settled. Nevertheless, it has already changed the priorities of space agencies. Certain moons of Jupiter and Saturn are believed to conceal oceans beneath their ice, and if life can manage without light, these become some of the most promising places in which to look for it.',
    },
    {
      text: 'Vents have attracted commercial attention too. Their deposits are rich in copper, zinc and gold, and several governments and companies have obtained licences to explore them. Supporters of mining claim that it would disturb a smaller area than an equivalent operation on land, and would displace no human communities. Biologists reply that many vent species are known from only a handful of sites, so that a single project could eliminate one altogether. They are also concerned that clouds of sediment stirred up by machinery would spread well beyond the mine. Restricting work to extinct vents has been suggested as a compromise, but the creatures living there have scarcely been studied.',
    },
    {
      text: "Indeed, ignorance is the central difficulty. Several hundred vent fields have been located, yet most of the world's underwater ridges have never been surveyed in detail, and time on a research ship is extremely expensive. Robotic vehicles, which can follow faint chemical traces to their source without a pilot, are now speeding up the search. Expeditions still routinely return with species new to science, a reminder that decisions about the deep sea are being taken while the list of its inhabitants is far from complete.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The scientists on the 1977 expedition were surprised to find hot springs.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation:
        'The springs had been predicted and were what they were looking for. The surprise was the animals.',
      evidenceQuote: 'They were looking for hot springs, whose existence had been predicted',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Tube worms rely indirectly on sunlight.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation:
        'They need oxygen from near the surface, so they are "not independent of the sun".',
      evidenceQuote: 'even this partnership is not independent of the sun',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Tube worms live longer than the other animals found at vents.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'The passage describes how fast they grow, but does not compare lifespans.',
      evidenceQuote: 'tube worms more than a metre long were found within two years of an eruption',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Most larvae fail to reach a new vent.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation: '"The vast majority never do" refers back to encountering another vent.',
      evidenceQuote: 'before encountering another vent. The vast majority never do.',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'Seawater sinks through the rock and is warmed by ____.',
      wordLimit: ONE_WORD,
      answerKey: ['magma'],
      explanation: '"Warmed" paraphrases "heated".',
      evidenceQuote: 'is heated by the magma below',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'It comes out extremely hot, but stays liquid because of the ____.',
      wordLimit: ONE_WORD,
      answerKey: ['pressure'],
      explanation: 'Water that is "prevented from boiling" stays liquid.',
      evidenceQuote: 'prevented from boiling by the immense pressure',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'Minerals then collect around the vent, forming tall structures called ____.',
      wordLimit: ONE_WORD,
      answerKey: ['chimneys'],
      explanation:
        'The particles only look like smoke. The structures that they form are chimneys.',
      evidenceQuote: 'Some settle around the opening and build up into chimneys',
    },
    {
      format: 'text',
      type: 'summary_completion',
      prompt: 'The tube worms nearby are fed by ____ that live within them.',
      wordLimit: ONE_WORD,
      answerKey: ['bacteria', 'microbes'],
      explanation: '"Housed inside its body" is paraphrased as "live within them".',
      evidenceQuote: 'its blood delivers them to billions of bacteria housed inside its body',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO concerns about mining at vents are mentioned?',
      options: [
        { key: 'A', text: 'Whole species could be lost.' },
        { key: 'B', text: 'Coastal communities would have to move.' },
        { key: 'C', text: 'Noise would disturb whales.' },
        { key: 'D', text: 'Effects could extend outside the mining area.' },
        { key: 'E', text: 'Machinery could trigger eruptions.' },
      ],
      answerKey: ['A', 'D'],
      explanations: [
        {
          explanation: 'Some species live at so few sites that one mine could wipe them out.',
          evidenceQuote: 'a single project could eliminate one altogether',
        },
        {
          explanation: 'Sediment would travel "well beyond the mine".',
          evidenceQuote:
            'clouds of sediment stirred up by machinery would spread well beyond the mine',
        },
      ],
    },
  ],
};
