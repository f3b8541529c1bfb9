import { HighPassFilter } from '@/domain/voice/HighPassFilter';
import { SAMPLE_RATE_HZ } from '@/domain/voice/pcm';

function measureGain(frequencyHz: number): number {
  const filter = new HighPassFilter();
  const output = Array.from({ length: SAMPLE_RATE_HZ }, (_, index) =>
    filter.filterSample(Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ)),
  );
  return Math.max(...output.slice(SAMPLE_RATE_HZ / 2));
}

describe('HighPassFilter', () => {
  it('attenuates 50 Hz hum by more than 20 dB', () => {
    expect(measureGain(50)).toBeLessThan(0.1);
  });

  it('passes 1 kHz', () => {
    expect(measureGain(1000)).toBeGreaterThan(0.85);
  });
});
