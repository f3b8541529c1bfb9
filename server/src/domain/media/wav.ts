import { ApiError } from '../ApiError.js';

type WavAudio = {
  /** Interleaved little-endian 16-bit samples. */
  pcm: Buffer;
  durationSec: number;
};

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MIN_FORMAT_CHUNK_BYTES = 16;
const MAX_CHUNK_COUNT = 32;
const SAMPLE_BYTES = 2;
/** Plain PCM and WAVE_FORMAT_EXTENSIBLE. */
const PCM_FORMAT_TAGS = [0x0001, 0xfffe];
const MIN_SAMPLE_RATE_HZ = 8000;
/** Encoders add this much dither to silence. */
const MAX_SILENT_AMPLITUDE = 2;

/** A streaming encoder declares more bytes than it writes, so the chunk is cut at the file's end. */
function findChunk(file: Buffer, chunkId: string): Buffer | undefined {
  let offset = RIFF_HEADER_BYTES;
  for (let chunkIndex = 0; chunkIndex < MAX_CHUNK_COUNT; chunkIndex += 1) {
    const contentOffset = offset + CHUNK_HEADER_BYTES;
    if (contentOffset > file.length) break;
    const sizeBytes = file.readUInt32LE(offset + 4);
    if (file.toString('latin1', offset, offset + 4) === chunkId) {
      return file.subarray(contentOffset, contentOffset + sizeBytes);
    }
    offset = contentOffset + sizeBytes + (sizeBytes % 2);
  }
  return undefined;
}

function readBytesPerSecond(formatChunk: Buffer): number {
  const formatTag = formatChunk.readUInt16LE(0);
  const channelCount = formatChunk.readUInt16LE(2);
  const sampleRateHz = formatChunk.readUInt32LE(4);
  const bitsPerSample = formatChunk.readUInt16LE(14);

  const isPcm16 = PCM_FORMAT_TAGS.includes(formatTag) && bitsPerSample === SAMPLE_BYTES * 8;
  if (!isPcm16 || channelCount === 0 || sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new ApiError(
      'invalid_request',
      `WAV audio must be 16-bit PCM at ${MIN_SAMPLE_RATE_HZ} Hz or more, received format ${formatTag}, ${bitsPerSample} bits, ${channelCount} channels, ${sampleRateHz} Hz`,
    );
  }
  return sampleRateHz * channelCount * SAMPLE_BYTES;
}

/** Throws `invalid_request` unless `file` is a 16-bit PCM WAV file. */
export function parseWav(file: Buffer): WavAudio {
  const isWave =
    file.toString('latin1', 0, 4) === 'RIFF' && file.toString('latin1', 8, 12) === 'WAVE';
  const formatChunk = findChunk(file, 'fmt ');
  const pcm = findChunk(file, 'data');
  if (!isWave || !pcm || !formatChunk || formatChunk.length < MIN_FORMAT_CHUNK_BYTES) {
    throw new ApiError('invalid_request', 'The audio is not a WAV file');
  }
  return { pcm, durationSec: pcm.length / readBytesPerSecond(formatChunk) };
}

export function isDigitalSilence({ pcm }: WavAudio): boolean {
  for (let offset = 0; offset + SAMPLE_BYTES <= pcm.length; offset += SAMPLE_BYTES) {
    if (Math.abs(pcm.readInt16LE(offset)) > MAX_SILENT_AMPLITUDE) return false;
  }
  return true;
}
