import { fireEvent, screen, within } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { DetailScreen } from '@/components/detail/DetailScreen';
import { choose, pickDate } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press, renderSignedIn, setOnline, settle } from '../support/render';

const mockShare = jest.fn();
jest.mock('@/hooks/useShareFile', () => ({ useShareFile: () => mockShare }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), back: jest.fn(), canGoBack: () => true },
  useLocalSearchParams: jest.fn(),
}));

const QUOTE = { status: 'sent', number: 'Q-2026-0001' };
const INVOICE = { type: 'invoice', status: 'sent', number: 'F-2026-0001' };
const AFTER_SENDING = ['Share', 'E-mail again', 'Duplicate'];
const FOR_INVOICES = ['Issue a credit note', 'Correct this invoice', 'Download Factur-X'];

async function open(fields = {}) {
  const api = new MemoryApi();
  const { id } = api.addDocument({ client_id: api.addClient().id, ...fields });
  jest.mocked(useLocalSearchParams).mockReturnValue({ id });
  await renderSignedIn(<DetailScreen />, { api });
  await screen.findByTestId('summary');
  return { api, id };
}

const inSummary = (text) => within(screen.getByTestId('summary')).findByText(text);

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Tiles first, then the other actions, and the main button last. */
const actions = (query = {}) =>
  screen
    .getAllByRole('button', query)
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => !['Back', 'More actions', 'Open the client'].includes(label));

it.each([
  ['a draft', {}, ['Edit', 'View PDF', 'Share', 'Duplicate', 'Delete', 'Send']],
  ['a draft without a client', { client_id: null }, ['View PDF', 'Duplicate', 'Delete', 'Edit']],
  [
    'a numbered draft',
    { number: 'Q-2026-0001' },
    ['View PDF', 'Share', 'Duplicate', 'Try sending again'],
  ],
  [
    'a correction whose credit note is unsent',
    {
      type: 'invoice',
      related: [
        {
          id: 'old',
          relation: 'replaces',
          total_cents: 100,
          credited_cents: 0,
          number: 'F-2026-0001',
        },
      ],
    },
    ['View PDF', 'Replaces invoice, F-2026-0001 · €1.00', 'Duplicate', 'Delete', 'Edit'],
  ],
  ['a sent quote', QUOTE, ['Mark declined', 'View PDF', ...AFTER_SENDING, 'Mark accepted']],
  [
    'an accepted quote',
    { ...QUOTE, status: 'accepted' },
    ['Ask for a deposit', 'View PDF', ...AFTER_SENDING, 'Reopen the quote', 'Convert to invoice'],
  ],
  [
    'a sent invoice',
    INVOICE,
    [
      'Record a payment',
      'Send reminder',
      'View PDF',
      ...AFTER_SENDING,
      ...FOR_INVOICES,
      'Mark paid',
    ],
  ],
  [
    'an overdue invoice',
    { ...INVOICE, issue_date: '2026-01-10' },
    [
      'Mark paid',
      'Record a payment',
      'View PDF',
      ...AFTER_SENDING,
      ...FOR_INVOICES,
      'Send reminder',
    ],
  ],
  [
    'a paid invoice',
    { ...INVOICE, status: 'paid' },
    ['View PDF', ...AFTER_SENDING, ...FOR_INVOICES],
  ],
])('offers just the actions of %s', async (_, fields, expected) => {
  await open(fields);
  expect(actions()).toEqual(expected);
});

it('offline, keeps only the actions that need no server', async () => {
  await open();
  await setOnline(false);
  expect(actions({ disabled: true })).toEqual(['Duplicate', 'Send']);
});

it('asks before accepting an expired quote', async () => {
  const { api, id } = await open({ ...QUOTE, issue_date: '2026-01-10' });
  await press('Mark accepted');
  await press('Cancel');
  expect(api.calls('documents.setStatus')).toEqual([]);

  await press('Mark accepted');
  await press('Accept anyway');
  await inSummary('Accepted');
  expect(api.calls('documents.setStatus')).toEqual([
    [id, { status: 'accepted', confirm_expired: true }],
  ]);
});

it('shows the server’s copy when another device changed the status first', async () => {
  const { api, id } = await open(QUOTE);
  const current = api.documents.patch(id, { status: 'declined' });
  api.failNext('documents.setStatus', 409, { code: 'illegal_status', current });
  await press('Mark accepted');
  expect(await inSummary('Declined')).toBeOnTheScreen();
});

it('makes one copy however fast the taps', async () => {
  const { api } = await open(QUOTE);
  const release = api.hold('documents.duplicate');
  fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));
  fireEvent.press(screen.getByRole('button', { name: 'Duplicate' }));
  release();
  await screen.findByText('Copy saved as a draft');
  expect(api.documents.all()).toHaveLength(2);
});

it('deletes a draft after asking', async () => {
  const { api } = await open();
  await press('Delete');
  expect(api.documents.all()).toHaveLength(1);
  await press('Delete draft');
  await screen.findByText('Draft deleted');
  expect(api.documents.all()).toEqual([]);
  expect(router.back).toHaveBeenCalled();
});

it('refuses an overpayment beside the amount, and keeps what was typed', async () => {
  const { api } = await open(INVOICE);
  await press('Record a payment');
  await type('Amount received', '900,01');
  await press('Save payment');
  expect(screen.getByText('That is more than the €900.00 still due.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('900,01')).toBeOnTheScreen();
  expect(api.calls('payments.record')).toEqual([]);
});

it('repeats a payment that got no answer under the same id', async () => {
  const { api } = await open(INVOICE);
  await press('Record a payment');
  await type('Amount received', '300');
  pickDate('Payment date', '2026-02-27');
  choose('Method', 'cheque');
  api.failNext('payments.record', 0);
  await press('Save payment');
  await press('Save payment');

  await inSummary('€600.00 still due');
  const [[, first], [, second]] = api.calls('payments.record');
  expect(first).toEqual({
    id: second.id,
    amount_cents: 30_000,
    paid_on: '2026-02-27',
    method: 'cheque',
  });
  expect(first.id).toEqual(expect.any(String));
});

it('credits all that is left by default, and never more', async () => {
  const earlier = {
    id: 'earlier',
    relation: 'credit_note',
    total_cents: 20_000,
    credited_cents: 0,
  };
  const { api, id } = await open({ ...INVOICE, related: [earlier] });
  await press('Issue a credit note');
  expect(screen.getByTestId('portion')).toHaveTextContent(/€700\.00/);

  fireEvent.press(screen.getByRole('radio', { name: 'Amount' }));
  await type('Amount, VAT included', '701');
  await press('Create credit note');
  expect(screen.getByText('At most €700.00 is left.')).toBeOnTheScreen();

  await type('Amount, VAT included', '120,50');
  await press('Create credit note');
  expect(api.calls('documents.creditNote')).toEqual([
    [id, { amount_cents: 12_050, id: expect.any(String) }],
  ]);
});

it('names what Factur-X lacks, and shares the file when nothing is missing', async () => {
  const { api } = await open(INVOICE);
  const fields = { 'seller.tax_id': 'required', 'buyer.address': 'required' };
  api.failNext('pdfs.facturX', 409, { code: 'factur_x_incomplete', fields });
  await press('Download Factur-X');
  expect(screen.getByTestId('dialog')).toHaveTextContent(/Your VAT number.+The client’s address/s);
  await press('Open business details');
  expect(router.push).toHaveBeenLastCalledWith('/account/business');

  await press('Download Factur-X');
  expect(mockShare.mock.calls).toEqual([
    [expect.objectContaining({ name: 'F-2026-0001-factur-x.pdf' })],
  ]);
});
