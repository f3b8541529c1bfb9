import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { COLORS } from '@/constants/colors';
import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { countFailedChecks, summarizeParsedCv } from '@/domain/cv/analysis/findings';
import { useLinkedCv } from '@/hooks/cv/analysis/useLinkedCv';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DeleteAnalysisButton } from './DeleteAnalysisButton';
import { FixList } from './FixList';
import { ScoreSummary } from './ScoreSummary';

export function AnalysisResult({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { id: analysisId, result } = analysis;
  const passedCount = result.checks.length - countFailedChecks(result);
  const { cvId, isImporting, openInBuilder } = useLinkedCv(analysis);
  useAnnouncement(`ATS score ${result.atsScore} out of 100`);

  return (
    <Screen
      header={
        <ScreenHeader title="CV check">
          <DeleteAnalysisButton analysisId={analysisId} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={cvId ? 'Open in builder' : 'Import into builder'}
          trailingIcon="arrow-forward"
          isLoading={isImporting}
          onPress={openInBuilder}
        />
      }
    >
      <ScoreSummary analysis={analysis} />
      <FixList analysis={analysis} />
      <SectionHeader title="Look closer" />
      <ListRow
        icon="scan-outline"
        iconColor={COLORS.cv}
        title="What an ATS reads"
        subtitle={summarizeParsedCv(result.parsedCv)}
        onPress={() =>
          router.navigate({ pathname: '/cv/analysis/[analysisId]/text', params: { analysisId } })
        }
      />
      <ListRow
        icon="list-outline"
        iconColor={COLORS.cv}
        title="How we scored it"
        subtitle={`${passedCount} of ${result.checks.length} checks passed`}
        onPress={() =>
          router.navigate({ pathname: '/cv/analysis/[analysisId]/checks', params: { analysisId } })
        }
      />
      {!!cvId && (
        <ListRow
          icon="refresh"
          iconColor={COLORS.cv}
          title="Check your edits"
          subtitle="Score the CV as it is in the builder"
          onPress={() =>
            router.navigate({ pathname: '/cv/analysis', params: { cvId, previousId: analysisId } })
          }
        />
      )}
      <ListRow
        icon="cloud-upload-outline"
        iconColor={COLORS.cv}
        title="Check a new version"
        subtitle="Upload it and see what changes"
        onPress={() =>
          router.navigate({ pathname: '/cv/analysis', params: { previousId: analysisId } })
        }
      />
      <AppText variant="secondary" isCentered>
        An ATS is the software that employers use to sort CVs. Real ones differ, so treat this score
        as a guide.
      </AppText>
    </Screen>
  );
}
