import { SpeechPlayer, type SpeechPlayerDependencies } from '@/voice/SpeechPlayer';

/** Long enough to store the answer and apply a prefetched response. */
const ACKNOWLEDGEMENT_DELAY_MS = 150;
/** The length of one spoken word. The silence at the end of its audio is not waited for. */
const MAX_ACKNOWLEDGEMENT_DURATION_MS = 700;

type ScheduledAcknowledgement = { text: string; timer: ReturnType<typeof setTimeout> };

/** The interviewer's speech. An acknowledgement plays only while the next speech is not ready. */
export class InterviewerVoice {
  readonly player: SpeechPlayer;
  private readonly synthesizedTexts = new Set<string>();
  private scheduledAcknowledgement: ScheduledAcknowledgement | null = null;
  private acknowledgementEnd = Promise.resolve();

  constructor({ audioPlayer, synthesizeSpeech }: SpeechPlayerDependencies) {
    this.player = new SpeechPlayer({
      audioPlayer,
      synthesizeSpeech: async (text, signal) => {
        const audioUrl = await synthesizeSpeech(text, signal);
        this.synthesizedTexts.add(text);
        return audioUrl;
      },
    });
  }

  /** Does nothing unless the audio of `text` has been prefetched. */
  scheduleAcknowledgement(text: string): void {
    if (!this.synthesizedTexts.has(text)) return;
    const timer = setTimeout(() => this.playAcknowledgement(), ACKNOWLEDGEMENT_DELAY_MS);
    this.scheduledAcknowledgement = { text, timer };
  }

  /** Resolves when `nextText` can be spoken without cutting off an acknowledgement. */
  waitForAcknowledgement(nextText: string): Promise<void> {
    if (this.synthesizedTexts.has(nextText)) this.cancelAcknowledgement();
    else this.playAcknowledgement();
    return this.acknowledgementEnd;
  }

  stop(): void {
    this.cancelAcknowledgement();
    this.player.stop();
  }

  private playAcknowledgement(): void {
    if (!this.scheduledAcknowledgement) return;
    const playback = this.player.speak(this.scheduledAcknowledgement.text);
    this.cancelAcknowledgement();
    this.acknowledgementEnd = new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_ACKNOWLEDGEMENT_DURATION_MS);
      void playback.then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  private cancelAcknowledgement(): void {
    clearTimeout(this.scheduledAcknowledgement?.timer);
    this.scheduledAcknowledgement = null;
  }
}
