const FIELD_SEPARATOR_PATTERN = /\s*[|∣│•]\s*|\s+[·∙⋅◦▪■●♦◆◇⋄❖]\s*| (?:~|\/\/)(?: |$)|\t/;

export function trimPunctuation(text: string): string {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/^[\s,;:·/@–—-]+|[\s,;:·/([–—-]+$/g, '')
    .replace(/^[)\]]\s*/, '');
}

export function splitFields(text: string): string[] {
  return text.split(FIELD_SEPARATOR_PATTERN).map(trimPunctuation).filter(Boolean);
}

/** Removes brackets around all of `text`. */
export function removeBrackets(text: string): string {
  return text.replace(/^\(([^()]+)\)$/, '$1');
}

/** Removes a final full stop, unless it can belong to an abbreviation such as "Ltd." or "Corp.". */
export function removeFullStop(text: string): string {
  return text.replace(/(?<=\p{L}{4}|, [A-Z]{2})(?<![Cc]orp)\.$/u, '');
}
