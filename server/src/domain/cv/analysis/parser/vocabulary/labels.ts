const DATE_LABELS =
  'duration|dates?(?: of employment| employed)?|period|years?(?: of passing)?|from|to';
const NAME_LABELS =
  'company|employer|organi[sz]ation|position(?: held)?|role|job title|title|designation|location|degree|course|qualification|institut(?:ion|e)|university|school|college';
const DESCRIPTION_LABELS =
  '(?:key |main )?(?:duties|responsibilities|achievements|description|tasks)(?: (?:and|&) (?:responsibilities|achievements))?';

/** Matches the label of a header field: "Employer:" before a value, or "Employer" above a column. */
export const FIELD_LABEL_PATTERN = new RegExp(
  `^(?:name of (?:the )?)?(?:${DATE_LABELS}|${NAME_LABELS})(?: name)? ?(?::|$)`,
  'i',
);

const DATE_LABEL_PATTERN = new RegExp(`^(?:${DATE_LABELS})\\b`, 'i');
const DESCRIPTION_LABEL_PATTERN = new RegExp(`^${DESCRIPTION_LABELS}:?$`, 'i');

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
