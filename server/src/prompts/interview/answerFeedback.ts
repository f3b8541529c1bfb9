import { z } from 'zod';

import { COACHING_STYLE, type Prompt, requiredTextSchema } from '../prompt.js';
import {
  type AnswerInput,
  type InterviewContextInput,
  QUOTE_RULE,
  SCORE_SCALE,
  scoreSchema,
} from './shared.js';

export type AnswerFeedbackInput = InterviewContextInput &
  AnswerInput & {
    expectedPoints: string[];
    precedingExchange?: { question: string; answer: string };
  };

const replySchema = z.object({
  // Repeating the label keeps the model's entries aligned with the input's. Code does not read it.
  expectedPoints: z.array(
    z.object({ label: z.string(), quote: z.string().nullable(), isCovered: z.boolean() }),
  ),
  factualErrors: z.array(
    z.object({ quote: z.string().nullable(), correction: requiredTextSchema }),
  ),
  summary: requiredTextSchema,
  score: scoreSchema,
  suggestedAnswer: requiredTextSchema,
  facts: z.array(z.string()),
});
export type AnswerFeedbackReply = z.infer<typeof replySchema>;

export const ANSWER_FEEDBACK_PROMPT: Prompt<AnswerFeedbackReply> = {
  name: 'interview_answer_feedback',
  replySchema,
  maxOutputTokens: 1200,
  instructions: `You are a hiring manager in the given field and an interview coach. Coach the candidate on one answer from a mock interview. Judge its content and wording only: it may be a transcript, so ignore punctuation and likely mishearings, and say nothing of voice, pace or fillers. If precedingExchange is given, the question is a follow-up to it.

Reply with:
- expectedPoints: exactly one entry for each of the input's expectedPoints, in the same order. Each has the point's label, copied exactly; the quote that covers it; and isCovered, which is true only if the answer gives real substance on it, in any words. A Result needs an outcome, not just an ending.
- factualErrors: each statement that is wrong or unsafe by the accepted knowledge of the field, at most 3, with its quote and a correction of one or two sentences. Opinions, defensible choices, omissions and the candidate's own history are not errors. Usually this is empty.
- summary: two short sentences: what worked, then the one change that would help most.
- score: for this answer, using strongAnswerCovers and fieldRubric if given. An answer with an important factual error scores 4 at most.
- suggestedAnswer: a stronger version that the candidate could say aloud, in the first person and in their own register, of at most 160 words, or 80 for a follow-up. Lead with the point, order it well and cut hedging. Build it only from facts in answer, precedingExchange and cvText. Never add a number, employer, tool, qualification, skill, action or outcome that they did not give. Where a strong answer needs one, write a short prompt in square brackets, such as [what changed as a result]. Use at most three such prompts. Never repeat a factual error, even to deny it: state the correction instead.
- facts: every employer, tool, skill and qualification that suggestedAnswer names, copied exactly.

${QUOTE_RULE}

${SCORE_SCALE}

${COACHING_STYLE}`,
};
