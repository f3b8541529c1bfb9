import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import { isPremium } from '@/domain/billing/quota';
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

const STATUS_CONTENT: Record<UnscoredStatus, { icon: IconName; title: string; action?: string }> = {
  failed: {
    icon: 'cloud-offline-outline',
    title: "We couldn't score this yet",
    action: 'Try again',
  },
  offline: { icon: 'cloud-offline-outline', title: 'Waiting for a connection' },
  quota_exceeded: {
    icon: 'lock-closed-outline',
    title: "You've used your free interviews",
    action: 'Score my answers',
  },
};

export function UnscoredReport({
  session,
  failureCode,
  status,
  onRetry,
}: UnscoredReportProps): ReactElement {
  const isOnline = useIsOnline();
  const billingStatus = useBillingStatus();
  const { icon, title, action } = STATUS_CONTENT[status];
  const answerCount = countAnswers(session.turns);
  const message =
    status === 'offline'
      ? `${describeSavedAnswers(answerCount)}. We'll score them as soon as you're back online with Aplomb open.`
      : describeReportFailure(failureCode ?? 'cancelled', answerCount, isPremium(billingStatus));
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
