import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import type { FileStore } from '@/services/files/FileStore';
import {
  RecordingStore,
  type RecordingSummary,
  type RecordingsUsage,
} from '@/voice/RecordingStore';

const recordingKeys = {
  all: ['recordings'],
  usage: ['recordings', 'usage'],
  summary: (recordingId: string) => ['recordings', 'summary', recordingId],
};

/** Recordings also change outside React Query, so nothing is cached after the last observer. */
const UNCACHED_QUERY_OPTIONS = { staleTime: 0, gcTime: 0, refetchOnWindowFocus: false };

/** One store for each account, because it orders that account's reads and writes. */
const recordingStores = new WeakMap<FileStore, RecordingStore>();

export function getRecordingStore(fileStore: FileStore): RecordingStore {
  const recordingStore = recordingStores.get(fileStore) ?? new RecordingStore(fileStore);
  recordingStores.set(fileStore, recordingStore);
  return recordingStore;
}

export function useRecordingStore(): RecordingStore {
  return getRecordingStore(useAccount().fileStore);
}

export function useRecordingSummary(recordingId: string): UseQueryResult<RecordingSummary | null> {
  const recordingStore = useRecordingStore();
  return useQuery({
    queryKey: recordingKeys.summary(recordingId),
    queryFn: () => recordingStore.getSummary(recordingId),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useRecordingsUsage(): UseQueryResult<RecordingsUsage> {
  const recordingStore = useRecordingStore();
  return useQuery({
    queryKey: recordingKeys.usage,
    queryFn: () => recordingStore.getUsage(),
    ...UNCACHED_QUERY_OPTIONS,
  });
}

export function useDeleteAllRecordings(): UseMutationResult<void, Error, void> {
  const { queryClient } = useAccount();
  const recordingStore = useRecordingStore();
  return useMutation({
    mutationFn: () => recordingStore.deleteAllRecordings(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: recordingKeys.all }),
  });
}
