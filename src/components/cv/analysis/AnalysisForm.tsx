import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { COLORS } from '@/constants/colors';
import { formatRemainingQuota, getRemainingQuota } from '@/domain/billing/quota';
import type { CvTarget } from '@/domain/cv/analysis/cvAnalysis';
import type { CvVersionSummary } from '@/domain/cv/cvVersion';
import { useCvAnalysisForm } from '@/hooks/cv/analysis/useCvAnalysisForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useBillingStatus } from '@/queries/billing/billingStatus';

import { FilePickerCard } from './FilePickerCard';
import { RecentAnalyses } from './RecentAnalyses';

type AnalysisFormProps = {
  initialTarget: CvTarget;
  /** The builder version to check in place of a file. */
  cv?: CvVersionSummary;
};

export function AnalysisForm({ initialTarget, cv }: AnalysisFormProps): ReactElement {
  const { control, file, fileProblem, hasUnsentJobDescription, isSubmitting, pickFile, submit } =
    useCvAnalysisForm(initialTarget, cv);
  const isOnline = useIsOnline();
  const remainingQuota = getRemainingQuota(useBillingStatus(), 'cvAnalyses');

  return (
    <Screen
      header={
        <ScreenHeader title="CV check">
          <Chip label={formatRemainingQuota(remainingQuota)} />
        </ScreenHeader>
      }
      footer={
        <>
          {!isOnline && (
            <AppText variant="secondary" isCentered>
              Connect to the internet to check a CV.
            </AppText>
          )}
          <Button
            label="Check my CV"
            trailingIcon="arrow-forward"
            isLoading={isSubmitting}
            isDisabled={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <AppText color={COLORS.textSecondary}>
        See your CV as hiring software reads it, and learn what to fix first.
      </AppText>
      {cv ? (
        <ListRow
          icon="document-text-outline"
          iconColor={COLORS.cv}
          title={cv.name}
          subtitle="Checked exactly as it exports"
        />
      ) : (
        <FilePickerCard file={file} problem={fileProblem} onPick={pickFile} />
      )}
      {cv && fileProblem && (
        <Banner tone="error" message={`${fileProblem.title}. ${fileProblem.cause}`} />
      )}
      <FormTextField
        control={control}
        name="targetRole"
        label="Target role"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="jobDescription"
        label="Job advert (optional)"
        placeholder="Paste it here to check against its keywords"
        multiline
        style={styles.jobDescription}
      />
      <RecentAnalyses />
      <LeaveGuard
        isActive={hasUnsentJobDescription}
        title="Discard this job advert?"
        message="You haven't checked a CV against it yet."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ jobDescription: { maxHeight: 160 } });
