export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const SCREEN_GUTTER = 20;

export const RADII = { card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const ANIMATION_DURATION_MS = 240;
