import { setValue } from '@/domain/cv/cvPath';
import { CvEditor } from '@/stores/cv/CvEditor';
import { startAutosave } from '@/stores/cv/startAutosave';
import { buildCvVersion } from '@test/support/cv/sampleCvs';

/** Makes three edits before the write of the first one completes. */
function editDuringWrite() {
  const editor = new CvEditor(buildCvVersion(), 'summary');
  const savedSummaries: string[] = [];
  const stopAutosave = startAutosave(editor, async (cv) => {
    savedSummaries.push(cv.content.summary);
  });
  for (const text of ['N', 'Nu', 'Nur']) editor.edit((cv) => setValue(cv, 'content/summary', text));
  return { savedSummaries, stopAutosave };
}

describe('startAutosave', () => {
  it('saves the edits made during a write in one further write', async () => {
    const { savedSummaries } = editDuringWrite();

    await Promise.resolve();

    expect(savedSummaries).toEqual(['N', 'Nur']);
  });

  it('saves the last edit at once when it is stopped during a write', () => {
    const { savedSummaries, stopAutosave } = editDuringWrite();

    stopAutosave();

    expect(savedSummaries).toEqual(['N', 'Nur']);
  });
});
