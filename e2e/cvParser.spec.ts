import { CV_TEMPLATE_IDS } from '@/domain/cv/cvVersion';
import type { CvContent } from '@/generated';
import {
  buildCvVersion,
  buildLongCvContent,
  STUDENT_CV_CONTENT,
  TYPICAL_CV_CONTENT,
} from '@test/support/cv/sampleCvs';

import { createPdfAnalyser, printHtml } from './support/cv/analysis/analysisSteps';
import { AWKWARD_CV_CONTENT } from './support/cv/analysis/awkwardCv';
import { LAYOUTS, renderLayout } from './support/cv/analysis/layouts';
import { PERSONAS } from './support/cv/analysis/personas';
import { printCv } from './support/cv/printCv';
import { expect, test } from './support/fixtures';

const ROUND_TRIP_CONTENTS: CvContent[] = [
  STUDENT_CV_CONTENT,
  TYPICAL_CV_CONTENT,
  buildLongCvContent(14),
  AWKWARD_CV_CONTENT,
  ...['Иван Петров', '李明', 'محمد علي'].map((name) => ({
    ...STUDENT_CV_CONTENT,
    contact: { ...STUDENT_CV_CONTENT.contact, name },
  })),
];

function removeIds(content: object): unknown {
  return JSON.parse(JSON.stringify(content, (key, value) => (key === 'id' ? undefined : value)));
}

for (const templateId of CV_TEMPLATE_IDS) {
  test(`a CV exported in ${templateId} imports with every field equal and full compatibility`, async ({
    page,
    server,
  }) => {
    const analysePdf = await createPdfAnalyser(server);

    for (const content of ROUND_TRIP_CONTENTS) {
      const result = await analysePdf(await printCv(page, buildCvVersion({ content, templateId })));

      const { sectionKinds: _sectionKinds, ...importedContent } = result.parsedCv;
      expect(removeIds(importedContent)).toEqual(removeIds(content));
      expect(result).toMatchObject({ compatibility: 100, unassignedText: [] });
    }
  });
}

test('the contacts, jobs, education and skills are read from each layout', async ({
  page,
  server,
}) => {
  const analysePdf = await createPdfAnalyser(server);

  for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
    for (const persona of PERSONAS) {
      const { parsedCv } = await analysePdf(await printHtml(page, renderLayout(persona, layout)));

      expect.soft(parsedCv, `${persona.headline} in "${layoutName}"`).toMatchObject({
        contact: { email: persona.email, phone: persona.phone },
        experience: persona.jobs.map(({ title, company }) => ({
          title,
          company: expect.stringMatching(new RegExp(`^${company}`, 'i')),
        })),
        education: [{ qualification: persona.qualification, institution: persona.institution }],
        skills: persona.skills.map((text) => ({ text })),
      });
    }
  }
});
