import { type ReactElement, useState } from 'react';

import { buildChoices } from '@/components/ui/choice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import type { PracticeOverview } from '@/db/progress/overviewRepository';
import { pluralizeNoun } from '@/domain/formatting';
import { findLatestModule } from '@/domain/progress/recommendation';
import { TIME_RANGE_LABELS, type TimeRange } from '@/domain/progress/trend';
import { useRecommendations } from '@/hooks/progress/useRecommendations';

import { BandTrendCard } from './BandTrendCard';
import { InterviewTrendCard } from './InterviewTrendCard';
import { RecommendationRow } from './RecommendationRow';

const RANGE_CHOICES = buildChoices(TIME_RANGE_LABELS);

export function ProgressContent({ overview }: { overview: PracticeOverview }): ReactElement {
  const { counts, records } = overview;
  const [range, setRange] = useState<TimeRange>('all');
  const { recommendations, openPractice } = useRecommendations(records);

  return (
    <>
      <Row gap="sm">
        <StatTile
          value={String(counts.interview)}
          label={pluralizeNoun(counts.interview, 'interview')}
        />
        <StatTile value={String(counts.ielts)} label={pluralizeNoun(counts.ielts, 'IELTS task')} />
        <StatTile value={String(counts.cv)} label={pluralizeNoun(counts.cv, 'CV check')} />
      </Row>
      {counts.interview + counts.ielts > 0 && (
        <SegmentedControl
          label="Time range"
          options={RANGE_CHOICES}
          value={range}
          onChange={setRange}
        />
      )}
      <InterviewTrendCard range={range} />
      <BandTrendCard range={range} defaultModule={findLatestModule(records) ?? 'writing'} />
      <SectionHeader title="Recommended for you" />
      <Column gap="sm">
        {recommendations.map((recommendation) => (
          <RecommendationRow
            key={recommendation.title}
            recommendation={recommendation}
            onOpen={openPractice}
          />
        ))}
      </Column>
    </>
  );
}
