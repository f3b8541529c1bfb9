import type { CvAnalysisResult, CvSuggestion } from '@/generated';

import type { ScoredCvAnalysis } from './cvAnalysis';
import { describeWeakness } from './findings';
import { BULLET_SECTIONS } from '../cvEntries';
import type { CvDetails, CvVersion } from '../cvVersion';

type ImportedCv = CvDetails & Pick<CvVersion, 'content' | 'suggestions' | 'unassignedText'>;

function listRewrites(result: CvAnalysisResult): CvSuggestion[] {
  const { parsedCv, weakStatements } = result;
  const bullets = BULLET_SECTIONS.flatMap((section) =>
    parsedCv[section].flatMap((entry) =>
      entry.bullets.map((bullet) => ({
        ...bullet,
        path: `content/${section}/${entry.id}/bullets/${bullet.id}/text`,
      })),
    ),
  );

  return bullets.flatMap(({ id, path, text }) => {
    const statement = weakStatements.find(({ bulletId }) => bulletId === id);
    if (!statement?.suggestion) return [];
    return {
      kind: 'rewrite',
      id,
      path,
      originalText: text,
      suggestedText: statement.suggestion,
      reason: `${describeWeakness(result, statement)}.`,
    };
  });
}

/** Turns an analysed file into a builder version, with each rewrite pending at its bullet. */
export function toImportedCv(analysis: ScoredCvAnalysis): ImportedCv {
  const { fileName, targetRole, jobDescription, result } = analysis;
  const { sectionKinds, ...content } = result.parsedCv;
  return {
    name: fileName.replace(/\.pdf$/i, ''),
    targetRole,
    jobDescription,
    content,
    suggestions: listRewrites(result),
    unassignedText: result.unassignedText,
  };
}
