import { CV_TEMPLATES } from './templates';
import type { CvTemplateId } from '../cvVersion';
import { PAGE_MARGIN_PT, PAPER_FORMATS, type PaperSize } from '../paper';

/** The two weights of a template's typeface, as base64 TrueType. */
export type CvFonts = { regularBase64: string; semiBoldBase64: string };

const BASE_STYLESHEET = `
* { margin: 0; box-sizing: border-box; }
html { background: #FFF; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body {
  color: #1A1A1F;
  overflow-wrap: anywhere;
  orphans: 2;
  widows: 2;
  font-variant-ligatures: none;
}
a { color: inherit; text-decoration: none; }
h1, h2, .title { font-weight: 600; }
h1 { line-height: 1.15; }
h2 { color: var(--accent); text-transform: uppercase; }
.contacts, .details, .dates { color: #4B4B55; }
.item { display: inline-block; }
.unbreakable, .bullet { break-inside: avoid; page-break-inside: avoid; }
.block { margin-top: 9pt; }
h2 + .block { margin-top: 6pt; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
.dates { flex: none; }
.bullet { margin-top: 2pt; padding-inline-start: 11pt; }
.marker { display: inline-block; width: 11pt; margin-inline-start: -11pt; }
`;

function renderFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: CvText; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

export function renderStylesheet(
  templateId: CvTemplateId,
  paperSize: PaperSize,
  fonts: CvFonts,
): string {
  const { typeface, accentColor, stylesheet } = CV_TEMPLATES[templateId];
  const { widthPt, heightPt } = PAPER_FORMATS[paperSize];

  return [
    renderFontFace(400, fonts.regularBase64),
    renderFontFace(600, fonts.semiBoldBase64),
    `@page { size: ${widthPt}pt ${heightPt}pt; margin: ${PAGE_MARGIN_PT}pt; }`,
    `@media screen { body { padding: ${PAGE_MARGIN_PT}pt; } }`,
    // The system's fonts draw the scripts that the embedded typeface lacks.
    `body { --accent: ${accentColor}; font-family: CvText, ${typeface === 'serif' ? 'serif' : 'sans-serif'}; }`,
    BASE_STYLESHEET,
    stylesheet,
  ].join('\n');
}
