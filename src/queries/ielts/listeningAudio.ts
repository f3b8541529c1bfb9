import { onlineManager, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchLineAudio } from '@/api/listeningAudio';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { RequestError } from '@/domain/errors';
import type { ListeningSet } from '@/domain/ielts/questionSet';

const audioKeys = {
  script: (setId: string) => ['ielts', 'scriptAudio', setId],
  line: (setId: string, lineIndex: number) => ['ielts', 'lineAudio', setId, lineIndex],
};

const getDirectoryPath = (set: ListeningSet): string => `listening/${set.id}`;

/** Replaces any stored file of the line, and resolves to its path. */
export async function downloadLine(
  { api, fileStore }: OpenAccount,
  set: ListeningSet,
  lineIndex: number,
): Promise<string> {
  const line = set.script[lineIndex];
  if (!line) throw new RangeError(`Set ${set.id} has no line at lineIndex ${lineIndex}`);
  if (!onlineManager.isOnline()) throw new RequestError('network');

  const voice = set.speakers.find((speaker) => speaker.name === line.speakerName)?.voice;
  const { bytes, fileExtension } = await fetchLineAudio(api, { text: line.text, voice });
  const path = `${getDirectoryPath(set)}/${lineIndex}${fileExtension}`;
  await fileStore.writeBytes(path, bytes);
  return path;
}

/** Resolves to the path of the line's file. Concurrent callers share one download. */
export function findOrDownloadLine(
  account: OpenAccount,
  set: ListeningSet,
  lineIndex: number,
): Promise<string> {
  const directoryPath = getDirectoryPath(set);
  return account.queryClient.fetchQuery({
    queryKey: audioKeys.line(set.id, lineIndex),
    // The operating system can remove a file at any time.
    staleTime: 0,
    queryFn: async () => {
      const storedFile = (await account.fileStore.listFiles(directoryPath)).find(
        (file) => file.path.startsWith(`${directoryPath}/${lineIndex}.`) && file.sizeBytes > 0,
      );
      return storedFile?.path ?? downloadLine(account, set, lineIndex);
    },
  });
}

/** Stores the script's lines in order while mounted, and succeeds once all are on the device. */
export function useScriptDownload(set: ListeningSet): UseQueryResult<true> {
  const account = useAccount();
  return useQuery({
    queryKey: audioKeys.script(set.id),
    gcTime: 0,
    refetchOnReconnect: true,
    queryFn: async ({ signal }) => {
      for (const lineIndex of set.script.keys()) {
        if (signal.aborted) throw new RequestError('cancelled');
        await findOrDownloadLine(account, set, lineIndex);
      }
      return true as const;
    },
  });
}
