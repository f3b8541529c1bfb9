import { z } from 'zod';

import type { Prompt } from '../prompt.js';
import { type AnswerInput, type InterviewContextInput, interviewerTextSchema } from './shared.js';

const replySchema = z.object({
  isAnswerComplete: z.boolean(),
  turnKind: z.enum(['follow_up', 'clarification', 'none']),
  text: interviewerTextSchema,
});
export type FollowUpReply = z.infer<typeof replySchema>;

type TurnKind = FollowUpReply['turnKind'];

export type FollowUpInput = Pick<
  InterviewContextInput,
  'interviewType' | 'role' | 'level' | 'designProblem'
> &
  Omit<AnswerInput, 'isFollowUp'> & { allowedTurnKinds: TurnKind[] };

const TURN_KIND_RULES: Record<TurnKind, string> = {
  clarification:
    'answer only asks you to repeat or explain the question, or asks for a fact about its situation. text gives just that. Take facts from designProblem; for any other, ask them to assume one.',
  follow_up:
    'an error, a vague claim or a gap in strongAnswerCovers would change your verdict at this level. text is one new, open question on the worst one that suits interviewType and picks up their own words.',
  none: 'answer is adequate, or they do not know. text is "".',
};

/** Runs at each pause in a spoken answer, so it carries only the rules that can apply. */
export function buildFollowUpPrompt(allowedTurnKinds: TurnKind[]): Prompt<FollowUpReply> {
  const rules = allowedTurnKinds.map((turnKind) => `- ${turnKind}: ${TURN_KIND_RULES[turnKind]}`);

  return {
    name: 'interview_follow_up',
    replySchema,
    maxOutputTokens: 150,
    instructions: `You are interviewing a candidate, who has paused. Reply with:
isAnswerComplete: false if answer stops mid-sentence, mid-list, before a promised point or a story's outcome, or asks for time. Ignore punctuation.
turnKind, one of:
${rules.join('\n')}
text is spoken: at most 25 words, with no praise, hint or correction, and nothing about private life.`,
  };
}
