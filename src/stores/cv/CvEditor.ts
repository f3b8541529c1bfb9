import { createStore, type StoreApi } from 'zustand';

import { ENTRY_FORMS } from '@/content/cv/entryForms';
import {
  createEmptyEntry,
  type CvEntry,
  type CvEntrySection,
  ENTRY_SECTIONS,
  hasText,
  isEntryBlank,
  removeBlankEntries,
} from '@/domain/cv/cvEntries';
import { canUndoRevision, type CvRevision, undoRevision } from '@/domain/cv/cvHistory';
import {
  appendItems,
  type CvPath,
  getEntryPath,
  getPathSection,
  getValue,
  removeItem,
  setValue,
} from '@/domain/cv/cvPath';
import { getPathStep } from '@/domain/cv/cvSteps';
import type { CvVersion } from '@/domain/cv/cvVersion';
import { type CvIssue, findCvIssues } from '@/domain/cv/validateCv';
import { waitForDoubleTapInterval } from '@/domain/doubleTap';
import type { CvStep } from '@/generated';

type CvTransform = (cv: CvVersion) => CvVersion;

export type CvEditorState = {
  cv: CvVersion;
  issues: CvIssue[];
  /** The undoable changes made in the current step, oldest first. */
  revisions: CvRevision[];
  hasSaveFailed: boolean;
  step: CvStep;
  /** The list that the step "Projects and more" shows. */
  extrasSection: CvEntrySection;
  openEntryPath: CvPath | null;
  /** The field that takes the focus when it mounts. */
  focusPath: CvPath | null;
  /** False for a new entry, whose empty fields are not yet mistakes. */
  areErrorsVisible: boolean;
  isExportBlocked: boolean;
  isFooterLocked: boolean;
};

/** The open CV and the builder's position in it. Fields subscribe to single values of `store`. */
export class CvEditor {
  readonly store: StoreApi<CvEditorState>;

  constructor(storedCv: CvVersion, step: CvStep) {
    // A blank entry stays stored if the app or the builder closes while the entry is open.
    const cv = { ...storedCv, content: removeBlankEntries(storedCv.content) };
    this.store = createStore<CvEditorState>(() => ({
      cv,
      issues: findCvIssues(cv.content, cv.placeholders),
      revisions: [],
      hasSaveFailed: false,
      step,
      extrasSection: 'projects',
      openEntryPath: null,
      focusPath: null,
      areErrorsVisible: false,
      isExportBlocked: false,
      isFooterLocked: false,
    }));
  }

  getCv(): CvVersion {
    return this.store.getState().cv;
  }

  edit(transform: CvTransform): void {
    const cv = transform(this.getCv());
    this.store.setState({ cv, issues: findCvIssues(cv.content, cv.placeholders) });
  }

  /** `paths` must cover every value that `transform` changes. */
  editWithUndo(message: string, paths: CvPath[], transform: CvTransform): void {
    const before = this.getCv();
    this.edit(transform);
    const revision = { message, paths, before, after: this.getCv() };
    this.store.setState(({ revisions }) => ({ revisions: [...revisions, revision] }));
  }

  undo(): void {
    const state = this.store.getState();
    const revision = selectUndoableRevision(state);
    if (!revision) return;
    this.edit((cv) => undoRevision(cv, revision));
    this.store.setState({ revisions: state.revisions.filter((other) => other !== revision) });
    if (state.openEntryPath && !getValue(this.getCv(), state.openEntryPath)) this.closeEntry();
  }

  goToStep(step: CvStep): void {
    this.closeEntry();
    this.store.setState({
      step,
      revisions: [],
      focusPath: null,
      areErrorsVisible: false,
      isExportBlocked: false,
    });
  }

  /** The footer's button changes with the view, so a double tap would also press its successor. */
  async lockFooter(): Promise<void> {
    this.store.setState({ isFooterLocked: true });
    await waitForDoubleTapInterval();
    this.store.setState({ isFooterLocked: false });
  }

  addEntry(section: CvEntrySection, entryId: string): void {
    const listPath = `content/${section}`;
    this.edit((cv) => appendItems(cv, listPath, [createEmptyEntry(section, entryId)]));
    const entryPath = `${listPath}/${entryId}`;
    this.store.setState({
      openEntryPath: entryPath,
      focusPath: `${entryPath}/${ENTRY_FORMS[section].fields[0].key}`,
      areErrorsVisible: false,
    });
  }

  openEntry(entryPath: CvPath): void {
    this.store.setState({ openEntryPath: entryPath, areErrorsVisible: true });
  }

  /** Discards the entry's blank bullets, or the entry itself if nothing was written in it. */
  closeEntry(): void {
    const { cv, openEntryPath } = this.store.getState();
    if (!openEntryPath) return;
    this.store.setState({ openEntryPath: null, focusPath: null });
    const entry = getValue(cv, openEntryPath) as CvEntry | undefined;
    if (!entry) return;

    if (isEntryBlank(entry)) {
      this.edit(() => removeItem(cv, `content/${getPathSection(openEntryPath)}`, entry.id));
    } else if ('bullets' in entry && !entry.bullets.every(hasText)) {
      this.edit(() => setValue(cv, `${openEntryPath}/bullets`, entry.bullets.filter(hasText)));
    }
  }

  /** Opens the step and the entry that hold the first issue. Returns false when there is none. */
  showFirstIssue(): boolean {
    const { issues, extrasSection } = this.store.getState();
    const path = issues[0]?.path;
    if (!path) return false;

    const step = getPathStep(path);
    const section = ENTRY_SECTIONS.find((kind) => kind === getPathSection(path));
    this.store.setState({
      step,
      revisions: [],
      extrasSection: step === 'extras' && section ? section : extrasSection,
      openEntryPath: section ? getEntryPath(path) : null,
      focusPath: path,
      areErrorsVisible: true,
      isExportBlocked: true,
    });
    return true;
  }
}

export function selectUndoableRevision({ cv, revisions }: CvEditorState): CvRevision | undefined {
  const revision = revisions.at(-1);
  return revision && canUndoRevision(cv, revision) ? revision : undefined;
}
