import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { type CvPath, getElementId, getList, moveItem, removeItem } from '@/domain/cv/cvPath';

type CvList = {
  itemIds: string[];
  move(fromIndex: number, toIndex: number): void;
  /** `message` is shown beside Undo. */
  remove(itemId: string, message: string): void;
};

/** Subscribes to the order of a list of the open CV, and not to the contents of its items. */
export function useCvList(listPath: CvPath): CvList {
  const editor = useCvEditor();
  return {
    itemIds: useCvSelector(({ cv }) => getList(cv, listPath).map(getElementId)),
    move: (fromIndex, toIndex) => editor.edit((cv) => moveItem(cv, listPath, fromIndex, toIndex)),
    remove: (itemId, message) =>
      editor.editWithUndo(message, [listPath], (cv) => removeItem(cv, listPath, itemId)),
  };
}
