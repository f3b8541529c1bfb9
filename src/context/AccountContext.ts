import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import type { Database } from '@/db/database';
import type { FileStore } from '@/services/files/FileStore';

import { createRequiredContext } from './createRequiredContext';

/** The instances that belong to the signed-in account. None outlives its sign-out. */
export type OpenAccount = {
  userId: string;
  email: string | null;
  api: ApiClient;
  database: Database;
  fileStore: FileStore;
  queryClient: QueryClient;
  close(): Promise<void>;
};

export const [AccountContext, useAccount] = createRequiredContext<OpenAccount>('AccountContext');
