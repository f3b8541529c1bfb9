import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WritingAttemptView } from '@/components/ielts/writing/WritingAttemptView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { WritingProgress } from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';
import { useAttempt } from '@/queries/ielts/attempts';

export default function WritingAttemptScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useAttempt<WritingProgress, IeltsEvaluation>(attemptId);
  // A link to another attempt reuses this screen, and must not inherit the editor's text.
  if (query.data) return <WritingAttemptView key={attemptId} attempt={query.data} />;

  return (
    <Screen header={<ScreenHeader title="Writing" />}>
      <QueryFallback query={query} skeletonHeights={[160, 280]} />
    </Screen>
  );
}
