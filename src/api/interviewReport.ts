import type {
  AnswerFeedback,
  AnswerFeedbackRequest,
  InterviewReport,
  InterviewReportRequest,
} from '@/generated';
import { zAnswerFeedback, zInterviewReport } from '@/generated/zod.gen';

import type { ApiClient } from './client';

export function fetchInterviewReport(
  api: ApiClient,
  data: InterviewReportRequest,
): Promise<InterviewReport> {
  return api.fetchJson(zInterviewReport, { method: 'post', url: '/interview/report', data });
}

export function fetchAnswerFeedback(
  api: ApiClient,
  data: AnswerFeedbackRequest,
): Promise<AnswerFeedback> {
  return api.fetchJson(zAnswerFeedback, {
    method: 'post',
    url: '/interview/answer-feedback',
    data,
  });
}
