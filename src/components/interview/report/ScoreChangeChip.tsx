import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { COLORS } from '@/constants/colors';

type ScoreChangeChipProps = { change: number; baseline: string };

export function ScoreChangeChip({ change, baseline }: ScoreChangeChipProps): ReactElement {
  if (change === 0) return <Chip icon="remove" label={`Same as ${baseline}`} />;
  return change > 0 ? (
    <Chip icon="arrow-up" label={`Up ${change} on ${baseline}`} color={COLORS.success} />
  ) : (
    <Chip icon="arrow-down" label={`Down ${-change} on ${baseline}`} color={COLORS.warning} />
  );
}
