import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { formatDuration } from '@/domain/formatting';
import { useRecordingPlayback } from '@/hooks/voice/useRecordingPlayback';
import { useRecordingSummary } from '@/queries/voice/recordings';

import { Waveform } from './Waveform';

/** The replay row at the top of an answer's card, or a note that the recording was deleted. */
export function RecordingPlayer({ recordingId }: { recordingId: string }): ReactElement {
  const { data: summary, isPending } = useRecordingSummary(recordingId);
  const { isPlaying, positionMs, togglePlayback } = useRecordingPlayback(recordingId);

  if (isPending) return <Skeleton heights={[MIN_TARGET_SIZE]} />;
  if (!summary) {
    return (
      <Row gap="sm">
        <Icon name="volume-mute-outline" size={16} color={COLORS.textSecondary} />
        <AppText variant="secondary" style={styles.explanation}>
          Recording no longer on this phone
        </AppText>
      </Row>
    );
  }

  const hasProgress = isPlaying || positionMs > 0;
  return (
    <Row gap="lg">
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause recording' : 'Play recording'}
        variant="primary"
        onPress={togglePlayback}
      />
      <Column isFlexible>
        <Waveform
          levels={summary.levels}
          height={30}
          playedFraction={hasProgress ? positionMs / summary.durationMs : undefined}
        />
      </Column>
      <AppText variant="secondary" style={styles.time}>
        {formatDuration((hasProgress ? positionMs : summary.durationMs) / 1000)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  explanation: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
