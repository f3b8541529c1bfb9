export type PaperSize = 'a4' | 'letter';

export const PAPER_FORMATS: Record<
  PaperSize,
  { label: string; widthPt: number; heightPt: number }
> = {
  a4: { label: 'A4', widthPt: 595, heightPt: 842 },
  letter: { label: 'Letter', widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 46;

const CSS_PIXELS_PER_POINT = 96 / 72;

// The regions whose standard is Letter in the Unicode CLDR.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

export function getPageWidthPx(paperSize: PaperSize): number {
  return Math.ceil(PAPER_FORMATS[paperSize].widthPt * CSS_PIXELS_PER_POINT);
}
