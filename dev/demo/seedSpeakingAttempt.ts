import { DIFFICULT_DECISION } from '@/content/ielts/speaking/difficultDecision';
import type { Database } from '@/db/database';
import { buildEvaluatedResult } from '@/domain/ielts/attempt';
import { buildDraftChanges, buildSpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import type { SpeakingTurn } from '@/domain/ielts/speaking/speakingReducer';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';
import { calculateDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { IeltsEvaluation } from '@/generated';

import { insertScoredAttempt } from './insertScoredAttempt';

/** One answer for each step of DIFFICULT_DECISION. */
const TRANSCRIPTS = [
  'It was a small school near my house, and the teachers was very kind, so I was never nervous there.',
  'Definitely history, because our teacher turned every lesson into a story.',
  'That would be my maths teacher. She, um, never gave up on anyone, even when we gave up on ourselves.',
  'I usually read a few pages of a novel, and I leave my phone in another room.',
  'I like the idea, but after a nap I feel even more tired than before.',
  'I get impatient, and I find it hard to concentrate in meetings.',
  'Three years ago I had to choose between a promotion in my home town and a junior job in Leeds. The promotion paid more, but the new job was closer to what I wanted to do. I made a list, um, and I talked it over with my sister. In the end I moved. The first winter was lonely, but looking back it was the right decision, because I learned to trust my own judgement.',
  'Probably what to study and where to live, because each of them closes other doors.',
  'Quite early, I think, as long as the mistakes they can make are small ones.',
  'Up to a point. When there are too many options, people worry about the ones they did not pick.',
  'They should consult people on local matters, but technical questions are better left to experts.',
];
const SECONDS_PER_CHARACTER = 0.08;

function buildTurns(): SpeakingTurn[] {
  return listSpeakingSteps(DIFFICULT_DECISION).map(({ part, question }, index) => {
    const transcript = TRANSCRIPTS[index] ?? '';
    const metrics = calculateDeliveryMetrics(transcript, {
      durationSec: Math.ceil(transcript.length * SECONDS_PER_CHARACTER),
      longPauseCount: 0,
      longestPauseSec: 1.1,
    });
    return { part, question, answer: { recordingId: `demo/${index}`, transcript, metrics } };
  });
}

function buildEvaluation(responseText: string): IeltsEvaluation {
  const originalText = 'the teachers was';
  const startIndex = responseText.indexOf(originalText);
  return {
    overallBand: 6.5,
    criteria: [
      { name: 'Fluency and Coherence', band: 6, comment: 'Your answers are clear but brief.' },
      { name: 'Lexical Resource', band: 7, comment: 'You use natural phrases.' },
      { name: 'Grammatical Range and Accuracy', band: 6.5, comment: 'Slips are rare.' },
      { name: 'Pronunciation', band: 6.5, comment: 'You are easy to follow.' },
    ],
    annotations: [
      {
        startIndex,
        endIndex: startIndex + originalText.length,
        originalText,
        suggestedText: 'the teachers were',
        category: 'grammar',
        explanation: '“Teachers” is plural, so the verb is plural too.',
      },
    ],
    feedback: ['In Part 3, follow each opinion with a reason and an example.'],
  };
}

export async function seedSpeakingAttempt(database: Database): Promise<void> {
  const draft = buildSpeakingAttempt(DIFFICULT_DECISION, 'academic');
  const changes = buildDraftChanges({ ...draft.progress, turns: buildTurns() });
  const result = buildEvaluatedResult(buildEvaluation(changes.responseText ?? ''));
  await insertScoredAttempt(database, { ...draft, ...changes, ...result }, 6);
}
