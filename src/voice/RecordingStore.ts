import { calculateSum } from '@/domain/statistics';
import {
  convertToBytes,
  convertToSamples,
  findPeak,
  getDurationMs,
  normalizeGain,
  SCAN_STRIDE,
  trimSilence,
} from '@/domain/voice/pcm';
import { TaskQueue } from '@/domain/voice/TaskQueue';
import { encodeWav } from '@/domain/voice/wav';
import type { FileStore, StoredFile } from '@/services/files/FileStore';

/** About 100 minutes of audio. */
export const MAX_RECORDINGS_SIZE_BYTES = 200_000_000;

const RECORDINGS_DIRECTORY = 'recordings';
const RECORDING_EXTENSION = '.pcm';
const PLAYBACK_PATH = `${RECORDINGS_DIRECTORY}/playback.wav`;
const WAVEFORM_BAR_COUNT = 28;

export interface RecordingSummary {
  durationMs: number;
  /** The peak of each equal part of the recording, from 0 to 1. */
  levels: number[];
}

export interface RecordingsUsage {
  recordingCount: number;
  sizeBytes: number;
}

/**
 * Keeps each answer as headerless PCM, which is valid after any append. A `recordingId` has the
 * form `groupId/name`, where the group is an interview or a test. Operations run in call order.
 */
export class RecordingStore {
  private readonly queue = new TaskQueue();
  private lastAppendedRecordingId: string | null = null;

  constructor(
    private readonly fileStore: FileStore,
    private readonly maxSizeBytes = MAX_RECORDINGS_SIZE_BYTES,
  ) {}

  /** The first append to a recording deletes the oldest others while the total is over the limit. */
  appendSamples(recordingId: string, samples: Int16Array): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const isFirstAppend = recordingId !== this.lastAppendedRecordingId;
      this.lastAppendedRecordingId = recordingId;
      if (isFirstAppend) await this.deleteOldestRecordings(getPath(recordingId));
      await this.fileStore.appendBytes(getPath(recordingId), convertToBytes(samples));
    });
  }

  /** Resolves to null when the recording is no longer stored, as do the two methods below. */
  readSamples(recordingId: string): Promise<Int16Array | null> {
    return this.queue.enqueueTask(async () => {
      const path = getPath(recordingId);
      if (!(await this.fileStore.hasFile(path))) return null;
      return convertToSamples(await this.fileStore.readBytes(path));
    });
  }

  async getSummary(recordingId: string): Promise<RecordingSummary | null> {
    const samples = await this.readTrimmedSamples(recordingId);
    return samples && { durationMs: getDurationMs(samples), levels: calculateLevels(samples) };
  }

  /** Writes the recording as a WAV file, replacing the previous one, and resolves to its URI. */
  async preparePlayback(recordingId: string): Promise<string | null> {
    const samples = await this.readTrimmedSamples(recordingId);
    if (!samples) return null;
    return this.queue.enqueueTask(async () => {
      await this.fileStore.writeBytes(PLAYBACK_PATH, encodeWav(normalizeGain(samples)));
      return this.fileStore.getUri(PLAYBACK_PATH);
    });
  }

  async getUsage(): Promise<RecordingsUsage> {
    const files = await this.queue.enqueueTask(() => this.listRecordingFiles());
    return { recordingCount: files.length, sizeBytes: sumSizes(files) };
  }

  deleteRecording(recordingId: string): Promise<void> {
    return this.queue.enqueueTask(() => this.fileStore.deleteFile(getPath(recordingId)));
  }

  deleteGroup(groupId: string): Promise<void> {
    return this.queue.enqueueTask(async () => {
      await this.fileStore.deleteDirectory(`${RECORDINGS_DIRECTORY}/${groupId}`);
      await this.fileStore.deleteFile(PLAYBACK_PATH);
    });
  }

  deleteAllRecordings(): Promise<void> {
    return this.queue.enqueueTask(() => this.fileStore.deleteDirectory(RECORDINGS_DIRECTORY));
  }

  private async readTrimmedSamples(recordingId: string): Promise<Int16Array | null> {
    const samples = await this.readSamples(recordingId);
    return samples && trimSilence(samples);
  }

  private async listRecordingFiles(): Promise<StoredFile[]> {
    const files = await this.fileStore.listFiles(RECORDINGS_DIRECTORY);
    return files.filter((file) => file.path.endsWith(RECORDING_EXTENSION));
  }

  private async deleteOldestRecordings(retainedPath: string): Promise<void> {
    const files = await this.listRecordingFiles();
    let totalSizeBytes = sumSizes(files);
    for (const file of files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)) {
      if (totalSizeBytes <= this.maxSizeBytes) return;
      if (file.path === retainedPath) continue;
      await this.fileStore.deleteFile(file.path);
      totalSizeBytes -= file.sizeBytes;
    }
  }
}

function getPath(recordingId: string): string {
  return `${RECORDINGS_DIRECTORY}/${recordingId}${RECORDING_EXTENSION}`;
}

function sumSizes(files: StoredFile[]): number {
  return calculateSum(files.map((file) => file.sizeBytes));
}

function calculateLevels(samples: Int16Array): number[] {
  const barSampleCount = samples.length / WAVEFORM_BAR_COUNT;
  const peaks = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    findPeak(samples.subarray(index * barSampleCount, (index + 1) * barSampleCount), SCAN_STRIDE),
  );
  const maxPeak = Math.max(1, ...peaks);
  return peaks.map((peak) => peak / maxPeak);
}
