import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatAttemptName } from '@/domain/ielts/attemptStatus';
import type { WritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import { navigateBack } from '@/hooks/navigateBack';

import { DeleteAttemptButton } from '../DeleteAttemptButton';

type WritingHeaderProps = { attempt: WritingAttempt; title?: string; children?: ReactNode };

export function WritingHeader({
  attempt,
  title = formatAttemptName(attempt),
  children,
}: WritingHeaderProps): ReactElement {
  return (
    <ScreenHeader title={title}>
      {children}
      <DeleteAttemptButton attempt={attempt} onConfirm={navigateBack} />
    </ScreenHeader>
  );
}
