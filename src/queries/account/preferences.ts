import { useMutation, useQuery } from '@tanstack/react-query';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { readPreference, writePreference } from '@/db/account/preferenceRepository';
import type { Preference } from '@/domain/preference';

const getPreferenceKey = (key: string): string[] => ['preference', key];

export async function storePreference<Value>(
  { database, queryClient }: OpenAccount,
  preference: Preference<Value>,
  value: Value,
): Promise<void> {
  await writePreference(database, preference, value);
  queryClient.setQueryData(getPreferenceKey(preference.key), value);
}

type PreferenceState<Value> = {
  /** The default until the stored value has loaded. */
  value: Value;
  isLoaded: boolean;
  setValue(value: Value): void;
};

export function usePreference<Value>(preference: Preference<Value>): PreferenceState<Value> {
  const account = useAccount();
  const query = useQuery({
    queryKey: getPreferenceKey(preference.key),
    queryFn: () => readPreference(account.database, preference),
  });
  const mutation = useMutation({
    mutationFn: (value: Value) => storePreference(account, preference, value),
  });

  return {
    value: query.isSuccess ? query.data : preference.defaultValue,
    isLoaded: !query.isPending,
    setValue: mutation.mutate,
  };
}
