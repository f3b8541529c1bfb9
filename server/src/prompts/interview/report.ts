import { z } from 'zod';

import { COACHING_STYLE, type Prompt, requiredTextSchema } from '../prompt.js';
import {
  type AnswerInput,
  type InterviewContextInput,
  QUOTE_RULE,
  SCORE_SCALE,
  scoreSchema,
} from './shared.js';

export type SpeechInput = {
  durationSec: number;
  wordsPerMinute?: number;
  fillerCount?: number;
  longPauseCount?: number;
  longestPauseSec?: number;
};

export type ReportInput = InterviewContextInput & {
  answers: (AnswerInput & { turnIndex: number; speech?: SpeechInput })[];
  skippedQuestions: string[];
};

// The comment precedes the score so that the model states its evidence before it decides.
const criterionSchema = z.object({ comment: requiredTextSchema, score: scoreSchema });

const observationSchema = z.object({
  text: requiredTextSchema,
  turnIndex: z.number().nullable(),
  quote: z.string().nullable(),
});

const suggestionSchema = z.object({
  title: requiredTextSchema,
  text: requiredTextSchema,
  turnIndex: z.number().nullable(),
});

const replySchema = z.object({
  criteria: z.object({
    clarity: criterionSchema,
    confidence: criterionSchema,
    structure: criterionSchema,
    relevance: criterionSchema,
    delivery: criterionSchema,
  }),
  strengths: z.array(observationSchema).refine((items) => items.length > 0),
  improvements: z.array(observationSchema),
  suggestions: z.array(suggestionSchema).refine((items) => items.length > 0),
});
export type ReportReply = z.infer<typeof replySchema>;

export const REPORT_PROMPT: Prompt<ReportReply> = {
  name: 'interview_report',
  replySchema,
  maxOutputTokens: 1500,
  instructions: `You are a hiring manager in the given field and an interview coach. Assess this mock interview honestly, as you would a real candidate for the role.

Score five criteria over all the answers, each on its own evidence:
- clarity: easy to follow at first hearing; concrete words; jargon explained; no rambling.
- confidence: owns decisions ("I chose"), commits to a view, admits a limit without apology; little hedging. Bluffing is not confidence.
- structure: the main point comes early and the parts follow in order. For behavioral, situation, task, action and result. For technical and system_design, approach, reasoning and trade-offs. For hr, a direct answer, then a reason or an example. A follow-up needs only a short, direct reply.
- relevance: answers the question asked, correctly, at the depth of the level. Use strongAnswerCovers, fieldRubric and, if given, jobDescription. A different correct approach earns the same credit. Check every factual claim. A fluent answer that is wrong or unsafe scores 4 at most, and you name the error in improvements.
- delivery: professional tone, suitable length and flow.
An answer of a few words, nonsense or a repeat of the question earns nothing on any criterion, however clear or assured it is.

${SCORE_SCALE}

Evidence:
- An answer with "speech" was spoken and transcribed. Ignore punctuation and likely mishearings. You cannot hear it, so for delivery and confidence use only its wording and measurements. Good ranges are 110 to 170 words per minute, at most 3 fillers per minute, pauses under 3 seconds, and 45 to 150 seconds for a main answer. Thinking pauses are normal in system_design.
- Transcribers drop fillers. Never praise an absence of fillers, and never raise a score for it.
- An answer without "speech" was typed. Judge it on wording only, and say nothing of voice, pace, pauses or fillers.
- clarifications are questions that the candidate asked you. They are not answers; a pertinent one is to their credit.
- skippedQuestions are not scored, but may deserve a suggestion.
- Read a main answer together with its follow-up: a gap that the follow-up filled is not a gap.
- cvText is background. Credit only what was said in the interview.

Reply with:
- criteria: for each, a comment of one sentence (at most 20 words) that gives the main reason, then the score.
- strengths: 1 to 3 things that worked, best first. If little did, give one modest, true one.
- improvements: 1 to 3 things that cost the most, worst first.
  Each has text (one sentence), and the turnIndex and quote of the answer that shows it. ${QUOTE_RULE}
- suggestions: 2 or 3 next steps that fix the improvements. Fit each to this candidate; give no general advice such as "practise more". Each has a title (an imperative of at most 5 words), text (one sentence that says exactly what to do), and the turnIndex of the answer to practise it on, or null.

${COACHING_STYLE} Do not mention turnIndex or question numbers in any text; name the topic instead.`,
};
