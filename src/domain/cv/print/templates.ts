import type { CvTemplateId } from '../cvVersion';

export type CvTypeface = 'serif' | 'sans';

type CvTemplate = {
  label: string;
  description: string;
  typeface: CvTypeface;
  accentColor: string;
  stylesheet: string;
};

// No stylesheet may use letter spacing, small capitals, positioning or columns, because each of
// them breaks text extraction. Gaps are top margins, so that none can spill onto a blank page.

const CLASSIC_STYLESHEET = `
body { font-size: 10.5pt; line-height: 1.36; }
header { text-align: center; padding-bottom: 2pt; }
h1 { font-size: 26pt; }
.headline { font-size: 12.5pt; margin-top: 3pt; }
.contacts { font-size: 10pt; margin-top: 4pt; }
h2 { font-size: 10.5pt; margin-top: 15pt; padding-bottom: 2pt; border-bottom: 0.75pt solid; }
.title { font-size: 11pt; }
.dates { font-size: 10pt; }
`;

const MODERN_STYLESHEET = `
body { font-size: 9.75pt; line-height: 1.48; }
h1 { font-size: 27pt; }
.headline { font-size: 12.5pt; font-weight: 600; color: var(--accent); margin-top: 3pt; }
.contacts { font-size: 9.25pt; margin-top: 5pt; }
h2 { font-size: 9.5pt; margin-top: 17pt; padding-bottom: 3pt; border-bottom: 0.75pt solid #D9D3E6; }
.block { margin-top: 10pt; }
.title { font-size: 10.25pt; }
.dates { font-size: 9.25pt; }
.marker, .separator { color: var(--accent); }
`;

const COMPACT_STYLESHEET = `
body { font-size: 9pt; line-height: 1.36; }
header { border-inline-start: 3pt solid var(--accent); padding-inline-start: 9pt; }
h1 { font-size: 19pt; color: var(--accent); }
.headline { font-size: 10.5pt; font-weight: 600; margin-top: 1pt; }
.contacts { margin-top: 2pt; }
h2 { font-size: 9pt; margin-top: 10pt; padding: 2pt 6pt; background: #E7F3F1; }
.block { margin-top: 7pt; }
.block, .bullet.continued { margin-inline: 6pt; }
.bullet { margin-top: 1pt; }
.marker { color: var(--accent); }
`;

export const CV_TEMPLATES: Record<CvTemplateId, CvTemplate> = {
  classic: {
    label: 'Classic',
    description: 'A centred serif for law, finance and academia',
    typeface: 'serif',
    accentColor: '#1A1A1F',
    stylesheet: CLASSIC_STYLESHEET,
  },
  modern: {
    label: 'Modern',
    description: 'Open and clear, with one accent colour',
    typeface: 'sans',
    accentColor: '#5B21B6',
    stylesheet: MODERN_STYLESHEET,
  },
  compact: {
    label: 'Compact',
    description: 'Fits a long career on fewer pages',
    typeface: 'sans',
    accentColor: '#0F6B63',
    stylesheet: COMPACT_STYLESHEET,
  },
};
