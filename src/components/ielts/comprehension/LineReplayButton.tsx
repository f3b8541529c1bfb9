import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { isPlaybackActive, type ScriptPlayer } from '@/services/ielts/ScriptPlayer';

type LineReplayButtonProps = { player: ScriptPlayer; lineIndex: number };

export function LineReplayButton({ player, lineIndex }: LineReplayButtonProps): ReactElement {
  const status = useStore(player.store, (state) =>
    state.lineIndex === lineIndex ? state.status : 'paused',
  );
  const isActive = isPlaybackActive(status);
  const inactiveIcon = status === 'failed' ? 'refresh' : 'play';

  return (
    <Button
      label={isActive ? 'Stop' : 'Play this line'}
      icon={isActive ? 'stop' : inactiveIcon}
      variant="secondary"
      isSmall
      isLoading={status === 'loading' || status === 'slow'}
      onPress={() => (isActive ? player.pause() : player.playSingleLine(lineIndex))}
    />
  );
}
