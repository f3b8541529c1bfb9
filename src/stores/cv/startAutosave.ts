import type { CvVersion } from '@/domain/cv/cvVersion';

import type { CvEditor } from './CvEditor';

/**
 * Saves every edit with no debounce. Edits made during a write share the next one, so fast typing
 * builds no backlog for a closing app to lose. Returns a function that saves them and stops.
 */
export function startAutosave(
  { store }: CvEditor,
  saveCv: (cv: CvVersion) => Promise<void>,
): () => void {
  let isWriting = false;
  let hasUnsavedEdits = false;

  async function saveEdits(): Promise<void> {
    isWriting = true;
    hasUnsavedEdits = false;
    try {
      await saveCv(store.getState().cv);
      store.setState({ hasSaveFailed: false });
    } catch {
      store.setState({ hasSaveFailed: true });
    }
    isWriting = false;
    if (hasUnsavedEdits) await saveEdits();
  }

  const unsubscribe = store.subscribe(({ cv }, previousState) => {
    if (cv === previousState.cv) return;
    hasUnsavedEdits = true;
    if (!isWriting) void saveEdits();
  });

  return () => {
    unsubscribe();
    // The database runs statements in call order, so a read after this one sees the last edit.
    if (hasUnsavedEdits) void saveEdits();
  };
}
