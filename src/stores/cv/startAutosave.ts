import { CoalescingWriter } from '@/domain/CoalescingWriter';
import type { CvVersion } from '@/domain/cv/cvVersion';

import type { CvEditor } from './CvEditor';

/** Saves every edit. Returns a function that saves the pending edits and stops. */
export function startAutosave(
  { store }: CvEditor,
  saveCv: (cv: CvVersion) => Promise<void>,
): () => void {
  const writer = new CoalescingWriter(saveCv);
  const unsubscribe = store.subscribe(({ cv }, previousState) => {
    if (cv === previousState.cv) return;
    writer.writeValue(cv).then(
      () => store.setState({ hasSaveFailed: false }),
      () => store.setState({ hasSaveFailed: true }),
    );
  });

  return () => {
    unsubscribe();
    writer.flushPendingWrite();
  };
}
