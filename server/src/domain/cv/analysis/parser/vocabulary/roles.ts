import { createWordSet, splitWords } from './wordSet.js';

const JOB_TITLE_WORDS = createWordSet(`
  accountant actor actuary administrator adviser advisor advocate agent aide ambassador analyst
  animator apprentice architect artist assessor assistant associate attendant attorney auditor
  author babysitter baker banker barber barista barrister bartender beautician bookkeeper bricklayer
  broker builder busser butcher buyer cadet captain caregiver carer carpenter cashier ceo cfo chair
  chairperson chaplain chef chemist chief cio cleaner clerk clinician cmo cna coach concierge
  consultant contractor contributor controller coo cook coordinator copywriter cosmetologist counsel
  counsellor counselor courier creator cto curator dean dentist designer developer dietitian
  director dishwasher dispatcher doctor doula driver economist editor educator electrician employee
  engineer estimator evangelist examiner executive expert facilitator farmhand fellow firefighter
  fitter florist foreman founder freelancer fundraiser gardener generalist groundskeeper guard guide
  hairdresser handler handyman hca head headteacher helper host hostess housekeeper hygienist
  illustrator inspector installer instructor intern internship interpreter investigator janitor
  joiner journalist kitchenhand laborer labourer lawyer lead leader leadhand lecturer liaison
  librarian lifeguard lpn machinist maintainer manager marketer master matron mechanic member mentor
  merchandiser midwife musician nanny nqt nurse nutritionist officer operative operator optician
  optometrist organiser organizer owner packer painter paralegal paramedic partner pharmacist
  phlebotomist photographer physician physiotherapist picker pilot planner playworker plumber porter
  postdoc practitioner preceptor president principal producer professor programmer psychologist
  radiographer receptionist recruiter registrar rep reporter representative researcher rn roofer
  salesman salesperson scientist sde secretary sergeant server sister soldier solicitor sonographer
  specialist sre steward stocker storekeeper strategist student stylist superintendent supervisor
  surgeon surveyor swe teacher technician technologist teller tester therapist trader trainee
  trainer translator treasurer trustee tutor underwriter usher veterinarian volunteer vp waiter
  waitress welder worker writer
`);

const SENIORITY_WORDS = createWordSet('senior junior sr jr deputy graduate staff acting freelance');

const LEGAL_SUFFIXES = createWordSet(
  'inc llc llp ltd limited plc corp corporation gmbh ag pvt pty bv company employer',
);

/** Matches the stems that European languages share. */
const SCHOOL_PATTERN =
  /(?<!\p{L})(?:uni[vw]ers[iy][td]\p{L}*|coll?[eè]g(?:e|io)?|institut[eo]?|school|\p{L}*schule|[ée]cole|escuela|l[iy]c[eé](?:e|o|um)|academy|pol[iy]te\p{L}+|conservatoire|gymnasium|seminary|mit|iit|eth|ucl|lse)(?!\p{L})/iu;

const ORGANISATION_WORDS = createWordSet(`
  agency airlines airways association associates bank cafe café capital center centre charity clinic
  club co consulting council foundation group holdings hospice hospital hotel industries infirmary
  international lab laboratory labs ministry nhs partners restaurant services society software
  solutions store stores studio studios systems technologies trust ventures
`);

const QUALIFICATION_PATTERN =
  /\b(?:bachelor|master|doctor|associate (?:of|degree|in)|diploma|degree|certificate|baccalaur|a[- ]levels?|gcses?|btec|nvq|hn[cd]|pgce|pgdip|ph\.? ?d|dphil|mba|ll[bm]|mbbs|[bm]\.? ?(?:sc|eng|tech|com|ed|phil|res|ba|sn|fa)\b|[bm]\.?[aes]\b|[hs]sc\b)/i;
/** The level that can follow the noun of a title, as in "Engineer II". */
const TITLE_LEVEL_PATTERN = / (?:I{1,3}|IV|\d)$/;

/** The magnitude from which the score of a name needs no support from other entries. */
export const STRONG_NAME_SCORE = 2;
/** Matches the start of a remark on a qualification. */
export const GRADE_PATTERN =
  /^(?:2[:.][12]\b|(?:first|second)[- ]class|distinction|merit|minor in|C?GPA\b)/i;

export function hasJobTitleWord(text: string): boolean {
  return splitWords(text).some((word) => JOB_TITLE_WORDS.has(word));
}

/** Weak evidence of a job title outside the vocabulary, as in "Key Holder" or "Archivist". */
export function hasOccupationSuffix(text: string): boolean {
  return /\p{L}{3}(?:er|or|ist|ian|man|woman)(?: \(.*\))?$/iu.test(text);
}

/** Positive for text that reads as a job title, negative for an employer, and 0 when unknown. */
export function scoreJobTitle(text: string): number {
  const words = splitWords(text);
  const hasWordIn = (wordSet: Set<string>): boolean => words.some((word) => wordSet.has(word));
  const [mainPhrase = ''] = text.split(/[,(]| (?:of|for|in|to|[-–—]) /);
  const mainNoun = splitWords(mainPhrase.replace(TITLE_LEVEL_PATTERN, '')).at(-1) ?? '';

  if (JOB_TITLE_WORDS.has(mainNoun)) return 3;
  if (hasWordIn(LEGAL_SUFFIXES)) return -3;
  // Elsewhere, a title word can be part of an employer's name, as in "Baker Hughes".
  const hasTitleWord = hasWordIn(JOB_TITLE_WORDS);
  if (hasWordIn(ORGANISATION_WORDS) || SCHOOL_PATTERN.test(text)) return hasTitleWord ? 0 : -2;
  return hasTitleWord || hasWordIn(SENIORITY_WORDS) ? 1 : 0;
}

/** Positive for text that reads as a qualification, negative for an institution. */
export function scoreQualification(text: string): number {
  return (QUALIFICATION_PATTERN.test(text) ? 3 : 0) - (SCHOOL_PATTERN.test(text) ? 2 : 0);
}

export function isLegalSuffix(text: string): boolean {
  return LEGAL_SUFFIXES.has(splitWords(text).join(' '));
}
