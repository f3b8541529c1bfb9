import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Orb } from '@/components/ui/Orb';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

type InterviewerBubbleProps = { name: string; label?: string; children: ReactNode };

/** The interviewer's side of a conversation. */
export function InterviewerBubble({ name, label, children }: InterviewerBubbleProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Orb name={name} size={32} />
      <Card style={styles.bubble}>
        <AppText variant="overline" color={COLORS.textSecondary}>
          {label ? `${name} · ${label}` : name}
        </AppText>
        {children}
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { flexShrink: 1, gap: SPACING.xs, borderTopLeftRadius: SPACING.sm },
});
