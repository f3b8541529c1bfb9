import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isPremium } from '@/domain/billing/quota';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import { type InterviewSession, MIN_REPORT_ANSWER_COUNT } from '@/domain/interview/session';
import { leaveInterview } from '@/hooks/interview/leaveInterview';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { Transcript } from '../Transcript';

export function AbandonedScreen({ session }: { session: InterviewSession }): ReactElement {
  const quotaNote = isPremium(useBillingStatus()) ? '' : " This didn't use a free interview.";
  return (
    <Screen
      header={<ScreenHeader title={`${INTERVIEW_TYPE_LABELS[session.type]} interview`} />}
      footer={
        <>
          <Button
            label="Start again"
            trailingIcon="refresh"
            onPress={() => leaveInterview(`/interview/setup?fromSessionId=${session.id}`)}
          />
          <Button label="Back to Home" variant="plain" isSmall onPress={() => leaveInterview()} />
        </>
      }
    >
      <MessageState
        icon="exit-outline"
        title="Ended early"
        message={`A report needs at least ${MIN_REPORT_ANSWER_COUNT} answers, so there isn't one.${quotaNote}`}
      />
      <Transcript session={session} />
    </Screen>
  );
}
