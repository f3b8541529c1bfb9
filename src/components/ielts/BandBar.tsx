import type { ReactElement } from 'react';

import { LabeledBar } from '@/components/ui/LabeledBar';
import { formatBand, getBandColor, MAX_BAND } from '@/domain/ielts/bands';

type BandBarProps = { label: string; band: number; comment?: string };

export function BandBar({ band, ...labels }: BandBarProps): ReactElement {
  return (
    <LabeledBar
      {...labels}
      valueText={formatBand(band)}
      fraction={band / MAX_BAND}
      color={getBandColor(band)}
    />
  );
}
