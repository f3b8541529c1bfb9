import { scoreJobTitle, scoreQualification } from './roles.js';
import { createWordSet, listDisplayNames } from './wordSet.js';

const LOCATION_NAMES = createWordSet(`
  remote hybrid online on-site onsite
  london manchester birmingham leeds glasgow edinburgh liverpool bristol sheffield cardiff belfast
  newcastle nottingham leicester oxford cambridge brighton southampton york dublin paris berlin
  munich hamburg frankfurt amsterdam brussels madrid barcelona lisbon rome milan zurich geneva vienna
  prague warsaw stockholm oslo copenhagen helsinki athens istanbul moscow kyiv new_york new_york_city
  nyc san_francisco los_angeles chicago boston seattle austin denver atlanta dallas houston miami
  washington san_diego san_jose philadelphia toronto vancouver montreal ottawa mexico_city são_paulo
  buenos_aires bogotá lagos abuja accra nairobi cairo johannesburg cape_town dubai abu_dhabi doha
  riyadh mumbai delhi new_delhi bengaluru bangalore chennai hyderabad pune kolkata noida gurugram
  karachi lahore islamabad dhaka colombo kathmandu bangkok hanoi jakarta manila kuala_lumpur
  hong_kong beijing shanghai shenzhen taipei seoul tokyo sydney melbourne brisbane perth auckland
`);

/** The US states, and the regions and short forms that `Intl.DisplayNames` lacks. */
const REGION_NAMES = createWordSet(`
  uk usa us uae u.s. u.k. england scotland wales northern_ireland korea turkey ontario
  alabama alaska arizona arkansas california colorado connecticut delaware florida hawaii idaho
  illinois indiana iowa kansas kentucky louisiana maine maryland massachusetts michigan minnesota
  mississippi missouri montana nebraska nevada new_hampshire new_jersey new_mexico north_carolina
  north_dakota ohio oklahoma oregon pennsylvania rhode_island south_carolina south_dakota tennessee
  texas utah vermont virginia west_virginia wisconsin wyoming
`);

const REGION_CODE_PATTERN =
  /^(?:A[BKLRZ]|BC|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ABDEINOST]|N[CDEHJMSVY]|NSW|O[HKNR]|PA|QC|QLD|RI|S[CD]|T[NX]|UT|V[AT]|VIC|W[AIVY])(?: \d{4,5})?$/;

/** A postcode of the UK, Canada, the US, Australia or India, or a house number and a street. */
const ADDRESS_PATTERN =
  /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\b[A-Z]{2,3},? \d{4,5}$|\p{Ll} ?[-–]? \d{6}$|^\d+\w?,? .*\b(?:Road|Rd|Street|St|Avenue|Ave|Lane|Drive|Close|Way|Boulevard|Blvd)\b/u;

/** Matches the break in "Acme - Salem" and "Acme. Salem", but not "St. Albans". */
const NAME_SEPARATOR_PATTERN = / - |\p{L}{4}\. /u;

const MAX_LOCATION_LENGTH = 50;
const MAX_TOWN_WORD_COUNT = 3;

const COUNTRY_NAMES = listDisplayNames('region');

export function isRegionName(text: string): boolean {
  const name = text.toLowerCase();
  return REGION_NAMES.has(name) || COUNTRY_NAMES.has(name);
}

function isLocationName(text: string): boolean {
  return LOCATION_NAMES.has(text.toLowerCase()) || isRegionName(text);
}

export function isAddress(text: string): boolean {
  return ADDRESS_PATTERN.test(text);
}

export function isTownName(text: string): boolean {
  return (
    /^\p{Lu}[\p{L} .'’-]*$/u.test(text) &&
    !NAME_SEPARATOR_PATTERN.test(text) &&
    text.split(' ').length <= MAX_TOWN_WORD_COUNT &&
    scoreJobTitle(text) === 0 &&
    scoreQualification(text) === 0
  );
}

/** Matches a well-known location, or a town followed by its state or country. */
export function isLocation(text: string): boolean {
  if (text.length > MAX_LOCATION_LENGTH) return false;
  const [first = '', ...rest] = text.replace(/ \((?:remote|hybrid)\)$/i, '').split(/, ?/);
  if (rest.length === 0) return isLocationName(first);

  // "Boots, Leeds" is an employer and a city, so a town needs a state or a country after it.
  const isRegion = (name: string): boolean => REGION_CODE_PATTERN.test(name) || isRegionName(name);
  return isLocationName(first)
    ? rest.every((name) => isRegion(name) || isTownName(name))
    : isTownName(first) && rest.every(isRegion);
}
