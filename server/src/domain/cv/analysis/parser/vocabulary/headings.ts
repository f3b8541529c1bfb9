import { hasJobTitleWord } from './roles.js';
import type { CvSectionKind } from '../../../../../schemas/cvContent.js';

/** `other` is a section that the builder has no field for, such as awards or interests. */
export type SectionKind = CvSectionKind | 'other';

/** Each pattern matches a whole heading in lower case, with everything but letters removed. */
const HEADING_SOURCES: [SectionKind, string][] = [
  [
    'contact',
    '(contact|personal)(details?|info|information|data)|contacts?(me)?|details|links|profiles|social(media|links)?|findmeonline|getintouch|kontakt',
  ],
  [
    'summary',
    '(professional|career|personal|executive)?(summary|profile|objectives?|statement|overview)|(profile)summary|about(me|myself)?|summaryof(qualifications|experience)|(qualifications|career)(summary|highlights)|introduction|bio|profil|perfil',
  ],
  [
    'experience',
    '(work|working|professional|relevant|employment|career|industry|clinical|teaching|research|volunteer|voluntary|leadership|other|additional|internship)?experiences?|(work|employment|career|professional|job|teaching|clinical)(history|background|record)|(employment|experience|work|internship)(details|summary)|(current|previous|past|present)(employment|roles?|positions?)|employment|internships?|volunteer(ing|work)?|voluntarywork|(clinical|school|work)(placements|rotations)|(teaching)?(positions|posts)(held)?|positionsofresponsibility|(academic|professional)?appointments|military(service)?|berufserfahrung|experiencia(laboral|profesional)?|expériences?(professionnelles?)?',
  ],
  [
    'education',
    'education(al)?(background|history|qualifications?|details)?|academic(s|background|history|qualifications?|details|record|profile|credentials)|(professional)?qualifications|ausbildung|formation|educación',
  ],
  [
    'skills',
    '(technical|key|core|professional|soft|hard|computer|it|digital|personal|relevant|top|additional|other|clinical)?(skills?(set|summary)?|competenc(i?es|y)|proficienc(ies|y)|strengths|expertise|abilities|capabilities)|areasof(expertise|strength)|(computer|it|technical)(literacy|knowledge)|technologies|techstack|programminglanguages|kenntnisse|compétences|habilidades',
  ],
  [
    'projects',
    '(personal|selected|academic|key|side|technical|relevant|notable|university|opensource)?projects|project(experience|work)|portfolio|opensource|projekte|projets|proyectos',
  ],
  [
    'certifications',
    '(professional)?(certifications?|certificates?|licen[sc]es|licensure|registrations?|credentials)|courses|trainings?|(continuing)?professionaldevelopment',
  ],
  [
    'languages',
    '(spoken|foreign)?languages(known|spoken)?|language(skills|proficiency)|sprachen|langues|idiomas',
  ],
  [
    'other',
    '(selected|key)?(awards|honou?rs|achievements|accomplishments|publications)|(research|personal)?interests|grants|funding|hobbies|references|referees|(extracurricular)?activities|extracurriculars?|(relevant)?coursework|patents|talks|presentations|conferences|(professional)?(memberships|affiliations)|leadership|(additional|other)information|miscellaneous|declaration|contributions',
  ],
];

const HEADING_PATTERNS = HEADING_SOURCES.map(
  ([kind, source]) => [kind, new RegExp(`^(?:${source})$`)] as const,
);

const QUALIFIED_HEADING_PATTERNS: [SectionKind, RegExp][] = [
  ['projects', /\bprojects\b/i],
  [
    'experience',
    /\b(?:experiences?|employment|placements|rotations)$|^(?:experience|employment)\b|^(?:work|career)$/i,
  ],
  ['skills', /\b(?:skills|competencies|tools|expertise)\b|^software$/i],
  ['education', /\beducation$/i],
  ['certifications', /\b(?:certifications|certificates|licen[sc]es)$/i],
  ['summary', /\bsummary$/i],
];

/** Matches the number in "II. Experience" and "02 / Experience". */
const SECTION_NUMBER_PATTERN = /^(?:[IVX]+\.|\W?\d{1,2}\W{0,2}) /;
const MAX_HEADING_LENGTH = 60;

function matchHeading(text: string): SectionKind | undefined {
  const letters = text.toLowerCase().replace(/\P{L}/gu, '');
  return HEADING_PATTERNS.find(([, pattern]) => pattern.test(letters))?.[0];
}

/** Recognises a usual heading. A compound such as "Skills & Awards" takes the kind that it has a field for. */
export function findHeadingKind(text: string): SectionKind | undefined {
  if (text.length > MAX_HEADING_LENGTH || /\d{2}.*\d|[.,]$|^[•\p{Ll}].* /u.test(text))
    return undefined;
  const kinds = text
    .replace(SECTION_NUMBER_PATTERN, '')
    .split(/[&/,+]| and /i)
    .map(matchHeading);
  return kinds.every(Boolean) ? (kinds.find((kind) => kind !== 'other') ?? 'other') : undefined;
}

/** Recognises looser wording, which is safe only for text already known to look like a heading. */
export function findQualifiedHeadingKind(text: string): SectionKind | undefined {
  if (hasJobTitleWord(text) && /,| of /i.test(text)) return undefined;
  const [firstPart = '', secondPart] = text.replace(/:$/, '').split(/[&/,]| and /i);
  return (
    (secondPart && matchHeading(firstPart)) ||
    QUALIFIED_HEADING_PATTERNS.find(([, pattern]) => pattern.test(text.replace(/:$/, '')))?.[0]
  );
}
