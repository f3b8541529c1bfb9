import {
  getAcknowledgement,
  getClosing,
  getQuestionSpeech,
} from '@/domain/interview/interviewerScript';
import { getOpenTurn, type InterviewState } from '@/domain/interview/interviewState';
import { hasRemainingQuestions } from '@/domain/interview/session';
import type { SpokenAnswer } from '@/domain/voice/spokenAnswer';
import type { SpeechPlayer } from '@/voice/SpeechPlayer';

import type { TurnRequester } from './TurnRequester';

/**
 * Fetches what the interviewer may say next, with its audio, before it is needed. It ignores
 * failures, because the request is sent again when the interview needs its result.
 */
export class TurnPrefetcher {
  private responseText: string | null = null;

  constructor(
    private readonly requester: TurnRequester,
    private readonly speechPlayer: SpeechPlayer,
  ) {}

  async prefetchNextQuestion(state: InterviewState): Promise<void> {
    const turn = getOpenTurn(state);
    if (turn) this.prefetchSpeech(state, [getAcknowledgement(turn.index)]);
    if (!hasRemainingQuestions(state.session)) {
      this.prefetchSpeech(state, [getClosing(state)]);
      return;
    }
    const response = await this.requester.fetchNextQuestion(state.session).catch(() => null);
    if (response?.turnKind !== 'question') return;
    this.prefetchSpeech(
      state,
      getQuestionSpeech(state, response.text, response.problem?.statement),
    );
  }

  /** Resolves to true when the interviewer finds the answer so far complete. */
  async prefetchResponse(state: InterviewState, answer: SpokenAnswer): Promise<boolean> {
    const turn = getOpenTurn(state);
    if (!turn) return false;

    const { transcript: answerText, metrics } = answer;
    const response = await this.requester
      .fetchResponse(state.session, { ...turn, status: 'submitted', answerText, metrics })
      .catch(() => null);
    this.responseText = response?.text || null;
    if (this.responseText) this.prefetchSpeech(state, [this.responseText]);
    return response?.isAnswerComplete ?? false;
  }

  /** Call when the candidate speaks again, which makes the response out of date. */
  cancelResponse(): void {
    this.requester.abortResponse();
    if (this.responseText) this.speechPlayer.cancelPrefetch(this.responseText);
    this.responseText = null;
  }

  private prefetchSpeech({ inputMode }: InterviewState, texts: string[]): void {
    if (inputMode === 'voice') texts.forEach((text) => this.speechPlayer.prefetch(text));
  }
}
