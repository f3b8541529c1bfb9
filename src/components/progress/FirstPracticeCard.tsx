import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Orb } from '@/components/ui/Orb';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { estimateDurationMin } from '@/domain/interview/setupForm';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

const QUESTION_COUNT = 3;

export function FirstPracticeCard(): ReactElement {
  const isTall = useIsTallWindow();

  return (
    <Card variant="featured">
      <Column gap="sm" align="center">
        <Orb name={INTERVIEWERS.behavioral.name} size={isTall ? 84 : 56} ringCount={2} />
        <AppText variant="section" role="heading" isCentered>
          Start your first practice
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {`${QUESTION_COUNT} questions, about ${estimateDurationMin(QUESTION_COUNT)} minutes.\nYou get a full report at the end.`}
        </AppText>
      </Column>
      <Button
        label="Start an interview"
        icon="mic"
        onPress={() =>
          router.navigate(`/interview/setup?type=behavioral&questionCount=${QUESTION_COUNT}`)
        }
      />
    </Card>
  );
}
