import { describe, expect, it } from 'vitest';

import { replaceUnsupportedFacts } from '../../../src/domain/evidence/replaceUnsupportedFacts.js';

describe('replaceUnsupportedFacts', () => {
  it.each([
    ['Cut reporting time by 40%.', 'Cut reporting time by [your figure].'],
    ['Cut reporting time by forty per cent.', 'Cut reporting time by [your figure].'],
    ['Saved £1.2m on reports.', 'Saved [your figure] on reports.'],
    ['Wrote twenty-five reports.', 'Wrote [your figure] reports.'],
    ['Wrote hundreds of reports.', 'Wrote [your figure] of reports.'],
    ['Made reports 3x faster.', 'Made reports [your figure] faster.'],
    ['Cut errors by a third.', 'Cut errors by [your figure].'],
    ['Built reports on Kubernetes.', 'Built reports on [name or skill].'],
    ['Kubernetes ran the reports.', '[name or skill] ran the reports.'],
    ['Ansible ran the reports.', '[name or skill] ran the reports.'],
    ['Built reports at Goldman Sachs.', 'Built reports at [name or skill].'],
    ['Built reports in SQL and C++.', 'Built reports in [name or skill] and [name or skill].'],
    ['Stored reports in S3.', 'Stored reports in [name or skill].'],
    ["Wrote reports for a master's degree.", 'Wrote reports for a [your qualification].'],
  ])('replaces the invented fact in "%s"', (rewrite, expectedText) => {
    const text = replaceUnsupportedFacts(rewrite, { sourceText: 'Helped with reports' });

    expect(text).toBe(expectedText);
  });

  it.each([
    ['Served 40k sellers.', 'we had 40,000 sellers'],
    ['Led a team of 8.', 'I led eight people'],
    ['Raised sales by 12%.', 'sales went up twelve percent'],
    ['Halved the queue.', 'the queue fell by 50%'],
    ["Rebuilt Northwind's API in Node.js.", 'rebuilt apis at northwind with node.js'],
    ['Worked at Nestlé.', 'my job at Nestle'],
    ['Produced reports. As a result, I was one of the leads.', 'Helped with reports'],
    ["Customers were happier, and I'm proud of it.", 'Helped with reports'],
    ['Results-driven analyst. Proficient in reports.', 'Helped with reports'],
    ['Improved [what changed] by [your figure].', 'Helped with reports'],
  ])('keeps "%s" given "%s"', (rewrite, sourceText) => {
    expect(replaceUnsupportedFacts(rewrite, { sourceText })).toBe(rewrite);
  });

  it('does not accept a count as evidence for a percentage', () => {
    const text = replaceUnsupportedFacts('Grew sales by 40%.', { sourceText: 'Had 40 customers' });

    expect(text).toBe('Grew sales by [your figure].');
  });

  it('does not accept a longer name as evidence for its prefix', () => {
    const text = replaceUnsupportedFacts('Wrote Java.', { sourceText: 'Wrote JavaScript' });

    expect(text).toBe('Wrote [name or skill].');
  });

  it('replaces a lower-case fact term that the source lacks', () => {
    const text = replaceUnsupportedFacts('Built reports with machine learning.', {
      sourceText: 'Helped with reports',
      factTerms: ['machine learning'],
    });

    expect(text).toBe('Built reports with [name or skill].');
  });

  it('keeps a fact term that the source gives in another inflection', () => {
    const text = replaceUnsupportedFacts('Owned weekly reporting.', {
      sourceText: 'Helped with reports',
      factTerms: ['reporting'],
    });

    expect(text).toBe('Owned weekly reporting.');
  });
});
