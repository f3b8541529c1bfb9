import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { WEAKNESS_LABELS } from '@/domain/cv/analysis/findings';
import { useLinkCvVersion } from '@/queries/cv/analysis/analyses';
import { type NewCv, useCreateCvVersion } from '@/queries/cv/cvVersions';

import { openCvBuilder } from '../openCvBuilder';

function buildNewCv({ fileName, targetRole, jobDescription, result }: ScoredCvAnalysis): NewCv {
  const { sectionKinds: _sectionKinds, ...content } = result.parsedCv;
  return {
    name: fileName.replace(/\.pdf$/i, ''),
    targetRole,
    jobDescription,
    content,
    unassignedText: result.unassignedText,
    rewrites: result.weakStatements.flatMap(({ bulletId, weakness, original, suggestion }) =>
      suggestion
        ? [
            {
              bulletId,
              originalText: original,
              suggestedText: suggestion,
              reason: `${WEAKNESS_LABELS[weakness]}.`,
            },
          ]
        : [],
    ),
  };
}

/** Creates a builder version from the analysed file, and opens it at the first rewrite. */
export function useImportCv(analysis: ScoredCvAnalysis): {
  importCv(): Promise<void>;
  isImporting: boolean;
} {
  const createVersion = useCreateCvVersion();
  const linkVersion = useLinkCvVersion(analysis.id);

  async function importCv(): Promise<void> {
    const newCv = buildNewCv(analysis);
    // The mutation reports its own failure, such as the limit on versions.
    const cvId = await createVersion.mutateAsync(newCv).catch(() => null);
    if (!cvId) return;
    linkVersion.mutate(cvId);
    const hasJobRewrite = analysis.result.parsedCv.experience.length > 0 && newCv.rewrites?.length;
    openCvBuilder(cvId, hasJobRewrite ? 'experience' : 'contact');
  }

  return { importCv, isImporting: createVersion.isPending };
}
