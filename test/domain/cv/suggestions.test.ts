import { splitRewrite } from '@/domain/cv/splitRewrite';
import { addSuggestions, applySuggestion } from '@/domain/cv/suggestions';
import type { CvSuggestion } from '@/generated';
import { buildCvContent, buildCvVersion, buildTextItems } from '@test/support/cv/sampleCvs';

const BASE = { id: 'suggestion', reason: 'Clearer.' };
const REWRITE: CvSuggestion = {
  ...BASE,
  kind: 'rewrite',
  path: 'content/summary',
  originalText: 'Old',
  suggestedText: 'New',
};

function buildCv(summary = 'Old') {
  return buildCvVersion({
    content: buildCvContent({ summary, skills: buildTextItems('skill', ['SQL', 'Excel']) }),
  });
}

describe('applySuggestion', () => {
  it('rewrites a field', () => {
    expect(applySuggestion(buildCv(), REWRITE).content.summary).toBe('New');
  });

  it('does not overwrite a field that has been edited', () => {
    expect(applySuggestion(buildCv('Edited'), REWRITE).content.summary).toBe('Edited');
  });

  it('records only the bracketed text that the rewrite adds', () => {
    const originalText = 'A paper [in press]';
    const suggestedText = 'Wrote a paper [in press] on [topic]';

    const cv = applySuggestion(buildCv(originalText), { ...REWRITE, originalText, suggestedText });

    expect(cv.placeholders).toEqual(['[topic]']);
  });

  it('appends an item', () => {
    const item = { id: 'new', text: 'Python' };

    const cv = applySuggestion(buildCv(), {
      ...BASE,
      kind: 'addition',
      path: 'content/skills',
      item,
    });

    expect(cv.content.skills.map((skill) => skill.text)).toEqual(['SQL', 'Excel', 'Python']);
  });

  it('reorders a list', () => {
    const ids = { originalIds: ['skill-0', 'skill-1'], suggestedIds: ['skill-1', 'skill-0'] };

    const cv = applySuggestion(buildCv(), {
      ...BASE,
      kind: 'reorder',
      path: 'content/skills',
      ...ids,
    });

    expect(cv.content.skills.map((skill) => skill.text)).toEqual(['Excel', 'SQL']);
  });

  it('does not reorder a list that has gained an item', () => {
    const ids = { originalIds: ['skill-0'], suggestedIds: ['skill-0'] };

    const cv = applySuggestion(buildCv(), {
      ...BASE,
      kind: 'reorder',
      path: 'content/skills',
      ...ids,
    });

    expect(cv.content.skills).toHaveLength(2);
  });
});

describe('addSuggestions', () => {
  it('replaces a pending suggestion for the same field', () => {
    const cv = addSuggestions({ ...buildCv(), suggestions: [REWRITE] }, [
      { ...REWRITE, id: 'newer' },
    ]);

    expect(cv.suggestions.map((suggestion) => suggestion.id)).toEqual(['newer']);
  });

  it('discards an addition to an entry that has been deleted', () => {
    const item = { id: 'new', text: 'Shipped.' };

    const cv = addSuggestions(buildCv(), [
      { ...BASE, kind: 'addition', path: 'content/experience/job/bullets', item },
    ]);

    expect(cv.suggestions).toEqual([]);
  });
});

describe('splitRewrite', () => {
  it('marks added words and placeholders', () => {
    expect(
      splitRewrite('Responsible for onboarding.', 'Fully owned onboarding by [your figure].'),
    ).toEqual([
      { kind: 'added', text: 'Fully owned' },
      { kind: 'retained', text: ' onboarding ' },
      { kind: 'added', text: 'by' },
      { kind: 'retained', text: ' ' },
      { kind: 'placeholder', text: '[your figure]' },
      { kind: 'retained', text: '.' },
    ]);
  });
});
