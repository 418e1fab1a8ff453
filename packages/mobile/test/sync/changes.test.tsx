import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ChangesScreen } from '@/components/sync/ChangesScreen';
import { MemoryApi } from '../support/memory-api';
import { answer, press, renderSignedIn, setOnline } from '../support/render';
import { SAMPLE_LINE } from '../support/samples';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), replace: jest.fn(), canGoBack: () => true },
}));

async function pressAndConfirm(name: string) {
  await press(name);
  await answer(name);
}

/** Makes a change offline, lets `meanwhile` happen on the server, and reconnects. */
async function afterReconnecting(api: MemoryApi, change, meanwhile) {
  const { session } = await renderSignedIn(<ChangesScreen />, { api });
  await setOnline(false);
  await act(() => change(session.state.getState().account.records));
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  await meanwhile();
  await setOnline(true);
}

describe('a draft edited here and elsewhere', () => {
  async function conflict(meanwhile) {
    const api = new MemoryApi();
    const draft = api.addDocument({ client_id: api.addClient().id });
    const lines = [{ ...SAMPLE_LINE, quantity: 4.5 }];
    await afterReconnecting(
      api,
      (records) => records.save('document', { ...draft, lines }),
      () => meanwhile(api.documents, draft.id),
    );
    const quantities = () => api.documents.all().map((document) => document.lines[0].quantity);
    return { api, draft, quantities };
  }

  it('shows both versions, and keeps mine as a new draft', async () => {
    const { api, quantities } = await conflict((documents, id) =>
      documents.patch(id, { notes: 'Ring first' }),
    );

    expect(await screen.findByText('This was changed on another device.')).toBeOnTheScreen();
    for (const text of ['Ring first', '€900.00', '€1,350.00'])
      expect(screen.getByText(text)).toBeOnTheScreen();

    await press('Keep mine as a new draft');
    await waitFor(() => expect(quantities()).toEqual([3, 4.5]));
    expect(router.replace).toHaveBeenCalledWith(`/documents/${api.documents.all()[1].id}`);
  });

  it('replaces the server’s copy only after a confirmation', async () => {
    const { quantities } = await conflict((documents, id) => documents.patch(id, { notes: 'x' }));
    await pressAndConfirm('Replace with mine');
    await waitFor(() => expect(quantities()).toEqual([4.5]));
  });

  it('does not offer to replace one that was sent, and can discard mine', async () => {
    const { quantities } = await conflict((documents, id) =>
      documents.patch(id, { number: 'Q-2026-0001', status: 'sent' }),
    );

    expect(await screen.findByText('Q-2026-0001')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace with mine' })).toBeNull();
    await pressAndConfirm('Discard my change');
    expect(screen.queryByTestId('change')).toBeNull();
    expect(quantities()).toEqual([3]);
  });

  it('keeps an edit to one that was deleted', async () => {
    const { quantities } = await conflict((documents, id) => documents.remove(id));
    expect(await screen.findByText('This was deleted on another device.')).toBeOnTheScreen();
    await press('Keep mine as a new draft');
    await waitFor(() => expect(quantities()).toEqual([4.5]));
  });
});

it('names the field that the server rejected, and opens the form to fix it', async () => {
  const api = new MemoryApi();
  const client = api.addClient();
  await afterReconnecting(
    api,
    (records) => records.save('client', { ...client, phone: '06' }),
    () => api.failNext('clients.update', 400, { fields: { phone: 'too_short' } }),
  );

  expect(await screen.findByText('Phone · This is too short.')).toBeOnTheScreen();
  await press('Fix');
  await waitFor(() => expect(router.push).toHaveBeenCalledWith(`/clients/${client.id}/edit`));
});

it('restores a client that was deleted elsewhere', async () => {
  const api = new MemoryApi();
  const client = api.addClient();
  await afterReconnecting(
    api,
    (records) => records.save('client', { ...client, phone: '06 12' }),
    () => api.clients.remove(client.id),
  );

  await press('Restore with my changes');
  await waitFor(() => expect(api.clients.all()).toMatchObject([{ phone: '06 12' }]));
});

it('offers to archive a deleted client who has been given a document meanwhile', async () => {
  const api = new MemoryApi();
  const client = api.addClient();
  await afterReconnecting(
    api,
    (records) => records.remove('client', client.id, client.revision),
    () => api.addDocument({ client_id: client.id }),
  );

  expect(await screen.findByText('Not deleted')).toBeOnTheScreen();
  await press('Archive instead');
  await waitFor(() => expect(api.clients.get(client.id).archived).toBe(true));
});
