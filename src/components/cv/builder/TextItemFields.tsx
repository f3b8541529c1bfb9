import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { CvInputKind } from '@/content/cv/entryForms';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { appendItems, type CvPath } from '@/domain/cv/cvPath';
import { getCurrentSuggestions } from '@/domain/cv/suggestions';
import { useCvList } from '@/hooks/cv/useCvList';

import { CvTextField } from './CvTextField';
import { SuggestionCard } from './SuggestionCard';

type TextItemFieldsProps = {
  listPath: CvPath;
  /** "point" or "link" */
  noun: string;
  label: string;
  placeholder: string;
  inputKind?: CvInputKind;
  isMultiline?: boolean;
};

function FieldSuggestion({ path }: { path: CvPath }): ReactElement | null {
  const suggestion = useCvSelector(({ cv }) =>
    getCurrentSuggestions(cv).find((candidate) => candidate.path === path),
  );
  return suggestion ? <SuggestionCard suggestion={suggestion} /> : null;
}

/** One field for each text of a list, such as the bullets of a job. */
export function TextItemFields({
  listPath,
  noun,
  label,
  isMultiline,
  ...fieldProps
}: TextItemFieldsProps): ReactElement {
  const editor = useCvEditor();
  const { itemIds, move, remove } = useCvList(listPath);

  function addItem(): void {
    const item = { id: randomUUID(), text: '' };
    editor.store.setState({ focusPath: `${listPath}/${item.id}/text` });
    editor.edit((cv) => appendItems(cv, listPath, [item]));
  }

  return (
    <>
      {itemIds.map((itemId, index) => (
        <Column key={itemId}>
          <Row gap="xs" align="flex-start" style={styles.row}>
            <CvTextField
              path={`${listPath}/${itemId}/text`}
              label={`${label} ${index + 1}`}
              multiline={isMultiline}
              containerStyle={styles.field}
              style={isMultiline && styles.multilineInput}
              {...fieldProps}
            />
            <Column gap="none">
              <IconButton
                icon="trash-outline"
                label={`Remove ${noun} ${index + 1}`}
                variant="plain"
                onPress={() => remove(itemId, `${label} removed.`)}
              />
              {isMultiline && index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${noun} ${index + 1} up`}
                  variant="plain"
                  onPress={() => move(index, index - 1)}
                />
              )}
            </Column>
          </Row>
          <FieldSuggestion path={`${listPath}/${itemId}/text`} />
        </Column>
      ))}
      <Button label={`Add a ${noun}`} icon="add" variant="plain" onPress={addItem} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  field: { flex: 1 },
  multilineInput: { minHeight: 62 },
});
