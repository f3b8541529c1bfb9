import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS, getTint } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { LEVEL_LABELS } from '@/domain/account/profile';
import { formatCount } from '@/domain/formatting';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { countMainQuestions } from '@/domain/interview/session';
import type { LiveInterview } from '@/hooks/interview/useInterviewSession';
import { navigateBack } from '@/hooks/navigateBack';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useDeleteSession } from '@/queries/interview/sessions';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';
import { playHaptic } from '@/services/haptics';

import { InterviewerOrb } from './InterviewerOrb';
import { TextFallbackBanner } from './TextFallbackBanner';

const BUTTON_SIZE = 72;

function CaptionedControl({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" align="center">
      {children}
      <AppText variant="label" aria-hidden>
        {caption}
      </AppText>
    </Column>
  );
}

export function JoinScreen({ state: { session }, controller }: LiveInterview): ReactElement {
  const { isDenied, requestPermission } = useMicrophonePermission();
  const deleteSession = useDeleteSession();
  const { name, title, tip } = INTERVIEWERS[session.type];
  const askedCount = countMainQuestions(session.turns);
  const isResuming = askedCount > 0;
  const isCall = session.mode === 'voice' && !isDenied;
  const joinLabel = isResuming ? 'Rejoin' : 'Join';

  async function joinInterview(): Promise<void> {
    const canRecord = isCall && (await requestPermission());
    playHaptic('impact');
    controller.dispatch({ type: 'joined', inputMode: canRecord ? 'voice' : 'text' });
  }

  function declineInterview(): void {
    navigateBack();
    if (!isResuming) deleteSession.mutate(session.id);
  }
  useAndroidBackButton(declineInterview);

  return (
    <Screen
      glowCenterY={0.26}
      footer={
        <Row justify="space-evenly">
          <CaptionedControl caption="Not now">
            <IconButton
              icon="close"
              label="Not now"
              size={BUTTON_SIZE}
              onPress={declineInterview}
            />
          </CaptionedControl>
          <CaptionedControl caption={joinLabel}>
            <IconButton
              icon={isCall ? 'call' : 'chatbubble-ellipses'}
              label={joinLabel}
              variant="light"
              size={BUTTON_SIZE}
              onPress={joinInterview}
              style={styles.joinButton}
            />
          </CaptionedControl>
        </Row>
      }
    >
      <TextFallbackBanner session={session} />
      <Column align="center" justify="center" style={styles.introduction}>
        <InterviewerOrb name={name} />
        <Column gap="xs">
          <AppText variant="title" role="heading" isCentered>
            {name}
          </AppText>
          <AppText color={COLORS.textSecondary} isCentered>
            {title} · ready when you are
          </AppText>
        </Column>
        <Row gap="sm" justify="center" isWrapping>
          <Chip label={session.role} />
          {!!session.company && <Chip label={session.company} />}
          <Chip label={LEVEL_LABELS[session.level]} />
          <Chip label={formatCount(session.questionCount, 'question')} />
        </Row>
        <Card style={styles.tip}>
          <Row>
            <IconBadge
              icon={isResuming ? 'bookmark-outline' : 'bulb-outline'}
              color={isResuming ? COLORS.success : COLORS.warning}
            />
            <AppText variant="label" style={styles.tipText}>
              {isResuming
                ? `Everything so far is saved. You'll carry on from question ${askedCount}.`
                : tip}
            </AppText>
          </Row>
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
  tip: { alignSelf: 'stretch', marginTop: SPACING.md },
  tipText: { flex: 1 },
  joinButton: {
    backgroundColor: COLORS.success,
    boxShadow: `0 0 0 6px ${getTint(COLORS.success)}`,
  },
});
