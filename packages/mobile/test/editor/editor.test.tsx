import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { choose, pickDate } from '../support/fields';
import { MemoryApi } from '../support/memory-api';
import { press, settle, toggle } from '../support/render';
import { SAMPLE_LINE } from '../support/samples';
import {
  button,
  expectTotals,
  field,
  generateDraft,
  openApp,
  openDraft,
  saveDraft,
  type,
} from './editor-app';

describe('the client', () => {
  test('a similar saved client is suggested, and another can be picked', async () => {
    const api = new MemoryApi();
    api.addClient({ name: 'Mme Dupont' });
    const oriol = api.addClient({ name: 'Garage Oriol' });
    await generateDraft({ client: { name: 'dupond', email: null } }, api);
    expect(screen.getByText('Suggested for “dupond”')).toBeOnTheScreen();

    await press('Mme Dupont, change client');
    await press(/^Garage Oriol/);
    expect(screen.queryByText(/Suggested/)).toBeNull();
    await saveDraft();
    expect(api.documents.all()[0].client_id).toBe(oriol.id);
  });

  test('an unknown one is created only when the user asks', async () => {
    const { api } = await generateDraft({ client: { name: 'Dupont', email: 'd@client.example' } });
    await press('Send');
    await press('Not this client');
    expect(screen.getByText('Choose or create a client before sending.')).toBeOnTheScreen();
    expect(api.clients.all()).toEqual([]);

    await press('Create from draft');
    await toggle('radio', 'Business');
    await press('Save client');
    await screen.findByRole('button', { name: 'Dupont, change client' });
    await press('Send');

    const [client] = api.clients.all();
    expect(client).toMatchObject({ kind: 'business', name: 'Dupont', email: 'd@client.example' });
    expect(api.documents.all()).toMatchObject([{ client_id: client.id }]);
  });

  test.each(['Save draft', 'Send'])(
    '%s offers to add an unknown one, and goes on',
    async (action) => {
      const { api } = await generateDraft({
        client: { name: 'Dupont', email: 'd@client.example' },
      });
      await press(action);
      await press('Cancel');
      expect([...api.clients.all(), ...api.documents.all()]).toEqual([]);

      await press(action);
      await press('Add client');
      await screen.findByText(/^(Detail|Sending) of/);
      await settle();
      expect(api.clients.all()).toMatchObject([{ name: 'Dupont', email: 'd@client.example' }]);
      expect(api.documents.all()).toMatchObject([{ client_id: api.clients.all()[0].id }]);
    },
  );

  test('an address that differs from the saved client’s is offered, not applied', async () => {
    const api = new MemoryApi();
    const { id, email } = api.addClient();
    await generateDraft({ client: { name: 'Dupont', email: 'new@client.example' } }, api);
    expect(api.clients.get(id).email).toBe(email);

    await press('Use it for this client');
    expect(api.clients.get(id).email).toBe('new@client.example');
  });
});

describe('settings', () => {
  test('a quote of 1 March that is valid 30 days is valid until 31 March', async () => {
    const { stored } = await openDraft({ validity_days: 10 });
    type('Valid for', '366');
    expect(screen.getByText('Enter 1 to 365 days.')).toBeOnTheScreen();
    type('Valid for', '30');
    expect(screen.getByText('Valid until 31 Mar 2026')).toBeOnTheScreen();

    await saveDraft();
    expect(stored()).toMatchObject({ issue_date: '2026-03-01', valid_until: '2026-03-31' });
  });

  test('a quote can become an invoice, whose due date follows its issue date', async () => {
    const { stored } = await openDraft();
    fireEvent.press(screen.getByRole('radio', { name: 'Invoice' }));
    pickDate('Due date', '2026-02-27');
    expect(screen.getByText('The due date can’t be before the issue date.')).toBeOnTheScreen();
    pickDate('Due date', '2026-03-08');
    pickDate('Issue date', '2026-03-10');

    await saveDraft();
    expect(stored()).toMatchObject({ type: 'invoice', due_date: '2026-03-17', valid_until: null });
  });

  test('a discount is a percentage or an amount, and never more than the lines', async () => {
    const { stored } = await openDraft();
    expect(screen.queryByLabelText('Discount')).toBeNull();
    await press('More options');
    type('Discount', '10');
    expectTotals('675.00', '135.00', '810.00');

    fireEvent.press(screen.getByRole('radio', { name: 'Amount excl. VAT' }));
    type('Discount', '751');
    expect(screen.getByText('The discount can’t exceed the subtotal.')).toBeOnTheScreen();
    type('Discount', '50');
    await saveDraft();
    expect(stored()).toMatchObject({ discount: { amount_cents: 5000 }, total_cents: 84_000 });
  });

  test('an exemption overrides every rate and needs its reason; the other options are saved', async () => {
    const { stored } = await openDraft({ lines: [{ ...SAMPLE_LINE, vat_bp: 1000 }] });
    await press('More options');
    choose('VAT treatment', 'other');
    expect(screen.getByTestId('totals-bar')).toHaveAccessibleName('Total €750.00');
    await press('Save draft');
    expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();

    type('Reason for no VAT', 'Vocational training');
    pickDate('Supply date', '2026-02-20');
    choose('What is supplied', 'both');
    type('Work site', '4 rue des Saules');
    type('Order number', 'PO-17');
    await saveDraft();
    expect(stored()).toMatchObject({
      vat_regime: 'other',
      vat_reason: 'Vocational training',
      supply_date: '2026-02-20',
      supply_kind: 'both',
      work_site: '4 rue des Saules',
      order_number: 'PO-17',
    });
  });

  test('a link from Send opens the option that it names, in the draft that it names', async () => {
    const { api } = await openDraft();
    const other = api.addDocument({ work_site: '4 rue des Saules' });
    await press('Send');
    await act(async () => router.dismissTo(`/documents/edit?id=${other.id}&field=supply_date`));

    expect(await screen.findByLabelText('Work site')).toHaveDisplayValue('4 rue des Saules');
  });

  test('a final invoice shows its deposits, and keeps its type and client', async () => {
    const api = new MemoryApi();
    const quote = api.addDocument({ number: 'Q-2026-0001', status: 'accepted' });
    const rates = [{ vat_bp: 2000, net_cents: 22_500, vat_cents: 4500 }];
    await openDraft(
      {
        type: 'invoice',
        source_quote_id: quote.id,
        related: [{ ...quote, relation: 'quote' }],
        deductions: [
          { document_id: api.newId(), number: 'F-2026-0001', issue_date: '2026-02-01', rates },
        ],
      },
      api,
    );

    expect(screen.getByText('Invoice for quote Q-2026-0001')).toBeOnTheScreen();
    expect(within(screen.getByTestId('totals')).getByText('-€225.00')).toBeOnTheScreen();
    expectTotals('525.00', '105.00', '630.00');
    expect(screen.queryByRole('radio', { name: 'Quote' })).toBeNull();
    expect(screen.queryByRole('button', { name: /change client/ })).toBeNull();

    type('Quantity', '0.5');
    expect(screen.getByText(/can’t be less than the deposits/)).toBeOnTheScreen();
  });

  test('a correction stays an invoice, but may go to another client', async () => {
    const api = new MemoryApi();
    const wrong = api.addDocument({ type: 'invoice', number: 'F-2026-0007', status: 'sent' });
    await openDraft({ type: 'invoice', related: [{ ...wrong, relation: 'replaces' }] }, api);

    expect(screen.getByText('Replaces invoice F-2026-0007')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Quote' })).toBeNull();
    expect(button('Mme Dupont, change client')).toBeEnabled();
  });

  test('a credit note keeps the exact VAT of its invoice until its amounts change', async () => {
    const api = new MemoryApi();
    const invoice = api.addDocument({ type: 'invoice', number: 'F-2026-0007', status: 'sent' });
    await openDraft(
      {
        type: 'credit_note',
        credited_invoice_id: invoice.id,
        related: [{ ...invoice, relation: 'credited_invoice' }],
        pinned_vat: [{ vat_bp: 2000, net_cents: 75_000, vat_cents: 14_999 }],
      },
      api,
    );

    expect(screen.getByText('Credit note for invoice F-2026-0007')).toBeOnTheScreen();
    expectTotals('750.00', '149.99', '899.99');
    type('Quantity', '1');
    expectTotals('250.00', '50.00', '300.00');
  });
});

describe('actions', () => {
  test('Send saves the value that is still being typed', async () => {
    const { id, stored } = await openDraft({
      lines: [{ ...SAMPLE_LINE, unit_price_cents: 20_000 }],
    });
    fireEvent(field('Unit price'), 'focus');
    type('Unit price', '180.00');
    await press('Send');

    expect(screen.getByText(`Sending of ${id}`)).toBeOnTheScreen();
    expect(stored().lines[0].unit_price_cents).toBe(18_000);
  });

  test('Send needs a line', async () => {
    await openDraft({ lines: [] });
    await press('Send');

    expect(screen.getByText('Fill in at least one line before sending.')).toBeOnTheScreen();
  });

  test('a double tap, and an edit after coming back from Send, still make one document', async () => {
    const api = new MemoryApi();
    api.addClient();
    await generateDraft({}, api);
    fireEvent.press(button('Send'));
    fireEvent.press(button('Send'));
    await screen.findByText(/^Sending of/);
    await act(async () => router.back());

    type('Quantity', '4');
    await saveDraft();
    expect(api.documents.all()).toMatchObject([{ total_cents: 120_000 }]);
  });

  test('Preview gets the unsaved draft, and can send it', async () => {
    const { id, stored } = await openDraft();
    type('Quantity', '4');
    await press('Preview PDF');
    expect(stored().total_cents).toBe(90_000);

    await press('Send 120000 to Mme Dupont');
    expect(screen.getByText(`Sending of ${id}`)).toBeOnTheScreen();
    expect(stored().total_cents).toBe(120_000);
  });

  test('Preview shows the client who was added on the way to Send', async () => {
    await generateDraft();
    await press('Preview PDF');
    await press('Send 90000 to null');
    await press('Add client');
    await screen.findByText(/^Sending of/);
    act(() => router.back());
    expect(await screen.findByText('Send 90000 to Dupont')).toBeOnTheScreen();
  });

  test('leaving asks only when something is unsaved', async () => {
    const { id, stored } = await openDraft();
    type('Quantity', '4');
    await press('Back');
    await press('Discard');
    expect(screen.queryByTestId('unfinished')).toBeNull();
    expect(stored().lines[0].quantity).toBe(3);

    await act(async () => router.push(`/documents/edit?id=${id}`));
    expect(field('Quantity')).toHaveDisplayValue('3');
    await press('Back');
    expect(screen.getByText('Documents')).toBeOnTheScreen();
  });

  test('when storage is full, Save says so and the edit stays on screen', async () => {
    const { storage, stored } = await openDraft();
    storage.capacity = 0;
    type('Quantity', '4');
    await press('Save draft');

    expect(screen.getByText(i18n.t('errors:storage_full'))).toBeOnTheScreen();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
    expect(field('Quantity')).toHaveDisplayValue('4');
    expect(stored().lines[0].quantity).toBe(3);
  });

  test('a sent document opens read-only instead', async () => {
    const api = new MemoryApi();
    const { id } = api.addDocument({ number: 'Q-2026-0001', status: 'sent' });
    await openApp(`/documents/edit?id=${id}`, { api });
    await settle();

    expect(await screen.findByText(`Detail of ${id}`)).toBeOnTheScreen();
  });
});
