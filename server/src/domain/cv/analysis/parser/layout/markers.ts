const BULLET = '[•●○◦▪▫■□‣⁃∙·►▸▶➢➤➔→✓✔❖◆◇♦★␣]';
/** These also occur in ordinary text, so they mark an item only before a space. */
const TYPED_MARKER = '(?:[-–—*»>o+]|\\d{1,2}[.)])';
const MARKER_PATTERN = new RegExp(`^(?:${BULLET}\\s*|${TYPED_MARKER}\\s+)(?=\\S)`, 'u');

const LONE_MARKER_PATTERN = new RegExp(`^(?:${BULLET}|${TYPED_MARKER})$`, 'u');

export function isMarker(text: string): boolean {
  return LONE_MARKER_PATTERN.test(text.trim());
}

export function startsWithMarker(text: string): boolean {
  return MARKER_PATTERN.test(text);
}

export function removeMarker(text: string): string {
  return text.replace(MARKER_PATTERN, '');
}
