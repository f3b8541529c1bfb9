import { describe, expect, it } from 'vitest';

import { buildToneWav } from '../../../dev/fakeProvider/toneWav.js';
import { isDigitalSilence, parseWav } from '../../../src/domain/media/wav.js';

const FIELD_OFFSETS = { formatTag: 20, channelCount: 22, sampleRateHz: 24, bitsPerSample: 34 };
const DATA_CHUNK_OFFSET = 36;

function buildWavWithField(fieldName, value) {
  const wav = buildToneWav(1);
  wav.writeUInt16LE(value, FIELD_OFFSETS[fieldName]);
  return wav;
}

describe('parseWav', () => {
  it('measures the duration from the sample rate and channel count', () => {
    expect(parseWav(buildWavWithField('channelCount', 2)).durationSec).toBe(0.5);
  });

  it('skips a metadata chunk of odd length', () => {
    const wav = buildToneWav(1);
    const metadata = Buffer.from('LIST\x03\x00\x00\x00abc\x00', 'latin1');

    const audio = parseWav(
      Buffer.concat([
        wav.subarray(0, DATA_CHUNK_OFFSET),
        metadata,
        wav.subarray(DATA_CHUNK_OFFSET),
      ]),
    );

    expect(audio.durationSec).toBe(1);
  });

  it('measures a streamed file by the bytes that are present', () => {
    const wav = buildToneWav(1);
    wav.writeUInt32LE(0xffffffff, DATA_CHUNK_OFFSET + 4);

    expect(parseWav(wav).durationSec).toBe(1);
  });

  it.each([0, 11, 30, 43])('refuses a file cut off after %i bytes', (sizeBytes) => {
    expect(() => parseWav(buildToneWav(1).subarray(0, sizeBytes))).toThrow('not a WAV file');
  });

  it.each([
    ['formatTag', 3],
    ['channelCount', 0],
    ['sampleRateHz', 0],
    ['bitsPerSample', 8],
  ])('refuses %s %i', (fieldName, value) => {
    expect(() => parseWav(buildWavWithField(fieldName, value))).toThrow('must be 16-bit PCM');
  });
});

describe('isDigitalSilence', () => {
  it.each([
    [0, true],
    [1, true],
    [20, false],
  ])('for amplitude %i is %s', (amplitude, expected) => {
    expect(isDigitalSilence(parseWav(buildToneWav(1, amplitude)))).toBe(expected);
  });
});
