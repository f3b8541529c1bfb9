import { Resampler } from '@/domain/voice/Resampler';
import type { TaskQueue } from '@/domain/voice/TaskQueue';

import type { AudioInputDriver } from './audioDriver';
import type { Microphone, MicrophoneListener, MicrophonePermission } from './Microphone';

// The watchdog counts ticks rather than elapsed time, so a blocked JS thread is not an interruption.
const WATCHDOG_INTERVAL_MS = 250;
const MAX_TICKS_WITHOUT_BUFFER = 4;

/** Adds resampling and interruption detection to an input driver, which reports neither. */
export class StreamMicrophone implements Microphone {
  private listener: MicrophoneListener | null = null;
  private closeStream: (() => void) | null = null;
  private watchdogTimer: ReturnType<typeof setInterval> | undefined;
  private ticksWithoutBuffer = 0;

  constructor(
    private readonly driver: AudioInputDriver,
    private readonly sessionQueue: TaskQueue,
    private readonly stopPlayback: () => void,
  ) {}

  get isRecording(): boolean {
    return this.listener !== null;
  }

  getPermission(): Promise<MicrophonePermission> {
    return this.driver.getPermission();
  }

  async requestPermission(): Promise<MicrophonePermission> {
    // On Android a request can pause the activity even when it is granted, which interrupts audio.
    if ((await this.driver.getPermission()) === 'granted') return 'granted';
    return this.driver.requestPermission();
  }

  async start(listener: MicrophoneListener): Promise<void> {
    this.interrupt();
    this.stopPlayback();
    this.listener = listener;
    try {
      await this.sessionQueue.enqueueTask(() => this.openStream(listener));
    } catch (error) {
      if (this.listener === listener) this.listener = null;
      throw error;
    }
  }

  stop(): void {
    this.listener = null;
    clearInterval(this.watchdogTimer);
    this.closeStream?.();
    this.closeStream = null;
  }

  interrupt(): void {
    const { listener } = this;
    this.stop();
    listener?.onInterruption();
  }

  private async openStream(listener: MicrophoneListener): Promise<void> {
    const resampler = new Resampler();
    const closeStream = await this.driver.openStream((buffer) => {
      if (this.listener !== listener) return;
      this.ticksWithoutBuffer = 0;
      listener.onSamples(resampler.convertBuffer(buffer));
    });
    if (this.listener !== listener) {
      closeStream();
      return;
    }
    this.closeStream = closeStream;
    this.startWatchdog();
  }

  private startWatchdog(): void {
    this.ticksWithoutBuffer = 0;
    this.watchdogTimer = setInterval(() => {
      this.ticksWithoutBuffer += 1;
      if (this.ticksWithoutBuffer > MAX_TICKS_WITHOUT_BUFFER) this.interrupt();
    }, WATCHDOG_INTERVAL_MS);
  }
}
