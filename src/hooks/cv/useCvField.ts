import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { type CvPath, getText, setValue } from '@/domain/cv/cvPath';

type CvField = {
  text: string;
  issueMessage?: string;
  areErrorsVisible: boolean;
  setText(text: string): void;
};

/** Subscribes to one text of the open CV, so that an edit elsewhere causes no render. */
export function useCvField(path: CvPath): CvField {
  const editor = useCvEditor();
  const field = useCvSelector(({ cv, issues, areErrorsVisible }) => ({
    text: getText(cv, path),
    issueMessage: issues.find((issue) => issue.path === path)?.message,
    areErrorsVisible,
  }));
  return { ...field, setText: (text) => editor.edit((cv) => setValue(cv, path, text)) };
}
