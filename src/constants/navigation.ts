import { COLORS } from './colors';

/** Each screen draws its own header. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: COLORS.background },
} as const;
