export type CheckResult = { name: string; isPassed: boolean; measurement: string };

export function formatCheckResult({ name, isPassed, measurement }: CheckResult): string {
  return `${isPassed ? 'PASS' : 'FAIL'}  ${name}: ${measurement}`;
}
