import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../src/domain/cv/analysis/parser/parseCv.js';
import { readPdfText } from '../../../src/services/cv/analysis/readPdfText.js';
import {
  buildPdf,
  renderTextPage,
  SAMPLE_CV_PDF,
  SAMPLE_CV_TEXT,
  SCANNED_PAGE,
} from '../../support/cv/buildPdf.js';

const TEXT_PAGE = renderTextPage(SAMPLE_CV_TEXT);

async function parsePdf(file: Buffer) {
  return parseCv(await readPdfText(new Uint8Array(file)));
}

describe('readPdfText', () => {
  it.each([90, 180, 270])('reads a page that is rotated by %i degrees', async (rotationDegrees) => {
    const { content } = await parsePdf(buildPdf([TEXT_PAGE], { rotationDegrees }));

    expect(content).toEqual((await parsePdf(SAMPLE_CV_PDF)).content);
  });

  it('reads a page whose text is drawn upside down', async () => {
    const { content } = await parsePdf(buildPdf([`-1 0 0 -1 595 842 cm ${TEXT_PAGE}`]));

    expect(content).toEqual((await parsePdf(SAMPLE_CV_PDF)).content);
  });

  it('returns a diagonal watermark as unassigned text', async () => {
    const watermark = 'BT /F1 60 Tf 0.7 0.7 -0.7 0.7 150 300 Tm (DRAFT) Tj ET';

    const { unassignedText } = await parsePdf(buildPdf([`${TEXT_PAGE} ${watermark}`]));

    expect(unassignedText.at(-1).text).toBe('DRAFT');
  });

  it('restores the hyphens of a font that maps them to soft hyphens', async () => {
    const page = renderTextPage(
      '# Summary\nA hands-on nurse, 2019 - 2024, trained in pain manage-\nment and triage.',
    );

    const { content } = await parsePdf(buildPdf([page], { hasSoftHyphenGlyph: true }));

    expect(content.summary).toBe(
      'A hands-on nurse, 2019 - 2024, trained in pain management and triage.',
    );
  });

  it('joins a word at a soft hyphen that is drawn by an operator of its own', async () => {
    const page = renderTextPage(
      '# Summary\nA nurse with nine years of work in de-\nveloping new wards.',
    ).replace('-) Tj', ') Tj (-) Tj');

    const { content } = await parsePdf(buildPdf([page], { hasSoftHyphenGlyph: true }));

    expect(content.summary).toContain('developing');
  });

  it('refuses a scan that has one line of text on each page', async () => {
    const page = `${SCANNED_PAGE} ${renderTextPage('Amara Okafor CV, made with the free scanner app')}`;

    await expect(parsePdf(buildPdf(Array(5).fill(page)))).rejects.toMatchObject({
      code: 'cv_no_text',
    });
  });

  it('reads a CV that is followed by a scanned certificate', async () => {
    const { content } = await parsePdf(buildPdf([TEXT_PAGE, SCANNED_PAGE]));

    expect(content.contact.name).toBe('Amara Okafor');
  });

  it('reads a CV of two lines that has no image', async () => {
    const { content } = await parsePdf(
      buildPdf([renderTextPage('# Amara Okafor\namara@example.com')]),
    );

    expect(content.contact.name).toBe('Amara Okafor');
  });
});
