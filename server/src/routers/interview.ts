import { defineRoute, type Route } from './route.js';
import { turnRequestSchema, turnResponseSchema } from '../schemas/interview.js';
import {
  answerFeedbackRequestSchema,
  answerFeedbackSchema,
  reportRequestSchema,
  reportSchema,
} from '../schemas/interviewReport.js';
import { evaluateAnswer, evaluateInterview } from '../services/interview/evaluateInterview.js';
import { generateTurn } from '../services/interview/generateTurn.js';
import { MODEL_RATE_LIMITS } from '../services/rateLimits.js';

export const INTERVIEW_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/interview/turn',
    operationId: 'createInterviewTurn',
    summary: 'Get the next main question, or the response to the answer in progress',
    rateLimits: MODEL_RATE_LIMITS,
    body: turnRequestSchema,
    response: turnResponseSchema,
    handle: ({ context, userId, body, signal }) => generateTurn(context, userId, body, signal),
  }),
  defineRoute({
    method: 'post',
    path: '/interview/report',
    operationId: 'createInterviewReport',
    summary: 'Score an interview, using one quota unit',
    rateLimits: MODEL_RATE_LIMITS,
    body: reportRequestSchema,
    response: reportSchema,
    handle: ({ context, userId, body, signal }) => evaluateInterview(context, userId, body, signal),
  }),
  defineRoute({
    method: 'post',
    path: '/interview/answer-feedback',
    operationId: 'createAnswerFeedback',
    summary: 'Get feedback on one answer of an interview that has a report',
    rateLimits: MODEL_RATE_LIMITS,
    body: answerFeedbackRequestSchema,
    response: answerFeedbackSchema,
    handle: ({ context, userId, body, signal }) => evaluateAnswer(context, userId, body, signal),
  }),
];
