import { IELTS_MODULES } from '@/domain/ielts/attempt';
import { describeEstimate } from '@/domain/ielts/describeEstimate';
import { calculateModuleEstimates, calculateOverallEstimate } from '@/domain/ielts/estimates';
import { buildAttempt } from '@test/support/ielts/attemptFactories';

const listBands = (attempts, track: 'academic' | 'general' = 'academic') =>
  calculateModuleEstimates(attempts, track).map(({ band }) => band);

/** `bands` are in the order speaking, writing, reading, listening. */
const buildEstimates = (bands: number[]) =>
  calculateModuleEstimates(
    bands.map((overallBand, index) => buildAttempt({ module: IELTS_MODULES[index], overallBand })),
    'academic',
  );

describe('calculateModuleEstimates', () => {
  it('takes the newest band', () => {
    expect(listBands([buildAttempt({ overallBand: 5 }), buildAttempt({ overallBand: 7 })])).toEqual(
      [5],
    );
  });

  it('ignores a retake', () => {
    const attempts = [
      buildAttempt({ overallBand: 8, isRetake: true }),
      buildAttempt({ overallBand: 6 }),
    ];

    expect(listBands(attempts)).toEqual([6]);
  });

  it.each(['draft', 'evaluating', 'failed'] as const)('ignores the status %s', (status) => {
    expect(listBands([buildAttempt({ status, overallBand: null })])).toEqual([]);
  });

  it('counts Task 2 double', () => {
    const attempts = [
      buildAttempt({ taskKind: 'task_1', overallBand: 5 }),
      buildAttempt({ taskKind: 'task_2', overallBand: 8 }),
    ];

    expect(calculateModuleEstimates(attempts, 'academic')).toEqual([
      { module: 'writing', latestBand: 5, combinedBand: 7, band: 7 },
    ]);
  });

  it('takes the band of the last four sets where there is one', () => {
    const attempts = [10, 7, 7, 6].map((rawScore) =>
      buildAttempt({ module: 'reading', rawScore, overallBand: 9 }),
    );

    expect(listBands(attempts)).toEqual([7]);
  });

  it.each([
    ['reading', 'set', []],
    ['writing', 'task_1', []],
    ['writing', 'task_2', [6]],
    ['listening', 'set', [6]],
    ['speaking', 'test', [6]],
  ] as const)('carries Academic %s %s to General Training as %j', (module, taskKind, expected) => {
    expect(listBands([buildAttempt({ module, taskKind })], 'general')).toEqual(expected);
  });
});

describe('calculateOverallEstimate', () => {
  it('is null until all four modules have a band', () => {
    expect(calculateOverallEstimate(buildEstimates([6, 6, 6]))).toBeNull();
  });

  it('rounds a mean of 6.75 up', () => {
    expect(calculateOverallEstimate(buildEstimates([6.5, 6, 7.5, 7]))).toBe(7);
  });
});

describe('describeEstimate', () => {
  it.each([
    [6, 'Target reached'],
    [6.5, 'Target reached'],
    [7, 'Half a band to go'],
    [7.5, '1 band to go'],
    [8, '1.5 bands to go'],
  ])('describes band 6.5 against the target %d', (targetBand, expected) => {
    expect(describeEstimate(buildEstimates([6.5, 6, 7, 6.5]), targetBand).title).toBe(expected);
  });

  it('names no weakest module when all are equal', () => {
    expect(describeEstimate(buildEstimates([6, 6, 6, 6]), null).message).toBe(
      'Your four modules are level.',
    );
  });

  it('names the modules that have no band', () => {
    expect(describeEstimate(buildEstimates([6]), 7).message).toBe(
      'Try writing, reading and listening to get an overall estimate.',
    );
  });
});
