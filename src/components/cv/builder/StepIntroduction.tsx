import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { STEP_GUIDANCE } from '@/content/cv/stepContent';
import type { CvEditingStep } from '@/domain/cv/cvSteps';
import type { CvAssistant } from '@/hooks/cv/useCvAssistant';
import { useProfile } from '@/queries/account/profile';

import { AssistantButtons } from './AssistantButtons';
import { AssistantStatus } from './AssistantStatus';
import { SuggestionQueue } from './SuggestionQueue';
import { UnassignedTextNotice } from './UnassignedTextNotice';

type StepIntroductionProps = { step: CvEditingStep; assistant: CvAssistant };

/** What opens every step before Preview: its tip, the AI actions and their suggestions. */
export function StepIntroduction({ step, assistant }: StepIntroductionProps): ReactElement {
  const { stage } = useProfile();
  const { tip, studentTip = tip } = STEP_GUIDANCE[step];

  return (
    <Column>
      <UnassignedTextNotice />
      <Row gap="sm" align="flex-start">
        <Icon name="bulb-outline" size={17} color={COLORS.cv} />
        <AppText variant="secondary" style={styles.tip}>
          {stage === 'student' ? studentTip : tip}
        </AppText>
      </Row>
      <AssistantButtons step={step} assistant={assistant} />
      <AssistantStatus assistant={assistant} />
      <SuggestionQueue step={step} />
    </Column>
  );
}

const styles = StyleSheet.create({ tip: { flex: 1 } });
