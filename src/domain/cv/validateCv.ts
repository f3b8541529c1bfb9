import type { CvContact, CvContent, CvStep } from '@/generated';
import { zCvLongText, zCvShortText } from '@/generated/zod.gen';

import { isEndBeforeStart } from './cvDates';
import { type CvEntrySection, ENTRY_SECTIONS } from './cvEntries';
import type { CvPath } from './cvPath';
import { getPathStep, hasStepContent } from './cvSteps';
import { formatLengthMessage } from './formatLengthMessage';
import { findPlaceholder } from './placeholders';

/** A fault that blocks export. Nothing else is blocked by it. */
export type CvIssue = { path: CvPath; message: string };

export type CvStepStatus = 'empty' | 'complete' | 'invalid';

const REQUIRED_FIELD_MESSAGES: Record<CvEntrySection, Record<string, string>> = {
  experience: {
    title: 'Add a job title',
    company: 'Add a company',
    startDate: 'Add a start date',
    endDate: 'Add an end date, or choose Present',
  },
  education: { qualification: 'Add a qualification' },
  projects: { name: 'Add a project name' },
  certifications: { name: 'Add a certificate name' },
  languages: { name: 'Add a language' },
};

const MIN_PHONE_DIGIT_COUNT = 5;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

function findContactIssues({ name, email, phone }: CvContact): CvIssue[] {
  const phoneDigitCount = phone.match(/\p{Nd}/gu)?.length ?? 0;
  const checks: [isFailed: boolean, key: keyof CvContact, message: string][] = [
    [!name.trim(), 'name', 'Add your name'],
    [!email.trim() && !phone.trim(), 'email', 'Add an email address or a phone number'],
    [
      !!email.trim() && !EMAIL_PATTERN.test(email.trim()),
      'email',
      'Enter an email address like name@example.com',
    ],
    [
      !!phone.trim() && phoneDigitCount < MIN_PHONE_DIGIT_COUNT,
      'phone',
      'Enter your full phone number',
    ],
  ];
  return checks
    .filter(([isFailed]) => isFailed)
    .map(([, key, message]) => ({ path: `content/contact/${key}`, message }));
}

function findEntryIssues(content: CvContent, section: CvEntrySection): CvIssue[] {
  return content[section].flatMap((entry) => {
    const entryPath = `content/${section}/${entry.id}`;
    const issues = Object.entries(REQUIRED_FIELD_MESSAGES[section])
      .filter(([key]) => !entry[key as keyof typeof entry].trim())
      .map(([key, message]) => ({ path: `${entryPath}/${key}`, message }));

    if ('endDate' in entry && isEndBeforeStart(entry.startDate, entry.endDate)) {
      issues.push({
        path: `${entryPath}/endDate`,
        message: 'Choose an end date after the start date',
      });
    }
    return issues;
  });
}

function getTextMessage(text: string, path: CvPath, placeholders: string[]): string | undefined {
  const { maxLength } = /\/(?:text|summary)$/.test(path) ? zCvLongText : zCvShortText;
  if (maxLength && text.length > maxLength) return formatLengthMessage(maxLength);
  const placeholder = findPlaceholder(text, placeholders);
  return placeholder && `Fill in or remove ${placeholder}`;
}

function findTextIssues(node: unknown, path: CvPath, placeholders: string[]): CvIssue[] {
  if (typeof node === 'string') {
    const message = getTextMessage(node, path, placeholders);
    return message ? [{ path, message }] : [];
  }
  if (Array.isArray(node)) {
    return node.flatMap((item) => findTextIssues(item, `${path}/${item.id}`, placeholders));
  }
  return Object.entries(node as object).flatMap(([key, child]) =>
    findTextIssues(child, `${path}/${key}`, placeholders),
  );
}

export function findCvIssues(content: CvContent, placeholders: string[] = []): CvIssue[] {
  return [
    ...findContactIssues(content.contact),
    ...ENTRY_SECTIONS.flatMap((section) => findEntryIssues(content, section)),
    ...findTextIssues(content, 'content', placeholders),
  ];
}

export function getStepStatus(content: CvContent, issues: CvIssue[], step: CvStep): CvStepStatus {
  if (step === 'preview' && issues.length > 0) return 'empty';
  if (issues.some((issue) => getPathStep(issue.path) === step)) return 'invalid';
  return hasStepContent(content, step) ? 'complete' : 'empty';
}
