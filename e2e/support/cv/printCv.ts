import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';

import { type PrintableCv, renderCvHtml } from '@/domain/cv/print/renderCvHtml';
import type { CvFonts } from '@/domain/cv/print/renderStylesheet';
import { CV_TEMPLATES } from '@/domain/cv/print/templates';

const FONT_FAMILIES = { sans: 'Inter', serif: 'SourceSerif4' };

function readCvFonts(templateId: PrintableCv['templateId']): CvFonts {
  const pathPrefix = `assets/fonts/${FONT_FAMILIES[CV_TEMPLATES[templateId].typeface]}`;
  return {
    regularBase64: readFileSync(`${pathPrefix}-Regular.ttf`, 'base64'),
    semiBoldBase64: readFileSync(`${pathPrefix}-SemiBold.ttf`, 'base64'),
  };
}

export async function printCv(page: Page, cv: PrintableCv): Promise<Buffer> {
  await page.setContent(renderCvHtml(cv, readCvFonts(cv.templateId)));
  return page.pdf({ preferCSSPageSize: true });
}

export async function extractPageTexts(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text;
}
