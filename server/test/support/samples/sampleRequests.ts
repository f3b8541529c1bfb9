import { randomUUID } from 'node:crypto';

import { buildSampleText } from './sampleText.js';
import { buildToneWav } from '../../../dev/fakeProvider/toneWav.js';
import { buildPdf, renderTextPage, SAMPLE_CV_PDF, SAMPLE_CV_TEXT } from '../cv/buildPdf.js';

/** `small` is typical input. `limit` fills the main fields to their documented limits. */
export type SampleSize = 'small' | 'limit';

export type SampleRequest = {
  path: string;
  /** Tells apart several samples of one path. */
  variant?: string;
  /** `recordId` is the id of the interview, attempt or analysis. A Buffer is WAV audio. */
  buildBody(size: SampleSize, recordId: string): object | Buffer;
};

function buildTurns(size: SampleSize, turnCount: number): object[] {
  return Array.from({ length: turnCount }, (_, index) => ({
    question: 'Tell me about a production problem that you solved.',
    isFollowUp: size === 'limit' && index % 2 === 1,
    answerText: buildSampleText(size === 'limit' ? 6000 : 800, index),
    answerDurationSec: 60,
  }));
}

function buildInterviewSetup(size: SampleSize, sessionId: string): object {
  const longText = size === 'limit' ? buildSampleText(12_000) : undefined;
  return {
    sessionId,
    type: 'technical',
    role: 'Software Engineer',
    level: 'senior',
    jobDescription: longText,
    cvText: longText,
  };
}

export function buildTurnBody(
  size: SampleSize,
  sessionId: string,
  intent: 'question' | 'follow_up',
  turnCount = size === 'limit' ? 18 : 2,
): object {
  const questionCount = size === 'limit' ? 10 : 5;
  return {
    ...buildInterviewSetup(size, sessionId),
    intent,
    questionCount,
    turns: buildTurns(size, turnCount),
  };
}

export function buildReportBody(size: SampleSize, sessionId: string): object {
  const turns = buildTurns(size, size === 'limit' ? 20 : 5);
  return { ...buildInterviewSetup(size, sessionId), mode: 'text', turns };
}

function buildCvBuilderBody(size: SampleSize): object {
  const [jobCount, bulletCount] = size === 'limit' ? [25, 20] : [3, 4];
  const experience = Array.from({ length: jobCount }, () => ({
    id: randomUUID(),
    title: 'Engineer',
    company: 'Northwind',
    location: 'Leeds',
    startDate: '2021-03',
    endDate: 'present',
    bullets: Array.from({ length: bulletCount }, (_, index) => ({
      id: randomUUID(),
      text: buildSampleText(size === 'limit' ? 72 : 160, index),
    })),
  }));
  const contact = {
    name: 'Amara Okafor',
    headline: '',
    email: '',
    phone: '',
    location: '',
    links: [],
  };
  const emptySections = {
    education: [],
    skills: [],
    projects: [],
    certifications: [],
    languages: [],
  };

  return {
    step: 'experience',
    targetRole: 'Software Engineer',
    jobDescription: size === 'limit' ? buildSampleText(12_000) : undefined,
    content: { contact, summary: buildSampleText(300), experience, ...emptySections },
  };
}

function buildWritingBody(size: SampleSize, attemptId: string): object {
  return {
    attemptId,
    module: 'writing',
    track: 'academic',
    taskKind: 'task_2',
    promptText: 'Should companies publish their technical failures?',
    responseText: buildSampleText(size === 'limit' ? 12_000 : 1600),
  };
}

function buildSpeakingAnswers(size: SampleSize): object[] {
  return Array.from({ length: size === 'limit' ? 20 : 6 }, (_, index) => ({
    part: index === 0 ? 2 : 3,
    question: 'Describe a problem that you solved at work.',
    answerText: buildSampleText(size === 'limit' ? 6000 : 400, index),
  }));
}

function buildSpeakingBody(size: SampleSize, attemptId: string): object {
  return {
    attemptId,
    module: 'speaking',
    track: 'academic',
    answers: buildSpeakingAnswers(size),
    audioWavBase64: buildToneWav(size === 'limit' ? 60 : 10).toString('base64'),
  };
}

function buildDiscussionQuestionBody(size: SampleSize): object {
  const referenceQuestion = 'Why do some people avoid asking for help?';
  return { theme: 'Problems at work', referenceQuestion, answers: buildSpeakingAnswers(size) };
}

/** A PDF comment pads each of 20 pages, so that the file is just under 5 MB. */
function buildLargePdf(): Buffer {
  const page = `${renderTextPage(SAMPLE_CV_TEXT)}\n%${'x'.repeat(250_000)}`;
  return buildPdf(Array<string>(20).fill(page));
}

function buildCvAnalysisBody(size: SampleSize, analysisId: string): object {
  return {
    analysisId,
    fileName: 'cv.pdf',
    fileBase64: (size === 'limit' ? buildLargePdf() : SAMPLE_CV_PDF).toString('base64'),
    targetRole: 'Product Manager',
    jobDescription: size === 'limit' ? buildSampleText(12_000) : undefined,
  };
}

/** A valid request for each route that calls an AI provider. */
export const SAMPLE_REQUESTS: SampleRequest[] = [
  {
    path: '/interview/turn',
    variant: 'question',
    buildBody: (size, sessionId) => buildTurnBody(size, sessionId, 'question'),
  },
  {
    path: '/interview/turn',
    variant: 'follow-up',
    buildBody: (size, sessionId) => buildTurnBody(size, sessionId, 'follow_up', 1),
  },
  { path: '/interview/report', buildBody: buildReportBody },
  {
    path: '/interview/answer-feedback',
    buildBody: (size, sessionId) => ({
      ...buildInterviewSetup(size, sessionId),
      turn: buildTurns(size, 1)[0],
    }),
  },
  { path: '/media/speech', buildBody: (size) => buildToneWav(size === 'limit' ? 180 : 3) },
  {
    path: '/media/tts',
    buildBody: (size, recordId) => ({
      text: `${recordId} ${buildSampleText(size === 'limit' ? 1963 : 100)}`,
    }),
  },
  { path: '/ielts/evaluate', variant: 'writing', buildBody: buildWritingBody },
  { path: '/ielts/evaluate', variant: 'speaking', buildBody: buildSpeakingBody },
  { path: '/ielts/speaking/question', buildBody: buildDiscussionQuestionBody },
  { path: '/cv/analyse', buildBody: buildCvAnalysisBody },
  { path: '/cv/suggest', buildBody: buildCvBuilderBody },
  { path: '/cv/optimise', buildBody: buildCvBuilderBody },
];
