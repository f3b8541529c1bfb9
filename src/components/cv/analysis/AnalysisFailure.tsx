import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import {
  type CvAnalysis,
  isFileFailure,
  UNREADABLE_FILE_MESSAGE,
} from '@/domain/cv/analysis/cvAnalysis';
import { getFailureMessage } from '@/domain/errors';
import { useCvEvaluation } from '@/hooks/cv/analysis/useCvEvaluation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeleteCvAnalysis } from '@/queries/cv/analysis/analyses';

import { DeleteAnalysisButton } from './DeleteAnalysisButton';

function ChooseAnotherFileButton({ analysisId }: { analysisId: string }): ReactElement {
  const { deleteAnalysis, isDeleting } = useDeleteCvAnalysis(analysisId, () =>
    router.dismissTo('/cv/analysis'),
  );
  return (
    <Button
      label="Choose another file"
      icon="cloud-upload-outline"
      isLoading={isDeleting}
      onPress={deleteAnalysis}
    />
  );
}

function RetryButton({ analysisId }: { analysisId: string }): ReactElement {
  const { retry } = useCvEvaluation();
  const isOnline = useIsOnline();

  // There is no quota check here, because the server repeats a lost result for free.
  return (
    <>
      {!isOnline && (
        <AppText variant="secondary" isCentered>
          Connect to the internet to try again.
        </AppText>
      )}
      <Button
        label="Try again"
        trailingIcon="refresh"
        isDisabled={!isOnline}
        onPress={() => retry(analysisId)}
      />
    </>
  );
}

export function AnalysisFailure({ analysis }: { analysis: CvAnalysis }): ReactElement {
  const isUnreadable = isFileFailure(analysis.failureCode);
  const title = isUnreadable ? UNREADABLE_FILE_MESSAGE : "This check didn't finish";
  const cause = getFailureMessage(analysis.failureCode ?? 'internal_error');
  useAnnouncement(`${title}. ${cause}`);

  return (
    <Screen
      header={
        <ScreenHeader title="CV check">
          <DeleteAnalysisButton analysisId={analysis.id} />
        </ScreenHeader>
      }
      footer={
        isUnreadable ? (
          <ChooseAnotherFileButton analysisId={analysis.id} />
        ) : (
          <RetryButton analysisId={analysis.id} />
        )
      }
    >
      <MessageState
        icon="alert-circle-outline"
        color={isUnreadable ? COLORS.danger : COLORS.warning}
        title={title}
        message={cause}
      >
        <View style={styles.file}>
          <ListRow
            icon="document-text-outline"
            iconColor={COLORS.cv}
            title={analysis.fileName}
            subtitle={isUnreadable ? "This didn't count as a check" : 'Saved for another try'}
          />
        </View>
      </MessageState>
    </Screen>
  );
}

const styles = StyleSheet.create({ file: { alignSelf: 'stretch' } });
