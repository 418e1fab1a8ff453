import { screen, within } from '@testing-library/react-native';
import { MemoryApi } from '../support/memory-api';
import { MemoryStorage } from '../support/memory-device';
import { press, settle } from '../support/render';
import { SAMPLE_PROFILE } from '../support/samples';
import firstFormat from '../fixtures/unfinished-work-v1.json';
import { field, generateDraft, openApp, openDraft, saveDraft, type } from './editor-app';

async function killAndRestart({ unmount, api, storage }) {
  await settle();
  const leftOnDevice = new MemoryStorage(new Map(storage.items));
  unmount();
  return openApp('/', { api, storage: leftOnDevice });
}

test('a description is offered back', async () => {
  const app = await openApp('/documents/new?type=invoice');
  type('Describe the work', 'Replace the kitchen t');
  await killAndRestart(app);

  await press(/^Continue your description/);
  expect(field('Describe the work')).toHaveDisplayValue('Replace the kitchen t');
  expect(screen.getByRole('radio', { name: 'Invoice' })).toBeChecked();
});

test('an unsaved draft is offered back with its half-typed values, until it is saved', async () => {
  const first = await generateDraft();
  type('Unit price', '1 25');
  const second = await killAndRestart(first);

  expect(screen.getAllByTestId('unfinished')).toHaveLength(1);
  await press(/^Continue your unsaved quote/);
  expect(field('Unit price')).toHaveDisplayValue('1 25');

  type('Unit price', '1 250');
  await saveDraft();
  await killAndRestart(second);
  expect(screen.queryByTestId('unfinished')).toBeNull();
});

test('edits to a saved draft come back, and can be dropped', async () => {
  const app = await openDraft();
  type('Quantity', '4,');
  await killAndRestart(app);

  await press(/^Continue your unsaved quote/);
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('4,');
  await press('Go back to the saved draft');
  expect(field('Quantity')).toHaveDisplayValue('3');
});

test('edits that come back don’t overwrite what another device saved meanwhile', async () => {
  const app = await openDraft();
  type('Quantity', '4');
  app.api.documents.patch(app.id, { notes: 'From the tablet', revision: 2 });
  await killAndRestart(app);

  await press(/^Continue your unsaved quote/);
  await saveDraft();
  expect(app.stored()).toMatchObject({ notes: 'From the tablet', lines: [{ quantity: 3 }] });
});

test('edits to a draft that has since been sent become a new draft', async () => {
  const app = await openDraft();
  type('Quantity', '4');
  app.api.documents.patch(app.id, { status: 'sent', number: 'Q-2026-0001', revision: 2 });
  await killAndRestart(app);

  await press(/^Continue your unsaved quote/);
  expect(await screen.findByText(/has since been sent or deleted/)).toBeOnTheScreen();
  await saveDraft();
  expect(app.stored().total_cents).toBe(90_000);
  expect(app.api.documents.all().filter(({ status }) => status === 'draft')).toMatchObject([
    { total_cents: 120_000 },
  ]);
});

test('another account on the same device is offered nothing', async () => {
  const app = await generateDraft();
  await killAndRestart({ ...app, api: new MemoryApi({ id: app.api.newId() }) });

  expect(screen.getByText('Documents')).toBeOnTheScreen();
  expect(screen.queryByTestId('unfinished')).toBeNull();
});

test('discarding what is offered asks first', async () => {
  await killAndRestart(await generateDraft());
  await press('Discard');
  await press('Discard', within(screen.getByTestId('dialog')));

  expect(screen.queryByTestId('unfinished')).toBeNull();
});

test('work stored in the first format still opens', async () => {
  const items = Object.entries(firstFormat).map(([name, piece]) => [
    `saybill/${SAMPLE_PROFILE.id}/work/${name}`,
    JSON.stringify(piece),
  ]);
  await openApp('/', { storage: new MemoryStorage(new Map(items)) });

  expect(screen.getByText('Replace the kitchen t')).toBeOnTheScreen();
  await press(/^Continue your unsaved quote/);
  expect(field('Unit price')).toHaveDisplayValue('1 25');
});
