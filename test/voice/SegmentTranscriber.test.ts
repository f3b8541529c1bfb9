import { DEFAULT_VOICE_TIMINGS } from '@/domain/voice/voiceTimings';
import { SegmentTranscriber, type TranscribeAudio } from '@/voice/SegmentTranscriber';
import { createSpeech } from '@test/support/voice/audioSignals';

const SEGMENT = createSpeech(2500);

function createTranscriber(transcribeAudio: TranscribeAudio): SegmentTranscriber {
  return new SegmentTranscriber(transcribeAudio, DEFAULT_VOICE_TIMINGS, () => undefined);
}

function resolveAfter(delayMs: number, text: string): Promise<string> {
  return new Promise((resolve) => setTimeout(() => resolve(text), delayMs));
}

/** Sends one request at a time at 256 kbit/s, and answers with the seconds of audio received. */
function createSlowUplink(): TranscribeAudio {
  let uplinkFreeTimeMs = 0;
  return (wavBytes) => {
    const bytesPerSecond = new DataView(wavBytes.buffer).getUint32(28, true);
    const durationSec = (wavBytes.length - 44) / bytesPerSecond;
    uplinkFreeTimeMs = Math.max(uplinkFreeTimeMs, Date.now()) + (wavBytes.length + 2000) / 32;
    return resolveAfter(uplinkFreeTimeMs - Date.now() + 400, String(durationSec));
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SegmentTranscriber', () => {
  function enqueueOutOfOrderSegments(): SegmentTranscriber {
    const transcriber = createTranscriber(
      jest
        .fn()
        .mockReturnValueOnce(resolveAfter(900, ' First. '))
        .mockReturnValueOnce(resolveAfter(100, 'Second.')),
    );
    transcriber.enqueueSegment(SEGMENT);
    transcriber.enqueueSegment(SEGMENT);
    return transcriber;
  }

  it('withholds a segment until the earlier ones have their text', async () => {
    const transcriber = enqueueOutOfOrderSegments();

    await jest.advanceTimersByTimeAsync(500);

    expect(transcriber.transcript).toBe('');
  });

  it('joins the text in segment order', async () => {
    const transcriber = enqueueOutOfOrderSegments();

    await jest.advanceTimersByTimeAsync(900);

    expect(transcriber.transcript).toBe('First. Second.');
  });

  it('sends nothing while offline', () => {
    const transcribeAudio = jest.fn();
    const transcriber = createTranscriber(transcribeAudio);
    transcriber.setOnline(false);

    transcriber.enqueueSegment(SEGMENT);

    expect(transcriber.status).toBe('offline');
    expect(transcribeAudio).not.toHaveBeenCalled();
  });

  it('sends the queued segments in one request when the connection returns', async () => {
    const transcriber = createTranscriber(createSlowUplink());
    transcriber.setOnline(false);
    transcriber.enqueueSegment(SEGMENT);
    transcriber.enqueueSegment(SEGMENT);

    transcriber.setOnline(true);
    await jest.runAllTimersAsync();

    expect(transcriber.transcript).toBe('5');
  });

  it('retries a failed request once by itself', async () => {
    const transcriber = createTranscriber(
      jest.fn().mockRejectedValueOnce(new Error('502')).mockResolvedValue('Hello.'),
    );

    transcriber.enqueueSegment(SEGMENT);
    await jest.runAllTimersAsync();

    expect(transcriber.transcript).toBe('Hello.');
  });

  it('fails after a second timeout', async () => {
    const transcriber = createTranscriber(() => new Promise(() => undefined));

    transcriber.enqueueSegment(SEGMENT);
    await jest.advanceTimersByTimeAsync(31_000);

    expect(transcriber.status).toBe('failed');
  });

  it('aborts its requests when cleared', () => {
    const signals: AbortSignal[] = [];
    const transcriber = createTranscriber((_bytes, signal) => {
      signals.push(signal);
      return resolveAfter(100, 'Hello.');
    });
    transcriber.enqueueSegment(SEGMENT);

    transcriber.clear();

    expect(signals.map((signal) => signal.aborted)).toEqual([true]);
  });

  it('keeps the full sample rate when a slow reply causes no backlog', async () => {
    const transcriber = createTranscriber((wavBytes) =>
      resolveAfter(4000, String(new DataView(wavBytes.buffer).getUint32(24, true))),
    );
    transcriber.enqueueSegment(SEGMENT);
    await jest.runAllTimersAsync();

    transcriber.enqueueSegment(createSpeech(8000));
    await jest.runAllTimersAsync();

    expect(transcriber.transcript).toBe('16000 16000');
  });

  it.each([20, 120, 180])(
    'has all of a %d s answer within 8 s of its end on a 256 kbit/s uplink',
    async (durationSec) => {
      const transcriber = createTranscriber(createSlowUplink());

      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 2.5) {
        await jest.advanceTimersByTimeAsync(2500);
        transcriber.enqueueSegment(SEGMENT);
      }
      await jest.advanceTimersByTimeAsync(8000);

      const receivedSec = transcriber.transcript.split(' ').map(Number);
      expect(receivedSec.reduce((sum, seconds) => sum + seconds)).toBe(durationSec);
    },
  );
});
