import { formatCount } from '../formatting';
import { INTERVIEWERS } from './interviewers';
import type { InterviewState } from './interviewState';
import { countMainQuestions } from './session';

const ACKNOWLEDGEMENTS = ['Okay, thanks.', 'Thank you.', 'I see, thanks.'];

export function getGreeting({ session, candidateName }: InterviewState): string {
  const { name } = INTERVIEWERS[session.type];
  const questions = formatCount(session.questionCount, 'question');
  return `Hello ${candidateName}, I'm ${name}. I have ${questions} for you today. Ask me if anything is unclear.`;
}

export function getClosing({ candidateName }: InterviewState): string {
  return `That was my last question. Thank you, ${candidateName}. I'll write up your feedback now.`;
}

/**
 * What the interviewer says to ask the next main question. An acknowledgement shares the question's
 * audio, so that no gap can follow it.
 */
export function getQuestionSpeech(
  state: InterviewState,
  question: string,
  problemStatement?: string,
): string[] {
  const { turns, questionCount } = state.session;
  const askedCount = countMainQuestions(turns);
  if (askedCount === 0) {
    return [getGreeting(state), ...(problemStatement ? [problemStatement] : []), question];
  }

  const acknowledgement =
    turns.at(-1)?.status === 'skipped'
      ? 'No problem.'
      : ACKNOWLEDGEMENTS[askedCount % ACKNOWLEDGEMENTS.length];
  const isLastQuestion = askedCount + 1 === questionCount;
  return [`${acknowledgement} ${isLastQuestion ? 'Last question. ' : ''}${question}`];
}

export function getRejoinSpeech(question: string): string[] {
  return [`Welcome back. ${question}`];
}
