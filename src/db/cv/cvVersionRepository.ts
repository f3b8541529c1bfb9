import { desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import {
  createEmptyCvContent,
  type CvDetails,
  CvLimitError,
  type CvVersion,
  type CvVersionSummary,
  getNameKey,
  getUniqueCvName,
  MAX_CV_VERSION_COUNT,
} from '@/domain/cv/cvVersion';
import type { CvContent, CvSectionKind } from '@/generated';

import type { Database } from '../database';
import { cvSections, cvVersions } from './schema';

type NewCvVersion = Omit<CvVersion, 'id' | 'updatedAt' | 'placeholders'> &
  Partial<Pick<CvVersion, 'placeholders'>>;

function toSectionRows(cvId: string, content: CvContent): (typeof cvSections.$inferInsert)[] {
  return Object.entries(content).map(([kind, items]) => ({
    cvId,
    kind: kind as CvSectionKind,
    items,
  }));
}

/** The most recently edited version is first. */
export function listCvVersions(database: Database): Promise<CvVersionSummary[]> {
  const { id, name, targetRole, jobDescription, templateId, updatedAt } = cvVersions;
  return database
    .select({ id, name, targetRole, jobDescription, templateId, updatedAt })
    .from(cvVersions)
    .orderBy(desc(updatedAt));
}

export async function findCvVersion(database: Database, cvId: string): Promise<CvVersion | null> {
  const [[versionRow], sectionRows] = await database.batch([
    database.select().from(cvVersions).where(eq(cvVersions.id, cvId)),
    database.select().from(cvSections).where(eq(cvSections.cvId, cvId)),
  ]);
  if (!versionRow) return null;

  const { nameKey, ...version } = versionRow;
  const sections = Object.fromEntries(sectionRows.map(({ kind, items }) => [kind, items]));
  return { ...version, content: { ...createEmptyCvContent(), ...sections } };
}

export async function readCvVersion(database: Database, cvId: string): Promise<CvVersion> {
  const cv = await findCvVersion(database, cvId);
  if (!cv) throw new Error(`No CV version has id ${cvId}`);
  return cv;
}

/** Numbers `cv.name` if it is taken, and returns the new id. Throws CvLimitError at the limit. */
export async function insertCvVersion(database: Database, cv: NewCvVersion): Promise<string> {
  const takenNames = (await listCvVersions(database)).map((version) => version.name);
  if (takenNames.length >= MAX_CV_VERSION_COUNT) throw new CvLimitError();

  const { content, placeholders = [], ...columns } = cv;
  const id = randomUUID();
  const name = getUniqueCvName(cv.name, takenNames);
  await database.batch([
    database.insert(cvVersions).values({
      ...columns,
      placeholders,
      id,
      name,
      nameKey: getNameKey(name),
      updatedAt: new Date(),
    }),
    database.insert(cvSections).values(toSectionRows(id, content)),
  ]);
  return id;
}

export async function updateCvDetails(
  database: Database,
  cvId: string,
  details: CvDetails,
): Promise<void> {
  await database
    .update(cvVersions)
    .set({ ...details, nameKey: getNameKey(details.name), updatedAt: new Date() })
    .where(eq(cvVersions.id, cvId));
}

/** Writes everything that the builder edits, so one success makes up for any earlier failure. */
export async function saveCvEdits(database: Database, cv: CvVersion): Promise<void> {
  const { templateId, paperSize, sectionOrder, suggestions, placeholders, unassignedText } = cv;
  await database.batch([
    database
      .update(cvVersions)
      .set({
        templateId,
        paperSize,
        sectionOrder,
        suggestions,
        placeholders,
        unassignedText,
        updatedAt: new Date(),
      })
      .where(eq(cvVersions.id, cv.id)),
    database
      .insert(cvSections)
      .values(toSectionRows(cv.id, cv.content))
      .onConflictDoUpdate({
        target: [cvSections.cvId, cvSections.kind],
        set: { items: sql`excluded.items` },
      }),
  ]);
}

export async function deleteCvVersion(database: Database, cvId: string): Promise<void> {
  await database.delete(cvVersions).where(eq(cvVersions.id, cvId));
}
