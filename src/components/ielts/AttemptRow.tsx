import type { ReactElement, ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { COLORS } from '@/constants/colors';
import { type AttemptSummary, isScored } from '@/domain/ielts/attempt';
import { formatAttemptName, formatAttemptStatus } from '@/domain/ielts/attemptStatus';
import { formatBand, getBandColor } from '@/domain/ielts/bands';
import { openAttempt } from '@/hooks/ielts/useAttemptLauncher';

import { MODULE_ICONS } from './moduleIcons';

type AttemptRowProps = { attempt: AttemptSummary; accessory?: ReactNode; onOpen?: () => void };

export function buildBandValue(band: number): { text: string; color: string } {
  return { text: formatBand(band), color: getBandColor(band) };
}

export function AttemptRow({ attempt, accessory, onOpen }: AttemptRowProps): ReactElement {
  const description = `${formatAttemptName(attempt)} · ${formatAttemptStatus(attempt)}`;

  function handlePress(): void {
    onOpen?.();
    openAttempt(attempt);
  }

  return (
    <ListRow
      icon={isScored(attempt) ? MODULE_ICONS[attempt.module] : 'time-outline'}
      iconColor={attempt.status === 'failed' ? COLORS.warning : COLORS.ielts}
      title={attempt.title}
      subtitle={isScored(attempt) ? `${description}\nEstimated band` : description}
      value={isScored(attempt) ? buildBandValue(attempt.overallBand) : undefined}
      accessory={accessory}
      onPress={handlePress}
    />
  );
}
