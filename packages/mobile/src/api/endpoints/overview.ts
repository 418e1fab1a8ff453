import type { Overview } from '@saybill/shared';
import type { CallOptions, Http } from '../http';

export interface OverviewApi {
  get(options?: CallOptions): Promise<Overview>;
}

export function overviewApi(http: Http): OverviewApi {
  return { get: (options) => http('GET', '/overview', options) };
}
