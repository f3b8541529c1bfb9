import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { COLORS } from '@/constants/colors';
import { formatDuration } from '@/domain/formatting';
import type { IeltsAttempt } from '@/domain/ielts/attempt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNow } from '@/hooks/useNow';

const WARNING_SEC = 5 * 60;

/** Divides every time limit, so that the expiry is saved too. */
const SAVE_INTERVAL_SEC = 5;

type TimedAttempt = IeltsAttempt<{ elapsedSec: number }>;

type ExamTimerProps = {
  /** Read once, on mounting. */
  attempt: TimedAttempt;
  limitSec: number;
  /** Called every `SAVE_INTERVAL_SEC` until the time is up. */
  onSave(elapsedSec: number): void;
};

/** Lists show a draft without input as not started, so it must not reopen with no time left. */
function getInitialElapsedSec({ progress, progressCount }: TimedAttempt, limitSec: number): number {
  return progressCount === 0 && progress.elapsedSec >= limitSec ? 0 : progress.elapsedSec;
}

/** Counts down by the clock, so time spent in the background counts. It stops nothing at zero. */
export function ExamTimer({ attempt, limitSec, onSave }: ExamTimerProps): ReactElement {
  const nowMs = useNow();
  const [startTimeMs] = useState(nowMs - getInitialElapsedSec(attempt, limitSec) * 1000);
  const elapsedSec = Math.min(limitSec, Math.max(0, Math.round((nowMs - startTimeMs) / 1000)));
  const remainingSec = limitSec - elapsedSec;

  const savedElapsedSec = elapsedSec - (elapsedSec % SAVE_INTERVAL_SEC);
  const saveElapsedTime = useEffectEvent(onSave);
  useEffect(() => {
    saveElapsedTime(savedElapsedSec);
  }, [savedElapsedSec]);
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

export function TimeUpBanner(): ReactElement {
  return <Banner tone="warning" icon="time-outline" message="Time's up. You can still finish." />;
}
