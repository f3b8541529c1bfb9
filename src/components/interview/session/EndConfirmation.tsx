import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/colors';
import { isPremium } from '@/domain/billing/quota';
import { describeEnding } from '@/domain/interview/describeEnding';
import { hasEnoughAnswers } from '@/domain/interview/session';
import { leaveInterview } from '@/hooks/interview/leaveInterview';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { useJoinedInterview } from './SessionContext';

export function EndConfirmation(): ReactElement {
  const { state, controller, openSheet, closeSheet } = useJoinedInterview();
  const billingStatus = useBillingStatus();
  const hasReport = hasEnoughAnswers(state.session);
  const hasSpokenAnswer = state.session.turns.some((turn) => turn.metrics);

  function endInterview(): void {
    controller.endInterview();
    closeSheet();
  }

  return (
    <>
      <AppText color={COLORS.textSecondary}>
        {describeEnding(state.session, {
          isPremium: isPremium(billingStatus),
          hasUnsentAnswer: controller.hasUnsentAnswer(),
        })}
      </AppText>
      <Button
        label={hasReport ? 'End and get my report' : 'End without a report'}
        variant={hasReport ? 'primary' : 'danger'}
        onPress={endInterview}
      />
      <Button label="Save and finish later" variant="secondary" onPress={() => leaveInterview()} />
      {hasReport && hasSpokenAnswer && (
        <Button
          label="Check the transcript first"
          variant="secondary"
          onPress={() => openSheet({ kind: 'transcript' })}
        />
      )}
      <Button label="Keep going" variant="plain" onPress={closeSheet} />
    </>
  );
}
