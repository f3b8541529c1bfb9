import { useEffect, useState } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/domain/doubleTap';

/** True for DOUBLE_TAP_INTERVAL_MS after mounting, to disable a control that appears under a double tap. */
export function useIsWithinDoubleTapInterval(): boolean {
  const [isWithinInterval, setIsWithinInterval] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsWithinInterval(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isWithinInterval;
}
