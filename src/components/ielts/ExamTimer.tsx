import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { COLORS } from '@/constants/colors';
import { formatDuration } from '@/domain/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';

const WARNING_SEC = 5 * 60;

type ExamTimerProps = {
  limitSec: number;
  /** Read once, on mounting. */
  initialElapsedSec: number;
  /** Called each second until the time is up. */
  onTick(elapsedSec: number): void;
};

/** Counts down by the clock, so time spent in the background counts. It stops nothing at zero. */
export function ExamTimer({ limitSec, initialElapsedSec, onTick }: ExamTimerProps): ReactElement {
  const nowMs = useNow();
  const [startTimeMs] = useState(nowMs - initialElapsedSec * 1000);
  const elapsedSec = Math.min(limitSec, Math.max(0, Math.round((nowMs - startTimeMs) / 1000)));
  const remainingSec = limitSec - elapsedSec;

  const reportTick = useEffectEvent(onTick);
  useEffect(() => {
    reportTick(elapsedSec);
  }, [elapsedSec]);
  useAnnouncement(remainingSec === WARNING_SEC ? 'Five minutes left' : null);

  const timeText = formatDuration(remainingSec);
  const warningColor = remainingSec === 0 ? COLORS.danger : COLORS.warning;
  return (
    <View accessible role="timer" aria-label={`${timeText} left`}>
      <Chip
        icon="time-outline"
        label={timeText}
        color={remainingSec <= WARNING_SEC ? warningColor : undefined}
      />
    </View>
  );
}
