import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Orb } from '@/components/ui/Orb';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { openSystemSettings } from '@/components/voice/MicrophoneRefusedBanner';
import { COLORS } from '@/constants/colors';
import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { EXAMINER, PART_TITLES, type SpeakingPart } from '@/domain/ielts/speaking/speakingTest';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';

import { AttemptHeader } from '../AttemptHeader';
import { NoQuotaBanner } from '../NoQuotaBanner';

type SpeakingLobbyProps = {
  attempt: SpeakingAttempt;
  part: SpeakingPart;
  isPaused: boolean;
  onStart(): Promise<void>;
};

const PART_ROWS: { part: SpeakingPart; icon: IconName; description: string }[] = [
  { part: 1, icon: 'person-outline', description: 'Six short questions about you' },
  { part: 2, icon: 'document-text-outline', description: '1 minute to plan, 2 to talk' },
  { part: 3, icon: 'chatbubbles-outline', description: 'Four deeper questions on the topic' },
];

function PartList({ currentPart }: { currentPart: SpeakingPart }): ReactElement {
  return (
    <Column gap="sm">
      {PART_ROWS.map(({ part, icon, description }) => (
        <ListRow
          key={part}
          icon={part < currentPart ? 'checkmark' : icon}
          iconColor={part < currentPart ? COLORS.success : COLORS.ielts}
          title={`Part ${part}: ${PART_TITLES[part]}`}
          subtitle={part < currentPart ? 'Done' : description}
        />
      ))}
    </Column>
  );
}

/** Shown before the test starts, after a restart and during a pause. */
export function SpeakingLobby({
  attempt,
  part,
  isPaused,
  onStart,
}: SpeakingLobbyProps): ReactElement {
  const isOnline = useIsOnline();
  const { isDenied } = useMicrophonePermission();
  const isResuming = isPaused || attempt.progress.turns.length > 0;
  const header = <AttemptHeader attempt={attempt} />;

  if (isDenied) {
    const footer = (
      <>
        <Button label="Open settings" onPress={openSystemSettings} />
        <Button label="Try again" variant="secondary" onPress={onStart} />
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        <MessageState
          icon="mic-off-outline"
          color={COLORS.warning}
          title="Speaking needs your microphone"
          message="Fluency and pronunciation can only be judged from your voice, so this test can't be typed. Allow the microphone in your phone's settings, then come back."
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <NoQuotaBanner />
      <Button
        label={isResuming ? 'Continue the test' : 'Start the test'}
        trailingIcon="mic"
        isDisabled={!isOnline}
        onPress={onStart}
      />
      {!isOnline && (
        <AppText variant="secondary" isCentered>
          The examiner needs a connection.
        </AppText>
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer} glowCenterY={0.27}>
      <Column align="center" justify="center" gap="sm" style={styles.introduction}>
        <Orb name={EXAMINER.name} size={88} ringCount={2} />
        <AppText variant="title">{isPaused ? 'Paused' : EXAMINER.name}</AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {isResuming ? 'Everything you said is saved' : 'AI examiner · 11–14 minutes'}
        </AppText>
        <Chip label={attempt.title} color={COLORS.ielts} />
      </Column>
      <PartList currentPart={part} />
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
