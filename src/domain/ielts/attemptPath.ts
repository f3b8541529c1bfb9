import type { AttemptSummary } from './attempt';

/** Each module's screen shows the draft or the result, by the attempt's status. */
export function getAttemptPath({ module, id }: Pick<AttemptSummary, 'module' | 'id'>): string {
  return `/ielts/${module}/${id}`;
}
