import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { TextField } from '@/components/ui/TextField';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { setValue } from '@/domain/cv/cvPath';
import { parseSkills } from '@/domain/cv/parseText';
import type { CvTextItem } from '@/generated';

/** `text` turned the list `skillsBefore` into `skillsAfter`. */
type Draft = {
  text: string;
  idPrefix: string;
  skillsBefore: CvTextItem[];
  skillsAfter: CvTextItem[];
};

/** Its text becomes skills as it is typed, so leaving the step without confirming loses nothing. */
export function SkillInput(): ReactElement {
  const editor = useCvEditor();
  const skills = useStore(editor.store, ({ cv }) => cv.content.skills);
  const [lastDraft, setLastDraft] = useState<Draft | null>(null);
  // Any other change to the list ends the draft, or the next keystroke would revert that change.
  const draft = lastDraft?.skillsAfter === skills ? lastDraft : null;

  function updateDraft(text: string): void {
    const { idPrefix, skillsBefore } = draft ?? { idPrefix: randomUUID(), skillsBefore: skills };
    const newSkills = parseSkills(text, skillsBefore).map((skill, index) => ({
      id: `${idPrefix}-${index}`,
      text: skill,
    }));
    const skillsAfter = [...skillsBefore, ...newSkills];
    setLastDraft(text.endsWith('\n') ? null : { text, idPrefix, skillsBefore, skillsAfter });
    editor.edit((cv) => setValue(cv, 'content/skills', skillsAfter));
  }

  return (
    <TextField
      label="Add skills"
      placeholder="One, or several with commas"
      value={draft?.text ?? ''}
      onChangeText={updateDraft}
      onBlur={() => setLastDraft(null)}
      // A single-line input would replace the line breaks of a pasted list with spaces.
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 0, maxHeight: 130 } });
