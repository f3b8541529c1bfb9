import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { navigateBack } from '@/hooks/navigateBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

type ScreenHeaderProps = { title?: string; onBack?: () => void; children?: ReactNode };

/** The header of a pushed screen. `children` follow the title. */
export function ScreenHeader({
  title,
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-back"
        iconSize={26}
        label="Back"
        variant="plain"
        onPress={() => onBack()}
        style={styles.backButton}
      />
      {!!title && (
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

type TabHeaderProps = { title: string; subtitle?: string; children?: ReactNode };

/** The large header of a tab's screen. `children` follow the title. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      <Column gap="none" isFlexible>
        <AppText variant="title" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText color={COLORS.textSecondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -12 },
  title: { flex: 1 },
  tabHeader: { minHeight: 44 },
});
