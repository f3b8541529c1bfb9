import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import type { WritingAttempt } from '@/domain/ielts/writing/writingAttempt';

import { TaskPrompt } from './TaskPrompt';

type PromptPanelProps = { attempt: WritingAttempt; isExpanded: boolean; onToggle(): void };

/** Stays above the editor: in full, or as one line that a tap opens again. */
export function PromptPanel({ attempt, isExpanded, onToggle }: PromptPanelProps): ReactElement {
  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable
        aria-label="Question"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.bar}
      >
        <AppText variant="overline" color={COLORS.ielts}>
          Question
        </AppText>
        <AppText variant="secondary" numberOfLines={1} style={styles.title}>
          {attempt.title}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.textSecondary} />
      </Touchable>
      {isExpanded && (
        <ScrollView
          tabIndex={0}
          persistentScrollbar
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          <TaskPrompt attempt={attempt} />
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  expandedCard: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
