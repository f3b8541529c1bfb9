import { describe, expect, it } from 'vitest';

import { buildDevEnvironment } from '../../dev/devEnvironment.js';
import { buildFakeEnvironment } from '../../dev/fakeEnvironment.js';

const STAND_IN_ENVIRONMENT = buildFakeEnvironment('http://fake.test');

describe('buildDevEnvironment', () => {
  it('uses the stand-in for a variable that is left empty', () => {
    const environment = buildDevEnvironment({ MODEL_BASE_URL: '' }, STAND_IN_ENVIRONMENT);

    expect(environment.MODEL_BASE_URL).toBe('http://fake.test');
  });

  it('replaces only the service that is named', () => {
    const environment = buildDevEnvironment(
      { MODEL_BASE_URL: 'https://real.test' },
      STAND_IN_ENVIRONMENT,
    );

    expect(environment).toMatchObject({
      MODEL_BASE_URL: 'https://real.test',
      AUDIO_MODEL_BASE_URL: 'http://fake.test',
    });
  });

  it("does not give a real service the stand-in's settings", () => {
    const environment = buildDevEnvironment(
      { MODEL_BASE_URL: 'https://real.test' },
      STAND_IN_ENVIRONMENT,
    );

    expect(environment.MODEL_NAME).toBeUndefined();
  });
});
