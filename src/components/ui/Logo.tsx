import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/constants/colors';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
      <Path d="M14 90 50 10 86 90" stroke={COLORS.text} strokeWidth={12} strokeLinejoin="round" />
      <Path d="M39.5 73v10M50 60v30M60.5 73v10" stroke={COLORS.brand} strokeWidth={7} />
    </Svg>
  );
}
