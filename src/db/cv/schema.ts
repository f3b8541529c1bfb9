import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CvVersion } from '@/domain/cv/cvVersion';
import type { CvContent, CvSectionKind } from '@/generated';

export const cvVersions = sqliteTable('cv_versions', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameKey: text().notNull().unique(),
  targetRole: text().notNull(),
  jobDescription: text().notNull(),
  templateId: text().$type<CvVersion['templateId']>().notNull(),
  paperSize: text().$type<CvVersion['paperSize']>().notNull(),
  sectionOrder: text({ mode: 'json' }).$type<CvVersion['sectionOrder']>().notNull(),
  suggestions: text({ mode: 'json' }).$type<CvVersion['suggestions']>().notNull(),
  placeholders: text({ mode: 'json' }).$type<CvVersion['placeholders']>().notNull(),
  unassignedText: text({ mode: 'json' }).$type<CvVersion['unassignedText']>().notNull(),
  updatedAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export const cvSections = sqliteTable('cv_sections', {
  cvId: text().notNull(),
  kind: text().$type<CvSectionKind>().notNull(),
  items: text({ mode: 'json' }).$type<CvContent[CvSectionKind]>().notNull(),
});
