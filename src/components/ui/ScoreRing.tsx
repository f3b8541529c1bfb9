import { type ReactElement, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

type ScoreRingProps = {
  score: number;
  maxScore: number;
  caption: string;
  color: string;
  fractionDigits?: number;
  size?: number;
};

const COUNT_UP_FRAME_COUNT = 18;

/** Rises from 0 to 1 once, after mounting. */
function useCountUpProgress(): number {
  const isMotionReduced = useReducedMotion();
  const [frameIndex, setFrameIndex] = useState(isMotionReduced ? COUNT_UP_FRAME_COUNT : 0);

  useEffect(() => {
    if (frameIndex >= COUNT_UP_FRAME_COUNT) return undefined;
    const requestId = requestAnimationFrame(() => setFrameIndex(frameIndex + 1));
    return () => cancelAnimationFrame(requestId);
  }, [frameIndex]);

  return frameIndex / COUNT_UP_FRAME_COUNT;
}

export function ScoreRing({
  score,
  maxScore,
  caption,
  color,
  fractionDigits = 0,
  size = 132,
}: ScoreRingProps): ReactElement {
  const displayedScore = score * useCountUpProgress();

  return (
    <ProgressRing
      fraction={displayedScore / maxScore}
      color={color}
      size={size}
      accessibilityLabel={`${score.toFixed(fractionDigits)} ${caption}`}
    >
      <AppText
        variant="numberLarge"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.34 }}
      >
        {displayedScore.toFixed(fractionDigits)}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
    </ProgressRing>
  );
}
