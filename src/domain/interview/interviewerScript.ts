import { formatCount } from '../formatting';
import { INTERVIEWERS } from './interviewers';
import type { InterviewState } from './interviewState';
import { isAnswered, type SessionTurn } from './session';

const ACKNOWLEDGEMENTS = ['Okay.', 'Thanks.', 'I see.'] as const;

export function getGreeting({ session, candidateName }: InterviewState): string {
  const { name } = INTERVIEWERS[session.type];
  const questions = formatCount(session.questionCount, 'question');
  return `Hello ${candidateName}, I'm ${name}. I have ${questions} for you today. Ask me if anything is unclear.`;
}

export function getClosing({ candidateName }: InterviewState): string {
  return `That was my last question. Thank you, ${candidateName}. I'll write up your feedback now.`;
}

export function getAcknowledgement(turnIndex: number): string {
  return ACKNOWLEDGEMENTS[turnIndex % ACKNOWLEDGEMENTS.length] ?? ACKNOWLEDGEMENTS[0];
}

/** What the interviewer says to ask the next main question. */
export function getQuestionSpeech(
  state: InterviewState,
  question: string,
  problemStatement?: string,
): string[] {
  if (state.session.turns.length > 0) return [question];
  return [getGreeting(state), ...(problemStatement ? [problemStatement] : []), question];
}

/** Shown after each turn, including when there is no wait in which to speak it. */
export function getTurnReaction(turn: SessionTurn): string | null {
  if (turn.status === 'skipped') return 'No problem.';
  return isAnswered(turn) ? getAcknowledgement(turn.index) : null;
}

export function getRejoinSpeech(question: string): string[] {
  return [`Welcome back. ${question}`];
}
