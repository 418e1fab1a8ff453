import type { BillingDocument, PaymentInput } from '@saybill/shared';
import type { Http } from '../http';
import { documentPath } from './documents';

export interface PaymentsApi {
  record(invoiceId: string, payment: PaymentInput): Promise<BillingDocument>;
  reverse(invoiceId: string, paymentId: string): Promise<BillingDocument>;
}

export function paymentsApi(http: Http): PaymentsApi {
  return {
    record: (invoiceId, data) => http('POST', documentPath(invoiceId, 'payments'), { data }),
    reverse: (invoiceId, paymentId) =>
      http('POST', documentPath(invoiceId, `payments/${paymentId}/reversal`)),
  };
}
