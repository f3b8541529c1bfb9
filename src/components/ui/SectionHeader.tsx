import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Stack';

type SectionHeaderProps = { title: string; action?: { label: string; onPress(): unknown } };

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="plain" isSmall style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  title: { flex: 1 },
  action: { marginVertical: -SPACING.sm, marginRight: -SPACING.lg },
});
