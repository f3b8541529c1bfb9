import { concatenateSamples } from '@/domain/voice/pcm';
import { DEFAULT_VOICE_TIMINGS } from '@/domain/voice/voiceTimings';
import { type Segment, SpeechSegmenter } from '@/voice/SpeechSegmenter';
import { createNoise, createSpeech, splitIntoBuffers } from '@test/support/voice/audioSignals';

function segmentAudio(...chunks: Int16Array[]): {
  segmenter: SpeechSegmenter;
  segments: Segment[];
} {
  const segmenter = new SpeechSegmenter(DEFAULT_VOICE_TIMINGS);
  const segments = splitIntoBuffers(concatenateSamples(chunks)).flatMap(
    (buffer) => segmenter.processSamples(buffer).segments,
  );
  return { segmenter, segments };
}

describe('SpeechSegmenter', () => {
  it('keeps a margin around the speech and drops the silence', () => {
    const { segments } = segmentAudio(createNoise(3000), createSpeech(3000), createNoise(3000));

    expect(segments).toEqual([{ startMs: 2460, endMs: 6200 }]);
  });

  it('finds the same segment in input that is 25 dB quieter', () => {
    const { segments } = segmentAudio(
      createNoise(3000, 3),
      createSpeech(3000, 340),
      createNoise(3000, 3),
    );

    expect(segments).toEqual([{ startMs: 2460, endMs: 6200 }]);
  });

  it('keeps a word that starts with the stream', () => {
    const { segments } = segmentAudio(createSpeech(1000), createNoise(1000));

    expect(segments[0]?.startMs).toBe(0);
  });

  it.each([
    { speechMs: 2400, pauseMs: 300, expectedCount: 0 },
    { speechMs: 2400, pauseMs: 400, expectedCount: 1 },
    { speechMs: 1000, pauseMs: 600, expectedCount: 0 },
    { speechMs: 1000, pauseMs: 700, expectedCount: 1 },
  ])(
    'cuts $expectedCount segments from $speechMs ms of speech and a $pauseMs ms pause',
    ({ speechMs, pauseMs, expectedCount }) => {
      const { segments } = segmentAudio(createSpeech(speechMs), createNoise(pauseMs));

      expect(segments).toHaveLength(expectedCount);
    },
  );

  it('cuts continuous speech at its quietest recent point, leaving no gap', () => {
    const { segments } = segmentAudio(
      createSpeech(8000),
      new Int16Array(1600),
      createSpeech(4000),
      createNoise(500),
    );

    expect(segments).toEqual([
      { startMs: 0, endMs: 8100 },
      { startMs: 8100, endMs: 12_280 },
    ]);
  });

  it.each([
    ['digital silence', [new Int16Array(160_000)]],
    ['loud steady noise', [createNoise(10_000, 4000)]],
    ['noise after leading zeros', [new Int16Array(8000), createNoise(10_000, 4000)]],
    ['noise that fades in', [createNoise(200), createNoise(10_000, 900)]],
    ['a fan that is switched on', [createNoise(3000), createNoise(10_000, 900)]],
    ['noise with a dropout', [createNoise(3000), new Int16Array(12_000), createNoise(10_000)]],
    ['a click', [createNoise(3000), createNoise(40, 20_000), createNoise(3000)]],
  ])('finds no speech in %s', (_label, chunks) => {
    expect(segmentAudio(...chunks).segmenter.hasSpeech).toBe(false);
  });

  it('adapts to noise that starts during the answer', () => {
    const { segmenter } = segmentAudio(
      createNoise(1000),
      createSpeech(3000),
      createNoise(9000, 900),
    );

    expect(segmenter.hasOpenSegment).toBe(false);
  });

  it('keeps a short phrase inside noise that has just started', () => {
    const { segments } = segmentAudio(
      createNoise(3000),
      createNoise(2000, 300),
      createSpeech(800),
      createNoise(6000, 300),
    );

    expect(segments).toHaveLength(1);
  });

  it('drops a remainder that is too short for a transcription server', () => {
    const { segmenter } = segmentAudio(
      createSpeech(9800),
      createNoise(120, 6000),
      new Int16Array(640),
      createNoise(40, 6000),
    );

    expect(segmenter.closeSegment()).toEqual([]);
  });

  it('measures duration and pauses between the first word and the last', () => {
    const { segmenter } = segmentAudio(
      createNoise(5000),
      createSpeech(3000),
      createNoise(2500),
      createSpeech(3000),
      createNoise(500),
      createSpeech(1000),
      createNoise(6000),
    );

    expect(segmenter.getTiming()).toEqual({
      durationSec: 10,
      longPauseCount: 1,
      longestPauseSec: 2.6,
    });
  });

  it('reports noise when 20 s pass without a pause', () => {
    expect(segmentAudio(createSpeech(21_000)).segmenter.isNoisy).toBe(true);
  });

  it('does not report noise for a long answer with pauses', () => {
    const { segmenter } = segmentAudio(
      createSpeech(15_000),
      createNoise(500),
      createSpeech(15_000),
    );

    expect(segmenter.isNoisy).toBe(false);
  });
});
