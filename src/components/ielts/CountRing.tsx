import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { COLORS } from '@/constants/colors';

type CountRingProps = { count: number; requiredCount: number; caption: string; size: number };

/** Replaces a BandRing while its band needs more attempts. */
export function CountRing({ count, requiredCount, caption, size }: CountRingProps): ReactElement {
  const countText = `${count} of ${requiredCount}`;
  return (
    <ProgressRing
      fraction={count / requiredCount}
      color={COLORS.ielts}
      size={size}
      accessibilityLabel={`${countText} ${caption}`}
    >
      <AppText variant="number" maxFontSizeMultiplier={1}>
        {countText}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}
