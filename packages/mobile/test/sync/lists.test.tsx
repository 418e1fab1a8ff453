import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAllClients, useClients, useDeleteClient, useFindClients } from '@/hooks/useClients';
import { useDocument, useDocuments, useSaveDocument } from '@/hooks/useDocuments';
import { MemoryApi } from '../support/memory-api';
import { createHarness, setOnline, settle } from '../support/render';

async function mount(useHooks, options) {
  const harness = await createHarness(options);
  const view = renderHook(useHooks, { wrapper: harness.wrapper, initialProps: {} });
  await settle();
  return { ...harness, ...view };
}

it('filters, searches and opens documents after a cold start offline', async () => {
  const api = new MemoryApi();
  const client_id = api.addClient({ name: 'Hélène Roux' }).id;
  const draft = api.addDocument({ client_id });
  const sent = { status: 'sent', issue_date: '2026-01-05' } as const;
  const expired = api.addDocument({ ...sent, number: 'Q-2026-0001' });
  const overdue = api.addDocument({ ...sent, type: 'invoice', number: 'F-2026-0001' });
  const first = await mount(() => null, { api });
  first.unmount();

  const { result } = await mount(
    () => ({
      all: useDocuments(),
      invoices: useDocuments({ type: 'invoice' }).items,
      expired: useDocuments({ status: 'expired' }).items,
      overdue: useDocuments({ status: 'overdue' }).items,
      byClient: useDocuments({ q: 'helene' }).items,
      byNumber: useDocuments({ q: 'q-2026' }).items,
      neverOpened: useDocument(overdue.id).data,
      unknown: useDocument('not-on-this-device').error,
    }),
    { api, storage: first.storage, online: false },
  );

  expect(result.current).toMatchObject({
    all: { items: [overdue, expired, draft], isLoading: false, needsConnection: false },
    invoices: [overdue],
    expired: [expired],
    overdue: [overdue],
    byClient: [draft],
    byNumber: [expired],
    neverOpened: overdue,
    unknown: { code: 'unreachable' },
  });
});

it('says that older documents need a connection', async () => {
  const api = new MemoryApi();
  for (let count = 0; count < 310; count++) api.addDocument({ status: 'sent' });
  const { result } = await mount(() => useDocuments(), { api });
  await waitFor(() => expect(result.current.items).toHaveLength(30));
  expect(result.current.needsConnection).toBe(false);

  await setOnline(false);
  expect(result.current.items).toHaveLength(300);
  expect(result.current.needsConnection).toBe(true);
});

it('shows a saved draft in the list at every moment until the server lists it', async () => {
  const counts = [];
  const { api, result } = await mount(() => {
    const { items } = useDocuments();
    counts.push(items.length);
    return { items, save: useSaveDocument() };
  }, {});
  api.hold('documents.list');
  await act(() => result.current.save.mutateAsync({ type: 'quote' }));
  await waitFor(() => expect(result.current.items).toMatchObject([{ revision: 1 }]));

  expect(counts.join('')).toMatch(/^0+1+$/);
});

it('shows what another phone did on coming to the foreground', async () => {
  const api = new MemoryApi();
  const { id } = api.addDocument({ type: 'invoice', status: 'sent', number: 'F-2026-0001' });
  const { result } = await mount(() => [useDocuments().items[0], useDocument(id).data], { api });

  act(() => focusManager.setFocused(false));
  api.documents.patch(id, { status: 'paid' });
  act(() => focusManager.setFocused(true));
  await waitFor(() =>
    expect(result.current).toMatchObject([{ status: 'paid' }, { status: 'paid' }]),
  );
});

it('keeps offline the draft and client that it has just seen another phone add', async () => {
  const { api, result, rerender } = await mount(
    ({ id }) => ({
      rows: useDocuments().items,
      draft: useDocument(id).data,
      clients: useAllClients(),
    }),
    {},
  );
  act(() => focusManager.setFocused(false));
  const client = api.addClient();
  const draft = api.addDocument({ client_id: client.id });
  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(result.current.rows).toHaveLength(1));
  await settle();

  await setOnline(false);
  rerender({ id: draft.id });
  expect(result.current).toEqual({ rows: [draft], draft, clients: [client] });
});

it('reports a failure only when it has nothing to show', async () => {
  const api = new MemoryApi();
  api.addDocument();
  api.failNext('documents.list', 500, { times: 2 });
  const { result } = await mount(() => useDocuments(), { api });
  await waitFor(() => expect(result.current.error).toMatchObject({ code: 'internal' }));

  await act(async () => result.current.refresh());
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  api.failNext('documents.list', 500, { times: 2 });
  await act(async () => result.current.refresh());
  expect(result.current).toMatchObject({ items: [{}], error: null });
});

it('pages 5,000 clients, and searches and matches every one of them', async () => {
  const api = new MemoryApi();
  for (let index = 1; index < 5000; index++) api.addClient({ name: `Client ${index}` });
  const last = api.addClient({ name: 'Mme Zéphirine' });
  let answerTheRest;
  const rest = new Promise((resolve) => (answerTheRest = resolve));
  api.answer('clients.list', async (query) => {
    if (query.cursor) await rest;
    return api.clients.list(query);
  });

  const { result, rerender } = await mount(
    (filter) => ({ ...useClients(filter), find: useFindClients() }),
    { api },
  );
  await waitFor(() => expect(result.current.items).toHaveLength(30));
  rerender({ q: 'zeph' });
  await waitFor(() => expect(result.current.items).toEqual([last]));

  const matches = result.current.find('zephyrine');
  await act(async () => answerTheRest());
  expect(await matches).toEqual([last]);
});

it('keeps a client whom only the server knows to have documents', async () => {
  const api = new MemoryApi();
  const client = api.addClient();
  const { result } = await mount(() => ({ ...useClients(), remove: useDeleteClient() }), { api });
  api.addDocument({ client_id: client.id });

  await act(() =>
    expect(result.current.remove.mutateAsync(client)).rejects.toMatchObject({
      code: 'client_in_use',
    }),
  );
  await waitFor(() => expect(result.current.items).toEqual([client]));
});
