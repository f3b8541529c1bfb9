export const FONTS = {
  display: 'Nunito-SemiBold',
  displayBold: 'Nunito-Bold',
  displayExtraBold: 'Nunito-ExtraBold',
  body: 'Inter-Regular',
  bodyMedium: 'Inter-Medium',
  bodySemiBold: 'Inter-SemiBold',
} as const;

export const FONT_ASSETS = {
  [FONTS.display]: require('@assets/fonts/Nunito-SemiBold.ttf'),
  [FONTS.displayBold]: require('@assets/fonts/Nunito-Bold.ttf'),
  [FONTS.displayExtraBold]: require('@assets/fonts/Nunito-ExtraBold.ttf'),
  [FONTS.body]: require('@assets/fonts/Inter-Regular.ttf'),
  [FONTS.bodyMedium]: require('@assets/fonts/Inter-Medium.ttf'),
  [FONTS.bodySemiBold]: require('@assets/fonts/Inter-SemiBold.ttf'),
};

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.displayBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  section: { fontFamily: FONTS.displayBold, fontSize: 22, lineHeight: 28 },
  question: { fontFamily: FONTS.display, fontSize: 22, lineHeight: 30 },
  row: { fontFamily: FONTS.displayBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.displayBold, fontSize: 18, lineHeight: 24 },
  buttonSmall: { fontFamily: FONTS.displayBold, fontSize: 15, lineHeight: 20 },
  numberLarge: { fontFamily: FONTS.displayExtraBold, fontSize: 40, lineHeight: 48 },
  number: { fontFamily: FONTS.displayExtraBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bodySemiBold, fontSize: 15, lineHeight: 22 },
  reading: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 26 },
  secondary: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bodyMedium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.body, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bodySemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 1.6;
