import type { Logo, Profile, ProfileInput } from '@saybill/shared';
import type { CallOptions, Http } from '../http';

export interface ProfileApi {
  get(options?: CallOptions): Promise<Profile>;
  update(input: ProfileInput): Promise<Profile>;
  setLogo(logo: Logo): Promise<Profile>;
  removeLogo(): Promise<Profile>;
  logo(logoId: string): Promise<Logo>;
}

export function profileApi(http: Http): ProfileApi {
  return {
    get: (options) => http('GET', '/profile', options),
    update: (data) => http('PUT', '/profile', { data }),
    setLogo: (data) => http('PUT', '/profile/logo', { data }),
    removeLogo: () => http('DELETE', '/profile/logo'),
    logo: (logoId) => http('GET', `/logos/${logoId}`),
  };
}
