import { buildSpeechExcerpt } from '@/voice/buildSpeechExcerpt';
import { RecordingStore } from '@/voice/RecordingStore';
import { FakeFileStore } from '@test/support/FakeFileStore';
import { createNoise, createSpeech } from '@test/support/voice/audioSignals';

async function storeRecordings(): Promise<RecordingStore> {
  const store = new RecordingStore(new FakeFileStore());
  for (const recordingId of ['test/0', 'test/1']) {
    await store.appendSamples(recordingId, createSpeech(3000));
    await store.appendSamples(recordingId, createNoise(6000));
  }
  return store;
}

function getWavDurationMs(wavBytes: Uint8Array | null): number | null {
  return wavBytes && (wavBytes.length - 44) / 32;
}

describe('buildSpeechExcerpt', () => {
  it('joins the stored recordings without their silences', async () => {
    const store = await storeRecordings();

    const excerpt = await buildSpeechExcerpt(store, ['test/0', 'deleted/0', 'test/1'], 60_000);

    expect(getWavDurationMs(excerpt)).toBe(6360);
  });

  it('stops at the maximum duration', async () => {
    const excerpt = await buildSpeechExcerpt(await storeRecordings(), ['test/0', 'test/1'], 4000);

    expect(getWavDurationMs(excerpt)).toBe(4000);
  });

  it('is null when no recording is stored', async () => {
    expect(await buildSpeechExcerpt(await storeRecordings(), ['deleted/0'], 60_000)).toBeNull();
  });
});
