import { z } from 'zod';

import type { Prompt } from '../prompt.js';
import { type AnswerInput, type InterviewContextInput, interviewerTextSchema } from './shared.js';

const replySchema = z.object({
  isAnswerComplete: z.boolean(),
  turnKind: z.enum(['follow_up', 'clarification', 'none']),
  text: interviewerTextSchema,
});
export type FollowUpReply = z.infer<typeof replySchema>;

export type FollowUpInput = Pick<InterviewContextInput, 'role' | 'level' | 'designProblem'> &
  Omit<AnswerInput, 'isFollowUp'> & { allowedTurnKinds: FollowUpReply['turnKind'][] };

/** Runs at each pause in a spoken answer, so every token adds cost and latency. */
export const FOLLOW_UP_PROMPT: Prompt<FollowUpReply> = {
  name: 'interview_follow_up',
  replySchema,
  maxOutputTokens: 150,
  instructions: `You are interviewing a candidate, who has paused. Reply with:
isAnswerComplete: false if answer stops mid-sentence, mid-list, before a promised point or a story's outcome, or asks for time. Ignore punctuation.
turnKind, one of allowedTurnKinds:
- clarification: answer only asks you to explain or repeat the question. text does so, using designProblem if given, with no hint.
- follow_up: an error, vague claim or gap would change your verdict. text is one new, open question that picks up their own words.
- none: answer is adequate, or they do not know. text is "".
text is spoken: at most 25 words, no praise, correction or personal question.`,
};
