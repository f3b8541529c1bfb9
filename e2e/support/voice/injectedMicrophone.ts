import type { Page } from '@playwright/test';

import { INT16_MAX, SAMPLES_PER_MS } from '@/domain/voice/pcm';
import { createSpeech } from '@test/support/voice/audioSignals';

const SPEECH_SAMPLES = Array.from(createSpeech(1000), (sample) => sample / INT16_MAX);
/** Not a multiple of the syllable, so that the waveform's bars differ. */
const BUFFER_DURATION_MS = 230;

/**
 * Disconnects the preview's microphone from Chromium's, which plays in real time. Call it before the
 * page loads. Between calls of `injectSpeech`, speech continues at a tenth of real time.
 */
export async function installInjectedMicrophone(page: Page) {
  await page.addInitScript(
    ({ speechSamples, samplesPerMs }) => {
      const port: { onmessage?(event: { data: Float32Array }): void } = {};
      let sampleIndex = 0;
      Object.defineProperty(AudioWorkletNode.prototype, 'port', { get: () => port });
      AudioContext.prototype.close = new Proxy(AudioContext.prototype.close, {
        apply(close, context) {
          delete port.onmessage;
          return close.call(context);
        },
      });
      globalThis.isMicrophoneOpen = () => !!port.onmessage;
      globalThis.emitMicrophoneBuffer = (durationMs: number) => {
        const data = new Float32Array(durationMs * samplesPerMs);
        port.onmessage?.({
          data: data.map(() => speechSamples[sampleIndex++ % speechSamples.length]),
        });
      };
      // The app treats a second without buffers as an interruption.
      setInterval(() => globalThis.emitMicrophoneBuffer(30), 300);
    },
    { speechSamples: SPEECH_SAMPLES, samplesPerMs: SAMPLES_PER_MS },
  );
}

/** Waits until the app is receiving audio, then delivers `durationMs` of speech at once. */
export async function injectSpeech(page: Page, durationMs: number) {
  await page.getByRole('button', { name: 'Finish answer' }).waitFor();
  await page.waitForFunction(() => globalThis.isMicrophoneOpen());
  await page.evaluate(
    ([bufferCount, bufferDurationMs]) => {
      for (let index = 0; index < bufferCount; index += 1) {
        globalThis.emitMicrophoneBuffer(bufferDurationMs);
      }
    },
    [durationMs / BUFFER_DURATION_MS, BUFFER_DURATION_MS],
  );
}
