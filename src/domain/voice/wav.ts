import { convertToBytes, SAMPLE_RATE_HZ } from './pcm';

const HEADER_SIZE_BYTES = 44;
const FORMAT_CHUNK_SIZE_BYTES = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

/** Encodes 16-bit mono PCM. The result owns its whole buffer. */
export function encodeWav(samples: Int16Array, sampleRateHz = SAMPLE_RATE_HZ): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const writeAscii = (offset: number, text: string): void =>
    bytes.set(
      Array.from(text, (character) => character.charCodeAt(0)),
      offset,
    );

  writeAscii(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_SIZE_BYTES, true);
  view.setUint16(20, PCM_FORMAT_CODE, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeAscii(36, 'data');
  view.setUint32(40, samples.byteLength, true);
  bytes.set(convertToBytes(samples), HEADER_SIZE_BYTES);
  return bytes;
}
