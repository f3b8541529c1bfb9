import type { AppContext } from '../../../context.js';
import type { WeakStatement } from '../../../domain/cv/analysis/statements.js';
import { replaceUnsupportedFacts } from '../../../domain/evidence/replaceUnsupportedFacts.js';
import { CV_REWRITES_PROMPT, type CvRewritesInput } from '../../../prompts/cvAnalysis.js';
import type { CvWeakStatement } from '../../../schemas/cvAnalysis.js';

const MAX_SUGGESTION_LENGTH = 600;

/** Code picks the weak statements and the model rewrites them. It sees no contact details. */
export async function suggestRewrites(
  context: AppContext,
  statements: WeakStatement[],
  targetRole: string,
  signal: AbortSignal,
): Promise<CvWeakStatement[]> {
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
