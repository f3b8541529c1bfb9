import { type ReactElement, useRef } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipButton } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { getGreeting } from '@/domain/interview/interviewerScript';
import { getOpenTurn } from '@/domain/interview/interviewState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { InterviewerBubble } from '../InterviewerBubble';
import { AnswerComposer } from './AnswerComposer';
import { RequestFailureBanner } from './RequestFailureBanner';
import { useJoinedInterview } from './SessionContext';
import { SessionHeader } from './SessionHeader';
import { SessionTranscript } from './SessionTranscript';
import { TextFallbackBanner } from './TextFallbackBanner';

/** The interview in text mode. */
export function ChatScreen(): ReactElement {
  const { state, controller, openSheet } = useJoinedInterview();
  const { session, phase, failureCode } = state;
  const { name } = INTERVIEWERS[session.type];
  const openTurn = getOpenTurn(state);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });
  useAnnouncement(openTurn?.clarifications.at(-1)?.answer ?? openTurn?.question);

  return (
    <Screen
      isScrollable={false}
      header={
        <SessionHeader>
          <IconButton
            icon="play-skip-forward-outline"
            label="Skip"
            isDisabled={!openTurn}
            onPress={() => openSheet({ kind: 'skip' })}
          />
        </SessionHeader>
      }
      footer={<AnswerComposer />}
    >
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        contentContainerStyle={[LIST_CONTENT_STYLE, { paddingBottom: SPACING.sm }]}
      >
        <InterviewerBubble name={name}>
          <AppText variant="reading">
            {getGreeting(state)}
            {session.problem && `\n\n${session.problem.statement}`}
          </AppText>
        </InterviewerBubble>
        <TextFallbackBanner session={session} />
        {session.turns.length > 0 && <SessionTranscript />}
        {!openTurn && !failureCode && (
          <InterviewerBubble name={name}>
            <Row gap="sm">
              <ActivityIndicator color={COLORS.brandText} aria-hidden />
              <AppText color={COLORS.textSecondary}>Thinking…</AppText>
            </Row>
          </InterviewerBubble>
        )}
        <RequestFailureBanner />
        {failureCode && phase === 'awaiting_response' && (
          <Row justify="flex-end">
            <ChipButton
              icon="pencil"
              label="Edit my answer"
              onPress={() => controller.dispatch({ type: 'answer_reopened' })}
            />
          </Row>
        )}
      </ScrollView>
    </Screen>
  );
}
