import { createApiClient } from '@/api/client';
import type { OpenAccount } from '@/context/AccountContext';
import { type OpenDatabase, openDatabase } from '@/db/database';
import { failInterruptedEvaluations } from '@/db/failInterruptedEvaluations';
import type { Credentials } from '@/domain/account/credentials';
import { createQueryClient } from '@/queries/queryClient';
import type { Services } from '@/services/Services';
import { hideToast } from '@/stores/toastStore';

async function openAccountDatabase(services: Services, userId: string): Promise<OpenDatabase> {
  const connection = await services.databaseStorage.openConnection(userId);
  try {
    const accountDatabase = await openDatabase(connection);
    await failInterruptedEvaluations(accountDatabase.database);
    return accountDatabase;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openAccount(
  services: Services,
  { userId, email, token }: Credentials,
  onUnauthorized: () => void,
): Promise<OpenAccount> {
  const { database, closeDatabase } = await openAccountDatabase(services, userId);
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => token,
    onUnauthorized,
  });
  let closePromise: Promise<void> | undefined;

  return {
    userId,
    email,
    api,
    database,
    queryClient: createQueryClient({ isClosed: () => closePromise !== undefined }),
    fileStore: services.createFileStore(userId),
    // Several requests can fail with 401 together, and each of them signs out.
    close() {
      api.close();
      hideToast();
      closePromise ??= closeDatabase();
      return closePromise;
    },
  };
}
