import { splitFields } from './punctuation.js';

const DATE_LABELS =
  'duration|dates?(?: of employment| employed)?|period|years?(?: of passing)?|from|to';
const NAME_LABELS =
  'company|employer|organi[sz]ation|position(?: held)?|role|job title|title|designation|location|degree|course|qualification|exam(?:ination)?|board|institut(?:ion|e)|university|school|college';
const DESCRIPTION_LABELS =
  'duties|responsibilities|achievements|highlights|description|profile|tasks';

/** Matches the label of a header field: "Employer:" before a value, or "Employer" above a column. */
export const FIELD_LABEL_PATTERN = new RegExp(
  `^(?:name of (?:the )?)?(?:${DATE_LABELS}|${NAME_LABELS})(?: ?/ ?(?:${NAME_LABELS}))*(?: name)? ?(?::|$)`,
  'i',
);

const DATE_LABEL_PATTERN = new RegExp(`^(?:${DATE_LABELS})\\b`, 'i');
/** Before a colon, any short phrase around the label counts, as in "My main duties included:". */
const DESCRIPTION_LABEL_PATTERN = new RegExp(
  [
    `^(?:key |main )?(?:${DESCRIPTION_LABELS})(?: (?:and|&) (?:${DESCRIPTION_LABELS}))?$`,
    `^(?:\\S+ ){0,3}(?:${DESCRIPTION_LABELS})(?: \\S+){0,2} ?:-?$`,
  ].join('|'),
  'i',
);
const LABEL_PATTERN = /^\p{Lu}[\p{L} &/'’-]{1,30}:(?: |$)/u;

export const CONTACT_LABEL_PATTERN =
  /\b(?:(?:full )?name|e-?mail(?: address| id)?|(?:ph(?:one)?|tel(?:ephone)?|mob(?:ile)?|cell|contact)(?: number| no\.?)?|address|location|web(?:site)?|linkedin|github|portfolio|[cehmpt]) ?:/gi;

export const DOCUMENT_TITLE_PATTERN =
  /^(?:curriculum vitae|r[eé]sum[eé]|cv)(?: of| for)?\b\W*|\W+(?:curriculum vitae|r[eé]sum[eé]|cv)$/i;

/** The visible text of a hyperlink, which is neither a name nor a town. */
export const LINK_TEXT_PATTERN = /^\W*(?:linkedin|github|portfolio|website)$/i;
export const BIRTH_DATE_LABEL_PATTERN = /\b(?:date of birth|d\.?o\.?b)\b/i;
export const EMPLOYMENT_TYPE_PATTERN = /^(?:(?:full|part)[- ]time|contract|permanent|temporary)$/i;

export function startsWithFieldLabel(text: string): boolean {
  return text.includes(':') && FIELD_LABEL_PATTERN.test(text);
}

export function isDateLabel(text: string): boolean {
  return DATE_LABEL_PATTERN.test(text);
}

/** Whether `text` only introduces an entry's description, as "Duties:" does. */
export function isDescriptionLabel(text: string): boolean {
  return DESCRIPTION_LABEL_PATTERN.test(text);
}

export function startsWithLabel(text: string): boolean {
  return LABEL_PATTERN.test(text);
}

export function removeLabel(text: string): string {
  return startsWithLabel(text) ? text.slice(text.indexOf(':') + 1).trim() : text;
}

/** Splits a line of contact details into its values, without their labels. */
export function splitContactFields(text: string): string[] {
  return splitFields(text.replace(CONTACT_LABEL_PATTERN, '\t'));
}
