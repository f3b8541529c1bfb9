import type { CvSuggestion } from '@/generated';

import { type CvEntry, formatEntryHeading } from './cvEntries';
import { getEntryPath, getPathSection, getText, getValue } from './cvPath';
import { formatEntryText } from './cvText';
import { type CvBodySection, type CvVersion, SECTION_TITLES } from './cvVersion';

type SuggestionDescription = { location: string; beforeText: string; afterText: string };

function getLocation(cv: CvVersion, { path }: CvSuggestion): string {
  const section = getPathSection(path);
  if (!section) return 'Section order';
  if (section === 'contact') return 'Headline';
  return path.includes('/bullets')
    ? formatEntryHeading(getValue(cv, getEntryPath(path)) as CvEntry)
    : SECTION_TITLES[section];
}

/** `suggestion` must be current for `cv`. */
export function describeSuggestion(cv: CvVersion, suggestion: CvSuggestion): SuggestionDescription {
  const location = getLocation(cv, suggestion);

  switch (suggestion.kind) {
    case 'rewrite':
      return { location, beforeText: suggestion.originalText, afterText: suggestion.suggestedText };
    case 'addition': {
      const { item } = suggestion;
      return {
        location,
        beforeText: '',
        afterText: 'text' in item ? item.text : formatEntryText(item),
      };
    }
    case 'reorder': {
      const getLabel = (id: string): string =>
        suggestion.path === 'sectionOrder'
          ? SECTION_TITLES[id as CvBodySection]
          : getText(cv, `${suggestion.path}/${id}/text`);
      return {
        location,
        beforeText: suggestion.originalIds.map(getLabel).join(', '),
        afterText: suggestion.suggestedIds.map(getLabel).join(', '),
      };
    }
  }
}
