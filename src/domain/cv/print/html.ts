const NON_BREAKING_HYPHEN = '\u2011';
const LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
// Control characters other than white space, the soft hyphen, the zero-width space, the BOM, and
// the direction marks that surround a phone number copied from a contact card.
const INVISIBLE_PATTERN = /[^\P{Cc}\s]|[\u00AD\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/gu;
// An app's Share button appends these to a profile's address.
const TRACKING_QUERY_PATTERN = /\?(?:utm_\w+=[^&#]*(?:&|$))+$/;
// Hebrew, Arabic, Syriac, Thaana and N'Ko, with their presentation forms.
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const WEB_ADDRESS_PATTERN =
  /^(https?:\/\/)?[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?$/iu;

export type TextDirection = 'ltr' | 'rtl';

/** Most words decide. `dir="auto"` would misread an Arabic sentence that starts with "SAP". */
export function getDirection(...texts: string[]): TextDirection {
  const words = texts.join(' ').match(/[\p{L}\p{M}]+/gu) ?? [];
  const rightToLeftCount = words.filter((word) => RIGHT_TO_LEFT_PATTERN.test(word)).length;
  return rightToLeftCount > words.length / 2 ? 'rtl' : 'ltr';
}

/** Also removes what pasted text carries and an applicant tracking system would misread. */
export function escapeHtml(text: string): string {
  return text
    .normalize('NFC')
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(INVISIBLE_PATTERN, '')
    .replaceAll(NON_BREAKING_HYPHEN, '-')
    .trim()
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `bdi` stops a right-to-left value from reordering its neighbours. Blank text gives no markup. */
export function renderText(text: string, className = ''): string {
  const html = escapeHtml(text);
  return html && `<bdi class="${className}" dir="${getDirection(text)}">${html}</bdi>`;
}

export function renderLink(text: string, href: string): string {
  return text.trim() && `<a href="${escapeHtml(href)}">${renderText(text)}</a>`;
}

/** Only a web address becomes a link. Any other scheme is printed as text. */
export function renderWebLink(text: string): string {
  const match = WEB_ADDRESS_PATTERN.exec(text.trim().replace(TRACKING_QUERY_PATTERN, ''));
  if (!match) return renderText(text);
  return renderLink(match[0], match[1] ? match[0] : `https://${match[0]}`);
}

/** Blank content gives no element, so an empty field leaves no gap. */
export function renderElement(tagName: string, className: string, content: string): string {
  return content && `<${tagName} class="${className}">${content}</${tagName}>`;
}

/** Joins values with a visible separator. A line breaks between values rather than inside one. */
export function renderInlineList(values: string[]): string {
  const items = values.filter(Boolean);
  return items
    .map((item, index) => {
      const separator = index < items.length - 1 ? '<span class="separator"> ·</span>' : '';
      return `<span class="item">${item}${separator}</span>`;
    })
    .join(' ');
}
