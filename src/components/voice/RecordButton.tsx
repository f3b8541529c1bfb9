import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_GLOW, COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

type RecordButtonProps = {
  isRecording: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): unknown;
};

const BUTTON_SIZE = 80;

export function RecordButton({ isRecording, isBusy, onPress }: RecordButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={isRecording ? 'Finish answer' : 'Start answering'}
      aria-busy={isBusy}
      onPress={() => (isBusy ? undefined : onPress())}
      style={[styles.button, isRecording && styles.recordingButton]}
    >
      {isBusy ? (
        <ActivityIndicator color={COLORS.text} aria-hidden />
      ) : (
        <Icon name={isRecording ? 'checkmark' : 'mic'} size={34} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: COLORS.brand,
    backgroundColor: COLORS.brandFill,
    boxShadow: BRAND_GLOW,
  },
  recordingButton: { backgroundColor: COLORS.brandDeep },
});
