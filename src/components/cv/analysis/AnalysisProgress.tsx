import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MessageState } from '@/components/ui/MessageState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { type CvAnalysis, formatFileSize } from '@/domain/cv/analysis/cvAnalysis';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsWithinDoubleTapInterval } from '@/hooks/useIsWithinDoubleTapInterval';
import { useCvUpload } from '@/queries/cv/analysis/evaluation';

type StepProps = { label: string; state: 'done' | 'active' | 'pending'; detail?: string };

function Step({ label, state, detail }: StepProps): ReactElement {
  return (
    <Row accessible>
      <View style={styles.stepIcon}>
        {state === 'active' ? (
          <ActivityIndicator color={COLORS.brandText} aria-hidden />
        ) : (
          <Icon
            name={state === 'done' ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={state === 'done' ? COLORS.success : COLORS.textMuted}
          />
        )}
      </View>
      <Column isFlexible>
        <AppText variant="bodyStrong" color={state === 'pending' ? COLORS.textMuted : COLORS.text}>
          {label}
        </AppText>
      </Column>
      {!!detail && <AppText variant="secondary">{detail}</AppText>}
    </Row>
  );
}

/** Shows the measured upload, and then waits for the reply without estimating it. */
export function AnalysisProgress({ analysis }: { analysis: CvAnalysis }): ReactElement {
  const upload = useCvUpload(analysis.id);
  const uploadFraction = upload?.uploadFraction ?? 0;
  const isUploaded = uploadFraction >= 1;
  useAnnouncement(isUploaded ? 'Reading and scoring your CV' : 'Sending your CV');

  // Cancel takes the position of the button that started the request, under a double tap's second tap.
  const isWithinDoubleTapInterval = useIsWithinDoubleTapInterval();

  return (
    <Screen
      header={<ScreenHeader title="CV check" />}
      glowCenterY={260}
      footer={
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isWithinDoubleTapInterval}
          onPress={() => upload?.cancel()}
        />
      }
    >
      <MessageState
        icon="scan-outline"
        color={COLORS.cv}
        title="Checking your CV"
        message={analysis.fileName}
      >
        <Card style={styles.steps}>
          <Step
            label="Sending your CV"
            state={isUploaded ? 'done' : 'active'}
            detail={
              isUploaded
                ? formatFileSize(analysis.fileSizeBytes)
                : `${Math.round(uploadFraction * 100)}%`
            }
          />
          {!isUploaded && <ProgressBar fraction={uploadFraction} />}
          <Step label="Reading and scoring it" state={isUploaded ? 'active' : 'pending'} />
        </Card>
        <AppText variant="secondary" isCentered>
          You can leave this screen. The result will be in your past checks.
        </AppText>
      </MessageState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch', gap: SPACING.lg },
  stepIcon: { width: 24, alignItems: 'center' },
});
