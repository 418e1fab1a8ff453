import { accountApi, type AccountApi } from './endpoints/account';
import { aiApi, type AiApi } from './endpoints/ai';
import { authApi, type AuthApi } from './endpoints/auth';
import { documentsApi, type DocumentsApi } from './endpoints/documents';
import { overviewApi, type OverviewApi } from './endpoints/overview';
import { paymentsApi, type PaymentsApi } from './endpoints/payments';
import { pdfsApi, type PdfsApi } from './endpoints/pdfs';
import { profileApi, type ProfileApi } from './endpoints/profile';
import { recordsApi, type ClientsApi, type ServicesApi } from './endpoints/records';
import { sendingApi, type SendingApi } from './endpoints/sending';
import { seriesApi, type SeriesApi } from './endpoints/series';
import { transferApi, type TransferApi } from './endpoints/transfer';
import { createHttp, type HttpSettings } from './http';

/** Everything the app asks of the server. Every method rejects with an `ApiError`. */
export interface ApiClient {
  account: AccountApi;
  ai: AiApi;
  auth: AuthApi;
  clients: ClientsApi;
  documents: DocumentsApi;
  overview: OverviewApi;
  payments: PaymentsApi;
  pdfs: PdfsApi;
  profile: ProfileApi;
  sending: SendingApi;
  series: SeriesApi;
  services: ServicesApi;
  transfer: TransferApi;
}

export function createApiClient(settings: HttpSettings): ApiClient {
  const http = createHttp(settings);
  return {
    account: accountApi(http),
    ai: aiApi(http),
    auth: authApi(http),
    clients: recordsApi(http, '/clients'),
    documents: documentsApi(http),
    overview: overviewApi(http),
    payments: paymentsApi(http),
    pdfs: pdfsApi(http),
    profile: profileApi(http),
    sending: sendingApi(http),
    series: seriesApi(http),
    services: recordsApi(http, '/services'),
    transfer: transferApi(http, settings),
  };
}
