import type { Profile, ProfileInput } from '@saybill/shared';
import { useApi } from '@/hooks/useApi';
import { useSaveProfile } from '@/hooks/useProfile';

/** Saves some of the profile over the server's copy, which another device may have changed. */
export function useChangeProfile(): (changes: Partial<ProfileInput>) => Promise<Profile> {
  const api = useApi();
  const { mutateAsync } = useSaveProfile();
  return async (changes) => mutateAsync({ ...(await api.profile.get()), ...changes });
}
