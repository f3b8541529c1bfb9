import { useCallback, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { ListeningSet } from '@/domain/ielts/questionSet';
import { useFocusLoss } from '@/hooks/useFocusLoss';
import { downloadLine, findOrDownloadLine } from '@/queries/ielts/listeningAudio';
import { ScriptPlayer } from '@/services/ielts/ScriptPlayer';

/** One player for the life of the component. It pauses when the screen or the app loses focus. */
export function useScriptPlayer(set: ListeningSet, initialLineIndex = 0): ScriptPlayer {
  const account = useAccount();
  const { audioPlayer } = useServices();
  const [player] = useState(
    () =>
      new ScriptPlayer(
        {
          audioPlayer,
          lineCount: set.script.length,
          loadLineUri: async (lineIndex) =>
            account.fileStore.getUri(await findOrDownloadLine(account, set, lineIndex)),
          // The player already shows the failure, and a failed download keeps the old file.
          onPlaybackFailure: (lineIndex) =>
            void downloadLine(account, set, lineIndex).catch(() => undefined),
        },
        initialLineIndex,
      ),
  );

  useFocusLoss(useCallback(() => player.pause(), [player]));

  return player;
}
