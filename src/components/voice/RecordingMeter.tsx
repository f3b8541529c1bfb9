import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/formatting';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';

import { Waveform } from './Waveform';

type RecordingMeterProps = { recorder: AnswerRecorder; isCompact?: boolean };

const COMPACT_LEVEL_COUNT = 24;

/** The live microphone level and the answer's timer, which share one row when compact. */
export function RecordingMeter({ recorder, isCompact }: RecordingMeterProps): ReactElement {
  const { levels, elapsedSec, status, isNearMaxDuration } = useStore(recorder.store);
  const isTallWindow = useIsTallWindow();
  const elapsedText = formatDuration(elapsedSec);
  const maxText = formatDuration(recorder.timings.maxAnswerMs / 1000);

  const timer = (
    <Row
      accessible
      role="timer"
      aria-label={`${elapsedText} of ${maxText}`}
      gap="sm"
      justify="center"
    >
      <View style={[styles.indicator, status === 'recording' && styles.activeIndicator]} />
      <AppText variant="number" color={isNearMaxDuration ? COLORS.warning : COLORS.text}>
        {elapsedText}
      </AppText>
      <AppText variant="secondary">of {maxText}</AppText>
    </Row>
  );

  if (isCompact || !isTallWindow) {
    return (
      <Row gap="lg">
        <Column isFlexible>
          <Waveform levels={levels.slice(-COMPACT_LEVEL_COUNT)} height={28} />
        </Column>
        {timer}
      </Row>
    );
  }
  return (
    <Column gap="sm" style={styles.meter}>
      <Waveform levels={levels} height={52} />
      {timer}
    </Column>
  );
}

const styles = StyleSheet.create({
  meter: { marginBottom: SPACING.xs },
  indicator: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.textMuted },
  activeIndicator: { backgroundColor: COLORS.danger },
});
