import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { formatCount } from '@/domain/formatting';
import { describeSubmission } from '@/domain/ielts/writing/writingAttempt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';

type SubmitBarProps = {
  wordCount: number;
  minWordCount: number;
  isDisabled: boolean;
  onSubmit(): unknown;
};

const OFFLINE_NOTE = "You're offline, so we'll mark it when you reconnect.";

export function SubmitBar({
  wordCount,
  minWordCount,
  isDisabled,
  onSubmit,
}: SubmitBarProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const isShort = wordCount < minWordCount;
  const lengthNote = describeSubmission(wordCount, minWordCount);

  function openConfirmation(): void {
    Keyboard.dismiss();
    if (isShort) playHaptic('warning');
    setIsConfirming(true);
  }

  function handleConfirm(): unknown {
    setIsConfirming(false);
    return onSubmit();
  }

  return (
    <Row gap="lg">
      <Column gap="xs" isFlexible accessible>
        <Row gap="sm" justify="space-between" isWrapping>
          <AppText variant="buttonSmall" color={isShort ? COLORS.text : COLORS.success}>
            {formatCount(wordCount, 'word')}
          </AppText>
          <AppText variant="caption">{`at least ${minWordCount}`}</AppText>
        </Row>
        <ProgressBar
          fraction={wordCount / minWordCount}
          color={isShort ? COLORS.ielts : COLORS.success}
        />
      </Column>
      <Button label="Submit" isSmall isDisabled={isDisabled} onPress={openConfirmation} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={isShort ? 'Your answer is short' : 'Ready to submit?'}
        message={isOnline ? lengthNote : `${lengthNote} ${OFFLINE_NOTE}`}
        confirmLabel={isShort ? 'Submit anyway' : 'Submit my answer'}
        cancelLabel="Keep writing"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </Row>
  );
}
