export type SpeakingPart = 1 | 2 | 3;

export interface CueCard {
  task: string;
  points: [string, string, string];
  /** Starts with "and explain". */
  finalPoint: string;
}

interface InterviewTopic {
  /** Completes "Let's talk about …". */
  subject: string;
  questions: [string, string, string];
}

export interface SpeakingTest {
  id: string;
  title: string;
  part1Topics: [InterviewTopic, InterviewTopic];
  cueCard: CueCard;
  /** Completes "Let's discuss …". */
  part3Theme: string;
  /** The examiner adapts each to the learner's answers, or asks it as written if that fails. */
  part3Questions: [string, string, string, string];
}

export interface SpeakingStep {
  part: SpeakingPart;
  question: string;
  /** Spoken before the question. Empty within a topic. */
  introduction: string;
}

export const EXAMINER = { name: 'Helen', voice: 'female_2' } as const;

export const PREPARATION_SEC = 60;

export const PART_TITLES: Record<SpeakingPart, string> = {
  1: 'Interview',
  2: 'Long turn',
  3: 'Discussion',
};

export function formatCueCard({ task, points, finalPoint }: CueCard): string {
  return `${task} You should say: ${points.join('; ')}; ${finalPoint}`;
}

export function listSpeakingSteps(test: SpeakingTest): SpeakingStep[] {
  const buildSteps = (
    part: SpeakingPart,
    introduction: string,
    questions: string[],
  ): SpeakingStep[] =>
    questions.map((question, index) => ({
      part,
      question,
      introduction: index === 0 ? introduction : '',
    }));
  const [firstTopic, secondTopic] = test.part1Topics;

  return [
    ...buildSteps(
      1,
      `Hello, I'm ${EXAMINER.name}. In this first part, I'd like to ask you some questions about yourself. Let's talk about ${firstTopic.subject}.`,
      firstTopic.questions,
    ),
    ...buildSteps(1, `Now let's talk about ${secondTopic.subject}.`, secondTopic.questions),
    ...buildSteps(
      2,
      "Thank you. Now I'd like you to talk about a topic for one to two minutes. You have one minute to prepare, and you can make notes. Here is your topic.",
      [test.cueCard.task],
    ),
    ...buildSteps(
      3,
      `Thank you. Now I'd like to ask some more general questions. Let's discuss ${test.part3Theme}.`,
      test.part3Questions,
    ),
  ];
}
