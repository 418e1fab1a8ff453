import { fireEvent, screen } from '@testing-library/react-native';
import { i18n } from '@/i18n';
import { MemoryApi } from '../support/memory-api';
import { press, setOnline, settle } from '../support/render';
import { SAMPLE_TRANSCRIPT } from '../support/samples';
import { button, expectTotals, field, generateDraft, openApp, saveDraft, type } from './editor-app';

const BOX = 'Describe the work';
const FAILED = "Couldn't build a draft, edit manually";

async function describeWork(api = new MemoryApi(), text = SAMPLE_TRANSCRIPT) {
  await openApp('/documents/new', { api });
  type(BOX, text);
  return api;
}

test('a description becomes a draft, which is not saved until the user saves it', async () => {
  const { api } = await generateDraft();

  expect(field('Quantity')).toHaveDisplayValue('3');
  expect(field('Unit price')).toHaveDisplayValue('250.00');
  expectTotals('750.00', '150.00', '900.00');
  expect(api.documents.all()).toEqual([]);

  await saveDraft();
  expect(api.documents.all()).toMatchObject([
    {
      type: 'quote',
      ai_source_text: SAMPLE_TRANSCRIPT,
      lines: [{ quantity: 3, unit: 'day', unit_price_cents: 25_000 }],
    },
  ]);
});

test('the toggle makes an invoice, due when the user said', async () => {
  const api = await describeWork();
  api.draft = { ...api.draft, due_in_days: 7 };
  fireEvent.press(screen.getByRole('radio', { name: 'Invoice' }));
  await press('Generate draft');
  await saveDraft();

  expect(api.calls('ai.draft')[0][0]).toMatchObject({ type: 'invoice' });
  expect(api.documents.all()).toMatchObject([{ type: 'invoice', due_date: '2026-03-08' }]);
});

test.each([
  ['Paint', 'Describe the work in at least 10 characters.'],
  ['x'.repeat(2003), /3 characters over the limit of 2,000/],
])('a description of the wrong length is kept and not sent (%#)', async (text, message) => {
  const api = await describeWork(new MemoryApi(), text);
  await press('Generate draft');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(field(BOX)).toHaveDisplayValue(text);
  expect(api.calls('ai.draft')).toEqual([]);
});

test('one failure of the model is retried without the user', async () => {
  const api = await describeWork();
  api.failNext('ai.draft', 422);
  await press('Generate draft');

  expect(await screen.findByText('Draft quote')).toBeOnTheScreen();
  expect(api.calls('ai.draft')).toHaveLength(2);
});

test.each([
  [422, 'ai_failed'],
  [0, 'timeout'],
  [500, 'internal'],
])('a second failure (%i %s) says so and keeps the text', async (status, code) => {
  const api = await describeWork();
  api.failNext('ai.draft', status, { code, times: 3 });
  await press('Generate draft');

  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(field(BOX)).toHaveDisplayValue(SAMPLE_TRANSCRIPT);
  expect(api.calls('ai.draft')).toHaveLength(2);

  await press('Open the editor');
  expect(field('Description')).toHaveDisplayValue('');
  expect(screen.getByText(SAMPLE_TRANSCRIPT)).toBeOnTheScreen();
});

test.each([
  [503, 'ai_not_configured'],
  [429, 'ai_quota'],
])('a refusal (%i %s) gives its own reason and is not retried', async (status, code) => {
  const api = await describeWork();
  api.failNext('ai.draft', status, { code });
  await press('Generate draft');

  expect(screen.getByText(i18n.t(`errors:${code}`))).toBeOnTheScreen();
  expect(api.calls('ai.draft')).toHaveLength(1);
});

test('Cancel aborts the call, which is neither retried nor reported', async () => {
  const api = await describeWork();
  const release = api.hold('ai.draft');
  await press('Generate draft');
  expect(screen.getByText('Building your draft')).toBeOnTheScreen();

  await press('Cancel');
  release();
  await settle();

  expect(api.calls('ai.draft').map(([, { signal }]) => signal.aborted)).toEqual([true]);
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(button('Generate draft')).toBeEnabled();
});

test('offline, a blank draft can be started but the AI and the microphone are off', async () => {
  await openApp('/documents/new');
  await setOnline(false);

  expect(button('Generate draft')).toBeDisabled();
  expect(button('Dictate')).toBeDisabled();
  await press('Start blank');
  expect(field('Description')).toHaveDisplayValue('');
  expect(button('Send')).toBeDisabled();
});

test('leaving with a description asks first', async () => {
  await describeWork();
  await press('Back');
  await press('Keep editing');
  expect(field(BOX)).toHaveDisplayValue(SAMPLE_TRANSCRIPT);

  await press('Back');
  await press('Discard');
  expect(screen.getByText('Documents')).toBeOnTheScreen();
  expect(screen.queryByTestId('unfinished')).toBeNull();
});

test('a document started from a client’s page is for that client', async () => {
  const api = new MemoryApi();
  const { id } = api.addClient({ name: 'Garage Oriol' });
  await openApp(`/documents/new?client_id=${id}`, { api });
  await press('Start blank');
  await saveDraft();

  expect(api.documents.all()).toMatchObject([{ client_id: id, lines: [] }]);
});
