import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { ListeningSet } from '@/domain/ielts/questionSet';
import { calculateSum } from '@/domain/statistics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useScriptDownload } from '@/queries/ielts/listeningAudio';
import {
  isPlaybackActive,
  type ScriptPlayer,
  type ScriptPlayerStatus,
} from '@/services/ielts/ScriptPlayer';

type CardStatus = ScriptPlayerStatus | 'ready' | 'offline';

const STATUS_TEXTS: Record<CardStatus, { title: string; hint?: string; buttonLabel: string }> = {
  ready: { title: 'Ready to play', hint: 'Read the questions first.', buttonLabel: 'Play' },
  paused: { title: 'Paused', buttonLabel: 'Play' },
  loading: { title: 'Loading…', buttonLabel: 'Pause' },
  slow: {
    title: 'Still loading…',
    hint: 'It will play as soon as it arrives.',
    buttonLabel: 'Pause',
  },
  playing: { title: 'Playing', buttonLabel: 'Pause' },
  ended: { title: 'Finished', hint: 'Check your spelling.', buttonLabel: 'Play again' },
  failed: {
    title: "Couldn't play the audio",
    hint: 'Your answers are saved. Try again.',
    buttonLabel: 'Try again',
  },
  offline: {
    title: 'Not on your phone yet',
    hint: 'Connect to download the audio.',
    buttonLabel: 'Try again',
  },
};

/** Lines are weighted by length, because their durations are unknown until they play. */
function getPlayedFraction(
  { script }: ListeningSet,
  lineIndex: number,
  lineFraction: number,
): number {
  const lengths = script.map((line) => line.text.length);
  const sumLengths = (lineCount: number): number => calculateSum(lengths.slice(0, lineCount));
  return (sumLengths(lineIndex) + (lengths[lineIndex] ?? 0) * lineFraction) / calculateSum(lengths);
}

export function ScriptPlayerCard({
  player,
  set,
}: {
  player: ScriptPlayer;
  set: ListeningSet;
}): ReactElement {
  const { status, lineIndex, lineFraction } = useStore(player.store);
  const download = useScriptDownload(set);
  const isOnline = useIsOnline();
  const isActive = isPlaybackActive(status);
  const playedFraction = status === 'ended' ? 1 : getPlayedFraction(set, lineIndex, lineFraction);

  function getCardStatus(): CardStatus {
    const isAtStart = status === 'paused' && playedFraction === 0;
    if (!isOnline && download.isError && (isAtStart || status === 'failed')) return 'offline';
    return isAtStart ? 'ready' : status;
  }

  function startPlayback(): void {
    if (download.isError) void download.refetch();
    player.play();
  }

  const cardStatus = getCardStatus();
  const { title, hint, buttonLabel } = STATUS_TEXTS[cardStatus];
  const hasFailed = cardStatus === 'failed' || cardStatus === 'offline';
  const inactiveIcon = hasFailed || status === 'ended' ? 'refresh' : 'play';
  // Announcing every status would talk over the recording.
  useAnnouncement(hasFailed || status === 'ended' || status === 'slow' ? title : null);

  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon={isActive ? 'pause' : inactiveIcon}
          label={buttonLabel}
          variant="primary"
          size={48}
          onPress={isActive ? () => player.pause() : startPlayback}
        />
        <Column gap="none" isFlexible accessible>
          <Row gap="sm">
            <AppText
              variant="row"
              color={hasFailed ? COLORS.warning : undefined}
              style={styles.title}
            >
              {title}
            </AppText>
            {(status === 'loading' || status === 'slow') && (
              <ActivityIndicator color={COLORS.ielts} aria-hidden />
            )}
          </Row>
          <AppText variant="secondary">
            {hint ?? (download.isSuccess ? 'Saved on your phone' : 'Answer as you listen.')}
          </AppText>
        </Column>
        {playedFraction > 0 && !hasFailed && (
          <IconButton
            icon="play-back"
            label="Go back one line"
            onPress={() => player.playPreviousLine()}
          />
        )}
      </Row>
      <ProgressBar fraction={playedFraction} color={COLORS.ielts} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md }, title: { flexShrink: 1 } });
