export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values: number[]): number {
  if (values.length === 0) throw new RangeError('values must not be empty');
  return calculateSum(values) / values.length;
}
