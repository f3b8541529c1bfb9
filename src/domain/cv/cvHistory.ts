import { type CvPath, getValue, setValue } from './cvPath';
import type { CvVersion } from './cvVersion';

/** A change that can be undone: the values at `paths`, before and after. */
export type CvRevision = { message: string; paths: CvPath[]; before: CvVersion; after: CvVersion };

/** False once one of the changed values has been edited again, because undoing would lose that edit. */
export function canUndoRevision(cv: CvVersion, { paths, after }: CvRevision): boolean {
  return paths.every((path) => getValue(cv, path) === getValue(after, path));
}

export function undoRevision(cv: CvVersion, { paths, before }: CvRevision): CvVersion {
  return paths.reduce((result, path) => setValue(result, path, getValue(before, path)), cv);
}
