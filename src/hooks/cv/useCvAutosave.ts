import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { saveCvEdits } from '@/db/cv/cvVersionRepository';
import { cvVersionKeys } from '@/queries/cv/cvVersions';
import type { CvEditor } from '@/stores/cv/CvEditor';
import { startAutosave } from '@/stores/cv/startAutosave';

export function useCvAutosave(editor: CvEditor): void {
  const { database, queryClient } = useAccount();

  useEffect(() => {
    const stopAutosave = startAutosave(editor, (cv) => saveCvEdits(database, cv));
    return () => {
      stopAutosave();
      void queryClient.invalidateQueries({ queryKey: cvVersionKeys.list });
    };
  }, [database, queryClient, editor]);
}
