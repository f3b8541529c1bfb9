import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { COLORS } from '@/constants/colors';
import { type AttemptSummary, type IeltsModule, isScored } from '@/domain/ielts/attempt';
import { formatAttemptStatus } from '@/domain/ielts/attemptStatus';

import { buildBandValue } from './AttemptRow';
import { MODULE_ICONS } from './moduleIcons';

export type Material = { id: string; title: string; subtitle: string };

type MaterialRowProps = {
  module: IeltsModule;
  material: Material;
  /** The material's attempts, newest first. */
  attempts: AttemptSummary[];
  onPress(): unknown;
};

export function MaterialRow({
  module,
  material,
  attempts,
  onPress,
}: MaterialRowProps): ReactElement {
  const rowProps = { title: material.title, iconColor: COLORS.ielts, onPress };
  const unfinishedAttempt = attempts.find((attempt) => !isScored(attempt));
  const scoredAttempt = attempts.find(isScored);

  if (unfinishedAttempt) {
    const subtitle = `In progress · ${formatAttemptStatus(unfinishedAttempt)}`;
    return <ListRow {...rowProps} icon="time-outline" subtitle={subtitle} />;
  }
  if (!scoredAttempt) {
    return <ListRow {...rowProps} icon={MODULE_ICONS[module]} subtitle={material.subtitle} />;
  }
  return (
    <ListRow
      {...rowProps}
      icon="checkmark"
      iconColor={COLORS.success}
      subtitle={`${scoredAttempt.isRetake ? 'Retaken' : 'Done'} · Estimated band`}
      value={buildBandValue(scoredAttempt.overallBand)}
    />
  );
}
