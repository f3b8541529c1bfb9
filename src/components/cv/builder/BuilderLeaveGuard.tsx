import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';

/** Going back closes the open entry. With none open, it asks first if a save has failed. */
export function BuilderLeaveGuard(): ReactElement {
  const editor = useCvEditor();
  const hasSaveFailed = useCvSelector((state) => state.hasSaveFailed);
  const isEntryOpen = useCvSelector((state) => state.openEntryPath !== null);
  // A screen above the builder must be able to dismiss it.
  const isEntryVisible = useIsFocused() && isEntryOpen;
  usePreventRemove(isEntryVisible, () => editor.closeEntry());

  return <LeaveGuard isActive={hasSaveFailed && !isEntryVisible} />;
}
