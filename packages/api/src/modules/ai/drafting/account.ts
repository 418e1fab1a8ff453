import type { Client, Profile, Service } from '@saybill/shared';

export type SavedService = Pick<Service, 'id' | 'name' | 'unit' | 'unit_price_cents' | 'vat_bp'>;

/** The saved records that a draft may take from, besides the user's words. */
export interface Account {
  profile: Pick<Profile, 'currency' | 'default_vat_bp' | 'vat_regime'>;
  services: readonly SavedService[];
  /** At least those whom the text may name. */
  clients: readonly Pick<Client, 'name'>[];
}
