import { insertCvVersion } from '@/db/cv/cvVersionRepository';
import type { Database } from '@/db/database';
import { createEmptyCvContent, getDefaultSectionOrder } from '@/domain/cv/cvVersion';
import type { CvContent, CvTextItem } from '@/generated';
import { randomUUID } from 'expo-crypto';

import { seedCvAnalysis } from './seedCvAnalysis';

const VERSIONS = [
  { name: 'General', templateId: 'classic' },
  { name: 'Fintech application', templateId: 'modern' },
] as const;

function buildTextItems(texts: string[]): CvTextItem[] {
  return texts.map((text) => ({ id: randomUUID(), text }));
}

function buildContent(): CvContent {
  return {
    ...createEmptyCvContent({
      name: 'Amara Okafor',
      headline: 'Product Manager',
      email: 'amara@example.com',
      phone: '+44 7700 900123',
      location: 'Leeds',
    }),
    summary:
      'Product manager with six years in payments and customer support. Turns customer evidence into small, measurable releases.',
    experience: [
      {
        id: randomUUID(),
        title: 'Product Manager',
        company: 'Northwind',
        location: 'Leeds',
        startDate: '2023-03',
        endDate: 'present',
        bullets: buildTextItems([
          'Launched instant payouts to 40,000 sellers in three markets.',
          'Responsible for the onboarding flow.',
          'Cut failed payments by a fifth with clearer retry messages.',
        ]),
      },
      {
        id: randomUUID(),
        title: 'Support Lead',
        company: 'Contoso',
        location: 'Leeds',
        startDate: '2020-06',
        endDate: '2023-02',
        bullets: buildTextItems([
          'Led a team of eight across email and chat.',
          'Halved first-response time by rebuilding the triage queue.',
        ]),
      },
    ],
    education: [
      {
        id: randomUUID(),
        qualification: 'BSc Economics',
        institution: 'University of Leeds',
        location: '',
        startDate: '2016',
        endDate: '2019',
        bullets: [],
      },
    ],
    skills: buildTextItems(['Roadmapping', 'User research', 'A/B testing', 'SQL']),
  };
}

export async function seedCvs(database: Database): Promise<void> {
  for (const { name, templateId } of VERSIONS) {
    await insertCvVersion(database, {
      name,
      templateId,
      targetRole: 'Product Manager',
      jobDescription: '',
      paperSize: 'a4',
      sectionOrder: getDefaultSectionOrder(false),
      content: buildContent(),
      suggestions: [],
      unassignedText: [],
    });
  }
  await seedCvAnalysis(database, buildContent());
}
