import { describe, expect, it } from 'vitest';

import { createKeywordMatcher } from '../../../../src/domain/cv/analysis/matchKeywords.js';

describe('createKeywordMatcher', () => {
  it.each([
    ['C++', 'Wrote drivers in C++.'],
    ['C#', 'Skills: C#/SQL'],
    ['Node.js', 'Built services in NodeJS'],
    ['React', 'React.js, Vue'],
    ['.NET', 'ASP.NET Core'],
    ['Care plans', 'Wrote a care plan for each resident'],
    ['API', 'Designed REST APIs'],
    ['A/B testing', 'Ran AB testing'],
    ['Behaviour management', 'behavior\nmanagement'],
    ['Kubernetes', 'Moved to k8s'],
    ['SEO', 'Search engine optimization'],
    ['Electronic health records', 'Updated the EHR daily'],
    ['Advanced Life Support (ALS)', 'ALS trained'],
  ])('finds %s in %j', (term, text) => {
    expect(createKeywordMatcher(text)({ term, synonyms: [] })).toBe(true);
  });

  it.each([
    ['Java', 'JavaScript'],
    ['C', 'C++ and C#'],
    ['Go', 'Ready to go'],
    ['R', 'Led R&D'],
    ['R', 'Priya R. Rao'],
    ['Go', 'Go-to-market plans'],
    ['.NET', 'Net revenue'],
    ['Marketing', 'Launched in three markets'],
    ['Project management', 'Ran the project, management reporting'],
  ])('does not find %s in %j', (term, text) => {
    expect(createKeywordMatcher(text)({ term, synonyms: [] })).toBe(false);
  });

  it('finds a synonym', () => {
    expect(
      createKeywordMatcher('Mentored six')({ term: 'Mentoring', synonyms: ['mentored'] }),
    ).toBe(true);
  });
});
