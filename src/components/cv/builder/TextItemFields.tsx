import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { CvInputKind } from '@/content/cv/entryForms';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { type CvPath, insertItems, setValue } from '@/domain/cv/cvPath';
import { parseBulletInput } from '@/domain/cv/parseText';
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

  const getTextPath = (itemId: string): CvPath => `${listPath}/${itemId}/text`;

  /** The last of the new fields takes the focus. */
  function insertTexts(index: number, texts: string[]): void {
    const items = texts.map((text) => ({ id: randomUUID(), text }));
    const lastItem = items.at(-1);
    if (!lastItem) return;
    editor.store.setState({ focusPath: getTextPath(lastItem.id) });
    editor.edit((cv) => insertItems(cv, listPath, index, items));
  }

  function updateItem(itemId: string, inputText: string): void {
    const [text, ...followingTexts] = isMultiline ? parseBulletInput(inputText) : [inputText];
    editor.edit((cv) => setValue(cv, getTextPath(itemId), text));
    insertTexts(itemIds.indexOf(itemId) + 1, followingTexts);
  }

  return (
    <>
      {itemIds.map((itemId, index) => (
        <Column key={itemId}>
          <Row gap="xs" align="flex-start" style={styles.row}>
            <CvTextField
              path={getTextPath(itemId)}
              onChangeText={(text) => updateItem(itemId, text)}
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
          <FieldSuggestion path={getTextPath(itemId)} />
        </Column>
      ))}
      <Button
        label={`Add a ${noun}`}
        icon="add"
        variant="plain"
        onPress={() => insertTexts(itemIds.length, [''])}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -SPACING.md },
  field: { flex: 1 },
  multilineInput: { minHeight: 62 },
});
