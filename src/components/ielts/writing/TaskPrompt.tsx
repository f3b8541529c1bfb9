import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { WritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import { BULLET_PREFIX } from '@/domain/ielts/writing/writingTask';

import { TaskChart } from './chart/TaskChart';

function InstructionLine({ line }: { line: string }): ReactElement {
  if (!line.startsWith(BULLET_PREFIX)) return <AppText variant="bodyStrong">{line}</AppText>;
  return (
    <Row gap="xs" align="flex-start">
      <AppText color={COLORS.ielts} aria-hidden>
        {BULLET_PREFIX}
      </AppText>
      <Column isFlexible>
        <AppText>{line.slice(BULLET_PREFIX.length)}</AppText>
      </Column>
    </Row>
  );
}

/** The first line of a prompt sets the scene, and the rest instruct. A chart goes between them. */
export function TaskPrompt({ attempt }: { attempt: WritingAttempt }): ReactElement {
  const [introduction, ...instructions] = attempt.promptText.split(/[\r\n]+/);
  const { chart } = attempt.progress;
  return (
    <Column gap="sm">
      <AppText>{introduction}</AppText>
      {chart && <TaskChart chart={chart} />}
      {instructions.map((line, index) => (
        <InstructionLine key={index} line={line} />
      ))}
    </Column>
  );
}
