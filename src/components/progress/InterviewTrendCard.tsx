import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { buildChoices } from '@/components/ui/choice';
import { COLORS } from '@/constants/colors';
import type { InterviewMetric } from '@/db/progress/scoreRepository';
import {
  CRITERION_LABELS,
  MAX_CRITERION_SCORE,
  MAX_OVERALL_SCORE,
} from '@/domain/interview/report';
import type { ScoreScale, TimeRange } from '@/domain/progress/trend';
import { useInterviewScores } from '@/queries/progress/progress';

import { Trend } from './Trend';
import { TrendCard } from './TrendCard';

const METRIC_CHOICES = buildChoices<InterviewMetric>({ overall: 'Overall', ...CRITERION_LABELS });
const OVERALL_SCALE: ScoreScale = {
  maxValue: MAX_OVERALL_SCORE,
  step: 10,
  wideStep: 20,
  fractionDigits: 0,
};
const CRITERION_SCALE: ScoreScale = {
  maxValue: MAX_CRITERION_SCORE,
  step: 1,
  wideStep: 2,
  fractionDigits: 0,
};

export function InterviewTrendCard({ range }: { range: TimeRange }): ReactElement {
  const [metric, setMetric] = useState<InterviewMetric>('overall');
  const query = useInterviewScores(metric, range);

  return (
    <TrendCard label="Interview score" options={METRIC_CHOICES} value={metric} onChange={setMetric}>
      <Trend
        query={query}
        scale={metric === 'overall' ? OVERALL_SCALE : CRITERION_SCALE}
        color={COLORS.brand}
        emptyMessage={
          range === 'all'
            ? 'No scores yet. Finish an interview to start this chart.'
            : 'No interviews in this period.'
        }
        emptyAction={{
          label: 'Set up an interview',
          onPress: () => router.navigate('/interview/setup'),
        }}
        onOpenResult={(sessionId) => router.navigate(`/interview/${sessionId}/report`)}
      />
    </TrendCard>
  );
}
