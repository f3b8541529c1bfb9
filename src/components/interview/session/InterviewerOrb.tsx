import type { ReactElement } from 'react';

import { Orb } from '@/components/ui/Orb';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

type InterviewerOrbProps = { name: string; isPulsing?: boolean; maxHeight?: number };

const MIN_SIZE = 36;
/** The orb's height with its three rings, over its `size`. */
const HEIGHT_RATIO = 1.8;

/** The large orb of a call. It shrinks on a short screen, and to fit `maxHeight`. */
export function InterviewerOrb({
  name,
  isPulsing,
  maxHeight = Infinity,
}: InterviewerOrbProps): ReactElement {
  const fullSize = useIsTallWindow() ? 120 : 76;
  const size = Math.max(MIN_SIZE, Math.min(fullSize, maxHeight / HEIGHT_RATIO));
  return <Orb name={name} size={size} ringCount={3} isPulsing={isPulsing} />;
}
