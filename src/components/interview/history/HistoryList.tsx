import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MessageState } from '@/components/ui/MessageState';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { useDeleteSession } from '@/queries/interview/sessions';

import { HistoryRow, type InterviewActivity } from './HistoryRow';

type HistoryListProps = { interviews: InterviewActivity[]; onEndReached(): void };

export function HistoryList({ interviews, onEndReached }: HistoryListProps): ReactElement {
  const [deletionTargetId, setDeletionTargetId] = useState<string | null>(null);
  const deleteSession = useDeleteSession();
  const closeSheet = (): void => setDeletionTargetId(null);

  return (
    <>
      <FlatList
        data={interviews}
        onEndReached={onEndReached}
        keyExtractor={(interview) => interview.id}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item }) => (
          <HistoryRow interview={item} onDelete={() => setDeletionTargetId(item.id)} />
        )}
        ListEmptyComponent={
          <MessageState
            icon="mic-outline"
            title="No interviews yet"
            message="Each interview and its report is kept here, so you can see how you improve."
          />
        }
      />
      <ConfirmSheet
        isOpen={deletionTargetId !== null}
        title="Delete this interview?"
        message="Its answers, report and recordings will be removed from this phone. This can't be undone."
        confirmLabel="Delete interview"
        isDestructive
        isLoading={deleteSession.isPending}
        onConfirm={() =>
          deletionTargetId && deleteSession.mutate(deletionTargetId, { onSettled: closeSheet })
        }
        onClose={closeSheet}
      />
    </>
  );
}
