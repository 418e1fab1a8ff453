import { act, renderHook } from '@testing-library/react-native';
import { useSession } from '@/hooks/useSession';
import { MemoryApi } from '../support/memory-api';
import { createHarness, setOnline, settle } from '../support/render';

const ANA = { email: 'ana@atelier.example', code: '123456' };

async function start(options = {}) {
  const harness = await createHarness({ signedIn: false, ...options });
  const { result, unmount } = renderHook(useSession, { wrapper: harness.wrapper });
  await settle();
  const account = () => harness.session.state.getState().account;
  return { ...harness, result, unmount, account };
}

/** Signed in, with one client on the server and another waiting in the outbox. */
async function withUnsyncedClient() {
  const api = new MemoryApi();
  api.addClient({ name: 'Synced' });
  const app = await start({ api });
  await act(() => app.result.current.signIn(ANA));
  await setOnline(false);
  await app.account().records.save('client', { name: 'Unsynced' });
  const removeFiles = jest.spyOn(app.account().device, 'removeFiles');
  const stored = () => [...app.storage.items.values()].join();
  return { ...app, removeFiles, stored };
}

it('asks a new account to set up its business', async () => {
  const { result } = await start({ api: new MemoryApi({ business_name: '' }) });
  expect(result.current.status).toBe('signed_out');
  await act(() => result.current.signIn(ANA));
  expect(result.current.status).toBe('needs_setup');
});

it('does not spend the code twice when the connection drops just after it', async () => {
  const { api, result } = await start();
  api.failNext('profile.get', 0);
  await expect(result.current.signIn(ANA)).rejects.toMatchObject({ code: 'unreachable' });
  await act(() => result.current.signIn(ANA));

  expect(result.current.status).toBe('signed_in');
  expect(api.calls('auth.verify')).toHaveLength(1);
});

it('starts signed in, with its data, in airplane mode', async () => {
  const { api, storage, unmount } = await withUnsyncedClient();
  unmount();
  const { result, account } = await start({ api, storage, online: false });

  expect(result.current).toMatchObject({ status: 'signed_in', email: ANA.email });
  expect(account().profile.getState()).toEqual(api.profile);
  expect(account().records.all('client')).toMatchObject([{ name: 'Synced' }, { name: 'Unsynced' }]);
});

it('keeps the outbox through a 401, and sends it when the same account is back', async () => {
  const { api, result } = await withUnsyncedClient();
  api.failNext('clients.create', 401);
  await setOnline(true);
  await settle();
  expect(result.current).toMatchObject({ status: 'signed_out', expired: true, email: ANA.email });

  await act(() => result.current.signIn(ANA));
  expect(api.clients.all()).toHaveLength(2);
});

it('wipes the cache and files on signing out, and shows the next account nothing', async () => {
  const { api, storage, result, unmount, removeFiles, stored } = await withUnsyncedClient();
  expect(stored()).toContain('"Synced"');
  await act(() => result.current.signOut());
  expect(stored()).not.toMatch(/"Synced"|token/);
  expect(removeFiles).toHaveBeenCalledWith(api.profile.id);
  unmount();

  const next = await start({ api: new MemoryApi({ id: api.newId() }), storage, online: true });
  await act(() => next.result.current.signIn({ ...ANA, email: 'bo@garage.example' }));
  expect(next.account().records.all('client')).toEqual([]);
  expect(next.api.clients.all()).toEqual([]);
  expect(stored()).toContain('"Unsynced"');
});

it('signs out of an iPhone that is too full to record a removal', async () => {
  const { storage, result, stored } = await withUnsyncedClient();
  jest.spyOn(storage, 'multiRemove').mockImplementationOnce(async ([key]) => {
    storage.items.delete(key);
    throw new Error('Failed to write manifest file.');
  });
  await act(() => result.current.signOut());

  expect(result.current.status).toBe('signed_out');
  expect(stored()).not.toContain('"Synced"');
});

it('leaves nothing on the device once the account is deleted', async () => {
  const { api, storage, result, removeFiles } = await withUnsyncedClient();
  await expect(result.current.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
  expect(result.current.status).toBe('signed_in');

  const answerLate = api.hold('clients.create');
  await setOnline(true);
  await settle();
  await act(() => result.current.deleteAccount());
  answerLate();
  await settle();

  expect(result.current).toMatchObject({ status: 'signed_out', expired: false, email: null });
  expect([...storage.items.keys()]).toEqual([]);
  expect(removeFiles).toHaveBeenCalled();
});

it('waits as long as a 429 asks before it replays again', async () => {
  const { api } = await withUnsyncedClient();
  jest.useFakeTimers();
  try {
    api.failNext('clients.create', 429, { retryAfterSeconds: 20 });
    await setOnline(true);
    await jest.advanceTimersByTimeAsync(19_000);
    expect(api.clients.all()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(2000);
    expect(api.clients.all()).toHaveLength(2);
  } finally {
    jest.useRealTimers();
  }
});

it('backs off while nothing gets through, and hurries again once something does', async () => {
  const { api, account } = await withUnsyncedClient();
  await account().records.save('document', { type: 'quote' });
  jest.useFakeTimers();
  try {
    api.failNext('clients.create', 0, { times: 4 });
    api.failNext('documents.create', 0);
    await setOnline(true);
    await jest.advanceTimersByTimeAsync(14_000);
    expect(api.calls('clients.create')).toHaveLength(4);
    await jest.advanceTimersByTimeAsync(3000);
    expect(api.documents.all()).toHaveLength(1);
  } finally {
    jest.useRealTimers();
  }
});
