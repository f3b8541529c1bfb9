import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { COLORS } from '@/constants/colors';
import { formatDuration } from '@/domain/formatting';
import { useReadingTimer } from '@/hooks/ielts/comprehension/useReadingTimer';
import type { SetDraft } from '@/hooks/ielts/comprehension/useSetDraft';

const WARNING_THRESHOLD_SEC = 120;

type ReadingTimerProps = { initialElapsedSec: number; draft: SetDraft };

/** Holds the ticking state, so that the passage does not render every second. */
export function ReadingTimer({ initialElapsedSec, draft }: ReadingTimerProps): ReactElement {
  const remainingSec = useReadingTimer(initialElapsedSec, draft.saveProgress);
  const remainingText = formatDuration(remainingSec);
  return (
    <View accessible role="timer" aria-label={`${remainingText} left`}>
      <Chip
        icon="time-outline"
        label={remainingText}
        color={remainingSec <= WARNING_THRESHOLD_SEC ? COLORS.warning : undefined}
      />
    </View>
  );
}
