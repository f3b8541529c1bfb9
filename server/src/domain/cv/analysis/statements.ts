import { removeLabel, startsWithLabel } from './parser/vocabulary/labels.js';
import type { CvWeakness, CvWeakStatement } from '../../../schemas/cvAnalysis.js';
import type { CvContent, CvTextItem } from '../../../schemas/cvContent.js';
import { findFigures } from '../../evidence/findFigures.js';

/** `entryTitle` names the job or project that the statement describes. */
type Statement = CvTextItem & { entryTitle: string };
export type WeakStatement = Omit<CvWeakStatement, 'suggestion'> & { entryTitle: string };

export const MAX_STATEMENT_WORD_COUNT = 40;
const MIN_STATEMENT_WORD_COUNT = 3;
const MAX_LIST_ITEM_WORD_COUNT = 3;
const MAX_WEAK_STATEMENT_COUNT = 8;

const WEAK_OPENER_PATTERN =
  /^(?:I |was |I was )?(?:responsible for|responsibilities|duties|help(?:ed|ing)?(?! ?desk)|assist(?:ed|ing)?|work(?:ed|ing)? (?:on|with|in|as)|involved in|participated in|took part in|tasked with|in charge of|dealt with|did|tried)\b/i;

/** In care, teaching and service jobs, helping people is the work itself. */
const HELPING_PEOPLE_PATTERN =
  /^(?:I )?(?:help|assist)(?:ed|ing)? (?:(?!with |in |to )\S+ ){0,2}(?:patients|residents|pupils|students|children|customers|clients|guests|families)\b/i;

const VAGUE_CLAIM_PATTERN =
  /\b(?:various|numerous|etc|a (?:wide )?(?:variety|range|number) of|a lot of|hard[- ]?working|team player|self[- ]starter|go-getter|results[- ](?:driven|oriented)|detail[- ]oriented|outside the box|synerg(?:y|ies)|proven track record|(?:excellent|good|great|strong) (?:communication|interpersonal|people) skills|as (?:needed|required))\b/gi;

/**
 * Outcomes in any field: growth and savings, but also grades, audits, safety and recognition. To
 * deliver care or lessons, or to promote good behaviour, is a duty and does not count.
 */
const RESULT_PATTERN =
  /\b(?:increas|reduc|improv|rais|lower|sav|achiev|exceed|doubl|tripl|halv|boost|eliminat|prevent|resolv|secur|launch|enabl|shorten|accelerat|generat|decreas|earn|restor|recover|publish|adopt|commend|award|recogni[sz])(?:e|ed|es|ing)\b|\b(?:passed|promoted to|(?:on|ahead of) (?:time|schedule)|under budget|(?:selected|chosen|nominated|praised) (?:as|by|for|to)|placed (?:first|second|third)|from [£$€]?\d\S* to [£$€]?\d+(?<!(?:19|20)\d\d))\b|\b(?:cut(?:ting)?|grew|growing|won|winning|shipp(?:ed|ing)|result(?:ed|ing) in|le(?:d|ading) to|so that|rated|ranked|with (?:no|zero))\b|\d ?%/i;

/** Numbers that name something, such as a year, a class, a pay band or a product, measure nothing. */
const NUMBERED_NAME_PATTERN =
  /\b(?:years?|grades?|band|level|key stage|ward|tier|version|windows|office|iso|covid)[ -]\d+(?: (?:and|to) \d+)?\b|\baged \d+(?: ?(?:to|[-–]) ?\d+)?|\b(?:19|20)\d\d\b/gi;

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function hasWeakOpener(text: string): boolean {
  return WEAK_OPENER_PATTERN.test(text) && !HELPING_PEOPLE_PATTERN.test(text);
}

export function findVagueClaims(text: string): string[] {
  return text.match(VAGUE_CLAIM_PATTERN) ?? [];
}

export function hasResult(text: string): boolean {
  return RESULT_PATTERN.test(text);
}

export function hasFigure(text: string): boolean {
  return findFigures(text.replace(NUMBERED_NAME_PATTERN, '')).length > 0;
}

/** "Tools: Excel, SAP" lists names, whereas "Safety: cut falls on the ward" is a statement. */
function isLabelledList(text: string): boolean {
  if (!startsWithLabel(text)) return false;
  return removeLabel(text)
    .split(/[,;]/)
    .every((item) => countWords(item) <= MAX_LIST_ITEM_WORD_COUNT);
}

/** The bullets of jobs and projects, so a student's projects count as a professional's jobs do. */
export function listStatements(content: CvContent): Statement[] {
  return [...content.experience, ...content.projects]
    .flatMap((entry) =>
      entry.bullets.map((bullet) => ({
        ...bullet,
        entryTitle: 'title' in entry ? entry.title : entry.name,
      })),
    )
    .filter(({ text }) => countWords(text) >= MIN_STATEMENT_WORD_COUNT && !isLabelledList(text));
}

/** In order of importance. Only the last can cost no points. */
const WEAKNESS_TESTS: [CvWeakness, (text: string) => boolean][] = [
  ['weak_opener', hasWeakOpener],
  ['vague_claim', (text) => findVagueClaims(text).length > 0],
  ['too_long', (text) => countWords(text) > MAX_STATEMENT_WORD_COUNT],
  ['no_result', (text) => !hasResult(text) && !hasFigure(text)],
];

/** Returns the statements that most need rewriting, each with its most important weakness. */
export function findWeakStatements(content: CvContent): WeakStatement[] {
  const weakStatements = listStatements(content).flatMap(({ id, text, entryTitle }) => {
    const weakness = WEAKNESS_TESTS.find(([, test]) => test(text))?.[0];
    return weakness ? [{ bulletId: id, weakness, original: text, entryTitle }] : [];
  });
  return WEAKNESS_TESTS.flatMap(([weakness]) =>
    weakStatements.filter((statement) => statement.weakness === weakness),
  ).slice(0, MAX_WEAK_STATEMENT_COUNT);
}
