import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { COLORS } from '@/constants/colors';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { setValue } from '@/domain/cv/cvPath';
import { parseSkills } from '@/domain/cv/parseText';
import { useCvField } from '@/hooks/cv/useCvField';
import { useCvList } from '@/hooks/cv/useCvList';

import { BuilderScreen } from '../BuilderScreen';
import { SortableList } from '../SortableList';
import { SortableRow } from '../SortableRow';
import { StepIntroduction } from '../StepIntroduction';

const SKILLS_PATH = 'content/skills';

/** Its text becomes skills as it is typed, so leaving the step without confirming loses nothing. */
function SkillInput(): ReactElement {
  const editor = useCvEditor();
  const [draft, setDraft] = useState(() => ({ idPrefix: randomUUID(), text: '' }));
  const finishDraft = (): void => setDraft({ idPrefix: randomUUID(), text: '' });

  function updateDraft(text: string): void {
    setDraft({ ...draft, text });
    editor.edit((cv) => {
      const otherSkills = cv.content.skills.filter(({ id }) => !id.startsWith(draft.idPrefix));
      const draftSkills = parseSkills(text, otherSkills).map((skill, index) => ({
        id: `${draft.idPrefix}-${index}`,
        text: skill,
      }));
      return setValue(cv, SKILLS_PATH, [...otherSkills, ...draftSkills]);
    });
  }

  return (
    <TextField
      label="Add skills"
      placeholder="One, or several with commas"
      value={draft.text}
      onChangeText={updateDraft}
      onSubmitEditing={finishDraft}
      onBlur={finishDraft}
      submitBehavior="submit"
      returnKeyType="next"
    />
  );
}

function SkillRow({
  skillId,
  dragHandle,
}: {
  skillId: string;
  dragHandle: ReactElement;
}): ReactElement {
  const { text, issueMessage } = useCvField(`${SKILLS_PATH}/${skillId}/text`);
  const { remove } = useCvList(SKILLS_PATH);

  return (
    <SortableRow title={text} note={issueMessage} noteColor={COLORS.danger}>
      <IconButton
        icon="close"
        label={`Remove ${text}`}
        variant="plain"
        onPress={() => remove(skillId, 'Skill removed.')}
      />
      {dragHandle}
    </SortableRow>
  );
}

export function SkillsStep(): ReactElement {
  return (
    <BuilderScreen isScrollable={false}>
      <SortableList
        listPath={SKILLS_PATH}
        header={
          <Column>
            <StepIntroduction step="skills" />
            <SkillInput />
          </Column>
        }
        emptyMessage="No skills yet. Type them above, or tap Suggest."
        renderItem={(skillId, dragHandle) => <SkillRow skillId={skillId} dragHandle={dragHandle} />}
      />
    </BuilderScreen>
  );
}
