import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { AnswerFeedback } from '@/generated';

export function getCoverageStyle(isCovered: boolean): {
  icon: 'checkmark' | 'close';
  color: string;
  description: string;
} {
  return isCovered
    ? { icon: 'checkmark', color: COLORS.success, description: 'covered' }
    : { icon: 'close', color: COLORS.warning, description: 'missing' };
}

export function ExpectedPointChips({
  expectedPoints,
}: Pick<AnswerFeedback, 'expectedPoints'>): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {expectedPoints.map(({ label, isCovered }) => {
        const { icon, color, description } = getCoverageStyle(isCovered);
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}: ${description}`}
            style={styles.point}
          >
            <Chip label={label} icon={icon} color={color} />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ point: { maxWidth: '100%' } });
