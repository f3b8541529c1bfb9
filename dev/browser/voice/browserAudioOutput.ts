import type { AudioOutputDriver, AudioTrack } from '@/services/voice/audioDriver';

function createTrack(uri: string): AudioTrack {
  const element = new Audio(uri);
  return {
    play(startPositionMs, listener) {
      const reportProgress = (): void =>
        listener.onProgress({
          positionMs: element.currentTime * 1000,
          durationMs: element.duration * 1000,
        });
      element.onplaying = reportProgress;
      element.ontimeupdate = reportProgress;
      element.onended = listener.onEnd;
      element.onerror = listener.onError;
      element.currentTime = startPositionMs / 1000;
      element.play().catch(listener.onError);
    },
    release() {
      element.pause();
      element.removeAttribute('src');
    },
  };
}

export const browserAudioOutput: AudioOutputDriver = {
  configurePlaybackSession: () => Promise.resolve(),
  createTrack,
};
