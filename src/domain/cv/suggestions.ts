import type { CvStep, CvSuggestion } from '@/generated';

import { appendItems, getElementId, getList, getText, getValue, setValue } from './cvPath';
import { getPathStep } from './cvSteps';
import type { CvVersion } from './cvVersion';
import { describeSuggestion } from './describeSuggestion';
import { findAddedPlaceholders } from './placeholders';

/** False once the user has edited or deleted the text that `suggestion` was written for. */
export function isSuggestionCurrent(cv: CvVersion, suggestion: CvSuggestion): boolean {
  switch (suggestion.kind) {
    case 'rewrite':
      return getValue(cv, suggestion.path) === suggestion.originalText;
    case 'addition':
      return getValue(cv, suggestion.path) !== undefined;
    case 'reorder':
      return (
        getList(cv, suggestion.path).map(getElementId).join() === suggestion.originalIds.join()
      );
  }
}

export function getCurrentSuggestions(cv: CvVersion): CvSuggestion[] {
  return cv.suggestions.filter((suggestion) => isSuggestionCurrent(cv, suggestion));
}

/** The Preview step reviews the suggestions of every step. */
export function getStepSuggestions(cv: CvVersion, step: CvStep): CvSuggestion[] {
  return getCurrentSuggestions(cv).filter(
    ({ path }) => step === 'preview' || getPathStep(path) === step,
  );
}

function applyChange(cv: CvVersion, suggestion: CvSuggestion): CvVersion {
  switch (suggestion.kind) {
    case 'rewrite':
      return setValue(cv, suggestion.path, suggestion.suggestedText);
    case 'addition':
      return appendItems(cv, suggestion.path, [suggestion.item]);
    case 'reorder': {
      const items = suggestion.suggestedIds.map((id) => getValue(cv, `${suggestion.path}/${id}`));
      return setValue(cv, suggestion.path, items);
    }
  }
}

/** Also records the placeholders that `suggestion` adds, so that they block export. */
export function applySuggestion(cv: CvVersion, suggestion: CvSuggestion): CvVersion {
  if (!isSuggestionCurrent(cv, suggestion)) return cv;

  const { beforeText, afterText } = describeSuggestion(cv, suggestion);
  const placeholders = new Set([
    ...cv.placeholders,
    ...findAddedPlaceholders(beforeText, afterText),
  ]);
  return { ...applyChange(cv, suggestion), placeholders: [...placeholders] };
}

/** The server sees redacted text, so each rewrite takes its original from the version that was sent. */
export function restoreOriginalTexts(
  suggestions: CvSuggestion[],
  sentCv: CvVersion,
): CvSuggestion[] {
  return suggestions.map((suggestion) =>
    suggestion.kind === 'rewrite'
      ? { ...suggestion, originalText: getText(sentCv, suggestion.path) }
      : suggestion,
  );
}

/** Queues the current ones of `suggestions` first. They replace pending ones for the same path. */
export function addSuggestions(cv: CvVersion, suggestions: CvSuggestion[]): CvVersion {
  const paths = new Set(suggestions.map((suggestion) => suggestion.path));
  const retained = cv.suggestions.filter((suggestion) => !paths.has(suggestion.path));
  const current = suggestions.filter((suggestion) => isSuggestionCurrent(cv, suggestion));
  return { ...cv, suggestions: [...current, ...retained] };
}
