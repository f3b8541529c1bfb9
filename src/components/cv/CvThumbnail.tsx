import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { COLORS } from '@/constants/colors';
import type { CvTemplateId } from '@/domain/cv/cvVersion';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';

const PAGE_WIDTH = 68;
const PAGE_HEIGHT = 92;
const MARGIN = 8;
const TEXT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const TEXT_COLOR = '#D4D4D8';

const LAYOUTS: Record<CvTemplateId, { nameX: number; sectionYs: number[]; lineGap: number }> = {
  classic: { nameX: 19, sectionYs: [26, 47, 68], lineGap: 4.5 },
  modern: { nameX: MARGIN, sectionYs: [26, 57], lineGap: 5.5 },
  compact: { nameX: MARGIN, sectionYs: [23, 39, 55, 71], lineGap: 3.5 },
};

/** A drawing of a page in the template's layout and colour. */
export function CvThumbnail({
  templateId,
  width = PAGE_WIDTH,
}: {
  templateId: CvTemplateId;
  width?: number;
}): ReactElement {
  const { accentColor } = CV_TEMPLATES[templateId];
  const { nameX, sectionYs, lineGap } = LAYOUTS[templateId];
  const lineWidths = templateId === 'modern' ? [1, 0.9, 1, 0.6] : [1, 0.8];

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * PAGE_HEIGHT) / PAGE_WIDTH}
        viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
      >
        <Rect width={PAGE_WIDTH} height={PAGE_HEIGHT} rx={5} fill={COLORS.text} />
        <Rect x={nameX} y={9} width={30} height={5} rx={1.5} fill={accentColor} />
        <Rect x={nameX} y={16.5} width={30} height={2} rx={1} fill={TEXT_COLOR} />
        {sectionYs.map((y) => (
          <G key={y} transform={`translate(${MARGIN} ${y})`}>
            {templateId === 'compact' && (
              <Rect y={-1} width={TEXT_WIDTH} height={4.5} fill={accentColor} opacity={0.15} />
            )}
            {templateId === 'classic' && (
              <Rect y={3.8} width={TEXT_WIDTH} height={0.6} fill={accentColor} />
            )}
            <Rect width={15} height={2.5} rx={1} fill={accentColor} />
            {lineWidths.map((fraction, index) => (
              <Rect
                key={index}
                y={6.5 + index * lineGap}
                width={TEXT_WIDTH * fraction}
                height={2}
                rx={1}
                fill={TEXT_COLOR}
              />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
