import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/colors';

import { useJoinedInterview } from './SessionContext';

export function SkipConfirmation(): ReactElement {
  const { controller, closeSheet } = useJoinedInterview();

  function skipQuestion(): void {
    controller.dispatch({ type: 'question_skipped' });
    closeSheet();
  }

  return (
    <>
      <AppText color={COLORS.textSecondary}>
        It won&apos;t count as an answer, and anything you have started for it will be cleared.
      </AppText>
      <Button label="Skip question" onPress={skipQuestion} />
      <Button label="Keep answering" variant="secondary" onPress={closeSheet} />
    </>
  );
}
