import { createApiClient } from '@/api/client';
import type { OpenAccount } from '@/context/AccountContext';
import { openDatabase } from '@/db/database';
import { failInterruptedEvaluations } from '@/db/failInterruptedEvaluations';
import type { Credentials } from '@/domain/account/credentials';
import { createQueryClient } from '@/queries/queryClient';
import type { Services } from '@/services/Services';

export async function openAccount(
  services: Services,
  { userId, email, token }: Credentials,
  onUnauthorized: () => void,
): Promise<OpenAccount> {
  const connection = await services.databaseStorage.openConnection(userId);
  const { database, closeDatabase } = await openDatabase(connection);
  await failInterruptedEvaluations(database);

  const queryClient = createQueryClient();
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    getToken: () => token,
    onUnauthorized,
  });

  let closing: Promise<void> | undefined;

  return {
    userId,
    email,
    api,
    database,
    queryClient,
    fileStore: services.createFileStore(userId),
    // Several requests can fail with 401 together, and each of them signs out.
    close() {
      api.close();
      closing ??= closeDatabase();
      return closing;
    },
  };
}
