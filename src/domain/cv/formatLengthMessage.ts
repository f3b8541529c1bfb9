import { formatCount } from '../formatting';

export function formatLengthMessage(maxLength: number): string {
  return `Use ${formatCount(maxLength, 'character')} or fewer`;
}
