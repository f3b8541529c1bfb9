import type { IeltsTrack } from '@/generated';
import { useProfile } from '@/queries/account/profile';

/** The hub asks for a track first, so the default serves only a module opened by a link. */
export function useIeltsTrack(): IeltsTrack {
  const { ieltsTrack } = useProfile();
  return ieltsTrack === 'none' ? 'academic' : ieltsTrack;
}
