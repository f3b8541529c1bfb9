import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { buildChoices } from '@/components/ui/choice';
import { COLORS } from '@/constants/colors';
import { type IeltsModule, MODULE_LABELS } from '@/domain/ielts/attempt';
import { MAX_BAND } from '@/domain/ielts/bands';
import { TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import type { ScoreScale, TimeRange } from '@/domain/progress/trend';
import { openAttempt } from '@/hooks/ielts/useAttemptLauncher';
import { usePreference } from '@/queries/account/preferences';
import { useBandScores } from '@/queries/progress/progress';

import { Trend } from './Trend';
import { TrendCard } from './TrendCard';

const MODULE_CHOICES = buildChoices(MODULE_LABELS);
const BAND_SCALE: ScoreScale = { maxValue: MAX_BAND, step: 1, wideStep: 3, fractionDigits: 1 };

type BandTrendCardProps = { range: TimeRange; defaultModule: IeltsModule };

export function BandTrendCard({ range, defaultModule }: BandTrendCardProps): ReactElement {
  const [selectedModule, setSelectedModule] = useState<IeltsModule>();
  const module = selectedModule ?? defaultModule;
  const query = useBandScores(module, range);
  const { value: targetBand } = usePreference(TARGET_BAND_PREFERENCE);

  return (
    <TrendCard
      label="Estimated band"
      options={MODULE_CHOICES}
      value={module}
      onChange={setSelectedModule}
    >
      <Trend
        query={query}
        scale={BAND_SCALE}
        color={COLORS.ielts}
        target={targetBand}
        emptyMessage={
          range === 'all'
            ? `No bands yet. Finish an IELTS ${module} task to start this chart.`
            : `No ${module} in this period.`
        }
        emptyAction={{
          label: `Practise ${module}`,
          onPress: () => router.navigate(`/ielts/${module}`),
        }}
        onOpenResult={(id) => openAttempt({ module, id })}
      />
    </TrendCard>
  );
}
