import { createWordSet, splitWords } from './wordSet.js';

const JOB_TITLE_WORDS = createWordSet(`
  accountant actor actuary admin administrator adviser advisor advocate agent aide ambassador
  analyst animator apprentice architect artist assessor assistant associate attendant attorney
  auditor author babysitter baker banker barback barber barista barrister bartender beautician
  bookkeeper bricklayer broker builder bursar busser butcher buyer cadet captain caregiver carer
  carpenter cashier ceo cfo chair chairperson chaplain chef chemist chief cio cleaner clerk
  clinician cmo cna coach colleague commis concierge constable consultant contractor contributor
  controller coo cook coordinator copywriter corporal cosmetologist counsel counsellor counselor
  courier creator cto curator dean deckhand dentist designer developer dietitian director dishwasher
  dispatcher doctor doula driver economist editor educator electrician employee emt engineer
  estimator evangelist examiner executive expert facilitator farmhand fellow firefighter fitter
  florist foreman founder freelancer fundraiser gardener generalist groundskeeper guard guide
  hairdresser handler handyman hca head headteacher helper host hostess housekeeper hygienist
  illustrator inspector installer instructor intern internship interpreter investigator janitor
  joiner journalist journeyman keyholder kitchenhand laborer labourer lawyer lead leader leadhand
  lecturer liaison librarian lieutenant lifeguard locum lpn machinist maid maintainer manager
  marketer master matron mechanic medic member mentor merchandiser midwife millwright moderator
  musician nanny nqt nurse nutritionist officer operative operator optician optometrist organiser
  organizer owner packer painter paralegal paramedic paraprofessional partner pharmacist
  phlebotomist photographer physician physiotherapist picker pilot pipefitter planner plasterer
  playworker plumber porter postdoc practitioner preceptor presenter president principal producer
  professor programmer psychologist radiographer receptionist recruiter registrar rep reporter
  representative researcher rigger rn roofer runner salesman salesperson scaffolder scientist sde
  seamstress secretary sergeant server sister soldier solicitor sommelier sonographer specialist sre
  steward stocker storekeeper strategist student stylist superintendent supervisor surgeon surveyor
  swe teacher technician technologist teller tester therapist trader trainee trainer translator
  treasurer trustee tutor underwriter usher valet veterinarian volunteer vp waiter waitress welder
  worker writer
`);

/** Job titles that are also surnames, as in "Baker Hughes" and "Thomas Cook". */
const SURNAME_TITLE_WORDS = createWordSet('baker barber butcher carpenter cook dean porter');

/** Words that can stand for a job title at its end, as in "Customer Service". */
const WORK_AREA_WORDS = createWordSet(`
  accounts administration crew devops entry experience hand marketing operations placement qa
  reception resident sales service support tech
`);

const SENIORITY_WORDS = createWordSet('senior junior sr jr deputy graduate staff acting freelance');

const LEGAL_SUFFIXES = createWordSet(
  'inc llc llp ltd limited plc corp corporation gmbh ag pvt pty bv company employer',
);

/** Matches the stems that European languages share. */
const SCHOOL_PATTERN =
  /(?<!\p{L})(?:uni[vw]ers[iy][td]\p{L}*|coll?[eè]g(?:e|io)?|institut[eo]?|school|\p{L}*schule|[ée]cole|escuela|l[iy]c[eé](?:e|o|um)|academy|pol[iy]te\p{L}+|conservatoire|gymnasium|seminary|mit|iit|eth|ucl|lse)(?!\p{L})/iu;

const ORGANISATION_WORDS = createWordSet(`
  agency airlines airways army associates association bank bros brothers cafe café capital center
  centre charity church clinic club co companies consulting council foundation group holdings
  hospice hospital hotel industries infirmary inn international lab laboratory labs ministry motors
  nhs partners police restaurant schools services society software solutions sons store stores
  studio studios systems technologies trust ventures
`);

const QUALIFICATION_PATTERN =
  /\b(?:bachelor|master|doctor|associate (?:of|degree|in)|diploma|degree|certificate|baccalaur|a[- ]levels?|gcses?|btec|nvq|hn[cd]|pgce|pgdip|ph\.? ?d|dphil|mba|ll[bm]|mbbs|[bm]\.? ?(?:sc|eng|tech|com|ed|phil|res|ba|sn|fa)\b|[bm]\.?[aes]\b|[hs]sc\b)/i;
/** The level that can follow the noun of a title, as in "Engineer II". */
const TITLE_LEVEL_PATTERN = / (?:I{1,3}|IV|\d)$/;

/** Matches "Key Holder" and "Archivist". */
const OCCUPATION_SUFFIX_PATTERN = /\p{L}{3}(?:er|or|ist|ian|man|woman)(?: \(.*\))?$/iu;
/** Matches "The Ivy" and "Nando's". */
const EMPLOYER_FORM_PATTERN = /^the |['’]s$/i;

/** The magnitude from which the score of a name needs no support from other entries. */
export const STRONG_NAME_SCORE = 2;
/** Matches the start of a remark on a qualification. */
export const GRADE_PATTERN =
  /^(?:2[:.][12]\b|(?:first|second)[- ]class|distinction|merit|minor in|C?GPA\b)/i;

export function hasJobTitleWord(text: string): boolean {
  return splitWords(text).some((word) => JOB_TITLE_WORDS.has(word));
}

/** Evidence from the form of a name, which is weaker than any known word: between -1 and 1. */
export function scoreNameForm(text: string): number {
  const lastWord = splitWords(text).at(-1) ?? '';
  if (EMPLOYER_FORM_PATTERN.test(text) || SURNAME_TITLE_WORDS.has(lastWord)) return -0.25;
  if (WORK_AREA_WORDS.has(lastWord)) return 0.5;
  return OCCUPATION_SUFFIX_PATTERN.test(text) ? 0.25 : 0;
}

/** Positive for text that reads as a job title, negative for an employer, and 0 when unknown. */
export function scoreJobTitle(text: string): number {
  const words = splitWords(text);
  const hasWordIn = (wordSet: Set<string>): boolean => words.some((word) => wordSet.has(word));
  const [mainPhrase = ''] = text.split(/[,(]| (?:of|for|in|to|[-–—]) /);
  const mainNoun = splitWords(mainPhrase.replace(TITLE_LEVEL_PATTERN, '')).at(-1) ?? '';

  if (JOB_TITLE_WORDS.has(mainNoun)) return 3;
  if (hasWordIn(LEGAL_SUFFIXES)) return -3;
  // Elsewhere, a title word can be part of an employer's name, as in "Student Loans Group".
  const hasTitleWord = words.some(
    (word) => JOB_TITLE_WORDS.has(word) && !SURNAME_TITLE_WORDS.has(word),
  );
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
