import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { CvEditor, CvEditorState } from '@/stores/cv/CvEditor';

import { createRequiredContext } from '../createRequiredContext';

export const [CvEditorContext, useCvEditor] = createRequiredContext<CvEditor>('CvEditorContext');

/** Re-renders only when the selected value, or an element of it, changes. */
export function useCvSelector<Value>(selector: (state: CvEditorState) => Value): Value {
  return useStore(useCvEditor().store, useShallow(selector));
}
