/** Puts each pole at about 200 Hz, for a sample rate of 16 kHz. */
const COEFFICIENT = 0.925;

/** Two one-pole stages in series, which remove offset, mains hum and traffic rumble. */
export class HighPassFilter {
  private input = 0;
  private firstOutput = 0;
  private secondOutput = 0;

  filterSample(input: number): number {
    const firstOutput = COEFFICIENT * (this.firstOutput + input - this.input);
    this.secondOutput = COEFFICIENT * (this.secondOutput + firstOutput - this.firstOutput);
    this.firstOutput = firstOutput;
    this.input = input;
    return this.secondOutput;
  }
}
