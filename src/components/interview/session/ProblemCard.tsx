import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { DesignProblem } from '@/generated';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

import { INTERVIEW_TYPE_ICONS } from '../interviewTypeIcons';

export function ProblemCard({ problem }: { problem: DesignProblem }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isPreviewVisible = useIsTallWindow() && !isKeyboardVisible;
  return (
    <Touchable
      aria-label={`The problem: ${problem.title}. ${problem.statement}`}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Card style={styles.card}>
        <Row gap="sm">
          <Icon name={INTERVIEW_TYPE_ICONS.system_design} size={16} color={COLORS.brandText} />
          <AppText variant="buttonSmall" style={styles.title}>
            {problem.title}
          </AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={COLORS.textSecondary}
          />
        </Row>
        {(isExpanded || isPreviewVisible) && (
          <AppText variant="secondary" numberOfLines={isExpanded ? undefined : 2}>
            {problem.statement}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, marginTop: SPACING.xs, paddingVertical: SPACING.md },
  title: { flex: 1 },
});
