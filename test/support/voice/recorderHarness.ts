import type { AnswerResult } from '@/domain/voice/spokenAnswer';
import { AnswerRecorder, type AnswerRecorderOptions } from '@/voice/AnswerRecorder';
import type { AnswerRecorderEvent } from '@/voice/answerRecorderState';
import { RecordingStore } from '@/voice/RecordingStore';

import { FakeFileStore } from '../FakeFileStore';
import { createFakeVoiceServices } from './fakeVoiceServices';

/** An AnswerRecorder whose segments are transcribed as "part 1", "part 2" and so on. Needs fake timers. */
export class RecorderHarness {
  readonly microphone = createFakeVoiceServices().microphone;
  readonly events: AnswerRecorderEvent[] = [];
  readonly transcribeAudio: jest.Mock<Promise<string>> = jest.fn(
    async () => `part ${this.transcribeAudio.mock.calls.length}`,
  );
  readonly recordingStore: RecordingStore;
  readonly recorder: AnswerRecorder;

  constructor(
    options: Partial<AnswerRecorderOptions> = {},
    readonly fileStore = new FakeFileStore(),
  ) {
    this.recordingStore = new RecordingStore(fileStore);
    this.recorder = new AnswerRecorder(this, {
      recordingId: 'session/0',
      turnDetectionMode: 'automatic',
      onEvent: (event) => this.events.push(event),
      ...options,
    });
  }

  get state() {
    return this.recorder.store.getState();
  }

  get eventTypes(): string[] {
    return this.events.map((event) => event.type);
  }

  get results(): AnswerResult[] {
    return this.events.flatMap((event) => (event.type === 'finished' ? [event.result] : []));
  }

  async emitSpeech(durationMs: number): Promise<void> {
    this.microphone.emitSpeech(durationMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  async emitSilence(durationMs: number): Promise<void> {
    this.microphone.emitSilence(durationMs);
    await jest.advanceTimersByTimeAsync(0);
  }

  async finishTurn(): Promise<void> {
    this.recorder.finish();
    await jest.runAllTimersAsync();
  }
}

export async function startRecording(
  options: Partial<AnswerRecorderOptions> = {},
): Promise<RecorderHarness> {
  const harness = new RecorderHarness(options);
  await harness.recorder.start();
  return harness;
}
