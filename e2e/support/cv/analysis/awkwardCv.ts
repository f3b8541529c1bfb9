import type { CvContent } from '@/generated';

import { buildJob, buildTextItems } from '../../../../test/support/cv/sampleCvs';

/** Valid values that tempt a parser to split, swap or drop a field. */
export const AWKWARD_CV_CONTENT: CvContent = {
  contact: {
    name: 'Siobhán O’Neill-Baker',
    headline: 'Nurse | Educator',
    email: 's.oneill+cv@example.co.uk',
    phone: '0161 496 0000',
    location: 'Hebden Bridge',
    links: buildTextItems('link', [
      'example.ie',
      'https://example.com/in/siobhan-oneill-baker-1234567890',
    ]),
  },
  summary: 'Nurse and educator since 2012.\nLooking for a role in R&D <or> teaching.',
  experience: [
    buildJob({
      title: 'Teacher, Primary School',
      company: 'Ted Baker',
      location: 'Stoke-on-Trent',
      bullets: buildTextItems('first', [
        'Ward Manager, 2019 – 2020',
        'Skills: triage, wound care',
        '3 audits passed with no findings, after a year-long, department-wide, evidence-based review of the hand-over process that involved Leeds, York and Hull',
      ]),
    }),
    buildJob({
      title: 'CEO',
      company: 'Expo 2020',
      location: 'Dubai',
      startDate: '2019',
      endDate: '2021',
      bullets: [],
    }),
    buildJob({
      title: 'Account Manager - UK',
      company: 'example.com',
      location: '',
      startDate: '2018-06',
      endDate: '2018-06',
      bullets: [],
    }),
    buildJob({
      title: 'Customer Experience',
      company: 'Smith, Jones & Co.',
      location: 'Remote',
      startDate: '2016-01',
      endDate: '2018-05',
    }),
  ],
  education: [
    {
      id: 'a',
      qualification: 'Nursing, with honours',
      institution: 'University of California, San Diego',
      location: '',
      startDate: '2008',
      endDate: '2012',
      bullets: [],
    },
    {
      id: 'b',
      qualification: 'A levels',
      institution: 'St Mary’s',
      location: 'Todmorden',
      startDate: '',
      endDate: '2008',
      bullets: [],
    },
  ],
  skills: buildTextItems('skill', [
    'C++',
    '.NET',
    'R',
    'Reading, writing and arithmetic',
    'Education',
    'Advanced life support',
    'Microsoft Office (Word, Excel)',
    'Safeguarding',
    'Infection control',
    'Leadership',
  ]),
  projects: [
    { id: 'a', name: 'Node.js rota tool', url: '', startDate: '', endDate: '', bullets: [] },
    {
      id: 'b',
      name: 'Ward garden',
      url: 'example.org',
      startDate: '',
      endDate: '',
      bullets: buildTextItems('garden', ['Planted it']),
    },
  ],
  certifications: [
    { id: 'a', name: 'First Aid, Level 3', issuer: '', date: '' },
    { id: 'b', name: 'Excel 2019', issuer: 'Contoso, Inc.', date: '2021' },
  ],
  languages: [
    { id: 'a', name: 'British Sign Language', proficiency: 'Level 2' },
    { id: 'b', name: 'Irish', proficiency: '' },
  ],
};
