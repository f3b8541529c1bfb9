import { useCallback, useState } from 'react';

import type { IeltsAnnotation } from '@/generated';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { playHaptic } from '@/services/haptics';

export type AnnotationSelection = {
  annotations: IeltsAnnotation[];
  selectedIndex: number | null;
  selectAnnotation(index: number): void;
  clearSelection(): void;
};

export function useAnnotationSelection(annotations: IeltsAnnotation[]): AnnotationSelection {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const clearSelection = useCallback(() => setSelectedIndex(null), []);
  useAndroidBackButton(selectedIndex === null ? null : clearSelection);

  function selectAnnotation(index: number): void {
    playHaptic('selection');
    setSelectedIndex(index);
  }

  return { annotations, selectedIndex, selectAnnotation, clearSelection };
}
