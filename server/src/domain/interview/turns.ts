import type { InterviewTurn } from '../../schemas/interview.js';

export function isAnswered(turn: InterviewTurn): boolean {
  return !turn.isSkipped && turn.answerText.trim() !== '';
}

/** Keeps the start and the end of `text`, which carry an answer's subject and its outcome. */
export function truncateMiddle(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const headLength = Math.floor(maxLength / 3);
  const excerpt = `${text.slice(0, headLength)} … ${text.slice(headLength - maxLength)}`;
  // A cut can split a surrogate pair, and some providers reject a lone surrogate.
  return excerpt.replaceAll(/\p{Surrogate}/gu, '');
}
