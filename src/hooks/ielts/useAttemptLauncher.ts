import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import type { AttemptSummary, NewAttempt } from '@/domain/ielts/attempt';
import { getAttemptPath } from '@/domain/ielts/attemptPath';
import { useStartAttempt } from '@/queries/ielts/attempts';

/** Creates and opens an attempt, and resolves to whether it did. */
export type LaunchAttempt = (newAttempt: NewAttempt) => Promise<boolean>;

type AttemptLauncher = { isLaunching: boolean; launchAttempt: LaunchAttempt };

export function openAttempt(attempt: Pick<AttemptSummary, 'module' | 'id'>): void {
  router.navigate(getAttemptPath(attempt));
}

export function useAttemptLauncher(ensureCanStart?: () => Promise<boolean>): AttemptLauncher {
  const { mutateAsync } = useStartAttempt();
  const navigation = useNavigation();
  const [isLaunching, setIsLaunching] = useState(false);

  async function createAndOpenAttempt(newAttempt: NewAttempt): Promise<boolean> {
    if (ensureCanStart && !(await ensureCanStart())) return false;
    // The learner may have gone elsewhere while the check was waiting for the server.
    if (!navigation.isFocused()) return false;
    // The mutation reports a storage failure as a toast.
    const id = await mutateAsync(newAttempt).catch(() => null);
    if (id) openAttempt({ module: newAttempt.module, id });
    return id !== null;
  }

  function launchAttempt(newAttempt: NewAttempt): Promise<boolean> {
    setIsLaunching(true);
    return createAndOpenAttempt(newAttempt).finally(() => setIsLaunching(false));
  }

  return { isLaunching, launchAttempt };
}
