import type { ReactElement } from 'react';

import { AttemptLoader } from '@/components/ielts/AttemptLoader';
import { WritingAttemptView } from '@/components/ielts/writing/WritingAttemptView';
import type { WritingAttempt } from '@/domain/ielts/writing/writingAttempt';

export default function WritingAttemptScreen(): ReactElement {
  return (
    <AttemptLoader module="writing">
      {(attempt: WritingAttempt) => <WritingAttemptView attempt={attempt} />}
    </AttemptLoader>
  );
}
