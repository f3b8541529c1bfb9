import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';

import { SAMPLE_RATE_HZ } from '@/domain/voice/pcm';

import type { AudioInputDriver } from './audioDriver';

export const expoAudioInput: AudioInputDriver = {
  getPermission: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).status,

  async openStream(onBuffer) {
    // iOS can ignore a request for int16, and either platform can deliver another sample rate.
    const stream = new AudioModule.AudioStream({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      encoding: 'float32',
    });
    const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
      onBuffer({
        samples: new Float32Array(buffer.data),
        sampleRateHz: buffer.sampleRate,
        channelCount: buffer.channels,
      }),
    );
    const closeStream = (): void => {
      subscription.remove();
      stream.stop();
      stream.release();
    };

    try {
      await stream.start();
    } catch (error) {
      closeStream();
      throw error;
    }
    return closeStream;
  },
};
