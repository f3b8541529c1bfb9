import {
  createEmptyCvContent,
  type CvVersion,
  getDefaultSectionOrder,
} from '@/domain/cv/cvVersion';
import type { CvContent, CvExperience, CvTextItem } from '@/generated';

export function buildTextItems(idPrefix: string, texts: string[]): CvTextItem[] {
  return texts.map((text, index) => ({ id: `${idPrefix}-${index}`, text }));
}

export function buildJob(overrides: Partial<CvExperience> = {}): CvExperience {
  return {
    id: 'job',
    title: 'Product Manager',
    company: 'Northwind',
    location: 'Leeds',
    startDate: '2023-03',
    endDate: 'present',
    bullets: buildTextItems('bullet', [
      'Launched instant payouts to 40,000 sellers.',
      'Responsible for the onboarding flow.',
    ]),
    ...overrides,
  };
}

/** The smallest CV that can be exported, with `overrides` added. */
export function buildCvContent(overrides: Partial<CvContent> = {}): CvContent {
  return {
    ...createEmptyCvContent({ name: 'Amara Okafor', email: 'amara@example.com' }),
    ...overrides,
  };
}

export function buildCvVersion(overrides: Partial<CvVersion> = {}): CvVersion {
  return {
    id: 'cv',
    name: 'General',
    targetRole: 'Product Manager',
    jobDescription: '',
    templateId: 'modern',
    paperSize: 'a4',
    sectionOrder: getDefaultSectionOrder(false),
    content: buildCvContent(),
    suggestions: [],
    placeholders: [],
    unassignedText: [],
    updatedAt: new Date('2026-01-06T10:00:00Z'),
    ...overrides,
  };
}

export const SUMMARY_REWRITE = {
  id: 'summary',
  kind: 'rewrite',
  path: 'content/summary',
  originalText: 'My own words.',
  suggestedText: 'Better words.',
  reason: 'Clearer.',
} as const;

export const STUDENT_CV_CONTENT: CvContent = {
  ...createEmptyCvContent({
    name: 'Tiffany Griffin',
    headline: 'Mechanical Engineering Student',
    email: 'tiffany@example.com',
    location: 'Sheffield',
  }),
  summary:
    'Final-year Engineering student who enjoys testing ideas in the workshop. Looking for a graduate role in product design.',
  education: [
    {
      id: 'degree',
      qualification: 'BEng Mechanical Engineering',
      institution: 'University of Sheffield',
      location: 'Sheffield',
      startDate: '2023-09',
      endDate: 'present',
      bullets: buildTextItems('degree', ['On course for a first, with 78% in fluid mechanics.']),
    },
  ],
  projects: [
    {
      id: 'pump',
      name: 'Solar water pump',
      url: 'example.com/pump',
      startDate: '2025-01',
      endDate: '2025-06',
      bullets: buildTextItems('pump', [
        'Designed and built a pump for under £120 in a team of four.',
        'Verified offline workflow efficiency with 30 field tests.',
      ]),
    },
  ],
  skills: buildTextItems('skill', ['SolidWorks', 'MATLAB', '3D printing', 'Technical writing']),
};

export const TYPICAL_CV_CONTENT: CvContent = {
  contact: {
    name: 'Amara Okafor',
    headline: 'Product Manager',
    email: 'amara@example.com',
    phone: '+44 7700 900123',
    location: 'Leeds, UK',
    links: buildTextItems('link', ['example.com/amara']),
  },
  summary:
    'Product manager with six years in payments and customer support. Turns customer evidence into small, measurable releases, and works closely with design and engineering.',
  experience: [
    buildJob(),
    buildJob({
      id: 'lead',
      title: 'Support Lead',
      company: 'Contoso',
      location: 'Manchester',
      startDate: '2020-01',
      endDate: '2023-02',
      bullets: buildTextItems('lead', [
        'Led a team of eight across email and chat.',
        'Halved response time by rebuilding the triage queue around the reasons that customers gave for writing, then trained two other offices to run it.',
        'Wrote the 60 help articles that customers open most.',
      ]),
    }),
    buildJob({
      id: 'agent',
      title: 'Support Agent',
      company: 'Contoso',
      location: '',
      startDate: '2018-09',
      endDate: '2019-12',
      bullets: buildTextItems('agent', [
        'Resolved 45 tickets a day with a 96% satisfaction score.',
      ]),
    }),
  ],
  education: [
    {
      id: 'degree',
      qualification: 'BSc Economics',
      institution: 'University of Leeds',
      location: '',
      startDate: '2015',
      endDate: '2018',
      bullets: [],
    },
  ],
  skills: buildTextItems('skill', [
    'Roadmapping',
    'User research',
    'A/B testing',
    'SQL',
    'Stakeholder management',
  ]),
  projects: [
    {
      id: 'guide',
      name: 'Open fees guide',
      url: 'https://example.com/fees',
      startDate: '2022',
      endDate: '',
      bullets: buildTextItems('guide', ['Compared card fees for 2,000 monthly readers.']),
    },
  ],
  certifications: [
    { id: 'owner', name: 'Certified Product Owner', issuer: 'Fabrikam Institute', date: '2022-11' },
  ],
  languages: [
    { id: 'english', name: 'English', proficiency: 'Native' },
    { id: 'french', name: 'French', proficiency: 'Intermediate' },
  ],
};

/** The typical CV with `jobCount` jobs of five bullets each. */
export function buildLongCvContent(jobCount: number): CvContent {
  const experience = Array.from({ length: jobCount }, (_job, jobIndex) =>
    buildJob({
      id: `job-${jobIndex}`,
      title: `Programme Manager, Region ${jobIndex + 1}`,
      startDate: `${2024 - jobIndex}-02`,
      endDate: `${2025 - jobIndex}-01`,
      bullets: buildTextItems(
        `job-${jobIndex}`,
        [2, 3, 4, 5, 6].map(
          (count) =>
            `Delivered ${count} releases for ${jobIndex + 2} markets, working with finance, legal and support teams to keep every launch on schedule and within budget.`,
        ),
      ),
    }),
  );
  return { ...TYPICAL_CV_CONTENT, experience };
}
