import { z } from 'zod';

import {
  careerStageSchema,
  experienceLevelSchema,
  interviewTypeSchema,
  jobDescriptionSchema,
  recordIdSchema,
  targetRoleSchema,
} from './common.js';

export const MAX_INTERVIEWER_TEXT_LENGTH = 1000;
export const MAX_CLARIFYING_QUESTION_LENGTH = 300;
export const MAX_CLARIFICATIONS_PER_TURN = 3;
const MAX_QUESTION_COUNT = 10;

const competencyIdSchema = z.string().max(100);

export const answerModeSchema = z.enum(['voice', 'text']).meta({ id: 'AnswerMode' });
export type AnswerMode = z.infer<typeof answerModeSchema>;

const clarificationSchema = z
  .object({
    question: z.string().max(MAX_CLARIFYING_QUESTION_LENGTH),
    answer: z.string().max(MAX_INTERVIEWER_TEXT_LENGTH),
  })
  .meta({ id: 'Clarification' });

export const answerDeliverySchema = z
  .object({
    wordsPerMinute: z.number().min(0),
    fillerCount: z.int().min(0),
    longPauseCount: z.int().min(0),
    longestPauseSec: z.number().min(0),
  })
  .meta({ id: 'AnswerDelivery' });

export const interviewTurnSchema = z
  .object({
    question: z.string().min(1).max(MAX_INTERVIEWER_TEXT_LENGTH),
    isFollowUp: z.boolean(),
    answerText: z.string().max(6000).meta({ id: 'AnswerText' }),
    answerDurationSec: z.number().min(0),
    competencyId: competencyIdSchema.nullish(),
    isSkipped: z.boolean().optional(),
    clarifications: z.array(clarificationSchema).max(MAX_CLARIFICATIONS_PER_TURN).optional(),
    /** Present only for a spoken answer. */
    delivery: answerDeliverySchema.optional(),
  })
  .meta({ id: 'InterviewTurn' });
export type InterviewTurn = z.infer<typeof interviewTurnSchema>;

export const interviewTurnsSchema = z.array(interviewTurnSchema).max(2 * MAX_QUESTION_COUNT);

/** The fields that every interview request carries. */
export const interviewSetupSchema = z.object({
  sessionId: recordIdSchema,
  type: interviewTypeSchema,
  role: targetRoleSchema,
  level: experienceLevelSchema,
  stage: careerStageSchema.optional(),
  company: z.string().trim().max(80).meta({ id: 'CompanyName' }).optional(),
  jobDescription: jobDescriptionSchema.optional(),
  cvText: z.string().max(12_000).meta({ id: 'InterviewCvText' }).optional(),
});
export type InterviewSetup = z.infer<typeof interviewSetupSchema>;

export const turnRequestSchema = z
  .object({
    ...interviewSetupSchema.shape,
    intent: z.enum(['question', 'follow_up']),
    questionCount: z.int().min(3).max(MAX_QUESTION_COUNT).meta({ id: 'QuestionCount' }),
    turns: interviewTurnsSchema,
    /** From earlier interviews, most recent first. */
    recentCompetencyIds: z.array(competencyIdSchema).max(200).optional(),
  })
  .meta({ id: 'InterviewTurnRequest' });
export type TurnRequest = z.infer<typeof turnRequestSchema>;

export const turnResponseSchema = z
  .object({
    turnKind: z.enum(['question', 'follow_up', 'clarification', 'none']),
    /** Empty when `turnKind` is `none`. */
    text: z.string(),
    competencyId: z.string().nullable(),
    isAnswerComplete: z.boolean(),
    /** Present on every question of a system design interview. */
    problem: z
      .object({ title: z.string(), statement: z.string() })
      .meta({ id: 'DesignProblem' })
      .optional(),
  })
  .meta({ id: 'InterviewTurnResponse' });
export type TurnResponse = z.infer<typeof turnResponseSchema>;
