import { type PrintableCv, renderCvHtml } from '@/domain/cv/print/renderCvHtml';
import type { CvFonts } from '@/domain/cv/print/renderStylesheet';
import { CV_TEMPLATES, type CvTypeface } from '@/domain/cv/print/templates';

import type { CvServices } from './cvServices';

const FONT_ASSETS: Record<CvTypeface, { regular: number; semiBold: number }> = {
  sans: {
    regular: require('@assets/fonts/Inter-Regular.ttf'),
    semiBold: require('@assets/fonts/Inter-SemiBold.ttf'),
  },
  serif: {
    regular: require('@assets/fonts/SourceSerif4-Regular.ttf'),
    semiBold: require('@assets/fonts/SourceSerif4-SemiBold.ttf'),
  },
};

export async function loadCvFonts(services: CvServices, typeface: CvTypeface): Promise<CvFonts> {
  const [regularBase64, semiBoldBase64] = await Promise.all([
    services.readAssetBase64(FONT_ASSETS[typeface].regular),
    services.readAssetBase64(FONT_ASSETS[typeface].semiBold),
  ]);
  return { regularBase64, semiBoldBase64 };
}

/** Resolves to the PDF as base64. */
export async function printCv(services: CvServices, cv: PrintableCv): Promise<string> {
  const fonts = await loadCvFonts(services, CV_TEMPLATES[cv.templateId].typeface);
  return services.printPdf(renderCvHtml(cv, fonts), cv.paperSize);
}
