import { AppState } from 'react-native';

import { TaskQueue } from '@/domain/voice/TaskQueue';

import type { AudioInputDriver, AudioOutputDriver } from './audioDriver';
import type { AudioPlayer } from './AudioPlayer';
import type { Microphone } from './Microphone';
import { StreamMicrophone } from './StreamMicrophone';
import { TrackAudioPlayer } from './TrackAudioPlayer';

export interface VoiceServices {
  microphone: Microphone;
  audioPlayer: AudioPlayer;
}

export function createVoiceServices(
  inputDriver: AudioInputDriver,
  outputDriver: AudioOutputDriver,
): VoiceServices {
  // Recording and playback configure the same audio session, so their setup must not interleave.
  const sessionQueue = new TaskQueue();
  const microphone: StreamMicrophone = new StreamMicrophone(inputDriver, sessionQueue, () =>
    audioPlayer.stop(),
  );
  const audioPlayer = new TrackAudioPlayer(
    outputDriver,
    sessionQueue,
    () => microphone.isRecording,
  );

  AppState.addEventListener('change', (status) => {
    if (status !== 'background') return;
    microphone.interrupt();
    audioPlayer.interrupt();
  });

  return { microphone, audioPlayer };
}
