import { beforeEach, describe, expect, it } from 'vitest';
import { aLine, useServer } from '../support/index.ts';
import { at, sentInvoice, share } from './helpers.ts';

const server = useServer();
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

describe('a save', () => {
  it('keeps the type that it leaves out', async () => {
    const draft = await ana.post('/documents', { type: 'invoice' });
    expect(await ana.put(at(draft), { lines: [aLine()] })).toMatchObject({
      type: 'invoice',
      total_cents: 90_000,
    });
  });

  it('is not given a due date that could not be saved again', async () => {
    const reply = await ana.request('POST', '/documents', {
      type: 'invoice',
      issue_date: '2199-12-31',
    });
    expect(reply.body.fields).toEqual({ due_date: 'invalid_date' });
  });
});

it('a credit note without a body is for the whole invoice', async () => {
  expect((await ana.post(at(await sentInvoice(ana), '/credit-note'))).total_cents).toBe(90_000);
});

describe('a resend without a body', () => {
  it('goes where the document last went, in the usual words', async () => {
    const sent = await ana.send(await ana.createDraft(), 'accounts@client.example');
    const again = await ana.post(at(sent, '/resend'));
    expect(again.history.at(-1)).toMatchObject({
      kind: 'resend',
      recipient: 'accounts@client.example',
    });
    expect(server.smtp.mails.at(-1)).toMatchObject({
      recipients: ['accounts@client.example'],
      text: expect.stringContaining('quote Q-2026-0001 for €900.00'),
      attachments: [{ filename: 'Q-2026-0001.pdf' }],
    });
  });

  it('goes to the client when it was only shared, and needs them to have an address', async () => {
    const client = await ana.createClient({ email: null });
    const shared = await share(ana, await ana.createDraft({ client_id: client.id }));
    expect((await ana.request('POST', at(shared, '/resend'))).body.fields).toEqual({
      recipient: 'required',
    });

    await ana.put(`/clients/${client.id}`, { ...client, email: 'new@client.example' });
    await ana.post(at(shared, '/resend'));
    expect(server.smtp.mailsTo('new@client.example')).toHaveLength(1);
  });
});
