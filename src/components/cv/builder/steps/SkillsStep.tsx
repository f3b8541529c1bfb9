import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { useCvField } from '@/hooks/cv/useCvField';
import { useCvList } from '@/hooks/cv/useCvList';

import { BuilderScreen } from '../BuilderScreen';
import { EmptyListMessage } from '../EmptyListMessage';
import { SkillInput } from '../SkillInput';
import { type DragHandleRenderer, SortableList } from '../SortableList';
import { SortableRow } from '../SortableRow';

const SKILLS_PATH = 'content/skills';

function SkillRow({
  skillId,
  renderDragHandle,
}: {
  skillId: string;
  renderDragHandle: DragHandleRenderer;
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
      {renderDragHandle(text)}
    </SortableRow>
  );
}

export function SkillsStep({ introduction }: { introduction: ReactElement }): ReactElement {
  return (
    <BuilderScreen isScrollable={false}>
      <SortableList
        listPath={SKILLS_PATH}
        header={
          <Column>
            {introduction}
            <SkillInput />
          </Column>
        }
        emptyState={
          <EmptyListMessage
            icon="pricetags-outline"
            message="No skills yet. Type them above, or tap Suggest."
          />
        }
        renderItem={(skillId, renderDragHandle) => (
          <SkillRow skillId={skillId} renderDragHandle={renderDragHandle} />
        )}
      />
    </BuilderScreen>
  );
}
