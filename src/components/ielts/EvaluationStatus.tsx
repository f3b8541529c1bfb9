import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { MessageState } from '@/components/ui/MessageState';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { formatRenewalDate, getRemainingQuota } from '@/domain/billing/quota';
import { type FailureCode, getFailureMessage } from '@/domain/errors';
import type { AttemptSummary } from '@/domain/ielts/attempt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBillingStatus } from '@/queries/billing/billingStatus';

type EvaluationStatusProps = {
  attempt: AttemptSummary;
  onRetry(): unknown;
  /** Further actions for a failed attempt. */
  children?: ReactNode;
};

type FailureDescription = { icon: IconName; title: string; reason: string; retryLabel: string };

function EvaluatingState({ attempt }: Pick<EvaluationStatusProps, 'attempt'>): ReactElement {
  const title = `Marking your ${attempt.module}`;
  useAnnouncement(title);
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing fraction={0} color={COLORS.ielts} size={88} accessibilityLabel="No band yet">
          <ActivityIndicator color={COLORS.ielts} aria-hidden />
        </ProgressRing>
        <Column gap="xs" isFlexible>
          <AppText variant="row">{title}</AppText>
          <AppText variant="secondary">
            This can take up to a minute. You can leave this screen and come back.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function describeFailure(failureCode: FailureCode, remainingQuota: number): FailureDescription {
  if (failureCode !== 'quota_exceeded') {
    return {
      icon: 'alert-circle-outline',
      title: "We couldn't mark this yet",
      reason: getFailureMessage(failureCode),
      retryLabel: 'Try again',
    };
  }
  if (remainingQuota > 0) {
    return {
      icon: 'lock-open-outline',
      title: 'Ready to be marked',
      reason: 'You have evaluations available again.',
      retryLabel: 'Mark it now',
    };
  }
  // A retry without quota opens the paywall.
  return {
    icon: 'lock-closed-outline',
    title: 'No free evaluations left',
    reason: `They renew on ${formatRenewalDate()}.`,
    retryLabel: 'See plans',
  };
}

function FailedState({ attempt, onRetry, children }: EvaluationStatusProps): ReactElement {
  const isOnline = useIsOnline();
  const remainingQuota = getRemainingQuota(useBillingStatus(), 'ieltsEvaluations');
  const { icon, title, reason, retryLabel } = describeFailure(
    attempt.failureCode ?? 'internal_error',
    remainingQuota,
  );
  useAnnouncement(`${title}. ${reason}`);

  return (
    <MessageState
      icon={icon}
      color={COLORS.warning}
      title={title}
      message={`${reason} Your work is saved on this phone.`}
    >
      <Column style={styles.actions}>
        <Button label={retryLabel} isDisabled={!isOnline} onPress={onRetry} />
        {!isOnline && (
          <AppText variant="secondary" isCentered>
            Marking needs a connection.
          </AppText>
        )}
        {children}
      </Column>
    </MessageState>
  );
}

/** Shown above the response of an attempt that is being evaluated or has failed. */
export function EvaluationStatus(props: EvaluationStatusProps): ReactElement {
  if (props.attempt.status === 'failed') return <FailedState {...props} />;
  return <EvaluatingState attempt={props.attempt} />;
}

const styles = StyleSheet.create({ actions: { alignSelf: 'stretch' } });
