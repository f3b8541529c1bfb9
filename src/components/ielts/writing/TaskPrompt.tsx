import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import type { WritingAttempt } from '@/domain/ielts/writing/writingAttempt';

import { TaskChart } from './chart/TaskChart';

export function TaskPrompt({ attempt }: { attempt: WritingAttempt }): ReactElement {
  const [introduction, ...instructions] = attempt.promptText.split('\n\n');
  const { chart } = attempt.progress;
  return (
    <Column>
      <AppText>{introduction}</AppText>
      {chart && <TaskChart chart={chart} />}
      {instructions.length > 0 && (
        <AppText variant="bodyStrong">{instructions.join('\n\n')}</AppText>
      )}
    </Column>
  );
}
