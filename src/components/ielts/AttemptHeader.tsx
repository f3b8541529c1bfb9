import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { AttemptSummary } from '@/domain/ielts/attempt';
import { formatAttemptName } from '@/domain/ielts/attemptStatus';
import { navigateBack } from '@/hooks/navigateBack';

import { DeleteAttemptButton } from './DeleteAttemptButton';

type AttemptHeaderProps = { attempt: AttemptSummary; title?: string; children?: ReactNode };

export function AttemptHeader({
  attempt,
  title = formatAttemptName(attempt),
  children,
}: AttemptHeaderProps): ReactElement {
  return (
    <ScreenHeader title={title}>
      {children}
      <DeleteAttemptButton attempt={attempt} onConfirm={navigateBack} />
    </ScreenHeader>
  );
}
