export const DOUBLE_TAP_INTERVAL_MS = 400;

/** For a control whose successor appears under the finger and must ignore a double tap's second tap. */
export function waitForDoubleTapInterval(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
}
