const FIELD_SEPARATOR_PATTERN = /\s*[|•]\s*|\s+[·∙⋅◦▪■●♦◆◇⋄❖]\s*| ~(?: |$)|\t/;

export function trimPunctuation(text: string): string {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/^[\s,;:·/@–—-]+|[\s,;:·/([–—-]+$/g, '')
    .replace(/^[)\]]\s*/, '');
}

export function splitFields(text: string): string[] {
  return text.split(FIELD_SEPARATOR_PATTERN).map(trimPunctuation).filter(Boolean);
}
