import {
  getAudioActivity,
  getOpenTurn,
  type InterviewAction,
  type InterviewState,
} from '@/domain/interview/interviewState';
import { getCurrentRecordingId } from '@/domain/interview/session';
import type { AnswerRecorder, AnswerRecorderDependencies } from '@/voice/AnswerRecorder';
import type { AnswerRecorderEvent } from '@/voice/answerRecorderState';
import type { SpeechPlayer } from '@/voice/SpeechPlayer';

import { RecorderPool } from './RecorderPool';
import type { TurnPrefetcher } from './TurnPrefetcher';

export interface VoiceCallDependencies extends AnswerRecorderDependencies {
  speechPlayer: SpeechPlayer;
  prefetcher: TurnPrefetcher;
  getState(): InterviewState;
  dispatch(action: InterviewAction): void;
}

const ACTION_TYPES_BY_PLAYBACK_RESULT = {
  ended: 'speech_ended',
  failed: 'speech_failed',
  interrupted: 'paused',
  stopped: 'paused',
} as const;

/** Makes the speaker and the microphone follow the state, and turns their events into actions. */
export class VoiceCall {
  readonly recorders: RecorderPool;
  /** Changes with the audio activity, so that the result of an earlier one is ignored. */
  private activityId = 0;

  constructor(private readonly dependencies: VoiceCallDependencies) {
    this.recorders = new RecorderPool(dependencies, (recorder) => this.observeRecorder(recorder));
  }

  getCurrentRecorder(): AnswerRecorder {
    return this.recorders.getRecorder(getCurrentRecordingId(this.dependencies.getState().session));
  }

  applyState(state: InterviewState, previousState: InterviewState): void {
    this.discardUnusedRecording(state, previousState);

    const activity = getAudioActivity(state);
    const hasNewSpeech = activity === 'playback' && state.speechTexts !== previousState.speechTexts;
    if (activity === getAudioActivity(previousState) && !hasNewSpeech) return;

    this.stopActivity();
    if (activity === 'playback') void this.speakTexts(state.speechTexts);
    if (activity === 'recording') void this.startRecording();
  }

  restartAnswer(): void {
    const state = this.dependencies.getState();
    if (!getOpenTurn(state)) return;
    // Pausing first makes the recording a new activity even if one was in progress.
    this.dependencies.dispatch({ type: 'paused' });
    this.dependencies.prefetcher.cancelResponse();
    this.getCurrentRecorder().discard();
    this.dependencies.dispatch({ type: 'recording_requested' });
  }

  /** Stops all audio and its requests. Recordings are kept. */
  stop(): void {
    this.activityId += 1;
    this.dependencies.speechPlayer.reset();
    this.recorders.resetRecorders();
  }

  private stopActivity(): void {
    this.activityId += 1;
    this.dependencies.speechPlayer.stop();
    this.recorders.pauseRecorders();
  }

  private async speakTexts([text = '', ...laterTexts]: string[]): Promise<void> {
    const { speechPlayer, dispatch } = this.dependencies;
    const { activityId } = this;
    const playback = speechPlayer.speak(text);
    laterTexts.forEach((laterText) => speechPlayer.prefetch(laterText));
    const result = await playback;
    if (activityId === this.activityId) dispatch({ type: ACTION_TYPES_BY_PLAYBACK_RESULT[result] });
  }

  private async startRecording(): Promise<void> {
    const { activityId } = this;
    const recorder = this.getCurrentRecorder();
    try {
      // The app may have been killed during this answer.
      if (recorder.store.getState().status === 'idle') await recorder.restore();
      if (activityId === this.activityId) await recorder.start();
    } catch {
      if (activityId === this.activityId) this.dependencies.dispatch({ type: 'microphone_failed' });
    }
  }

  /** Deletes the audio of a clarifying question, and of a skipped, typed or unfinished answer. */
  private discardUnusedRecording(state: InterviewState, previousState: InterviewState): void {
    const recordingId = getCurrentRecordingId(previousState.session);
    const isCurrent =
      state.phase !== 'ended' && recordingId === getCurrentRecordingId(state.session);
    const isStored = state.session.turns.some((turn) => turn.recordingId === recordingId);
    if (previousState.session.mode === 'voice' && !isCurrent && !isStored) {
      this.recorders.getRecorder(recordingId).discard();
    }
  }

  private observeRecorder(recorder: AnswerRecorder): void {
    recorder.setEventListener((event) => this.handleRecorderEvent(recorder, event));
    recorder.store.subscribe(({ transcript }, previous) =>
      this.extendDraft(transcript, previous.transcript),
    );
  }

  /** Words that are transcribed after a switch to typing join the draft, unless it was edited. */
  private extendDraft(transcript: string, previousTranscript: string): void {
    const state = this.dependencies.getState();
    const isDraftUnedited = getOpenTurn(state)?.answerText === previousTranscript;
    const hasGrown = transcript.length > previousTranscript.length;
    if (state.inputMode === 'text' && isDraftUnedited && hasGrown) {
      this.dependencies.dispatch({ type: 'draft_changed', text: transcript });
    }
  }

  private handleRecorderEvent(recorder: AnswerRecorder, event: AnswerRecorderEvent): void {
    const { prefetcher, getState, dispatch } = this.dependencies;
    switch (event.type) {
      case 'pause_transcribed':
        void prefetcher.prefetchResponse(getState(), event.answer).then((isAnswerComplete) => {
          if (isAnswerComplete) recorder.markAnswerComplete();
        });
        return;
      case 'speech_resumed':
        return prefetcher.cancelResponse();
      case 'turn_ended':
        return dispatch({ type: 'recording_ended', canContinue: event.reason !== 'max_duration' });
      case 'finished':
        return dispatch({ type: 'recording_transcribed', result: event.result });
      case 'interrupted':
        return dispatch({ type: 'paused' });
    }
  }
}
