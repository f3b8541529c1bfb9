const LINK_PATTERN =
  /^(?:https?:\/\/\S+|www\.\S+|[a-z\d-]+(?:\.[a-z\d-]+)*\.(?:[a-z]{2,}\/\S*|(?!js|ts|py|rs)[a-z]{2}|com|org|net|dev|app|design|info|edu|xyz|site|tech))$/;

/** Without a scheme or a path the text must be lower case, so "Booking.com" stays a name. */
export function isLink(text: string): boolean {
  return LINK_PATTERN.test(text.includes('/') ? text.toLowerCase() : text);
}
