import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MessageState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { getFailureMessage } from '@/domain/errors';
import type { AttemptSummary } from '@/domain/ielts/attempt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

type EvaluationStatusProps = {
  attempt: AttemptSummary;
  onRetry(): unknown;
  /** Further actions for a failed attempt. */
  children?: ReactNode;
};

function EvaluatingState({ attempt }: Pick<EvaluationStatusProps, 'attempt'>): ReactElement {
  const title = `Marking your ${attempt.module}`;
  useAnnouncement(title);
  return (
    <>
      <Card>
        <Row>
          <ActivityIndicator color={COLORS.ielts} aria-hidden />
          <Column gap="none" isFlexible>
            <AppText variant="row">{title}</AppText>
            <AppText variant="secondary">
              This can take up to a minute. You can leave this screen and come back.
            </AppText>
          </Column>
        </Row>
      </Card>
      <Skeleton heights={[132, 48, 220]} />
    </>
  );
}

function FailedState({ attempt, onRetry, children }: EvaluationStatusProps): ReactElement {
  const isOnline = useIsOnline();
  const isOverQuota = attempt.failureCode === 'quota_exceeded';
  const reason = getFailureMessage(attempt.failureCode ?? 'internal_error');
  const title = isOverQuota ? 'No free evaluations left' : "We couldn't mark this yet";
  useAnnouncement(`${title}. ${reason}`);

  return (
    <MessageState
      icon={isOverQuota ? 'lock-closed-outline' : 'alert-circle-outline'}
      color={COLORS.warning}
      title={title}
      message={`${reason} Your work is saved on this phone.`}
    >
      <Column gap="sm">
        <Button label="Try again" trailingIcon="refresh" isDisabled={!isOnline} onPress={onRetry} />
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

/** The content of a screen whose attempt is being evaluated or has failed. */
export function EvaluationStatus(props: EvaluationStatusProps): ReactElement {
  if (props.attempt.status === 'failed') return <FailedState {...props} />;
  return <EvaluatingState attempt={props.attempt} />;
}
