import { router, useNavigation } from 'expo-router';

import type { AttemptSummary, NewAttempt } from '@/domain/ielts/attempt';
import { getAttemptPath } from '@/domain/ielts/attemptPath';
import { useStartAttempt } from '@/queries/ielts/attempts';

export function openAttempt(attempt: Pick<AttemptSummary, 'module' | 'id'>): void {
  router.navigate(getAttemptPath(attempt));
}

/** Returns a function that creates and opens an attempt, and resolves to whether it did. */
export function useAttemptLauncher(
  ensureCanStart?: () => Promise<boolean>,
): (newAttempt: NewAttempt) => Promise<boolean> {
  const { mutateAsync } = useStartAttempt();
  const navigation = useNavigation();

  return async (newAttempt) => {
    if (ensureCanStart && !(await ensureCanStart())) return false;
    // The learner may have gone elsewhere while the check was waiting for the server.
    if (!navigation.isFocused()) return false;
    // The mutation reports a storage failure as a toast.
    const id = await mutateAsync(newAttempt).catch(() => null);
    if (id) openAttempt({ module: newAttempt.module, id });
    return id !== null;
  };
}
