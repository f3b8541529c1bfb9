import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Row } from '@/components/ui/Stack';
import { formatCount } from '@/domain/formatting';
import { useDeleteAllRecordings, useRecordingsUsage } from '@/queries/voice/recordings';
import { showToast } from '@/stores/toastStore';
import { MAX_RECORDINGS_SIZE_BYTES } from '@/voice/RecordingStore';

function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / 100_000) / 10} MB`;
}

export function RecordingsUsageCard(): ReactElement {
  const usageQuery = useRecordingsUsage();
  const deleteRecordings = useDeleteAllRecordings();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!usageQuery.data) return <QueryFallback query={usageQuery} skeletonHeights={[190]} />;
  const { recordingCount, sizeBytes } = usageQuery.data;

  function confirmDeletion(): void {
    deleteRecordings.mutate(undefined, {
      onSuccess: () => showToast({ message: 'Recordings deleted', tone: 'success' }),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <AppText variant="row">
          {recordingCount === 0 ? 'No recordings' : formatCount(recordingCount, 'recording')}
        </AppText>
        <AppText variant="secondary">
          {formatMegabytes(sizeBytes)} of {formatMegabytes(MAX_RECORDINGS_SIZE_BYTES)}
        </AppText>
      </Row>
      <ProgressBar fraction={sizeBytes / MAX_RECORDINGS_SIZE_BYTES} />
      <AppText variant="secondary">
        Your spoken answers are kept on this phone so that you can replay them. When the space is
        full, the oldest go first. Transcripts and scores always stay.
      </AppText>
      {recordingCount > 0 && (
        <Button
          label="Delete recordings"
          icon="trash-outline"
          variant="danger"
          isSmall
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete all recordings?"
        message="Your transcripts and scores will stay. A speaking test that has no result yet needs its recordings, so you would have to take it again."
        confirmLabel="Yes, delete them"
        isDestructive
        isLoading={deleteRecordings.isPending}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </Card>
  );
}
