import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { selectUndoableRevision } from '@/stores/cv/CvEditor';

export function UndoBanner(): ReactElement | null {
  const editor = useCvEditor();
  const message = useCvSelector((state) => selectUndoableRevision(state)?.message);
  if (!message) return null;

  return (
    <Banner
      icon="checkmark-circle-outline"
      message={message}
      action={{ label: 'Undo', onPress: () => editor.undo() }}
    />
  );
}
