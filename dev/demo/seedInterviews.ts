import type { Database } from '@/db/database';
import { saveReport } from '@/db/interview/reportRepository';
import { interviewReports } from '@/db/interview/reportSchema';
import { insertSession, updateSession } from '@/db/interview/sessionRepository';
import type { InterviewSession, SessionTurn } from '@/domain/interview/session';
import { calculateMean } from '@/domain/statistics';
import { calculateDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { InterviewReport, InterviewType } from '@/generated';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

type Scores = [
  clarity: number,
  confidence: number,
  structure: number,
  relevance: number,
  delivery: number,
];

const INTERVIEWS: { daysAgo: number; type: InterviewType; scores: Scores }[] = [
  { daysAgo: 84, type: 'hr', scores: [6, 5, 4, 6, 5] },
  { daysAgo: 70, type: 'behavioral', scores: [6, 6, 4, 7, 6] },
  { daysAgo: 55, type: 'behavioral', scores: [6, 5, 5, 6, 6] },
  { daysAgo: 41, type: 'hr', scores: [7, 6, 5, 8, 6] },
  { daysAgo: 24, type: 'behavioral', scores: [7, 7, 6, 8, 7] },
  { daysAgo: 11, type: 'behavioral', scores: [8, 7, 5, 8, 6] },
  { daysAgo: 0, type: 'behavioral', scores: [8, 8, 6, 9, 7] },
];

const EXCHANGES = [
  {
    question: 'What drew you to product management?',
    answerText:
      'I started in support, and I kept seeing the same five problems come back every week. I wanted to be the person who fixed the cause, so I wrote them up, um, with the cost of each, and the product team took on the top two.',
  },
  {
    question: 'Tell me about a time you had to cut scope to hit a launch date.',
    answerText:
      'Last spring we were three weeks from launch and, um, payments had slipped. I listed every feature against what our pilot customers actually used, and reporting came last. So, you know, that is what we did.',
  },
  {
    question: 'Describe a disagreement with an engineer, and how you settled it.',
    answerText:
      'Our tech lead wanted to rebuild search before adding filters. We agreed on a two-day test with real queries. It showed that filters alone fixed most failed searches, so we shipped those first and scheduled the rebuild.',
  },
];

const TURNS: SessionTurn[] = EXCHANGES.map((exchange, index) => ({
  ...exchange,
  index,
  status: 'answered',
  isFollowUp: false,
  competencyId: null,
  clarifications: [],
  recordingId: null,
  metrics: calculateDeliveryMetrics(exchange.answerText, {
    durationSec: 17,
    longPauseCount: 0,
    longestPauseSec: 1.4,
  }),
}));

function buildQuote(
  turnIndex: number,
  text: string,
): InterviewReport['strengths'][number]['quote'] {
  const startIndex = EXCHANGES[turnIndex]?.answerText.indexOf(text) ?? 0;
  return { text, turnIndex, startIndex, endIndex: startIndex + text.length };
}

function buildReport(scores: Scores): InterviewReport {
  const [clarity, confidence, structure, relevance, delivery] = scores;
  return {
    overall: Math.round(calculateMean(scores) * 10),
    criteria: {
      clarity: { score: clarity, comment: 'Short sentences and no jargon.' },
      confidence: { score: confidence, comment: 'You owned your decisions.' },
      structure: { score: structure, comment: 'One story ended without a result.' },
      relevance: { score: relevance, comment: 'Your examples fitted the questions.' },
      delivery: { score: delivery, comment: 'A steady pace, with a few fillers.' },
    },
    strengths: [
      {
        text: 'You back decisions with evidence.',
        quote: buildQuote(1, 'what our pilot customers actually used'),
      },
    ],
    improvements: [
      {
        text: 'Your launch story stops before the outcome.',
        quote: buildQuote(1, 'that is what we did'),
      },
    ],
    suggestions: [
      { title: 'End on a number', text: 'Say what changed, and by how much.', turnIndex: 1 },
    ],
  };
}

export async function seedInterviews(database: Database): Promise<void> {
  for (const { daysAgo, type, scores } of INTERVIEWS) {
    const endedAt = subDays(new Date(), daysAgo);
    const session: InterviewSession = {
      id: randomUUID(),
      type,
      role: 'Product Manager',
      level: 'mid',
      stage: 'professional',
      questionCount: TURNS.length,
      mode: 'voice',
      company: '',
      cvId: null,
      jobDescription: '',
      cvText: '',
      status: 'in_progress',
      startedAt: addMinutes(endedAt, -6),
      endedAt,
      elapsedSec: 360,
      problem: null,
      turns: TURNS,
    };
    await insertSession(database, session);
    await updateSession(database, session);
    await saveReport(database, session, buildReport(scores));
    await database
      .update(interviewReports)
      .set({ createdAt: endedAt })
      .where(eq(interviewReports.sessionId, session.id));
  }
}
