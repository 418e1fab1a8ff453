import { renderHook } from '@testing-library/react-native';
import { useClients } from '@/hooks/useClients';
import { useDocuments } from '@/hooks/useDocuments';
import { useChanges } from '@/hooks/useOutbox';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import version1 from '../fixtures/device-storage-v1.json';
import { MemoryStorage } from '../support/memory-device';
import { createHarness, setOnline, settle } from '../support/render';
import { SAMPLE_PROFILE } from '../support/samples';

async function openOffline(items: Record<string, string>) {
  const storage = new MemoryStorage(new Map(Object.entries(items)));
  const { api, wrapper } = await createHarness({ storage, online: false, signedIn: false });
  const { result } = renderHook(
    () => ({
      profile: useProfile(),
      clients: useClients().items,
      services: useServices().items,
      documents: useDocuments().items,
      changes: useChanges(),
    }),
    { wrapper },
  );
  await settle();
  return { api, storage, result };
}

it('opens a device’s storage as version 1 wrote it, and syncs its outbox', async () => {
  const { api, result } = await openOffline(version1);
  expect(result.current).toMatchObject({
    profile: { business_name: 'Atelier Ana' },
    clients: [{ name: 'Mme Dupont' }, { name: 'Roux & Fils' }],
    services: [{ name: 'Hourly rate', unit_price_cents: 7000 }],
    documents: [{ total_cents: 135_000 }, { number: 'F-2026-0001' }],
  });

  await setOnline(true);
  await settle();
  expect(api.documents.all()).toMatchObject([
    { client_name: 'Roux & Fils', lines: [{ quantity: 4.5 }] },
  ]);
  expect(api.calls('services.remove')).toHaveLength(1);
  expect(result.current.changes).toMatchObject([
    { refusal: { code: 'stale_revision' }, record: { unit_price_cents: 6500 } },
  ]);
});

it('starts despite a damaged cache, and leaves a later release’s entry alone', async () => {
  const account = `saybill/${SAMPLE_PROFILE.id}`;
  const later = '{"version":99}';
  const { storage, result } = await openOffline({
    ...version1,
    [`${account}/cache/records/v1/document/damaged`]: '[{"id":',
    [`${account}/outbox/7`]: later,
  });
  expect(result.current.documents).toHaveLength(2);

  await setOnline(true);
  await settle();
  expect(storage.items.get(`${account}/outbox/7`)).toBe(later);
});
