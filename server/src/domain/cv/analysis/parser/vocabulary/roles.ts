import { createWordSet, splitWords } from './wordSet.js';

const JOB_TITLE_WORDS = createWordSet(`
  accountant actor actuary administrator adviser advisor advocate agent aide ambassador analyst
  animator apprentice architect artist assessor assistant associate attendant attorney auditor
  author babysitter baker banker barista barrister bartender bookkeeper broker builder buyer captain
  caregiver carer carpenter cashier ceo cfo chair chef chemist chief cio cleaner clerk clinician cmo
  coach consultant contractor contributor controller coo cook coordinator copywriter counsel
  counsellor counselor courier creator cto curator dean dentist designer developer dietitian
  director dispatcher doctor driver economist editor educator electrician employee engineer estimator
  evangelist examiner executive expert facilitator fellow firefighter fitter foreman founder
  freelancer fundraiser generalist guard guide hairdresser handler head headteacher helper host
  hostess housekeeper hygienist illustrator inspector installer instructor intern internship
  interpreter investigator journalist labourer laborer lawyer lead leader lecturer liaison librarian
  lifeguard machinist maintainer manager marketer master mechanic member mentor merchandiser midwife
  nanny nurse officer operative operator optometrist organiser organizer owner packer paralegal
  paramedic partner pharmacist photographer physician physiotherapist pilot planner plumber porter
  postdoc practitioner president principal producer professor programmer psychologist radiographer
  receptionist recruiter registrar rep reporter representative researcher rn scientist sde secretary
  server sister solicitor specialist sre steward strategist student stylist superintendent
  supervisor surgeon surveyor swe teacher technician technologist teller tester therapist trader
  trainee trainer translator treasurer tutor underwriter veterinarian volunteer vp waiter waitress
  welder worker writer
`);

const SENIORITY_WORDS = createWordSet('senior junior sr jr deputy graduate staff acting freelance');

const LEGAL_SUFFIXES = createWordSet(
  'inc llc llp ltd limited plc corp corporation gmbh ag pvt pty bv company employer',
);

const SCHOOL_WORDS = createWordSet(`
  university universidad universität université college institute school academy polytechnic
  conservatoire gymnasium seminary mit iit eth ucl lse
`);

const ORGANISATION_WORDS = createWordSet(`
  agency airlines airways association associates bank cafe café capital center centre charity clinic
  club co consulting council foundation group holdings hospice hospital hotel industries infirmary
  international lab laboratory labs ministry nhs partners restaurant services society software
  solutions store stores studio studios systems technologies trust ventures
`);

const QUALIFICATION_PATTERN =
  /\b(?:bachelor|master|doctor|associate (?:of|degree|in)|diploma|degree|certificate|baccalaur|a[- ]levels?|gcses?|btec|nvq|hn[cd]|pgce|pgdip|ph\.? ?d|dphil|mba|ll[bm]|mbbs|[bm]\.? ?(?:sc|eng|tech|com|ed|phil|res|ba|sn|fa)\b|[bm]\.?[aes]\b|[hs]sc\b)/i;

export function hasJobTitleWord(text: string): boolean {
  return splitWords(text).some((word) => JOB_TITLE_WORDS.has(word));
}

/** Positive for text that reads as a job title, negative for an employer, and 0 when unknown. */
export function scoreJobTitle(text: string): number {
  const words = splitWords(text);
  const hasWordIn = (wordSet: Set<string>): boolean => words.some((word) => wordSet.has(word));
  const lastWord = splitWords(text.split(/[,(]| (?:of|for|in|[-–—]) /)[0] ?? '').at(-1) ?? '';

  if (JOB_TITLE_WORDS.has(lastWord)) return 3;
  if (hasWordIn(LEGAL_SUFFIXES)) return -3;
  const titleScore = hasWordIn(JOB_TITLE_WORDS) ? 2 : Number(hasWordIn(SENIORITY_WORDS));
  return titleScore - (hasWordIn(ORGANISATION_WORDS) || hasWordIn(SCHOOL_WORDS) ? 2 : 0);
}

/** Positive for text that reads as a qualification, negative for an institution. */
export function scoreQualification(text: string): number {
  const isSchool = splitWords(text).some((word) => SCHOOL_WORDS.has(word));
  return (QUALIFICATION_PATTERN.test(text) ? 3 : 0) - (isSchool ? 2 : 0);
}

export function isLegalSuffix(text: string): boolean {
  return LEGAL_SUFFIXES.has(splitWords(text).join(' '));
}
