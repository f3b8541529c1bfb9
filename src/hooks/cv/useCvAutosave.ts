import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { saveCvEdits } from '@/db/cv/cvVersionRepository';
import { cvVersionKeys } from '@/queries/cv/cvVersions';
import type { CvEditor } from '@/stores/cv/CvEditor';

/** Queues a write on every edit. There is no debounce, so closing the app loses nothing. */
export function useCvAutosave({ store }: CvEditor): void {
  const { database, queryClient } = useAccount();

  useEffect(() => {
    const unsubscribe = store.subscribe(({ cv }, previousState) => {
      if (cv === previousState.cv) return;
      saveCvEdits(database, cv).then(
        () => store.setState({ hasSaveFailed: false }),
        () => store.setState({ hasSaveFailed: true }),
      );
    });

    return () => {
      unsubscribe();
      void queryClient.invalidateQueries({ queryKey: cvVersionKeys.list });
    };
  }, [database, queryClient, store]);
}
