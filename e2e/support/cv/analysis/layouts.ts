import type { Persona, PersonaJob } from './personas';

type JobRenderer = (job: PersonaJob, previousJob?: PersonaJob) => string;
type Sections = Record<
  'header' | 'contact' | 'summary' | 'experience' | 'education' | 'skills',
  string
>;
type Layout = {
  renderJob: JobRenderer;
  arrange?: (sections: Sections) => string;
  stylesheet?: string;
};

const BASE_STYLESHEET = `
  @page { size: A4; margin: 40pt } * { margin: 0 }
  body { font: 10pt/1.35 sans-serif } h1 { font-size: 24pt } h2 { font-size: 12pt; margin: 12pt 0 4pt }
  article { margin-bottom: 8pt } ul { padding-left: 16pt } td { vertical-align: top; padding: 0 14pt 6pt 0 }
  .row { display: flex; justify-content: space-between; gap: 18pt } .rail { flex: 0 0 95pt } .main { flex: 1 }
  aside { flex: 0 0 150pt } aside span { display: block } aside .separator { display: none }`;

const formatDates = (job: PersonaJob): string => `${job.start} – ${job.end}`;
const renderRow = (left: string, right: string): string =>
  `<div class="row"><div>${left}</div><div>${right}</div></div>`;
const renderRail = (rail: string, main: string): string =>
  `<div class="row"><div class="rail">${rail}</div><div class="main">${main}</div></div>`;
/** Chromium draws these markers as paths, so the PDF has no bullet characters. */
const renderList = (job: PersonaJob): string =>
  `<ul>${job.bullets.map((text) => `<li>${text}</li>`).join('')}</ul>`;
const renderDashes = (job: PersonaJob): string =>
  job.bullets.map((text) => `<p>- ${text}</p>`).join('');
const renderProse = (job: PersonaJob): string => `<p>${job.bullets.join(' ')}</p>`;

const renderStacked: JobRenderer = (job) =>
  `<b>${job.title}</b><p>${job.company}, ${job.location}</p><i>${formatDates(job)}</i>${renderList(job)}`;
const renderTwoByTwo: JobRenderer = (job) =>
  renderRow(`<b>${job.company}</b>`, job.location) +
  renderRow(`<i>${job.title}</i>`, formatDates(job)) +
  renderList(job);

function arrangeInOneColumn(sections: Sections): string {
  return Object.values(sections).join('');
}

export const LAYOUTS: Record<string, Layout> = {
  'title first': { renderJob: renderStacked },
  'company first': {
    renderJob: renderTwoByTwo,
    stylesheet: 'body { font-family: serif } header { text-align: center }',
  },
  'dates first': {
    renderJob: (job) =>
      `<small>${formatDates(job)}</small><p><b>${job.title}</b> at ${job.company}</p>${renderProse(job)}`,
  },
  'left sidebar': {
    renderJob: renderStacked,
    arrange: (s) =>
      `<div class="row"><aside>${s.contact}${s.skills}${s.education}</aside><div class="main">${s.header}${s.summary}${s.experience}</div></div>`,
  },
  'right sidebar': {
    renderJob: renderTwoByTwo,
    arrange: (s) =>
      `${s.header}${s.summary}<div class="row"><div class="main">${s.experience}${s.education}</div><aside>${s.skills}<h2>Contact</h2>${s.contact}</aside></div>`,
  },
  'sidebar and date rail': {
    renderJob: (job) =>
      renderRail(formatDates(job), `<b>${job.title}</b><p>${job.company}</p>${renderDashes(job)}`),
    arrange: (s) =>
      `${s.header}<div class="row"><aside>${s.contact}${s.skills}</aside><div class="main">${s.summary}${s.experience}${s.education}</div></div>`,
  },
  'date rail': {
    renderJob: (job) =>
      renderRail(
        formatDates(job),
        `<b>${job.title}</b><p><i>${job.company}, ${job.location}</i></p>${renderList(job)}`,
      ),
  },
  'employer rail': {
    renderJob: (job) =>
      renderRail(
        `<b>${job.company}</b><p>${formatDates(job)}</p>`,
        `<b>${job.title}</b>${renderDashes(job)}`,
      ),
    stylesheet: '.rail { flex-basis: 170pt }',
  },
  'heading rail': {
    renderJob: (job) =>
      renderRow(`<b>${job.title}</b>, ${job.company}`, formatDates(job)) + renderList(job),
    stylesheet:
      'section { position: relative; margin: 14pt 0 0 110pt } h2 { position: absolute; left: -110pt; width: 90pt; margin: 0; font-size: 11pt }',
  },
  'two columns at the foot': {
    renderJob: (job) =>
      `<b>${job.company} | ${job.title} | ${formatDates(job)}</b>${renderList(job)}`,
    arrange: (s) =>
      `${s.header}${s.contact}${s.summary}${s.experience}<div class="row"><div class="main">${s.education}</div><aside>${s.skills}</aside></div>`,
  },
  'one-line entries': {
    renderJob: (job) => `• ${job.title}, ${job.company} (${formatDates(job)})`,
    stylesheet: 'article { margin: 0 }',
  },
  'roles under one employer': {
    renderJob: (job, previousJob) =>
      (job.company === previousJob?.company
        ? ''
        : `<p><b>${job.company.toUpperCase()}</b> — ${job.location}</p>`) +
      renderRow(`<i>${job.title}</i>`, formatDates(job)) +
      renderDashes(job),
  },
  table: {
    renderJob: (job) =>
      `<table><tr><td width="190">${formatDates(job)}</td><td width="210">${job.company}</td><td>${job.title}</td></tr></table>`,
  },
  'labelled fields': {
    renderJob: (job) =>
      `<p>Employer: ${job.company}</p><p>Position: ${job.title}</p><p>Dates: ${formatDates(job)}</p>${renderList(job)}`,
  },
  'plain text': {
    renderJob: (job) =>
      `<p>${job.title} - ${job.company}</p><p>${job.start} to ${job.end}</p>${renderDashes(job)}`,
    stylesheet: 'body, h1, h2 { font: 9pt/1.3 monospace } h2 { text-transform: uppercase }',
  },
  'letter-spaced headings': {
    renderJob: renderStacked,
    stylesheet: 'h1, h2 { letter-spacing: 0.3em; text-transform: uppercase }',
  },
};

export function renderLayout(
  persona: Persona,
  { renderJob, arrange = arrangeInOneColumn, stylesheet = '' }: Layout,
): string {
  const renderSection = (heading: string, html: string): string =>
    `<section><h2>${heading}</h2>${html}</section>`;
  const renderItems = (items: string[]): string =>
    items.map((item) => `<span>${item}</span>`).join('<span class="separator"> | </span>');
  const jobs = persona.jobs.map(
    (job, index) => `<article>${renderJob(job, persona.jobs[index - 1])}</article>`,
  );

  const body = arrange({
    header: `<header><h1>${persona.name}</h1><p>${persona.headline}</p></header>`,
    contact: `<p>${renderItems([persona.email, persona.phone])}</p>`,
    summary: renderSection('Profile', persona.summary),
    experience: renderSection('Work History', jobs.join('')),
    education: renderSection(
      'Education',
      `<b>${persona.qualification}</b><p>${persona.institution}, 2014</p>`,
    ),
    skills: renderSection('Key Skills', renderItems(persona.skills)),
  });
  return `<!DOCTYPE html><meta charset="utf-8"><style>${BASE_STYLESHEET}${stylesheet}</style>${body}`;
}
