import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/layout';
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
      <View style={styles.deleteButton}>
        <DeleteAttemptButton attempt={attempt} onConfirm={navigateBack} />
      </View>
    </ScreenHeader>
  );
}

// Aligns the icon, rather than its touch target, with the gutter.
const styles = StyleSheet.create({ deleteButton: { marginRight: -SPACING.md } });
