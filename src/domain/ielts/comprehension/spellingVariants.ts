/** A list, because a suffix rule would also accept misspellings such as "flor" for "flour". */
const BRITISH_SPELLINGS = new Map(
  Object.entries({
    airplane: 'aeroplane',
    aluminum: 'aluminium',
    analyze: 'analyse',
    behavior: 'behaviour',
    catalog: 'catalogue',
    center: 'centre',
    color: 'colour',
    defense: 'defence',
    enrollment: 'enrolment',
    favorite: 'favourite',
    fertilizer: 'fertiliser',
    fiber: 'fibre',
    flavor: 'flavour',
    gray: 'grey',
    harbor: 'harbour',
    humor: 'humour',
    jewelry: 'jewellery',
    kilometer: 'kilometre',
    labor: 'labour',
    license: 'licence',
    liter: 'litre',
    meter: 'metre',
    mold: 'mould',
    neighbor: 'neighbour',
    organization: 'organisation',
    organizer: 'organiser',
    plow: 'plough',
    program: 'programme',
    sulfur: 'sulphur',
    theater: 'theatre',
    traveler: 'traveller',
    traveling: 'travelling',
    vapor: 'vapour',
  }),
);

/** Replaces the US spellings in lower-case `text`, in the singular and the plural. */
export function convertToBritishSpelling(text: string): string {
  return text.replace(
    /\b([a-z]+?)(s?)\b/g,
    (_match, stem: string, pluralEnding: string) =>
      `${BRITISH_SPELLINGS.get(stem) ?? stem}${pluralEnding}`,
  );
}
