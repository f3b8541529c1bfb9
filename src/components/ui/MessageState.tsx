import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';

type MessageStateProps = {
  icon: IconName;
  color?: string;
  title: string;
  message: string;
  /** The action, usually one Button. */
  children?: ReactNode;
};

/** An empty, failed or finished state, centred in the free space. */
export function MessageState({
  icon,
  color = COLORS.brandText,
  title,
  message,
  children,
}: MessageStateProps): ReactElement {
  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      <IconBadge icon={icon} color={color} size={88} />
      <Column gap="sm">
        <AppText variant="section" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
});
