import type { ReactElement } from 'react';

import { ScoreRing } from '@/components/ui/ScoreRing';
import { getBandColor, MAX_BAND } from '@/domain/ielts/bands';

type BandRingProps = { band: number; caption?: string; size?: number };

export function BandRing({ band, caption = 'Estimated band', size }: BandRingProps): ReactElement {
  return (
    <ScoreRing
      score={band}
      maxScore={MAX_BAND}
      fractionDigits={1}
      caption={caption}
      color={getBandColor(band)}
      size={size}
    />
  );
}
