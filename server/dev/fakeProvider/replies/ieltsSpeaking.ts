import { buildAnnotations } from './ieltsAnnotations.js';
import type {
  DiscussionQuestionInput,
  DiscussionQuestionReply,
  SpeakingInput,
  SpeakingReply,
} from '../../../src/prompts/ielts/speaking.js';

export function buildSpeakingReply({ answers }: SpeakingInput): SpeakingReply {
  return {
    isAudioAudible: true,
    criteria: {
      fluency: { comment: 'You keep going, though some answers end early.', band: 6.5 },
      vocabulary: { comment: 'Your words suit the topics, though some are general.', band: 6.5 },
      grammar: { comment: 'You mix simple and complex sentences, with some slips.', band: 6 },
      pronunciation: { comment: 'You are easy to follow, with even stress.', band: 7 },
    },
    annotations: buildAnnotations(answers.map(({ answerText }) => answerText).join(' ')),
    feedback: [
      'Join two ideas in one sentence with “although”, “which” or “if”.',
      'Follow each opinion with a reason and one example.',
      'Replay one answer, and say it again with two more precise words.',
    ],
  };
}

export function buildDiscussionQuestionReply(
  input: DiscussionQuestionInput,
): DiscussionQuestionReply {
  return { text: input.referenceQuestion };
}
