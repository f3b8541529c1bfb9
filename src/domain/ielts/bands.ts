import { getScoreColor } from '@/domain/scoreColor';

export const MAX_BAND = 9;

export const BAND_STEP = 0.5;

/** Rounds to the nearest 0.5; values ending in .25 or .75 round up. */
export function roundBand(value: number): number {
  return Math.round(value / BAND_STEP) * BAND_STEP;
}

/** "6.0", "6.5" */
export function formatBand(band: number): string {
  return band.toFixed(1);
}

export function getBandColor(band: number): string {
  return getScoreColor(band, 10);
}

/** The next whole band, which names the advice on a result. */
export function formatNextBandGoal(band: number): string {
  return band >= MAX_BAND ? `Keep band ${MAX_BAND}` : `Reach band ${Math.floor(band) + 1}`;
}
