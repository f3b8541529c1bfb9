import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';
import { Touchable } from './Touchable';

type ListRowProps = {
  icon: IconName;
  iconColor?: string;
  title: string;
  subtitle?: string;
  /** A score or a status, shown before the chevron. */
  value?: { text: string; color: string };
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => unknown;
  /** A separate control, such as a switch or a menu button. It replaces the chevron. */
  accessory?: ReactNode;
};

export function ListRow({
  icon,
  iconColor,
  title,
  subtitle,
  value,
  isDestructive,
  isDisabled,
  onPress,
  accessory,
}: ListRowProps): ReactElement {
  const content = (
    <>
      <IconBadge icon={icon} color={isDestructive ? COLORS.danger : iconColor} />
      <Column gap="none" isFlexible>
        <AppText variant="row" color={isDestructive ? COLORS.danger : COLORS.text}>
          {title}
        </AppText>
        {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </Column>
      {value && (
        <AppText variant="number" color={value.color}>
          {value.text}
        </AppText>
      )}
      {onPress && !accessory && <Icon name="chevron-forward" size={18} color={COLORS.textMuted} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={[title, subtitle, value?.text].filter(Boolean).join(', ')}
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    borderRadius: 31,
    backgroundColor: COLORS.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.xs,
  },
});
