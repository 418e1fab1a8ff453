import type { BillingDocument, MailRequest, NumberRequest, SendRequest } from '@saybill/shared';
import { SLOW_TIMEOUT_MS, type Http } from '../http';
import { documentPath } from './documents';

export interface SendingApi {
  takeNumber(id: string, request: NumberRequest): Promise<BillingDocument>;
  releaseNumber(id: string): Promise<BillingDocument>;
  send(id: string, request: SendRequest): Promise<BillingDocument>;
  resend(id: string, request: MailRequest): Promise<BillingDocument>;
  remind(id: string, request: MailRequest): Promise<BillingDocument>;
}

export function sendingApi(http: Http): SendingApi {
  const mail =
    (action: string) =>
    (id: string, data: SendRequest): Promise<BillingDocument> =>
      http('POST', documentPath(id, action), { data, timeout: SLOW_TIMEOUT_MS });

  return {
    takeNumber: (id, data) => http('POST', documentPath(id, 'number'), { data }),
    releaseNumber: (id) => http('DELETE', documentPath(id, 'number')),
    send: mail('send'),
    resend: mail('resend'),
    remind: mail('remind'),
  };
}
