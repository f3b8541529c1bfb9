import { DOUBLE_TAP_INTERVAL_MS } from '@/domain/doubleTap';
import { getAcknowledgement } from '@/domain/interview/interviewerScript';
import {
  getAudioActivity,
  getOpenTurn,
  type InterviewAction,
  type InterviewState,
} from '@/domain/interview/interviewState';
import { getCurrentRecordingId } from '@/domain/interview/session';
import type { AnswerRecorder, AnswerRecorderDependencies } from '@/voice/AnswerRecorder';
import type { AnswerRecorderEvent } from '@/voice/answerRecorderState';

import type { InterviewerVoice } from './InterviewerVoice';
import { RecorderPool } from './RecorderPool';
import type { TurnPrefetcher } from './TurnPrefetcher';

interface VoiceCallDependencies extends AnswerRecorderDependencies {
  voice: InterviewerVoice;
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

function hasActivityChanged(state: InterviewState, previousState: InterviewState): boolean {
  const activity = getAudioActivity(state);
  if (activity !== getAudioActivity(previousState)) return true;
  if (activity === 'playback') return state.speechTexts !== previousState.speechTexts;
  return (
    activity === 'recording' &&
    getCurrentRecordingId(state.session) !== getCurrentRecordingId(previousState.session)
  );
}

/** Makes the speaker and the microphone follow the state, and turns their events into actions. */
export class VoiceCall {
  readonly recorders: RecorderPool;
  /** Changes with the audio activity, so that the result of an earlier one is ignored. */
  private activityId = 0;
  private turnEndedAtMs = -Infinity;

  constructor(private readonly dependencies: VoiceCallDependencies) {
    this.recorders = new RecorderPool(dependencies, (recorder) => this.observeRecorder(recorder));
  }

  getCurrentRecorder(): AnswerRecorder {
    return this.recorders.getRecorder(getCurrentRecordingId(this.dependencies.getState().session));
  }

  applyState(state: InterviewState, previousState: InterviewState): void {
    this.discardUnusedRecording(state, previousState);
    this.updateAcknowledgement(state, previousState);
    if (previousState.phase === 'awaiting_join') this.restoreRecording(state);
    if (!hasActivityChanged(state, previousState)) return;

    const activity = getAudioActivity(state);
    this.activityId += 1;
    this.recorders.pauseRecorders();
    if (activity === 'playback') void this.speakTexts(state.speechTexts);
    else this.dependencies.voice.stop();
    if (activity === 'recording') void this.startRecording();
  }

  /** A tap just after a turn has ended was meant to end it, and must not interrupt the reply. */
  requestRecording(): void {
    if (Date.now() - this.turnEndedAtMs < DOUBLE_TAP_INTERVAL_MS) return;
    const { getState, dispatch } = this.dependencies;
    dispatch({ type: getOpenTurn(getState()) ? 'recording_requested' : 'answer_continued' });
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

  /** An empty draft means that the candidate deleted the spoken words, so they must not return. */
  switchToVoice(): void {
    const { getState, dispatch } = this.dependencies;
    const recorder = this.getCurrentRecorder();
    const isDraftEmpty = getOpenTurn(getState())?.answerText.trim() === '';
    if (isDraftEmpty && recorder.store.getState().transcript) recorder.discard();
    dispatch({ type: 'voice_selected' });
  }

  switchToTyping(): void {
    const { transcript } = this.getCurrentRecorder().store.getState();
    this.dependencies.dispatch({ type: 'typing_selected', transcript });
  }

  /** Stops all audio and its requests. Recordings are kept. */
  stop(): void {
    this.activityId += 1;
    this.dependencies.voice.stop();
    this.dependencies.voice.player.reset();
    this.recorders.resetRecorders();
  }

  /** Runs on joining, so that the words spoken before the app closed also reach a typed answer. */
  private restoreRecording(state: InterviewState): void {
    if (state.session.mode !== 'voice' || !getOpenTurn(state)) return;
    const recorder = this.getCurrentRecorder();
    recorder.restore().catch(() => recorder.discard());
  }

  private updateAcknowledgement(state: InterviewState, previousState: InterviewState): void {
    const { voice } = this.dependencies;
    const turn = state.session.turns.at(-1);
    if (state.isPaused || state.inputMode === 'text') voice.stop();
    else if (previousState.phase === 'transcribing' && turn?.status === 'submitted') {
      voice.scheduleAcknowledgement(getAcknowledgement(turn.index));
    }
  }

  private async speakTexts(texts: string[]): Promise<void> {
    const { voice, dispatch } = this.dependencies;
    const { activityId } = this;
    const [text = ''] = texts;
    texts.forEach((queuedText) => voice.player.prefetch(queuedText));
    await voice.waitForAcknowledgement(text);
    if (activityId !== this.activityId) return;

    const result = await voice.player.speak(text);
    if (activityId === this.activityId) dispatch({ type: ACTION_TYPES_BY_PLAYBACK_RESULT[result] });
  }

  private async startRecording(): Promise<void> {
    const { activityId } = this;
    const recorder = this.getCurrentRecorder();
    try {
      // The file may hold the start of this answer, from before the app closed.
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
    recorder.store.subscribe(({ transcript }, { transcript: previousTranscript }) => {
      if (transcript.length > previousTranscript.length) {
        this.handleTranscriptGrowth(transcript, previousTranscript);
      }
    });
  }

  /** Words that are transcribed after a switch to typing join the draft, unless it was edited. */
  private handleTranscriptGrowth(transcript: string, previousTranscript: string): void {
    const { getState, dispatch } = this.dependencies;
    const state = getState();
    if (state.inputMode === 'voice') dispatch({ type: 'transcript_extended' });
    else if (getOpenTurn(state)?.answerText === previousTranscript) {
      dispatch({ type: 'draft_changed', text: transcript });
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
        this.turnEndedAtMs = Date.now();
        return dispatch({
          type: 'recording_ended',
          hasReachedMaxDuration: event.reason === 'max_duration',
        });
      case 'finished':
        return dispatch({ type: 'recording_transcribed', result: event.result });
      case 'interrupted':
        return dispatch({ type: 'paused' });
    }
  }
}
