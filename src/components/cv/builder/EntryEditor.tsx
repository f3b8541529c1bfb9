import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { ENTRY_FORMS } from '@/content/cv/entryForms';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import type { CvEntry, CvEntrySection } from '@/domain/cv/cvEntries';
import { type CvPath, getPathSection, getValue, removeItem } from '@/domain/cv/cvPath';

import { BuilderScreen } from './BuilderScreen';
import { CvDateField } from './CvDateField';
import { CvTextFields } from './CvTextField';
import { TextItemFields } from './TextItemFields';

export function EntryEditor({ entryPath }: { entryPath: CvPath }): ReactElement {
  const editor = useCvEditor();
  const isExportBlocked = useCvSelector((state) => state.isExportBlocked);
  const section = getPathSection(entryPath) as CvEntrySection;
  const form = ENTRY_FORMS[section];
  const closeEntry = (): void => editor.closeEntry();

  function finishEntry(): Promise<void> {
    editor.closeEntry();
    return editor.lockFooter();
  }

  function deleteEntry(): void {
    const listPath = `content/${section}`;
    const { id } = getValue(editor.getCv(), entryPath) as CvEntry;
    editor.editWithUndo(`${form.title} deleted.`, [listPath], (cv) => removeItem(cv, listPath, id));
    editor.closeEntry();
  }

  return (
    <BuilderScreen
      title={form.title}
      onBack={closeEntry}
      action={
        isExportBlocked ? undefined : (
          <Button label="Done" trailingIcon="checkmark" onPress={finishEntry} />
        )
      }
    >
      <CvTextFields parentPath={entryPath} fields={form.fields} />
      <Row align="flex-start" isWrapping>
        {form.dateFields.map(({ key, ...field }) => (
          <CvDateField
            key={key}
            path={`${entryPath}/${key}`}
            {...field}
            canBePresent={key === 'endDate'}
          />
        ))}
      </Row>
      {!!form.bulletPlaceholder && (
        <TextItemFields
          listPath={`${entryPath}/bullets`}
          noun="point"
          label="Point"
          placeholder={form.bulletPlaceholder}
          isMultiline
        />
      )}
      <Button
        label={`Delete ${form.title.toLowerCase()}`}
        icon="trash-outline"
        variant="danger"
        isSmall
        onPress={deleteEntry}
        style={styles.deleteButton}
      />
    </BuilderScreen>
  );
}

const styles = StyleSheet.create({ deleteButton: { alignSelf: 'center' } });
