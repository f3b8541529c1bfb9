import { encodeBase64 } from '@/domain/voice/encodeBase64';
import { convertToSamples, normalizeGain } from '@/domain/voice/pcm';
import { Resampler } from '@/domain/voice/Resampler';
import { encodeWav } from '@/domain/voice/wav';

describe('Resampler', () => {
  it.each([8000, 16_000, 44_100, 48_000])('yields 16,000 samples a second at %d Hz', (rateHz) => {
    const resampler = new Resampler();
    const buffer = {
      samples: new Float32Array(rateHz / 100),
      sampleRateHz: rateHz,
      channelCount: 1,
    };

    const outputs = Array.from({ length: 100 }, () => resampler.convertBuffer(buffer));

    expect(outputs.reduce((sum, output) => sum + output.length, 0)).toBe(16_000);
  });

  it('averages the channels', () => {
    const samples = Float32Array.of(1, 0, -0.5, -0.5);

    const output = new Resampler().convertBuffer({
      samples,
      sampleRateHz: 16_000,
      channelCount: 2,
    });

    expect([...output]).toEqual([16_384, -16_383]);
  });

  it('clips samples outside the full scale', () => {
    const samples = Float32Array.of(2, -2);

    const output = new Resampler().convertBuffer({
      samples,
      sampleRateHz: 16_000,
      channelCount: 1,
    });

    expect([...output]).toEqual([32_767, -32_767]);
  });
});

describe('normalizeGain', () => {
  it('amplifies a quiet recording by at most 40 times', () => {
    expect([...normalizeGain(Int16Array.of(100, -50))]).toEqual([4000, -2000]);
  });

  it('finds a negative peak', () => {
    expect([...normalizeGain(Int16Array.of(100, -32_000))]).toEqual([100, -32_000]);
  });

  it('leaves a loud recording unchanged', () => {
    expect([...normalizeGain(Int16Array.of(32_000, -50))]).toEqual([32_000, -50]);
  });
});

describe('convertToSamples', () => {
  it('drops the incomplete sample of an interrupted write', () => {
    expect([...convertToSamples(Uint8Array.of(1, 0, 255, 255, 7))]).toEqual([1, -1]);
  });
});

describe('encodeBase64', () => {
  it('encodes bytes that span several chunks', () => {
    const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 251);

    expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString('base64'));
  });
});

describe('encodeWav', () => {
  it('writes a 16 kHz mono PCM header and only the given samples', () => {
    const bytes = encodeWav(Int16Array.of(9, 1, -1).subarray(1));

    expect(Buffer.from(bytes).toString('hex')).toBe(
      '524946462800000057415645666d74201000000001000100803e0000007d00000200100064617461040000000100ffff',
    );
  });
});
