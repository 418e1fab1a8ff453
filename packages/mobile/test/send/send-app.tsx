import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { PreviewScreen } from '@/components/preview/PreviewScreen';
import { SendScreen } from '@/components/send/SendScreen';
import { MemoryApi } from '../support/memory-api';
import { createHarness, settle } from '../support/render';
import { phone } from './native-files';

jest.mock('expo-file-system', () => jest.requireActual('./native-files').fileSystem);
jest.mock('expo-print', () => jest.requireActual('./native-files').print);
jest.mock('expo-sharing', () => jest.requireActual('./native-files').sharing);
// A DOM component needs a web view, so the browser tests cover the drawing.
jest.mock('@/components/preview/PdfPages', () => ({
  __esModule: true,
  default: (props) => <pdf-pages {...props} testID="pdf-pages" />,
}));

beforeEach(phone.reset);

const Elsewhere = () => null;
const ROUTES = {
  _layout: {
    default: () => <Stack screenOptions={{ headerShown: false }} />,
    unstable_settings: { anchor: 'index' },
  },
  index: Elsewhere,
  'account/legal': Elsewhere,
  'clients/[id]/edit': Elsewhere,
  'documents/[id]': Elsewhere,
  'documents/edit': Elsewhere,
  'documents/preview': PreviewScreen,
  'documents/send': SendScreen,
};

export const SENT_INVOICE = { type: 'invoice', status: 'sent', number: 'F-2026-0001' } as const;

interface Scene {
  document?: Parameters<MemoryApi['addDocument']>[0];
  client?: Parameters<MemoryApi['addClient']>[0];
  mode?: string;
}

/** Opens Send or Preview on a document for Mme Dupont: by default, a draft quote of 900.00. */
export async function open(route: 'send' | 'preview', { document, client, mode }: Scene = {}) {
  const api = new MemoryApi();
  const clientId = api.addClient(client).id;
  const { id } = api.addDocument({ client_id: clientId, ...document });
  const { wrapper, session } = await createHarness({ api });
  const initialUrl = `/documents/${route}?id=${id}${mode ? `&mode=${mode}` : ''}`;
  const view = renderRouter(ROUTES, { initialUrl, wrapper });
  await settle();
  return {
    api,
    id,
    clientId,
    session,
    path: () => view.getPathnameWithParams(),
    stored: () => api.documents.get(id),
  };
}
