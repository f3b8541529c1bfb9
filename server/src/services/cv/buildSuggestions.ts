import { randomUUID } from 'node:crypto';

import { createEntry } from '../../domain/cv/createEntry.js';
import type { EditScope, EditTarget } from '../../domain/cv/editScope.js';
import { findNames, isCommonWord } from '../../domain/evidence/findNames.js';
import {
  createFactReplacer,
  type FactReplacer,
} from '../../domain/evidence/replaceUnsupportedFacts.js';
import { type CvEditReply, MAX_CHANGE_COUNT } from '../../prompts/cvBuilder.js';
import type { CvSuggestion, CvSuggestRequest } from '../../schemas/cvBuilder.js';

/** Applies the evidence rule to a text that the model wrote. */
type TextChecker = (text: string, sourceText: string, facts: string[]) => string;

function createTextChecker(request: CvSuggestRequest, reply: CvEditReply): TextChecker {
  const answerText = (request.answers ?? []).map(({ answer }) => answer).join('\n');
  const jobNames = findNames(request.jobDescription ?? '').filter((name) => !isCommonWord(name));
  const jobTerms = [...reply.jobKeywords, ...new Set(jobNames.map((name) => name.text))];

  const replacerBySource = new Map<string, FactReplacer>();

  return (text, sourceText, facts) => {
    const replaceFacts =
      replacerBySource.get(sourceText) ?? createFactReplacer(`${sourceText}\n${answerText}`);
    replacerBySource.set(sourceText, replaceFacts);
    return replaceFacts(text.trim(), [...facts, ...jobTerms]);
  };
}

/** Returns an empty string for an unsupported skill, which would be nothing but a placeholder. */
function checkTargetText(
  target: EditTarget,
  { text, facts }: { text: string; facts: string[] },
  checkText: TextChecker,
): string {
  if (target.section !== 'skills') return checkText(text, target.getSourceText(), facts);
  const skill = checkText(text, target.getSourceText(), [text]);
  return skill.includes('[') ? '' : skill;
}

function buildRewrites(
  reply: CvEditReply,
  scope: EditScope,
  checkText: TextChecker,
): CvSuggestion[] {
  const rewriteByIndex = new Map(
    reply.rewrites.slice(0, MAX_CHANGE_COUNT).map((rewrite) => [rewrite.fieldIndex, rewrite]),
  );

  return [...rewriteByIndex.values()].flatMap((rewrite) => {
    const field = scope.fields[rewrite.fieldIndex];
    if (!field) return [];
    const suggestedText = checkTargetText(field, rewrite, checkText);
    if (!suggestedText || suggestedText === field.text.trim()) return [];

    const base = { id: randomUUID(), path: field.path, reason: rewrite.reason };
    return { ...base, kind: 'rewrite', originalText: field.text, suggestedText };
  });
}

function buildAdditions(
  reply: CvEditReply,
  scope: EditScope,
  checkText: TextChecker,
): CvSuggestion[] {
  const knownTexts = new Set(scope.fields.map((field) => field.text.trim().toLowerCase()));

  return reply.additions.slice(0, MAX_CHANGE_COUNT).flatMap((addition) => {
    const list = scope.lists[addition.listIndex];
    if (!list) return [];
    const text = checkTargetText(list, addition, checkText);
    if (!text || knownTexts.has(text.toLowerCase())) return [];
    knownTexts.add(text.toLowerCase());

    const base = { id: randomUUID(), path: list.path, reason: addition.reason };
    return { ...base, kind: 'addition', item: { id: randomUUID(), text } };
  });
}

function buildEntries(
  reply: CvEditReply,
  scope: EditScope,
  checkText: TextChecker,
): CvSuggestion[] {
  return reply.entries
    .slice(0, MAX_CHANGE_COUNT)
    .filter((entry) => scope.entrySections.includes(entry.section) && entry.title.trim())
    .map(({ section, title, subtitle, bullets, facts, reason }) => ({
      id: randomUUID(),
      kind: 'addition',
      path: `content/${section}`,
      reason,
      // A new entry rests on the answers alone, and its title and subtitle are facts in themselves.
      item: createEntry(section, {
        title: checkText(title, '', [title]),
        subtitle: checkText(subtitle, '', [subtitle]),
        bullets: bullets.map((bullet) => checkText(bullet, '', facts)),
      }),
    }));
}

function buildReorder(reply: CvEditReply, scope: EditScope): CvSuggestion[] {
  if (!reply.order || !scope.order) return [];
  const originalIds = scope.order.items.map((item) => item.id);
  const rankedIds = reply.order.itemIndexes.flatMap((index) => originalIds[index] ?? []);
  // Items that the model omitted or repeated keep their relative order at the end.
  const suggestedIds = [...new Set([...rankedIds, ...originalIds])];
  if (suggestedIds.every((id, index) => id === originalIds[index])) return [];

  const base = { id: randomUUID(), path: scope.order.path, reason: reply.order.reason };
  return [{ ...base, kind: 'reorder', originalIds, suggestedIds }];
}

/** Turns a model reply into suggestions, discarding every change outside `scope`. */
export function buildSuggestions(
  request: CvSuggestRequest,
  scope: EditScope,
  reply: CvEditReply,
): CvSuggestion[] {
  const checkText = createTextChecker(request, reply);
  return [
    // The reorder is first, because accepting an addition to the same list makes it stale.
    ...buildReorder(reply, scope),
    ...buildEntries(reply, scope, checkText),
    ...buildRewrites(reply, scope, checkText),
    ...buildAdditions(reply, scope, checkText),
  ].slice(0, MAX_CHANGE_COUNT);
}
