import { z } from 'zod';

import {
  answerModeSchema,
  interviewSetupSchema,
  interviewTurnSchema,
  interviewTurnsSchema,
} from './interview.js';

const scoreSchema = z.int().min(0).max(10);

/** `text` is `answerText.slice(startIndex, endIndex)`. */
const answerQuoteSchema = z
  .object({ text: z.string(), startIndex: z.int(), endIndex: z.int() })
  .meta({ id: 'AnswerQuote' });
export type AnswerQuote = z.infer<typeof answerQuoteSchema>;

const criterionResultSchema = z
  .object({ score: scoreSchema, comment: z.string() })
  .meta({ id: 'InterviewCriterionResult' });

const observationSchema = z
  .object({
    text: z.string(),
    quote: z.object({ ...answerQuoteSchema.shape, turnIndex: z.int() }).optional(),
  })
  .meta({ id: 'InterviewObservation' });
export type Observation = z.infer<typeof observationSchema>;

const suggestionSchema = z
  .object({
    title: z.string(),
    text: z.string(),
    /** The turn to retry in order to practise the suggestion. */
    turnIndex: z.int().optional(),
  })
  .meta({ id: 'InterviewSuggestion' });

export const reportRequestSchema = z
  .object({ ...interviewSetupSchema.shape, mode: answerModeSchema, turns: interviewTurnsSchema })
  .meta({ id: 'InterviewReportRequest' });
export type ReportRequest = z.infer<typeof reportRequestSchema>;

export const reportSchema = z
  .object({
    overall: z.int().min(0).max(100),
    criteria: z.object({
      clarity: criterionResultSchema,
      confidence: criterionResultSchema,
      structure: criterionResultSchema,
      relevance: criterionResultSchema,
      delivery: criterionResultSchema,
    }),
    strengths: z.array(observationSchema),
    improvements: z.array(observationSchema),
    suggestions: z.array(suggestionSchema),
  })
  .meta({ id: 'InterviewReport' });
export type Report = z.infer<typeof reportSchema>;

export const answerFeedbackRequestSchema = z
  .object({
    ...interviewSetupSchema.shape,
    turn: interviewTurnSchema,
    /** When `turn` is a follow-up, the main question that it follows. */
    mainTurn: interviewTurnSchema.optional(),
  })
  .meta({ id: 'AnswerFeedbackRequest' });
export type AnswerFeedbackRequest = z.infer<typeof answerFeedbackRequestSchema>;

export const answerFeedbackSchema = z
  .object({
    score: scoreSchema,
    summary: z.string(),
    expectedPoints: z.array(
      z.object({ label: z.string(), isCovered: z.boolean(), quote: answerQuoteSchema.optional() }),
    ),
    factualErrors: z.array(
      z.object({ correction: z.string(), quote: answerQuoteSchema.optional() }),
    ),
    /** Square brackets mark placeholders for facts that the candidate did not give. */
    suggestedAnswer: z.string(),
  })
  .meta({ id: 'AnswerFeedback' });
export type AnswerFeedback = z.infer<typeof answerFeedbackSchema>;
