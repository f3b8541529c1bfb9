import { RecordingStore } from '@/voice/RecordingStore';
import { FakeFileStore } from '@test/support/FakeFileStore';
import { createNoise, createSpeech } from '@test/support/voice/audioSignals';

const ONE_SECOND = createSpeech(1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('RecordingStore', () => {
  it('reads back appends that were not awaited, in order', async () => {
    const store = new RecordingStore(new FakeFileStore());

    void store.appendSamples('session/0', Int16Array.of(1, 2));
    void store.appendSamples('session/0', Int16Array.of(-3));

    expect(await store.readSamples('session/0')).toEqual(Int16Array.of(1, 2, -3));
  });

  it('deletes the oldest recordings when a new one starts over the size limit', async () => {
    const fileStore = new FakeFileStore();
    const store = new RecordingStore(fileStore, 70_000);

    for (const recordingId of ['c/0', 'b/0', 'a/0', 'a/1']) {
      await store.appendSamples(recordingId, ONE_SECOND);
      jest.advanceTimersByTime(1000);
    }

    expect([...fileStore.files.keys()]).toEqual([
      'recordings/b/0.pcm',
      'recordings/a/0.pcm',
      'recordings/a/1.pcm',
    ]);
  });

  it('has no summary or playback for a deleted recording', async () => {
    const store = new RecordingStore(new FakeFileStore());
    await store.appendSamples('session/0', ONE_SECOND);

    await store.deleteRecording('session/0');

    expect(await store.getSummary('session/0')).toBeNull();
    expect(await store.preparePlayback('session/0')).toBeNull();
  });

  it('summarises duration and loudness', async () => {
    const store = new RecordingStore(new FakeFileStore());
    await store.appendSamples('session/0', createSpeech(3500));
    await store.appendSamples('session/0', createNoise(7000));
    await store.appendSamples('session/0', createSpeech(3500));

    const summary = await store.getSummary('session/0');

    expect(summary?.durationMs).toBe(14_000);
    expect(summary?.levels.map(Math.round).join('')).toBe('1111111000000000000001111111');
  });

  it('leaves the silence around an answer out of its replay', async () => {
    const store = new RecordingStore(new FakeFileStore());
    await store.appendSamples('session/0', createNoise(4000));
    await store.appendSamples('session/0', createSpeech(5000));
    await store.appendSamples('session/0', createNoise(6000));

    const summary = await store.getSummary('session/0');

    expect(summary?.durationMs).toBeCloseTo(6400, -2);
  });

  it('deletes one group and its playback copy', async () => {
    const fileStore = new FakeFileStore();
    const store = new RecordingStore(fileStore);
    await store.appendSamples('first/0', ONE_SECOND);
    await store.appendSamples('second/0', ONE_SECOND);
    await store.preparePlayback('first/0');

    await store.deleteGroup('first');

    expect([...fileStore.files.keys()]).toEqual(['recordings/second/0.pcm']);
  });

  it('excludes the playback copy from the usage', async () => {
    const store = new RecordingStore(new FakeFileStore());
    await store.appendSamples('session/0', ONE_SECOND);
    await store.preparePlayback('session/0');

    expect(await store.getUsage()).toEqual({ recordingCount: 1, sizeBytes: 32_000 });
  });
});
