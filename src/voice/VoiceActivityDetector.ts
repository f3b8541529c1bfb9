import { HighPassFilter } from '@/domain/voice/HighPassFilter';
import { INT16_MAX, SAMPLES_PER_MS } from '@/domain/voice/pcm';

export const FRAME_MS = 20;
const FRAME_SAMPLE_COUNT = FRAME_MS * SAMPLES_PER_MS;

/** Frames at this energy are digital silence. */
const MIN_ENERGY_DB = -90;

const HISTORY_FRAME_COUNT = 5000 / FRAME_MS;
const FLOOR_UPDATE_FRAME_COUNT = 5;
const FLOOR_PERCENTILE = 0.1;
const PEAK_PERCENTILE = 0.95;
const SPEECH_MARGIN_DB = 6;
/** Sound this far below the speaker's voice is breath or background. */
const SPEECH_RANGE_DB = 30;
const METER_RANGE_DB = 40;

/** A frame is speech when it is loud, as are most of the frames before it. This rejects clicks. */
const ONSET_WINDOW_FRAME_COUNT = 6;
const ONSET_LOUD_FRAME_COUNT = 4;

/** Within a second of speech, the loudest frames exceed the lower quartile by far more than this. */
const STEADY_RANGE_DB = 4;
const STEADY_MIN_FRAME_COUNT = 1000 / FRAME_MS;
const STEADY_LOW_PERCENTILE = 0.25;

export interface AudioFrame {
  energyDb: number;
  isSpeech: boolean;
  /** Loudness above the noise floor, from 0 to 1. */
  level: number;
}

/** Classifies 20 ms frames against the recent noise floor, so the input gain does not matter. */
export class VoiceActivityDetector {
  private readonly filter = new HighPassFilter();
  private sumOfSquares = 0;
  private frameSampleCount = 0;

  private readonly energyHistoryDb = new Float32Array(HISTORY_FRAME_COUNT);
  private measuredFrameCount = 0;
  private noiseFloorDb = Infinity;
  private thresholdDb = Infinity;
  private readonly recentLoudFlags: boolean[] = [];

  /** Returns the frames that `samples` completes. The remainder carries over to the next call. */
  processSamples(samples: Int16Array): AudioFrame[] {
    const frames: AudioFrame[] = [];
    for (let index = 0; index < samples.length; index += 1) {
      const sample = this.filter.filterSample(samples[index] ?? 0);
      this.sumOfSquares += sample * sample;
      this.frameSampleCount += 1;
      if (this.frameSampleCount === FRAME_SAMPLE_COUNT) {
        frames.push(this.classifyFrame(calculateEnergyDb(this.sumOfSquares)));
        this.sumOfSquares = 0;
        this.frameSampleCount = 0;
      }
    }
    return frames;
  }

  private classifyFrame(energyDb: number): AudioFrame {
    this.updateNoiseFloor(energyDb);
    const isLoud = energyDb > this.thresholdDb;
    this.recentLoudFlags.push(isLoud);
    if (this.recentLoudFlags.length > ONSET_WINDOW_FRAME_COUNT) this.recentLoudFlags.shift();

    return {
      energyDb,
      isSpeech: isLoud && this.recentLoudFlags.filter(Boolean).length >= ONSET_LOUD_FRAME_COUNT,
      level: Math.max(0, Math.min(1, (energyDb - this.noiseFloorDb) / METER_RANGE_DB)),
    };
  }

  private updateNoiseFloor(energyDb: number): void {
    // A stream can start with zeros, against which steady room noise would be speech.
    if (this.measuredFrameCount === 0 && energyDb === MIN_ENERGY_DB) return;

    this.energyHistoryDb[this.measuredFrameCount % HISTORY_FRAME_COUNT] = energyDb;
    this.measuredFrameCount += 1;
    if (this.measuredFrameCount % FLOOR_UPDATE_FRAME_COUNT !== 0) return;

    const sortedDb = this.energyHistoryDb.slice(0, this.measuredFrameCount).sort();
    this.noiseFloorDb = getPercentile(sortedDb, FLOOR_PERCENTILE);
    this.thresholdDb = Math.max(
      this.noiseFloorDb + SPEECH_MARGIN_DB,
      getPercentile(sortedDb, PEAK_PERCENTILE) - SPEECH_RANGE_DB,
    );
  }
}

/** Noise that starts or fades in is classified as speech until the noise floor rises to it. */
export function isSteadyNoise(frameEnergiesDb: number[]): boolean {
  if (frameEnergiesDb.length < STEADY_MIN_FRAME_COUNT) return false;
  const sortedDb = Float32Array.from(frameEnergiesDb).sort();
  const rangeDb =
    getPercentile(sortedDb, PEAK_PERCENTILE) - getPercentile(sortedDb, STEADY_LOW_PERCENTILE);
  return rangeDb < STEADY_RANGE_DB;
}

function calculateEnergyDb(sumOfSquares: number): number {
  const meanSquare = sumOfSquares / FRAME_SAMPLE_COUNT / INT16_MAX ** 2;
  return Math.max(MIN_ENERGY_DB, 10 * Math.log10(meanSquare));
}

function getPercentile(sortedValues: Float32Array, fraction: number): number {
  return sortedValues[Math.floor(sortedValues.length * fraction)] ?? MIN_ENERGY_DB;
}
