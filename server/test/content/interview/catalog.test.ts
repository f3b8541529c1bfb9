import { describe, expect, it } from 'vitest';

import { LEVEL_EXPECTATIONS, ROLE_FAMILIES } from '../../../src/content/interview/index.js';
import {
  FALLBACK_TITLE_PHRASES,
  TITLE_PHRASES,
} from '../../../src/content/interview/titlePhrases.js';
import type { Competency, RoleFamily } from '../../../src/domain/interview/catalog.js';

const FAMILIES = Object.values(ROLE_FAMILIES);
const COMPETENCY_TYPES = ['hr', 'behavioral', 'technical'] as const;

function listCompetencies(family: RoleFamily): Competency[] {
  const stageQuestions = family.designProblems.flatMap(({ stages }) =>
    Object.values(stages).flat(),
  );
  return [...Object.values(family.competencies).flat(), ...stageQuestions];
}

function listQuestions(competencies: Competency[]): string[] {
  return competencies.flatMap(({ juniorQuestion, seniorQuestion }) => [
    juniorQuestion,
    seniorQuestion,
  ]);
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('role catalogue', () => {
  // The Set counts each shared competency once.
  const competencies = [...new Set(FAMILIES.flatMap(listCompetencies))];

  it('stores each family under its own id', () => {
    expect(FAMILIES.map((family) => family.id)).toEqual(Object.keys(ROLE_FAMILIES));
  });

  it('gives every competency a unique id', () => {
    expect(findDuplicates(competencies.map((competency) => competency.id))).toEqual([]);
  });

  it('has no duplicate question', () => {
    expect(findDuplicates(listQuestions(competencies))).toEqual([]);
  });

  it('keeps every question to 30 words or fewer', () => {
    const longQuestions = listQuestions(competencies).filter(
      (question) => question.split(' ').length > 30,
    );

    expect(longQuestions).toEqual([]);
  });

  it('lists three or four expected points per competency', () => {
    const invalidCompetencies = competencies.filter(
      ({ expectedPoints }) => ![3, 4].includes(expectedPoints.length),
    );

    expect(invalidCompetencies).toEqual([]);
  });

  it('has no indefinite article before the role placeholder', () => {
    expect(JSON.stringify(ROLE_FAMILIES).match(/\ban? \{role\}/gi)).toBeNull();
  });

  it('has different expectations for each level', () => {
    expect(new Set(Object.values(LEVEL_EXPECTATIONS)).size).toBe(4);
  });
});

describe.each(FAMILIES)('$id family', (family) => {
  it.each(COMPETENCY_TYPES)('has at least 15 %s competencies', (type) => {
    expect(family.competencies[type].length).toBeGreaterThanOrEqual(15);
  });

  it.each(COMPETENCY_TYPES)('has %s competencies at every difficulty', (type) => {
    const difficulties = family.competencies[type].map((competency) => competency.difficulty);

    expect(new Set(difficulties)).toEqual(new Set([1, 2, 3]));
  });

  it('has at least three design problems', () => {
    expect(family.designProblems.length).toBeGreaterThanOrEqual(3);
  });
});

describe('field-specific content', () => {
  it('has no software terms in the healthcare family', () => {
    const softwareTerms =
      /\b(code|coding|software|programming|algorithm|database|server|api|debug)s?\b/gi;

    expect(JSON.stringify(ROLE_FAMILIES.healthcare).match(softwareTerms)).toBeNull();
  });

  it('names the role in every technical question of the general family', () => {
    const questions = listQuestions(ROLE_FAMILIES.general.competencies.technical);

    expect(questions.filter((question) => !question.includes('{role}'))).toEqual([]);
  });
});

describe('title phrases', () => {
  const phrases = [...TITLE_PHRASES, ...FALLBACK_TITLE_PHRASES].flatMap((entry) => entry.phrases);

  it('lists each phrase once', () => {
    expect(findDuplicates(phrases)).toEqual([]);
  });

  it('contains only lower-case words separated by single spaces', () => {
    expect(phrases.filter((phrase) => !/^[a-z+#]+( [a-z+#]+)*$/.test(phrase))).toEqual([]);
  });
});
