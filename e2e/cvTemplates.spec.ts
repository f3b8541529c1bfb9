import { expect, type Page, test } from '@playwright/test';
import { extractLinks, getDocumentProxy } from 'unpdf';

import { toEntryView } from '@/domain/cv/cvEntries';
import { CV_TEMPLATE_IDS, type CvVersion } from '@/domain/cv/cvVersion';
import type { CvContent } from '@/generated';
import {
  buildCvContent,
  buildCvVersion,
  buildJob,
  buildLongCvContent,
  buildTextItems,
  STUDENT_CV_CONTENT,
  TYPICAL_CV_CONTENT,
} from '@test/support/cv/sampleCvs';

import { extractPageTexts, printCv } from './support/cv/printCv';

const FOUR_PAGE_JOB_COUNTS = { classic: 12, modern: 12, compact: 14 };

async function printPageTexts(page: Page, overrides: Partial<CvVersion>): Promise<string[]> {
  return extractPageTexts(await printCv(page, buildCvVersion(overrides)));
}

/** Removes the bullets, separators and line breaks that the template adds between fields. */
function normalizeText(texts: string[]): string {
  return texts.join(' ').replace(/[•·]/g, ' ').replace(/\s+/g, ' ').trim();
}

function listEntryFields(entries: CvContent['experience' | 'education' | 'projects']): string[] {
  return entries
    .map(toEntryView)
    .flatMap(({ title, dates, subtitle, location, url, bullets }) => [
      title,
      dates,
      subtitle,
      location,
      url,
      ...bullets.map(({ text }) => text),
    ]);
}

function listFields({ contact, ...content }: CvContent): string[] {
  const sections = {
    SUMMARY: [content.summary],
    EXPERIENCE: listEntryFields(content.experience),
    EDUCATION: listEntryFields(content.education),
    SKILLS: content.skills.map(({ text }) => text),
    PROJECTS: listEntryFields(content.projects),
    CERTIFICATIONS: content.certifications
      .map(toEntryView)
      .flatMap(({ title, subtitle, dates }) => [title, subtitle, dates]),
    LANGUAGES: content.languages.map(({ name, proficiency }) => `${name} (${proficiency})`),
  };
  return [
    contact.name,
    contact.headline,
    contact.email,
    contact.phone,
    contact.location,
    ...contact.links.map(({ text }) => text),
    ...Object.entries(sections).flatMap(([heading, fields]) =>
      fields.length ? [heading, ...fields] : [],
    ),
  ];
}

for (const templateId of CV_TEMPLATE_IDS) {
  test.describe(`the ${templateId} template`, () => {
    const samples = [
      { name: "a student's CV", content: STUDENT_CV_CONTENT, pageCount: 1 },
      { name: 'a typical CV', content: TYPICAL_CV_CONTENT, pageCount: 1 },
      {
        name: 'a four-page CV',
        content: buildLongCvContent(FOUR_PAGE_JOB_COUNTS[templateId]),
        pageCount: 4,
      },
    ];
    for (const { name, content, pageCount } of samples) {
      test(`prints every field of ${name}, whole and in order`, async ({ page }) => {
        const pageTexts = await printPageTexts(page, { templateId, content });

        expect(pageTexts).toHaveLength(pageCount);
        expect(normalizeText(pageTexts)).toBe(normalizeText(listFields(content)));
      });
    }

    test('prints names in other scripts as extractable text', async ({ page }) => {
      const names = ['Иван Петров', '李明', 'محمد علي', 'Nguyễn Thị Ánh'];
      const content = buildCvContent({ summary: names.join('\n') });

      const [pageText = ''] = await printPageTexts(page, { templateId, content });

      // A PDF stores right-to-left text in visual order, which unpdf returns unchanged.
      const logicalText = pageText.replace(/\p{sc=Arabic}.*/u, (run) =>
        [...run].reverse().join(''),
      );
      expect(logicalText.normalize('NFKC').split('\n').slice(-4)).toEqual(names);
    });

    test('prints markup and punctuation as typed', async ({ page }) => {
      const summary = '<script>alert(1)</script> R&D </style> (UK-EU) 3x4 -> 10:30 C++';

      const [pageText] = await printPageTexts(page, {
        templateId,
        content: buildCvContent({ summary }),
      });

      expect(pageText).toContain(summary);
    });

    test('ends no page on a heading or job title, and leaves none blank', async ({ page }) => {
      const lastLines: string[] = [];
      const pageCounts = new Set<number>();
      const firstBulletCount = { classic: 30, modern: 30, compact: 38 }[templateId];

      for (let bulletCount = firstBulletCount; bulletCount < firstBulletCount + 12; bulletCount++) {
        const bullets = buildTextItems('bullet', Array(bulletCount).fill('Shipped a release.'));
        const experience = [buildJob({ bullets }), buildJob({ id: 'second' })];
        const content = buildCvContent({ experience, skills: buildTextItems('skill', ['SQL']) });
        const pageTexts = await printPageTexts(page, { templateId, content });
        pageCounts.add(pageTexts.length);
        lastLines.push(...pageTexts.map((text) => text.split('\n').at(-1) ?? ''));
      }

      expect([...pageCounts]).toEqual([1, 2]);
      expect(lastLines.filter((line) => !/^(•|SQL)/.test(line))).toEqual([]);
    });
  });
}

test('the email address, phone number and web addresses are links', async ({ page }) => {
  const pdf = await printCv(page, buildCvVersion({ content: TYPICAL_CV_CONTENT }));

  const { links } = await extractLinks(new Uint8Array(pdf));

  expect([...new Set(links)]).toEqual([
    'mailto:amara@example.com',
    'tel:+447700900123',
    'https://example.com/amara',
    'https://example.com/fees',
  ]);
});

test('right-to-left paragraphs and bullets end at the right margin', async ({ page }) => {
  const content = buildCvContent({
    summary: 'SAP خبير في أنظمة',
    experience: [buildJob({ bullets: buildTextItems('bullet', ['قدت فريق الدعم']) })],
  });

  await printCv(page, buildCvVersion({ content }));

  const sectionBox = await page.locator('.summary').boundingBox();
  for (const locator of [page.getByText('SAP'), page.getByText('•')]) {
    const box = await locator.boundingBox();
    expect(box.x + box.width).toBeCloseTo(sectionBox.x + sectionBox.width, 0);
    expect(box.x).toBeGreaterThan(sectionBox.width / 2);
  }
});

test('Letter paper is 612 by 792 points', async ({ page }) => {
  const pdf = await printCv(page, buildCvVersion({ paperSize: 'letter' }));

  const pdfPage = await (await getDocumentProxy(new Uint8Array(pdf))).getPage(1);

  expect(pdfPage.view).toEqual([0, 0, 612, 792]);
});
