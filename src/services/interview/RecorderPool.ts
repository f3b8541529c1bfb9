import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { AnswerRecorder, type AnswerRecorderDependencies } from '@/voice/AnswerRecorder';

/** The current answer's recorder, and the previous one so that its answer can be continued. */
const MAX_RECORDER_COUNT = 2;

export class RecorderPool {
  /** Least recently used first. */
  private readonly recorders = new Map<string, AnswerRecorder>();
  private turnDetectionMode: TurnDetectionMode = 'automatic';
  private isOnline = true;

  constructor(
    private readonly dependencies: AnswerRecorderDependencies,
    private readonly onCreate: (recorder: AnswerRecorder) => void,
  ) {}

  getRecorder(recordingId: string): AnswerRecorder {
    const recorder = this.recorders.get(recordingId) ?? this.createRecorder(recordingId);
    this.recorders.delete(recordingId);
    this.recorders.set(recordingId, recorder);
    return recorder;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.recorders.forEach((recorder) => recorder.setOnline(isOnline));
  }

  setTurnDetectionMode(mode: TurnDetectionMode): void {
    this.turnDetectionMode = mode;
    this.recorders.forEach((recorder) => recorder.setTurnDetectionMode(mode));
  }

  pauseRecorders(): void {
    this.recorders.forEach((recorder) => recorder.pause());
  }

  /** Stops the microphone and the uploads, and keeps the files. */
  resetRecorders(): void {
    this.recorders.forEach((recorder) => recorder.reset());
  }

  private createRecorder(recordingId: string): AnswerRecorder {
    const [oldestId] = this.recorders.keys();
    if (oldestId && this.recorders.size >= MAX_RECORDER_COUNT) {
      this.recorders.get(oldestId)?.reset();
      this.recorders.delete(oldestId);
    }
    const { turnDetectionMode } = this;
    const recorder = new AnswerRecorder(this.dependencies, { recordingId, turnDetectionMode });
    recorder.setOnline(this.isOnline);
    this.onCreate(recorder);
    return recorder;
  }
}
