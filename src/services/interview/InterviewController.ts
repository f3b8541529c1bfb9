import { createStore, type StoreApi } from 'zustand/vanilla';

import { getFailureCode } from '@/domain/errors';
import { reduceInterview } from '@/domain/interview/interviewReducer';
import {
  getOpenTurn,
  type InterviewAction,
  type InterviewState,
} from '@/domain/interview/interviewState';
import { isClosingComplete } from '@/domain/interview/transitions';
import type { AnswerRecorderDependencies } from '@/voice/AnswerRecorder';
import type { SpeechPlayerDependencies } from '@/voice/SpeechPlayer';

import { InterviewerVoice } from './InterviewerVoice';
import { SessionWriter, type SessionWriterDependencies } from './SessionWriter';
import { TurnPrefetcher } from './TurnPrefetcher';
import { TurnRequester, type TurnRequesterDependencies } from './TurnRequester';
import { VoiceCall } from './VoiceCall';

type InterviewDependencies = AnswerRecorderDependencies &
  SpeechPlayerDependencies &
  SessionWriterDependencies &
  TurnRequesterDependencies;

/** These start their phase's work again even if the phase has not changed. */
const PHASE_RESTART_ACTION_TYPES: InterviewAction['type'][] = [
  'request_retried',
  'answer_continued',
];

/** Runs one interview: it reduces each action, stores the session and starts the phase's work. */
export class InterviewController {
  readonly store: StoreApi<InterviewState>;
  readonly call: VoiceCall;
  private readonly writer: SessionWriter;
  private readonly requester: TurnRequester;
  private readonly prefetcher: TurnPrefetcher;
  /** Changes with the phase, so that the result of an earlier phase's request is ignored. */
  private phaseId = 0;
  private isStopped = false;

  constructor(dependencies: InterviewDependencies, initialState: InterviewState) {
    const voice = new InterviewerVoice(dependencies);
    this.store = createStore(() => initialState);
    this.writer = new SessionWriter(dependencies, initialState.session.turns);
    this.requester = new TurnRequester(dependencies);
    this.prefetcher = new TurnPrefetcher(this.requester, voice.player);
    this.call = new VoiceCall({
      ...dependencies,
      voice,
      prefetcher: this.prefetcher,
      getState: this.store.getState,
      dispatch: this.dispatch,
    });
  }

  /** Starts the work of the initial phase. */
  start(): void {
    this.isStopped = false;
    this.startPhase(this.store.getState());
  }

  /** Stops the audio and the requests. The stored session can be resumed. */
  stop(): void {
    this.isStopped = true;
    this.phaseId += 1;
    this.requester.abortRequests();
    this.call.stop();
    this.writer.flushPendingWrite();
  }

  readonly dispatch = (action: InterviewAction): void => {
    // An action that awaited a permission or the paywall can arrive after the screen has closed.
    if (this.isStopped) return;
    const previousState = this.store.getState();
    const state = reduceInterview(previousState, action);
    if (state === previousState) return;

    this.store.setState(state);
    if (state.session !== previousState.session) this.writer.writeSession(state.session);
    this.call.applyState(state, previousState);
    if (isClosingComplete(state)) this.endInterview();
    else if (
      state.phase !== previousState.phase ||
      PHASE_RESTART_ACTION_TYPES.includes(action.type)
    ) {
      this.startPhase(state);
    }
  };

  readonly endInterview = (): void => this.dispatch({ type: 'ended', endedAt: new Date() });

  /** True when the open turn has typed or spoken words, which a skip or an early end would drop. */
  hasUnsentAnswer(): boolean {
    const state = this.store.getState();
    const openTurn = getOpenTurn(state);
    if (!openTurn) return false;
    if (state.inputMode === 'text') return openTurn.answerText.trim() !== '';
    const { transcript, transcriptionStatus } = this.call.getCurrentRecorder().store.getState();
    return transcript !== '' || transcriptionStatus !== 'complete';
  }

  /** Reconnecting sends the queued audio, and retries a request that the network failed. */
  setOnline(isOnline: boolean): void {
    this.call.recorders.setOnline(isOnline);
    if (isOnline && this.store.getState().failureCode === 'network') {
      this.dispatch({ type: 'request_retried' });
    }
  }

  private startPhase(state: InterviewState): void {
    this.phaseId += 1;
    switch (state.phase) {
      case 'awaiting_join':
        if (state.session.turns.length === 0) void this.prefetcher.prefetchNextQuestion(state);
        return;
      case 'awaiting_answer':
      case 'listening':
        return void this.prefetcher.prefetchNextQuestion(state);
      case 'awaiting_question':
      case 'awaiting_response':
        return void this.requestTurn(state);
      case 'ended':
        return this.stop();
    }
  }

  private async requestTurn(state: InterviewState): Promise<void> {
    const { phaseId } = this;
    await this.writer.waitForWrites();
    if (phaseId !== this.phaseId) return;

    const action = await this.fetchTurnAction(state).catch((error): InterviewAction => ({
      type: 'request_failed',
      failureCode: getFailureCode(error),
    }));
    if (phaseId === this.phaseId) this.dispatch(action);
  }

  private async fetchTurnAction({ phase, session }: InterviewState): Promise<InterviewAction> {
    const turn = session.turns.at(-1);
    if (phase === 'awaiting_response' && turn) {
      return {
        type: 'response_received',
        response: await this.requester.fetchResponse(session, turn),
      };
    }
    return { type: 'question_received', response: await this.requester.fetchNextQuestion(session) };
  }
}
