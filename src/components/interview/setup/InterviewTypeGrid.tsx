import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { buildChoices } from '@/components/ui/choice';
import { Icon } from '@/components/ui/Icon';
import { RadioOption } from '@/components/ui/RadioOption';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import type { InterviewType } from '@/generated';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

import { INTERVIEW_TYPE_ICONS } from '../interviewTypeIcons';

type InterviewTypeGridProps = { value: InterviewType; onChange(type: InterviewType): void };

const TYPE_DESCRIPTIONS: Record<InterviewType, string> = {
  hr: 'Motivation and fit',
  behavioral: 'Stories from work',
  technical: 'Skills of your role',
  system_design: 'Plans and trade-offs',
};

export function InterviewTypeGrid({ value, onChange }: InterviewTypeGridProps): ReactElement {
  // On a small phone the icons would push the form's last row entirely out of view.
  const hasIcons = useIsTallWindow();
  return (
    <Row role="radiogroup" aria-label="Interview type" gap="sm" align="stretch" isWrapping>
      {buildChoices(INTERVIEW_TYPE_LABELS).map(({ value: type, label }) => (
        <RadioOption
          key={type}
          aria-label={`${label}, ${TYPE_DESCRIPTIONS[type]}`}
          isSelected={type === value}
          onSelect={() => onChange(type)}
          style={styles.option}
        >
          <Card variant={type === value ? 'selected' : 'plain'} style={styles.card}>
            {hasIcons && (
              <Icon
                name={INTERVIEW_TYPE_ICONS[type]}
                color={type === value ? COLORS.brandText : COLORS.textSecondary}
              />
            )}
            <AppText variant="row">{label}</AppText>
            <AppText variant="secondary">{TYPE_DESCRIPTIONS[type]}</AppText>
          </Card>
        </RadioOption>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexBasis: '45%', flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
});
