import type { AppContext } from '../../../context.js';
import { findWeakStatements } from '../../../domain/cv/analysis/statements.js';
import { replaceUnsupportedFacts } from '../../../domain/evidence/replaceUnsupportedFacts.js';
import { CV_REWRITES_PROMPT, type CvRewritesInput } from '../../../prompts/cvAnalysis.js';
import type { CvWeakStatement } from '../../../schemas/cvAnalysis.js';
import type { CvContent } from '../../../schemas/cvContent.js';

const MAX_SUGGESTION_LENGTH = 600;

function findEntryTitle(content: CvContent, bulletId: string): string {
  const entry = [...content.experience, ...content.projects].find(({ bullets }) =>
    bullets.some((bullet) => bullet.id === bulletId),
  );
  return entry && 'title' in entry ? entry.title : (entry?.name ?? '');
}

/** Code picks the weak statements and the model rewrites them. It sees no contact details. */
export async function suggestRewrites(
  context: AppContext,
  content: CvContent,
  targetRole: string,
  signal: AbortSignal,
): Promise<CvWeakStatement[]> {
  const statements = findWeakStatements(content).map((statement) => ({
    ...statement,
    entryTitle: findEntryTitle(content, statement.bulletId),
  }));
  if (statements.length === 0) return [];

  const input: CvRewritesInput = { targetRole, statements };
  const { rewrites } = await context.languageModel.generateReply({
    prompt: CV_REWRITES_PROMPT,
    input,
    signal,
  });

  return statements.map(({ entryTitle, ...statement }) => {
    const rewrite = rewrites.find(({ bulletId }) => bulletId === statement.bulletId);
    const text = rewrite?.text.trim() ?? '';
    const isUsable =
      text !== '' && text !== statement.original && text.length <= MAX_SUGGESTION_LENGTH;
    // A figure or a tool from elsewhere in the CV is no evidence for this statement.
    const evidence = {
      sourceText: `${entryTitle}\n${statement.original}`,
      factTerms: rewrite?.facts,
    };
    return { ...statement, suggestion: isUsable ? replaceUnsupportedFacts(text, evidence) : null };
  });
}
