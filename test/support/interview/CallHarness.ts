import { createInterviewState, type InterviewAction } from '@/domain/interview/interviewState';
import type { InterviewSession } from '@/domain/interview/session';
import type { InterviewTurnRequest } from '@/generated';
import { InterviewController } from '@/services/interview/InterviewController';
import { RecordingStore } from '@/voice/RecordingStore';

import { FakeFileStore } from '../FakeFileStore';
import { buildSession } from './sessionFactories';
import { answerTurnRequest } from './turnResponses';
import { createFakeVoiceServices } from '../voice/fakeVoiceServices';

export const createPendingPromise = () => new Promise<never>(() => undefined);

/** A voice interview without React. The URL of each speech is its text. Needs fake timers. */
export class CallHarness {
  private readonly voiceServices = createFakeVoiceServices();
  readonly microphone = this.voiceServices.microphone;
  readonly audioPlayer = this.voiceServices.audioPlayer;
  readonly recordingStore: RecordingStore;
  readonly controller: InterviewController;

  readonly transcribeAudio = jest.fn(async (_wavBytes: Uint8Array) => 'We shipped it.');
  readonly synthesizeSpeech = jest.fn(async (text: string) => text);
  readonly fetchTurn = jest.fn(async (request: InterviewTurnRequest, _signal: AbortSignal) =>
    answerTurnRequest(request),
  );
  readonly listRecentCompetencyIds = async () => [];
  readonly saveSession = jest.fn(async (session: InterviewSession, _changedTurns) => {
    this.storedSession = session;
  });
  readonly onSaveError = jest.fn();

  constructor(
    public storedSession = buildSession({ mode: 'voice' }),
    private readonly fileStore = new FakeFileStore(),
  ) {
    this.recordingStore = new RecordingStore(fileStore);
    this.controller = new InterviewController(this, createInterviewState(storedSession, 'Amara'));
    this.controller.start();
  }

  get state() {
    return this.controller.store.getState();
  }

  get recorder() {
    return this.controller.call.getCurrentRecorder();
  }

  get lastSpeech() {
    return this.audioPlayer.playedUris.at(-1);
  }

  getRequests(intent: InterviewTurnRequest['intent']) {
    return this.fetchTurn.mock.calls
      .filter(([request]) => request.intent === intent)
      .map(([request, signal]) => ({ ...request, signal }));
  }

  async dispatch(action: InterviewAction) {
    this.controller.dispatch(action);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Plays the interviewer's speech to its end. */
  async endSpeech() {
    while (this.audioPlayer.isPlaying) {
      this.audioPlayer.endPlayback();
      await jest.advanceTimersByTimeAsync(0);
    }
  }

  async joinCall() {
    await this.dispatch({ type: 'joined', inputMode: 'voice' });
    await this.endSpeech();
    return this;
  }

  /** One phrase and the short pause that ends its segment. */
  async speakPhrase(text: string, durationMs = 6000) {
    this.transcribeAudio.mockResolvedValue(text);
    await this.emitSpeech(durationMs);
    await this.emitSilence(800);
  }

  async emitSpeech(durationMs: number) {
    this.microphone.emitSpeech(durationMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  async emitSilence(durationMs: number) {
    this.microphone.emitSilence(durationMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** A whole hands-free answer. */
  async speakAnswer(text: string, durationMs = 6000) {
    await this.speakPhrase(text, durationMs);
    await this.emitSilence(1500);
  }

  async finishAnswer() {
    this.recorder.finish();
    await jest.advanceTimersByTimeAsync(0);
  }

  /** A new process with only what this one has stored. This one gets no chance to clean up. */
  restartApp() {
    return new CallHarness(this.storedSession, this.fileStore);
  }
}

/** Resolves when the candidate can answer the session's current question. */
export function startCall(overrides: Partial<InterviewSession> = {}) {
  return new CallHarness(buildSession({ mode: 'voice', ...overrides })).joinCall();
}
