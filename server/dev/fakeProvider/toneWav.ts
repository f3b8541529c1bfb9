const HEADER_BYTES = 44;
const SAMPLE_RATE_HZ = 16_000;
const FREQUENCY_HZ = 440;

function buildWavHeader(pcmBytes: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + pcmBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(pcmBytes, 40);
  return header;
}

export function appendSilence(wav: Buffer, durationSec: number): Buffer {
  const silence = Buffer.alloc(Math.round(durationSec * SAMPLE_RATE_HZ) * 2);
  const pcm = Buffer.concat([wav.subarray(HEADER_BYTES), silence]);
  return Buffer.concat([buildWavHeader(pcm.length), pcm]);
}

/** A 16 kHz mono sine tone that fades in and out. An `amplitude` of 0 gives digital silence. */
export function buildToneWav(durationSec: number, amplitude = 3000): Buffer {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
  const pcm = Buffer.alloc(sampleCount * 2);
  for (let index = 0; index < sampleCount; index += 1) {
    const envelope = Math.sin((Math.PI * index) / sampleCount);
    const wave = Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE_HZ);
    pcm.writeInt16LE(Math.round(amplitude * envelope * wave), index * 2);
  }
  return Buffer.concat([buildWavHeader(pcm.length), pcm]);
}
