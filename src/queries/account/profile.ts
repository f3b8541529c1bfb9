import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { findProfile, saveProfile } from '@/db/account/profileRepository';
import type { Profile, ProfileFields } from '@/domain/account/profile';

const PROFILE_QUERY_KEY = ['profile'];

/** The data is null until onboarding is complete. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => findProfile(database),
    throwOnError: true,
  });
}

/** For screens in the `(app)` group, whose layout waits for the profile. */
export function useProfile(): Profile {
  const { data: profile } = useProfileQuery();
  if (!profile) throw new Error('useProfile requires a loaded profile');
  return profile;
}

export function useSaveProfile(): UseMutationResult<void, Error, ProfileFields> {
  const { database, userId, queryClient } = useAccount();
  return useMutation({
    mutationFn: (fields) => saveProfile(database, userId, fields),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });
}
