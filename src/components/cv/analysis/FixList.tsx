import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { CATEGORY_LABELS, type ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import {
  type Fix,
  groupRewrites,
  listFixes,
  MISSING_SECTION_TIPS,
} from '@/domain/cv/analysis/findings';
import { formatCount } from '@/domain/formatting';
import type { CvCheck } from '@/generated';

import { KeywordCard } from './KeywordCard';
import { WeakStatementCards } from './WeakStatementCards';

function CheckFixCard({ check, points }: { check: CvCheck; points: number }): ReactElement {
  return (
    <Card accessible>
      <Row justify="space-between" isWrapping gap="xs">
        <AppText variant="overline" color={COLORS.warning}>
          {CATEGORY_LABELS[check.category]}
        </AppText>
        <AppText variant="label" color={COLORS.success}>
          +{formatCount(points, 'point')}
        </AppText>
      </Row>
      <AppText color={COLORS.textSecondary}>{check.finding}</AppText>
      <AppText>{check.fix}</AppText>
    </Card>
  );
}

function FixBlock({ fix, analysis }: { fix: Fix; analysis: ScoredCvAnalysis }): ReactNode {
  switch (fix.kind) {
    case 'statements':
      return <WeakStatementCards result={analysis.result} group="scoring" />;
    case 'keywords':
      return <KeywordCard analysis={analysis} />;
    case 'sections':
      return analysis.result.missingSections.map((kind) => (
        <ListRow
          key={kind}
          icon="alert-circle-outline"
          iconColor={COLORS.warning}
          title={`No ${kind} section`}
          subtitle={MISSING_SECTION_TIPS[kind]}
        />
      ));
    case 'check':
      return <CheckFixCard check={fix.check} points={fix.points} />;
  }
}

export function FixList({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const fixes = listFixes(analysis.result);
  return (
    <>
      {fixes.length > 0 ? (
        <SectionHeader title="Fix these first" />
      ) : (
        <Banner tone="success" message="Nothing to fix. This CV passes every check." />
      )}
      {fixes.map((fix) => (
        <FixBlock key={fix.id} fix={fix} analysis={analysis} />
      ))}
      {analysis.result.missingKeywords.length === 0 && <KeywordCard analysis={analysis} />}
      {groupRewrites(analysis.result).optional.length > 0 && (
        <>
          <SectionHeader title="Optional polish" />
          <AppText variant="secondary">
            Enough of your points show a result, so adding more won’t raise your score.
          </AppText>
          <WeakStatementCards result={analysis.result} group="optional" />
        </>
      )}
    </>
  );
}
