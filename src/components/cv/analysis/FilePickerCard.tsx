import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatFileSize } from '@/domain/cv/analysis/cvAnalysis';
import type { FileProblem } from '@/hooks/cv/analysis/useCvAnalysisForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PickedPdf } from '@/services/cv/cvServices';

type FilePickerCardProps = {
  file: PickedPdf | null;
  problem: FileProblem | null;
  onPick(): Promise<void>;
};

export function FilePickerCard({ file, problem, onPick }: FilePickerCardProps): ReactElement {
  useAnnouncement(problem && `${problem.title}. ${problem.cause}`);

  if (file) {
    return (
      <ListRow
        icon="document-text-outline"
        iconColor={COLORS.cv}
        title={file.fileName}
        subtitle={`${formatFileSize(file.fileSizeBytes)} · Tap to change`}
        onPress={onPick}
      />
    );
  }
  return (
    <Touchable aria-label="Choose a PDF" onPress={onPick}>
      <Card
        variant={problem ? 'plain' : 'featured'}
        style={[styles.card, problem && styles.problem]}
      >
        <IconBadge
          icon={problem ? 'alert-circle-outline' : 'cloud-upload-outline'}
          color={problem ? COLORS.danger : COLORS.brandText}
          size={56}
        />
        <Column gap="xs">
          <AppText variant="row" isCentered>
            {problem?.title ?? 'Choose a PDF'}
          </AppText>
          <AppText variant="secondary" isCentered>
            {problem?.cause ?? 'Up to 5 MB. We read it, and keep no copy.'}
          </AppText>
        </Column>
        {problem && (
          <AppText variant="buttonSmall" color={COLORS.brandText}>
            Choose a PDF
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  problem: { borderColor: COLORS.danger },
});
