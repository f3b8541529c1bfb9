import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isPlaybackActive, type ScriptPlayer } from '@/services/ielts/ScriptPlayer';

export function LineReplayButton({
  player,
  lineIndex,
}: {
  player: ScriptPlayer;
  lineIndex: number;
}): ReactElement {
  const status = useStore(player.store, (state) =>
    state.lineIndex === lineIndex ? state.status : 'paused',
  );
  const failureMessage = useIsOnline()
    ? "Couldn't play the audio. Try again."
    : 'Connect to download this line.';
  const isActive = isPlaybackActive(status);
  useAnnouncement(status === 'failed' ? failureMessage : null);

  return (
    <Column gap="xs" align="flex-start">
      <Button
        label={isActive ? 'Stop' : 'Play this line'}
        icon={isActive ? 'stop' : 'play'}
        variant="secondary"
        isSmall
        isLoading={status === 'loading' || status === 'slow'}
        onPress={() => (isActive ? player.pause() : player.playSingleLine(lineIndex))}
      />
      {status === 'failed' && (
        <AppText variant="secondary" color={COLORS.warning}>
          {failureMessage}
        </AppText>
      )}
    </Column>
  );
}
