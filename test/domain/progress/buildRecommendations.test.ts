import { buildRecommendations } from '@/domain/progress/buildRecommendations';
import { buildAttempt } from '@test/support/ielts/attemptFactories';

function buildReportScores(overrides = {}) {
  const scores = { clarity: 8, confidence: 8, structure: 8, relevance: 8, delivery: 8 };
  return {
    sessionId: 'latest',
    type: 'behavioral',
    fillersPerMinute: null,
    ...scores,
    ...overrides,
  };
}

function listRecommendations(records = {}, goals = {}) {
  return buildRecommendations(
    {
      recentReports: [],
      practicedInterviewTypes: [],
      firstAttempts: [],
      latestCvAnalysis: null,
      ...records,
    },
    { ieltsTrack: 'academic', targetBand: null, ...goals },
  );
}

const listTitles = (records?, goals?) =>
  listRecommendations(records, goals).map(({ title }) => title);

describe('buildRecommendations', () => {
  it('names the criterion that is lowest over the last three interviews', () => {
    const recentReports = [
      buildReportScores({ structure: 6, clarity: 5 }),
      buildReportScores({ structure: 5 }),
      buildReportScores({ structure: 6 }),
      buildReportScores({ delivery: 0 }),
    ];

    expect(listRecommendations({ recentReports })[0].evidence).toBe(
      'Structure was your lowest score in your last 3 interviews, at 5.7 out of 10.',
    );
  });

  it('calls no criterion weak when all average 9 or more', () => {
    const scores = { clarity: 9, confidence: 10, structure: 10, relevance: 10, delivery: 10 };

    expect(listTitles({ recentReports: [buildReportScores(scores)] })[0]).toBe(
      'Try a higher level or more questions',
    );
  });

  it('opens the setup of the latest interview', () => {
    const [recommendation] = listRecommendations({ recentReports: [buildReportScores()] });

    expect(recommendation.practice).toEqual({
      kind: 'route',
      path: '/interview/setup?fromSessionId=latest',
    });
  });

  it('states a rising filler rate', () => {
    const recentReports = [5.2, null, 3.5].map((fillersPerMinute) =>
      buildReportScores({ fillersPerMinute }),
    );

    expect(listRecommendations({ recentReports })[1].evidence).toBe(
      'You used 5.2 filler words a minute when we last heard them, up from 3.5.',
    );
  });

  it('says nothing of fillers within the range', () => {
    const recentReports = [buildReportScores({ fillersPerMinute: 2 })];

    expect(listTitles({ recentReports })).not.toContain('Pause instead of saying “um”');
  });

  it('names the module furthest from the target', () => {
    const firstAttempts = [
      buildAttempt({ module: 'writing', overallBand: 6 }),
      buildAttempt({ module: 'speaking', overallBand: 5.5 }),
    ];

    expect(listTitles({ firstAttempts }, { targetBand: 7 })[0]).toBe('Raise your speaking band');
  });

  it('sums the misses of a question type over recent sets', () => {
    const firstAttempts = [1, 2].map((incorrectCount) =>
      buildAttempt({
        module: 'reading',
        questionTypeCounts: [
          { type: 'multiple_choice', correctCount: 4, incorrectCount: 1 },
          { type: 'matching_headings', correctCount: 3, incorrectCount },
        ],
      }),
    );

    expect(listRecommendations({ firstAttempts })[0]).toMatchObject({
      evidence: 'You missed 3 of 9 of these questions in your recent reading.',
      practice: { module: 'reading', questionType: 'matching_headings' },
    });
  });

  it('counts the unfixed findings of the last CV check', () => {
    const latestCvAnalysis = { id: 'analysis', fileName: 'cv.pdf', failedCheckCount: 4 };

    expect(listRecommendations({ latestCvAnalysis })[0].evidence).toBe(
      'Your last check of cv.pdf found 4 things to fix.',
    );
  });

  it('suggests an interview type that has no report', () => {
    expect(listTitles({ practicedInterviewTypes: ['hr', 'behavioral'] })[0]).toBe(
      'Try the Technical interview',
    );
  });

  it('leaves IELTS out for a user who is not taking it', () => {
    expect(listTitles({}, { ieltsTrack: 'none' })).toEqual([
      'Try the HR interview',
      'See how your CV scores',
    ]);
  });
});
