import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Orb } from '@/components/ui/Orb';

const COMPACT_WINDOW_HEIGHT = 720;

type InterviewerOrbProps = { name: string; isPulsing?: boolean; isCompact?: boolean };

/** The large orb of a call, which shrinks on a short screen to leave room for the text. */
export function InterviewerOrb({ name, isPulsing, isCompact }: InterviewerOrbProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size = (isShortWindow ? 76 : 120) * (isCompact ? 0.6 : 1);
  return <Orb name={name} size={size} ringCount={3} isPulsing={isPulsing} />;
}
