import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import { type BillingStatus, getRemainingQuota, isPremium } from '@/domain/billing/quota';
import {
  describeReportFailure,
  describeSavedAnswers,
  type InterviewOutcome,
} from '@/domain/interview/report';
import { countAnswers } from '@/domain/interview/session';
import type { EvaluationStatus } from '@/hooks/interview/useReportEvaluation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { Transcript } from '../Transcript';

type UnscoredStatus = Exclude<EvaluationStatus, 'evaluating'>;

type UnscoredReportProps = InterviewOutcome & { status: UnscoredStatus; onRetry(): unknown };

type StatusDescription = { icon: IconName; title: string; message: string; action?: string };

function describeStatus(
  { session, failureCode, status }: UnscoredReportProps,
  billingStatus: BillingStatus,
): StatusDescription {
  const answerCount = countAnswers(session.turns);
  const savedAnswers = describeSavedAnswers(answerCount);
  if (status === 'offline') {
    return {
      icon: 'cloud-offline-outline',
      title: 'Waiting for a connection',
      message: `${savedAnswers}. We'll score them as soon as you're back online with Aplomb open.`,
    };
  }
  if (status === 'failed') {
    return {
      icon: 'cloud-offline-outline',
      title: "We couldn't score this yet",
      message: describeReportFailure(
        failureCode ?? 'cancelled',
        answerCount,
        isPremium(billingStatus),
      ),
      action: 'Try again',
    };
  }
  if (getRemainingQuota(billingStatus, 'interviews') > 0) {
    return {
      icon: 'lock-open-outline',
      title: 'Ready to be scored',
      message: `${savedAnswers}, and you have interviews available again.`,
      action: 'Score my answers',
    };
  }
  return {
    icon: 'lock-closed-outline',
    title: "You've used your free interviews",
    message: `${savedAnswers}. Get Premium to score them now, or come back when your free interviews renew.`,
    action: 'Score my answers',
  };
}

export function UnscoredReport(props: UnscoredReportProps): ReactElement {
  const { session, onRetry } = props;
  const isOnline = useIsOnline();
  const { icon, title, message, action } = describeStatus(props, useBillingStatus());
  useAnnouncement(title);

  return (
    <Screen
      header={<ScreenHeader title="Your report" />}
      footer={
        action && (
          <Button label={action} trailingIcon="refresh" isDisabled={!isOnline} onPress={onRetry} />
        )
      }
    >
      <MessageState icon={icon} color={COLORS.warning} title={title} message={message} />
      <Transcript session={session} />
    </Screen>
  );
}
