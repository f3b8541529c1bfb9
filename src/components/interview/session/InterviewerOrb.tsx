import type { ReactElement } from 'react';

import { Orb } from '@/components/ui/Orb';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

type InterviewerOrbProps = { name: string; isPulsing?: boolean; isCompact?: boolean };

/** The large orb of a call, which shrinks on a short screen to leave room for the text. */
export function InterviewerOrb({ name, isPulsing, isCompact }: InterviewerOrbProps): ReactElement {
  const size = (useIsTallWindow() ? 120 : 76) * (isCompact ? 0.6 : 1);
  return <Orb name={name} size={size} ringCount={3} isPulsing={isPulsing} />;
}
