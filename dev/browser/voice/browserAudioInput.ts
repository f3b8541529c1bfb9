import { SAMPLE_RATE_HZ } from '@/domain/voice/pcm';
import type { AudioInputDriver } from '@/services/voice/audioDriver';
import type { MicrophonePermission } from '@/services/voice/Microphone';

const PROCESSOR_NAME = 'pcm-capture';
const BUFFER_SAMPLE_COUNT = SAMPLE_RATE_HZ / 10;

/** Runs on the audio thread, and posts 100 ms buffers as the phone's stream does. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= ${BUFFER_SAMPLE_COUNT}) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0, ${BUFFER_SAMPLE_COUNT})));
    }
    return true;
  }
});`;

/** Voice processing is off, as it is in the phone's stream. */
function getMediaStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function stopMediaStream(mediaStream: MediaStream): void {
  mediaStream.getTracks().forEach((track) => track.stop());
}

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(moduleUrl);
  URL.revokeObjectURL(moduleUrl);
  return new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
}

async function getPermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

export const browserAudioInput: AudioInputDriver = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'granted') return 'granted';
    try {
      stopMediaStream(await getMediaStream());
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async openStream(onBuffer) {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    const captureNode = await createCaptureNode(context);
    const mediaStream = await getMediaStream();
    captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRateHz: context.sampleRate, channelCount: 1 });
    context.createMediaStreamSource(mediaStream).connect(captureNode);

    return () => {
      stopMediaStream(mediaStream);
      void context.close();
    };
  },
};
