import { buildQuestionRequest, buildResponseRequest } from '@/domain/interview/requestFields';
import {
  countMainQuestions,
  type InterviewSession,
  type SessionTurn,
} from '@/domain/interview/session';
import type { InterviewTurnRequest, InterviewTurnResponse } from '@/generated';

import { RequestCache } from './RequestCache';

export interface TurnRequesterDependencies {
  fetchTurn(request: InterviewTurnRequest, signal: AbortSignal): Promise<InterviewTurnResponse>;
  listRecentCompetencyIds(): Promise<string[]>;
}

/** Asking twice for the same question, or the response to the same words, makes one request. */
export class TurnRequester {
  private readonly questionCache = new RequestCache<InterviewTurnResponse>();
  private readonly responseCache = new RequestCache<InterviewTurnResponse>();

  constructor(private readonly dependencies: TurnRequesterDependencies) {}

  fetchNextQuestion(session: InterviewSession): Promise<InterviewTurnResponse> {
    const key = String(countMainQuestions(session.turns));
    return this.questionCache.fetchResult(key, async (signal) => {
      const recentCompetencyIds = await this.dependencies.listRecentCompetencyIds();
      return this.dependencies.fetchTurn(
        buildQuestionRequest(session, recentCompetencyIds),
        signal,
      );
    });
  }

  fetchResponse(session: InterviewSession, turn: SessionTurn): Promise<InterviewTurnResponse> {
    const key = `${turn.index}/${turn.clarifications.length}/${turn.answerText}`;
    return this.responseCache.fetchResult(key, (signal) =>
      this.dependencies.fetchTurn(buildResponseRequest(session, turn), signal),
    );
  }

  abortResponse(): void {
    this.responseCache.abortRequest();
  }

  abortRequests(): void {
    this.questionCache.abortRequest();
    this.responseCache.abortRequest();
  }
}
