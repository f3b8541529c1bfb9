import type { CvContact, CvContent, CvLanguage } from '@/generated';

import {
  escapeHtml,
  getDirection,
  renderElement,
  renderInlineList,
  renderLink,
  renderText,
  renderWebLink,
  type TextDirection,
} from './html';
import { type CvFonts, renderStylesheet } from './renderStylesheet';
import { type CvEntry, joinParts, toEntryView } from '../cvEntries';
import { type CvBodySection, type CvVersion, SECTION_TITLES } from '../cvVersion';
import { getPageWidthPx } from '../paper';
import { splitParagraphs } from '../parseText';

export type PrintableCv = Pick<CvVersion, 'content' | 'sectionOrder' | 'templateId' | 'paperSize'>;

/** `opening` never splits across pages. `continuation` follows it and may split. */
type Block = { opening: string; continuation?: string; direction: TextDirection };

function renderHeader({ name, headline, email, phone, location, links }: CvContact): string {
  const contacts = renderInlineList([
    renderLink(email, `mailto:${email.trim()}`),
    renderLink(phone, `tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`),
    renderText(location),
    ...links.map((link) => renderWebLink(link.text)),
  ]);
  return [
    renderElement('h1', 'name', renderText(name)),
    renderElement('p', 'headline', renderText(headline)),
    renderElement('p', 'contacts', contacts),
  ].join('');
}

// Chromium draws list markers as paths, so the bullet is a real character.
function renderBullet(text: string, className: string): string {
  return `<p class="${className}" dir="${getDirection(text)}"><span class="marker">•</span>${renderText(text)}</p>`;
}

function renderEntry(entry: CvEntry): Block {
  const { title, subtitle, location, url, dates, bullets } = toEntryView(entry);
  const [firstLine, ...otherLines] = bullets.flatMap((bullet) => splitParagraphs(bullet.text));
  const titleHtml = renderText(title, 'title');
  const details = [renderText(subtitle), renderText(location), renderWebLink(url)];
  const isSingleLine = 'issuer' in entry;
  const heading = isSingleLine ? renderInlineList([titleHtml, ...details]) : titleHtml;

  const opening = [
    renderElement(
      'div',
      'row',
      renderElement('p', 'heading', heading) + renderText(dates, 'dates'),
    ),
    isSingleLine ? '' : renderElement('p', 'details', renderInlineList(details)),
    firstLine ? renderBullet(firstLine, 'bullet') : '',
  ].join('');
  return {
    opening,
    continuation: otherLines.map((line) => renderBullet(line, 'bullet continued')).join(''),
    direction: getDirection(title, subtitle, location, ...bullets.map((bullet) => bullet.text)),
  };
}

function formatLanguage({ name, proficiency }: CvLanguage): string {
  return joinParts([name, proficiency.trim() && `(${proficiency.trim()})`], ' ');
}

function renderList(texts: string[]): Block {
  return {
    opening: renderInlineList(texts.map((text) => renderText(text))),
    direction: getDirection(...texts),
  };
}

function renderBlocks(content: CvContent, section: CvBodySection): Block[] {
  switch (section) {
    case 'summary':
      return splitParagraphs(content.summary).map((line) => ({
        opening: renderText(line),
        direction: getDirection(line),
      }));
    case 'skills':
      return [renderList(content.skills.map((skill) => skill.text))];
    case 'languages':
      return [renderList(content.languages.map(formatLanguage))];
    default:
      return content[section].map(renderEntry);
  }
}

// WebKit ignores `break-after: avoid`, so a heading shares an unbreakable box with what follows it.
function renderSection(content: CvContent, section: CvBodySection): string {
  const blocks = renderBlocks(content, section)
    .filter((block) => block.opening)
    .map(({ opening, continuation = '', direction }, index) => {
      const heading = index === 0 ? `<h2>${SECTION_TITLES[section]}</h2>` : '';
      return `<div class="unbreakable" dir="${direction}">${heading}<div class="block">${opening}</div></div>${continuation}`;
    });
  return renderElement('section', section, blocks.join(''));
}

/** Returns the self-contained document that is both previewed and printed. */
export function renderCvHtml(cv: PrintableCv, fonts: CvFonts): string {
  const { content, sectionOrder, templateId, paperSize } = cv;
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${getPageWidthPx(paperSize)}">
<title>${escapeHtml(`${content.contact.name} CV`)}</title>
<style>${renderStylesheet(templateId, paperSize, fonts)}</style>
</head>
<body>
<header dir="${getDirection(content.contact.name, content.contact.headline)}">${renderHeader(content.contact)}</header>
${sectionOrder.map((section) => renderSection(content, section)).join('')}
</body>
</html>`;
}
