import type { Profile, ProfileInput } from '@saybill/shared';
import { useProfile, useSaveProfile } from '@/hooks/useProfile';

/** Saves some of the profile. The server wants the essentials each time, and keeps the rest. */
export function useChangeProfile(): (changes: Partial<ProfileInput>) => Promise<Profile> {
  const {
    business_name,
    address,
    tax_id,
    email,
    payment_terms,
    currency,
    default_vat_bp,
    default_validity_days,
  } = useProfile();
  const { mutateAsync } = useSaveProfile();
  return (changes) =>
    mutateAsync({
      business_name,
      address,
      tax_id,
      email,
      payment_terms,
      currency,
      default_vat_bp,
      default_validity_days,
      ...changes,
    });
}
