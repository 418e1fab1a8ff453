import type { CodeRequest, SignIn, VerifyRequest } from '@saybill/shared';
import { SLOW_TIMEOUT_MS, type Http } from '../http';

export interface AuthApi {
  requestCode(request: CodeRequest): Promise<void>;
  verify(request: VerifyRequest): Promise<SignIn>;
  signOut(): Promise<void>;
}

export function authApi(http: Http): AuthApi {
  return {
    requestCode: (data) => http('POST', '/auth/code', { data, timeout: SLOW_TIMEOUT_MS }),
    verify: (data) => http('POST', '/auth/verify', { data }),
    signOut: () => http('POST', '/auth/sign-out'),
  };
}
