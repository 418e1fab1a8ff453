import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/api/api-error';
import { answer, press, setOnline, settle } from '../support/render';
import { SAMPLE_LINE } from '../support/samples';
import { phone, print, textOf } from './native-files';
import { open, SENT_INVOICE } from './send-app';

const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const lastMail = (api, route = 'sending.send') => api.calls(route).at(-1)[1];
const uploaded = (api) => textOf(api.calls('pdfs.upload').at(-1)[1]);
const sent = () => screen.findByText(/-0001 sent to/);

describe('sending a draft', () => {
  it('numbers, prints and mails it on one tap, showing progress, and ends on its detail', async () => {
    const { api, id, path, stored } = await open('send');
    const release = api.hold('sending.send');
    await press('Send');
    expect(await screen.findByTestId('send-progress')).toHaveTextContent(/Sending the e-mail/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    release();
    await sent();

    const steps = api.log
      .map(({ route }) => route)
      .filter((route) => /^(sending|pdfs)/.test(route));
    expect(steps).toEqual(['sending.takeNumber', 'pdfs.upload', 'sending.send']);
    expect(uploaded(api)).toMatch(/Q-2026-0001[^]*900\.00/);
    expect(lastMail(api)).toMatchObject({
      recipient: 'dupont@client.example',
      subject: 'Quote Q-2026-0001 from Atelier Ana',
    });
    expect([stored().status, path()]).toEqual(['sent', `/documents/${id}`]);
    expect([...phone.files.values()].map(textOf)).toEqual([uploaded(api)]);
  });

  it('keeps the user’s own words, and numbers the suggested ones', async () => {
    const { api } = await open('send', { client: { language: 'fr' } });
    type('Subject', 'Votre salon');
    type('Message', `${screen.getByLabelText('Message').props.value}\n\nPS : à lundi`);
    await press('Send');
    await sent();
    expect(lastMail(api)).toMatchObject({
      subject: 'Votre salon',
      message: expect.stringMatching(/votre devis Q-2026-0001[^]*PS : à lundi$/),
    });
  });

  it('is disabled offline, and then gets a waiting edit to the server first', async () => {
    const { api, session, stored } = await open('send');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    const lines = [{ ...SAMPLE_LINE, quantity: 1, unit_price_cents: 18_000 }];
    await act(() =>
      session.state.getState().account.records.save('document', { ...stored(), lines }),
    );
    await setOnline(true);
    await press('Send');
    await sent();
    expect(stored().subtotal_cents).toBe(18_000);
    expect(uploaded(api)).toContain('180.00');
  });

  it('asks for an address when the client has none, and keeps it once it has worked', async () => {
    const { api, clientId } = await open('send', { client: { email: null } });
    expect(screen.getByText(/no e-mail address yet/)).toBeOnTheScreen();
    type('To', 'a@client.example, b@client.example');
    await press('Send');
    expect(api.calls('sending.takeNumber')).toEqual([]);

    type('To', ' Dupont@Client.example ');
    await press('Send');
    await sent();
    await waitFor(() => expect(api.clients.get(clientId).email).toBe('dupont@client.example'));
  });

  it('asks before dropping a typed message', async () => {
    await open('send');
    type('Message', 'As agreed on the phone');
    await press('Back');
    await answer('Keep editing');
    expect(screen.getByDisplayValue('As agreed on the phone')).toBeOnTheScreen();
  });
});

describe('before numbering', () => {
  it('asks about flags and zero prices', async () => {
    const lines = [
      { ...SAMPLE_LINE, ai_flagged: true },
      { ...SAMPLE_LINE, unit_price_cents: 0 },
    ];
    const { api } = await open('send', { document: { lines } });
    await press('Send');
    expect(
      screen.getByText('1 item is still marked “check”. 1 line has a price of zero.'),
    ).toBeOnTheScreen();
    await answer('Cancel');
    expect(api.calls('sending.takeNumber')).toEqual([]);
    await press('Send');
    await answer('Send anyway');
    await sent();
  });

  it('leads back to the editor from a price of zero', async () => {
    const lines = [{ ...SAMPLE_LINE, unit_price_cents: 0 }];
    const { api, id, path } = await open('send', { document: { lines } });
    await press('Send');
    await answer('Review the draft');
    expect(path()).toBe(`/documents/edit?id=${id}`);
    expect(api.calls('sending.takeNumber')).toEqual([]);
  });

  it.each([
    ['Use today’s date', '2026-03-01', '2026-03-16', '16 March 2026'],
    ['Keep 10 Feb 2026', '2026-02-10', '2026-02-25', '25 February 2026'],
  ])('offers today’s date: %s', async (choice, issue_date, due_date, inMail) => {
    const document = { type: 'invoice', issue_date: '2026-02-10', due_date: '2026-02-25' } as const;
    const { api, stored } = await open('send', { document });
    await press('Send');
    await answer(choice);
    await sent();
    expect(stored()).toMatchObject({ issue_date, due_date });
    expect(lastMail(api).message).toContain(`Payment is due by ${inMail}`);
  });

  it('doesn’t offer to keep an invoice’s future date', async () => {
    await open('send', { document: { type: 'invoice', issue_date: '2026-03-09' } });
    await press('Send');
    expect(screen.getByText('Use today’s date')).toBeOnTheScreen();
    expect(screen.queryByText(/^Keep/)).toBeNull();
  });

  it.each([
    [/^Your SIREN/, /^\/account\/legal$/],
    [/^The client’s address/, /^\/clients\/.*\/edit/],
    [/^The date of supply/, /^\/documents\/edit\?id=/],
  ])('links the missing %s to its form', async (detail, form) => {
    const { path } = await open('send', { document: { type: 'invoice' } });
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
    await press('6 legal details are missing');
    await press(detail);
    expect(path()).toMatch(form);
  });

  it.each([
    [{ vat_regime: 'reverse_charge' }, 'Reverse charge needs both VAT numbers.'],
    [{ client_id: null }, 'A document needs a client and at least one line.'],
  ])('stops at %j', async (document, reason) => {
    await open('send', { document });
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows an amount that another device changed instead of sending it', async () => {
    const { api, id, stored } = await open('send');
    api.documents.update(id, { ...stored(), lines: [{ ...stored().lines[0], quantity: 4 }] });
    await press('Send');
    expect(await screen.findByText(/changed on another device/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/€1,200\.00/)).toBeOnTheScreen();
    expect(stored().number).toBeNull();
  });
});

describe('after a failure', () => {
  it.each([
    [
      'printing',
      () => print.printToFileAsync.mockRejectedValueOnce(new Error()),
      /PDF couldn’t be made/,
    ],
    ['uploading', (api) => api.failNext('pdfs.upload', 500), /went wrong on the server/],
    [
      'the daily limit',
      (api) => api.failNext('sending.send', 429, { code: 'mail_quota' }),
      /e-mail limit/,
    ],
  ])('in %s, the number goes back and a retry keeps what was typed', async (_, fail, message) => {
    const { api, stored } = await open('send');
    type('Subject', 'Your living room');
    fail(api);
    await press('Send');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(stored()).toMatchObject({ status: 'draft', number: null });

    await press('Try again');
    await sent();
    expect(lastMail(api).subject).toBe('Your living room');
  });

  it('that may have reached the client, the number and the PDF stay, and sharing is offered', async () => {
    const { api } = await open('send');
    api.failNext('sending.send', 502, { code: 'mail_uncertain' });
    await press('Send');
    expect(await screen.findByText('Not delivered yet')).toBeOnTheScreen();
    expect(api.calls('sending.releaseNumber')).toEqual([]);

    await press('Share instead');
    await press('Share PDF');
    await screen.findByText('Did it go out?');
    expect(phone.shared[0].content).toBe('%PDF-stored');
    expect(api.calls('pdfs.upload')).toHaveLength(1);
  });

  it('that lost only the reply, the document shows as sent', async () => {
    const { api, id } = await open('send');
    api.answer('sending.send', () => {
      const current = api.documents.patch(id, { status: 'sent' });
      api.failNext('sending.releaseNumber', 409, { code: 'number_kept', current });
      throw new ApiError('timeout');
    });
    await press('Send');
    await sent();
    expect(api.calls('sending.send')).toHaveLength(1);
  });

  it('to keep a copy on a full phone, the document is still sent', async () => {
    const { stored } = await open('send');
    phone.isFull = true;
    await press('Send');
    await sent();
    expect(stored().status).toBe('sent');
  });

  it('the user is told even if they have left the screen', async () => {
    const { api, path } = await open('send');
    const release = api.hold('sending.send');
    api.failNext('sending.send', 502, { code: 'mail_refused' });
    await press('Send');
    await press('Back');
    release();
    await settle();
    expect(await screen.findByText(/e-mail couldn’t be sent/)).toBeOnTheScreen();
    expect(path()).toBe('/');
  });
});

describe('a sent invoice', () => {
  it('is mailed again without a new number or PDF', async () => {
    const { api } = await open('send', { document: SENT_INVOICE, mode: 'resend' });
    await press('Send again');
    await screen.findByText('F-2026-0001 sent again to dupont@client.example');
    expect(lastMail(api, 'sending.resend').subject).toBe('Invoice F-2026-0001 from Atelier Ana');
    expect([...api.calls('sending.takeNumber'), ...api.calls('pdfs.upload')]).toEqual([]);
  });

  it('gets a reminder of what is still due, only on the user’s tap', async () => {
    const { api } = await open('send', {
      document: { ...SENT_INVOICE, balance_cents: 40_000 },
      mode: 'remind',
    });
    expect(api.calls('sending.remind')).toEqual([]);
    await press('Send reminder');
    await screen.findByText(/^Reminder sent/);
    expect(lastMail(api, 'sending.remind').message).toContain('€400.00 is still to be paid');
  });
});
