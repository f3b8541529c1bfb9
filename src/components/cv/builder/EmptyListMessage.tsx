import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

type EmptyListMessageProps = { icon: IconName; message: string };

/** Smaller than MessageState, so that it fits under a step's introduction. */
export function EmptyListMessage({ icon, message }: EmptyListMessageProps): ReactElement {
  return (
    <Column align="center" style={styles.container}>
      <IconBadge icon={icon} color={COLORS.cv} size={56} />
      <AppText color={COLORS.textSecondary} isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
