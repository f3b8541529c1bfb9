import type { CvVersion } from '@/domain/cv/cvVersion';
import { getRegionPaperSize } from '@/domain/cv/paper';
import { getExportFileName } from '@/domain/cv/print/exportFileName';
import { renderCvHtml } from '@/domain/cv/print/renderCvHtml';
import {
  buildCvContent,
  buildCvVersion,
  buildJob,
  buildTextItems,
  TYPICAL_CV_CONTENT,
} from '@test/support/cv/sampleCvs';

function renderHtml(overrides: Partial<CvVersion>): string {
  return renderCvHtml(buildCvVersion(overrides), { regularBase64: '', semiBoldBase64: '' });
}

describe('renderCvHtml', () => {
  afterEach(() => jest.useRealTimers());

  it('escapes markup in every field', () => {
    const content = JSON.parse(JSON.stringify(TYPICAL_CV_CONTENT), (key, value) =>
      typeof value === 'string' && !/date$/i.test(key) ? '"><script>&</style>' : value,
    );

    const html = renderHtml({ content });

    expect(html.match(/<script>|<\/style>/g)).toEqual(['</style>']);
  });

  it('does not link an address with another scheme', () => {
    const projects = [{ ...TYPICAL_CV_CONTENT.projects[0]!, url: 'javascript:alert(1)' }];

    expect(renderHtml({ content: buildCvContent({ projects }) })).not.toContain('href="javascript');
  });

  it.each([
    ['Veri\uFB01ed', 'Verified'],
    ['work\u00ADflow\u0000', 'workflow'],
    ['\u202A07700 900123\u202C', '07700 900123'],
    ['e\u2011commerce', 'e-commerce'],
  ])('prints the pasted text %j as plain characters', (summary, expectedText) => {
    expect(renderHtml({ content: buildCvContent({ summary }) })).toContain(`>${expectedText}<`);
  });

  it.each([
    ['example.com/in/amara?utm_source=share&utm_medium=ios_app', 'example.com/in/amara'],
    ['example.com/citations?user=amara', 'example.com/citations?user=amara'],
  ])('prints the link %j without tracking parameters', (url, expectedText) => {
    const projects = [{ ...TYPICAL_CV_CONTENT.projects[0]!, url }];

    expect(renderHtml({ content: buildCvContent({ projects }) })).toContain(`>${expectedText}<`);
  });

  it('prints a pasted list as separate bullets', () => {
    const experience = [buildJob({ bullets: buildTextItems('bullet', ['• First\n- Second']) })];

    const html = renderHtml({ content: buildCvContent({ experience }) });

    expect(html.replace(/<[^>]+>/g, '')).toContain('•First•Second');
  });

  it('follows the section order and omits empty sections', () => {
    const content = { ...TYPICAL_CV_CONTENT, summary: ' ' };

    const html = renderHtml({ content, sectionOrder: ['skills', 'summary', 'education'] });

    expect(html.match(/(?<=<h2>)\w+/g)).toEqual(['Skills', 'Education']);
  });

  it('prints the same dates two months later', () => {
    jest.useFakeTimers({ now: new Date('2026-05-15') });
    const experience = [buildJob({ endDate: '2026-03' }), buildJob({ id: 'current' })];

    const html = renderHtml({ content: buildCvContent({ experience }) });

    expect(html.match(/Mar 2023 – [\w ]+/g)).toEqual(['Mar 2023 – Mar 2026', 'Mar 2023 – Present']);
  });
});

describe('getExportFileName', () => {
  it.each([
    [' Amara  Okafor ', 'Amara-Okafor-CV.pdf'],
    ["Siân O'Brien", 'Siân-OBrien-CV.pdf'],
    ['简历 / Müller #2', '简历-Müller-2-CV.pdf'],
    ['../..', 'CV.pdf'],
    ['x'.repeat(300), `${'x'.repeat(50)}-CV.pdf`],
  ])('names the file (case %#)', (candidateName, expectedFileName) => {
    expect(getExportFileName(candidateName)).toBe(expectedFileName);
  });
});

describe('getRegionPaperSize', () => {
  it.each([
    ['US', 'letter'],
    ['GB', 'a4'],
    [null, 'a4'],
  ])('maps region %s to %s', (regionCode, expectedPaperSize) => {
    expect(getRegionPaperSize(regionCode)).toBe(expectedPaperSize);
  });
});
