import type { CvEntrySection } from '@/domain/cv/cvEntries';

export type CvInputKind = 'text' | 'title' | 'name' | 'email' | 'phone' | 'url';

export type CvFieldDefinition = {
  key: string;
  label: string;
  placeholder: string;
  inputKind: CvInputKind;
};

type EntryForm = {
  title: string;
  addLabel: string;
  emptyMessage: string;
  fields: [CvFieldDefinition, ...CvFieldDefinition[]];
  dateFields: { key: string; label: string; futureYearCount?: number }[];
  /** Absent for an entry that has no bullets. */
  bulletPlaceholder?: string;
};

const START_DATE_FIELD = { key: 'startDate', label: 'Start date' };
const END_DATE_FIELD = { key: 'endDate', label: 'End date' };
const DATE_RANGE_FIELDS = [START_DATE_FIELD, END_DATE_FIELD];

const LOCATION_FIELD: CvFieldDefinition = {
  key: 'location',
  label: 'Location (optional)',
  placeholder: 'Town or city',
  inputKind: 'title',
};

export const CONTACT_FIELDS: CvFieldDefinition[] = [
  { key: 'name', label: 'Full name', placeholder: 'First and last name', inputKind: 'name' },
  {
    key: 'headline',
    label: 'Headline (optional)',
    placeholder: 'Your role, in a few words',
    inputKind: 'text',
  },
  { key: 'email', label: 'Email', placeholder: 'name@example.com', inputKind: 'email' },
  { key: 'phone', label: 'Phone', placeholder: 'With your country code', inputKind: 'phone' },
  LOCATION_FIELD,
];

export const ENTRY_FORMS: Record<CvEntrySection, EntryForm> = {
  experience: {
    title: 'Job',
    addLabel: 'Add a job',
    emptyMessage: 'No jobs yet. Add one, or tap Suggest and answer three short questions.',
    fields: [
      {
        key: 'title',
        label: 'Job title',
        placeholder: 'Such as Sales Assistant',
        inputKind: 'title',
      },
      { key: 'company', label: 'Company', placeholder: 'Who you worked for', inputKind: 'title' },
      LOCATION_FIELD,
    ],
    dateFields: DATE_RANGE_FIELDS,
    bulletPlaceholder: 'What you did, and what changed',
  },
  education: {
    title: 'Qualification',
    addLabel: 'Add a qualification',
    emptyMessage: 'No qualifications yet. One that you are still studying for counts.',
    fields: [
      {
        key: 'qualification',
        label: 'Qualification',
        placeholder: 'Such as BSc Economics',
        inputKind: 'title',
      },
      {
        key: 'institution',
        label: 'School or university',
        placeholder: 'Where you studied',
        inputKind: 'title',
      },
      LOCATION_FIELD,
    ],
    // A student's end date is an expected graduation.
    dateFields: [START_DATE_FIELD, { ...END_DATE_FIELD, futureYearCount: 4 }],
    bulletPlaceholder: 'A grade, module or award',
  },
  projects: {
    title: 'Project',
    addLabel: 'Add a project',
    emptyMessage: 'No projects yet. Add something that you built, wrote or organised.',
    fields: [
      { key: 'name', label: 'Project name', placeholder: 'What you called it', inputKind: 'text' },
      {
        key: 'url',
        label: 'Link (optional)',
        placeholder: 'example.com/project',
        inputKind: 'url',
      },
    ],
    dateFields: DATE_RANGE_FIELDS,
    bulletPlaceholder: 'Your part, and the result',
  },
  certifications: {
    title: 'Certificate',
    addLabel: 'Add a certificate',
    emptyMessage: 'No certificates yet. Licences and short courses belong here too.',
    fields: [
      {
        key: 'name',
        label: 'Certificate name',
        placeholder: 'Such as First Aid at Work',
        inputKind: 'title',
      },
      {
        key: 'issuer',
        label: 'Awarded by (optional)',
        placeholder: 'The organisation',
        inputKind: 'title',
      },
    ],
    dateFields: [{ key: 'date', label: 'Date' }],
  },
  languages: {
    title: 'Language',
    addLabel: 'Add a language',
    emptyMessage: 'No languages yet. Add each one that you could work in.',
    fields: [
      { key: 'name', label: 'Language', placeholder: 'Such as English', inputKind: 'title' },
      {
        key: 'proficiency',
        label: 'Level (optional)',
        placeholder: 'Native, fluent or IELTS 7.5',
        inputKind: 'text',
      },
    ],
    dateFields: [],
  },
};
