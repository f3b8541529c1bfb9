export type MicrophonePermission = 'granted' | 'denied' | 'undetermined';

export interface MicrophoneListener {
  /** Receives 16 kHz mono PCM, about 100 ms at a time. */
  onSamples: (samples: Int16Array) => void;
  /** The microphone has stopped: the app left the foreground, or the system took the input. */
  onInterruption: () => void;
}

export interface Microphone {
  getPermission(): Promise<MicrophonePermission>;
  requestPermission(): Promise<MicrophonePermission>;
  /** Stops any playback first. Rejects when the input is unavailable. */
  start(listener: MicrophoneListener): Promise<void>;
  stop(): void;
}
