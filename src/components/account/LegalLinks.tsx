import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';

const LINKS = [
  { label: 'Privacy', path: '/privacy' },
  { label: 'Terms', path: '/terms' },
];

export function LegalLinks({ note }: { note: string }): ReactElement {
  return (
    <Column gap="none" align="center">
      <AppText variant="secondary" isCentered>
        {note}
      </AppText>
      <Row gap="lg" style={styles.links}>
        {LINKS.map(({ label, path }) => (
          <Touchable
            key={path}
            role="link"
            aria-label={label}
            onPress={() => router.navigate(path)}
            style={styles.link}
          >
            <AppText variant="secondary" style={styles.linkText}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  link: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
