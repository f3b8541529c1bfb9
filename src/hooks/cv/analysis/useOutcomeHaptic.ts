import { useEffect, useRef } from 'react';

import type { CvAnalysisStatus } from '@/domain/cv/analysis/cvAnalysis';
import { playHaptic } from '@/services/haptics';

/** Plays a haptic when an analysis finishes on screen, but not when an old one is opened. */
export function useOutcomeHaptic(status?: CvAnalysisStatus): void {
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'evaluating' && status !== 'evaluating') {
      playHaptic(status === 'scored' ? 'success' : 'warning');
    }
    previousStatusRef.current = status;
  }, [status]);
}
