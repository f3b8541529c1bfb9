import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';

const SERIES_COLORS = [
  COLORS.ielts,
  COLORS.warning,
  COLORS.cv,
  COLORS.success,
  COLORS.brandHighlight,
];

/** Lines differ in dashes as well as in colour. */
const LINE_DASHES = [undefined, [8, 4], [2, 4], [10, 4, 2, 4]];

export const LABEL_PROPS = {
  fontFamily: FONTS.body,
  fontSize: 12,
  fill: COLORS.textSecondary,
  textAnchor: 'middle',
} as const;

export function getSeriesColor(index: number): string {
  return SERIES_COLORS[index] ?? COLORS.text;
}

export function getLineProps(index: number): {
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: number[];
} {
  return { stroke: getSeriesColor(index), strokeWidth: 2.5, strokeDasharray: LINE_DASHES[index] };
}
