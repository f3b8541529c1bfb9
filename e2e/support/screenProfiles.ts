export type ScreenProfile = {
  viewport: { width: number; height: number };
  /** The status and home bars. */
  insets: { top: number; bottom: number };
  textSizePercent: number;
};

const SMALL_ANDROID_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
  textSizePercent: 100,
};

/** Each is a Playwright project `screens-NAME` that writes to `screenshots/NAME`. */
export const SCREEN_PROFILES = {
  '360': SMALL_ANDROID_PHONE,
  '390': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    textSizePercent: 100,
  },
  '430': {
    viewport: { width: 430, height: 932 },
    insets: { top: 59, bottom: 34 },
    textSizePercent: 100,
  },
  'large-text': { ...SMALL_ANDROID_PHONE, textSizePercent: 130 },
} satisfies Record<string, ScreenProfile>;

export type ScreenProfileName = keyof typeof SCREEN_PROFILES;

/** The preview ignores `maxFontSizeMultiplier`, so icons, charts and rings are exempted here. */
export function buildTextSizeCss(textSizePercent: number): string {
  return `
    html { text-size-adjust: ${textSizePercent}% !important; }
    svg, [role='img'], [style*='ionicons'] { text-size-adjust: 100%; }
  `;
}
