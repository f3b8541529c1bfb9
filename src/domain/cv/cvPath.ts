import type { CvSectionKind } from '@/generated';

import type { CvVersion } from './cvVersion';

/**
 * The location of a value in a `CvVersion`, such as `content/experience/ID/bullets/ID/text`. List
 * items are addressed by id, so a path stays valid when the list is reordered.
 */
export type CvPath = string;

/** A list holds objects with ids, or strings that are their own ids. */
type CvListElement = string | { id: string };

export function getElementId(element: CvListElement): string {
  return typeof element === 'string' ? element : element.id;
}

function getChild(node: unknown, segment: string): unknown {
  if (Array.isArray(node)) return node.find((element) => getElementId(element) === segment);
  return (node as Record<string, unknown> | undefined)?.[segment];
}

function replaceNode(
  node: unknown,
  [segment, ...otherSegments]: string[],
  value: unknown,
): unknown {
  if (segment === undefined) return value;
  const child = getChild(node, segment);
  if (child === undefined) return node;

  const nextChild = replaceNode(child, otherSegments, value);
  return Array.isArray(node)
    ? node.map((element) => (element === child ? nextChild : element))
    : { ...(node as object), [segment]: nextChild };
}

/** Returns undefined when `path` leads into an item that has been deleted. */
export function getValue(cv: CvVersion, path: CvPath): unknown {
  return path.split('/').reduce(getChild, cv);
}

export function getText(cv: CvVersion, path: CvPath): string {
  return (getValue(cv, path) as string | undefined) ?? '';
}

export function getList(cv: CvVersion, path: CvPath): CvListElement[] {
  return (getValue(cv, path) as CvListElement[] | undefined) ?? [];
}

/** Copies only the nodes along `path`, so every other part of `cv` keeps its identity. */
export function setValue(cv: CvVersion, path: CvPath, value: unknown): CvVersion {
  return replaceNode(cv, path.split('/'), value) as CvVersion;
}

export function appendItems(cv: CvVersion, listPath: CvPath, items: CvListElement[]): CvVersion {
  return setValue(cv, listPath, [...getList(cv, listPath), ...items]);
}

export function insertItems(
  cv: CvVersion,
  listPath: CvPath,
  index: number,
  items: CvListElement[],
): CvVersion {
  const list = getList(cv, listPath);
  return setValue(cv, listPath, [...list.slice(0, index), ...items, ...list.slice(index)]);
}

export function removeItem(cv: CvVersion, listPath: CvPath, itemId: string): CvVersion {
  const items = getList(cv, listPath).filter((item) => getElementId(item) !== itemId);
  return setValue(cv, listPath, items);
}

export function moveItem(
  cv: CvVersion,
  listPath: CvPath,
  fromIndex: number,
  toIndex: number,
): CvVersion {
  const items = [...getList(cv, listPath)];
  items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
  return setValue(cv, listPath, items);
}

export function isWithinPath(path: CvPath, parentPath: CvPath): boolean {
  return path === parentPath || path.startsWith(`${parentPath}/`);
}

/** Returns the path of the entry that holds `path`, such as `content/experience/ID`. */
export function getEntryPath(path: CvPath): CvPath {
  return path.split('/').slice(0, 3).join('/');
}

/** Returns undefined for a path outside the content, such as `sectionOrder`. */
export function getPathSection(path: CvPath): CvSectionKind | undefined {
  return path.split('/')[1] as CvSectionKind | undefined;
}
