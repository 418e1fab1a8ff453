import { beforeEach, describe, expect, it } from 'vitest';
import { aPdf, useServer } from '../support/index.ts';
import { at, attempt, edit, MAIL, readyToSend, reload, verdict } from './helpers.ts';

const server = useServer({ env: { MAILS_PER_DAY: '25' } });
let ana;
beforeEach(async () => {
  ana = await server.newAccount();
});

const send = (document, request: object = MAIL) =>
  ana.request('POST', at(document, '/send'), request);
const upload = (document, pdf = aPdf()) => ana.request('PUT', at(document, '/pdf'), pdf);
const ready = async (request?) => readyToSend(ana, await ana.createDraft(), request);

describe('sending by e-mail', () => {
  it('mails the numbered PDF from the service, in the name of the business', async () => {
    const { body: sent } = await send(await ready());
    expect(sent).toMatchObject({
      status: 'sent',
      number: 'Q-2026-0001',
      pdf_path: `/api/v1${at(sent, '/pdf')}`,
    });
    expect((await ana.get(at(sent, '/events'))).items).toMatchObject([
      { from_status: 'draft', to_status: 'sent', channel: 'email', recipient: MAIL.recipient },
    ]);
    expect(server.smtp.mails).toMatchObject([
      {
        recipients: [MAIL.recipient],
        subject: MAIL.subject,
        from: { value: [{ name: 'Atelier Ana', address: 'billing@service.example' }] },
        replyTo: { text: 'ana@atelier.example' },
        attachments: [
          {
            filename: 'Q-2026-0001.pdf',
            contentType: 'application/pdf',
            content: aPdf('Q-2026-0001'),
          },
        ],
      },
    ]);
  });

  it('changes and mails nothing when repeated', async () => {
    const document = await ready();
    const { body: sent } = await send(document);
    expect((await send(document, { ...MAIL, revision: 1 })).body).toEqual(sent);
    expect(server.smtp.mails).toHaveLength(1);
  });

  it('numbers 20 drafts sent at once, one of them twice, and mails each its own PDF once', async () => {
    const drafts = await Promise.all(Array.from({ length: 20 }, () => ana.createDraft()));
    await Promise.all(drafts.map((draft) => upload(draft, aPdf(draft.id))));
    await Promise.all([...drafts, drafts[7]].map((draft) => send(draft)));

    const { items } = await ana.get('/documents?status=sent');
    expect(items.map(({ number }) => Number(number.slice(-4))).sort((a, b) => a - b)).toEqual(
      drafts.map((_, index) => index + 1),
    );
    const files = server.smtp.mails.map(({ attachments }) => attachments[0]);
    expect(files).toHaveLength(20);
    for (const { id, number } of items) {
      expect(files.find(({ filename }) => filename === `${number}.pdf`).content).toEqual(aPdf(id));
    }
  });

  it('needs a PDF and the current revision, and takes no number without them', async () => {
    const draft = await ana.createDraft();
    expect(verdict(await send(draft))).toBe('409 pdf_missing');
    await upload(draft);
    await edit(ana, draft, { notes: 'An edit discards the upload' });
    expect(verdict(await send(draft))).toBe('409 pdf_missing');
    await upload(draft);
    expect(verdict(await send(draft, { ...MAIL, revision: 1 }))).toBe('409 stale_revision');
    expect((await ana.get('/profile')).quote_seq).toBe(0);
  });

  it.each(['a@client.example, b@client.example', 'a@client.example\nBcc: b@client.example', ''])(
    'refuses the recipient %j',
    async (recipient) => {
      expect(verdict(await send(await ready(), { ...MAIL, recipient }))).toBe('400 invalid_input');
    },
  );

  it('stops at the daily quota, and the number can then go back', async () => {
    const sent = await ana.createSent();
    await Promise.all(Array.from({ length: 24 }, () => ana.post(at(sent, '/resend'), MAIL)));
    const document = await ready();
    expect(verdict(await send(document))).toBe('429 mail_quota');
    expect((await ana.delete(at(document, '/number'))).number).toBeNull();
    server.clock.advance({ days: 1 });
    expect((await ana.send(document)).number).toBe('Q-2026-0002');
  });
});

describe('a mail that certainly failed', () => {
  it.each(['refuse', 'refuse-message', 'hang-up-early'])(
    '(%s) skips no number',
    async (behaviour) => {
      const document = await ready();
      server.smtp.behaviour = behaviour;
      expect(await send(document)).toMatchObject({
        status: 502,
        body: {
          code: 'mail_refused',
          current: { status: 'draft', number: null, pdf_path: null, history: [] },
        },
      });

      server.smtp.behaviour = 'accept';
      expect(await ana.send(document)).toMatchObject({
        number: 'Q-2026-0001',
        history: [{ to_status: 'sent' }],
      });
      expect(server.smtp.mails).toHaveLength(1);
    },
  );

  it('keeps an upload made before numbering, so that send alone can be retried', async () => {
    const draft = await ana.createDraft();
    await upload(draft);
    server.smtp.behaviour = 'refuse';
    expect((await send(draft)).body.current.number).toBeNull();
    server.smtp.behaviour = 'accept';
    expect((await send(draft)).body).toMatchObject({ status: 'sent', number: 'Q-2026-0001' });
  });

  it('keeps its number when a later one is taken', async () => {
    const first = await ready();
    await ana.createSent();
    server.smtp.behaviour = 'refuse';
    expect((await send(first)).body.current).toEqual(first);
    server.smtp.behaviour = 'accept';
    expect((await send(first)).body).toMatchObject({ status: 'sent', number: 'Q-2026-0001' });
  });
});

describe('a mail that may have left', () => {
  it('keeps its number for good, even when the next try is refused', async () => {
    const document = await ready();
    server.smtp.behaviour = 'hang-up';
    expect(verdict(await send(document))).toBe('502 mail_uncertain');
    server.smtp.behaviour = 'refuse';
    expect(verdict(await send(document))).toBe('502 mail_refused');
    expect(verdict(await ana.request('DELETE', at(document, '/number')))).toBe('409 number_kept');
    expect(await reload(ana, document)).toEqual(document);

    server.smtp.behaviour = 'accept';
    expect(await ana.send(document)).toMatchObject({ status: 'sent', number: 'Q-2026-0001' });
  });
});

describe('while a mail is on its way', () => {
  let document, pending;
  beforeEach(async () => {
    document = await ready();
    server.smtp.behaviour = 'stall';
    pending = send(document);
    await server.smtp.stalled();
    server.smtp.behaviour = 'accept';
  });

  it('nobody else mails it, swaps its PDF or frees its number', async () => {
    expect(verdict(await send(document))).toBe('409 send_in_progress');
    expect(verdict(await upload(document))).toBe('409 send_in_progress');
    expect(verdict(await ana.request('DELETE', at(document, '/number')))).toBe('409 number_kept');
    server.smtp.release();
    expect((await pending).body.status).toBe('sent');
    expect(server.smtp.mails).toHaveLength(1);
  });

  it('its claim times out, and its late failure undoes nothing', async () => {
    server.clock.advance({ minutes: 1 });
    const { body: sent } = await send(document);
    expect(sent.status).toBe('sent');
    server.smtp.release('refuse');
    expect((await pending).body.current).toEqual(sent);
  });

  it('a share may overtake it, and the status still changes once', async () => {
    await send(document, { channel: 'share' });
    server.smtp.release();
    expect((await pending).body.history).toMatchObject([
      { kind: 'status', channel: 'share' },
      { kind: 'resend', channel: 'email' },
    ]);
  });
});

describe('sharing', () => {
  it('marks the document sent only when the user says that it went out', async () => {
    const document = await ready({ channel: 'share' });
    expect(document).toMatchObject({ status: 'draft', number: 'Q-2026-0001' });
    expect((await send(document, { channel: 'share' })).body).toMatchObject({
      status: 'sent',
      history: [{ to_status: 'sent', channel: 'share', recipient: null }],
    });
    expect(server.smtp.mails).toEqual([]);
  });
});

describe('the stored PDF', () => {
  it.each([
    ['text', Buffer.from('Not a PDF %%EOF')],
    ['half a PDF', aPdf().subarray(0, 200)],
    ['nothing', Buffer.alloc(0)],
    ['JSON', { pdf: true }],
  ])('cannot be %s', async (_, content) => {
    const document = await ready();
    expect(verdict(await upload(document, content))).toBe('400 invalid_pdf');
    expect(await ana.get(at(document, '/pdf'))).toEqual(aPdf(document.number));
  });

  it('never changes once sent, and is what a resend mails', async () => {
    const sent = await ana.setStatus(await ana.createSent(), 'accepted');
    expect(verdict(await upload(sent))).toBe('409 document_locked');
    const { headers, body } = await ana.request('GET', at(sent, '/pdf'));
    expect(headers.get('Content-Disposition')).toContain('"Q-2026-0001.pdf"');

    const again = await ana.post(at(sent, '/resend'), {
      ...MAIL,
      recipient: 'office@client.example',
    });
    expect(again.history.at(-1)).toMatchObject({
      kind: 'resend',
      to_status: 'accepted',
      recipient: 'office@client.example',
    });
    expect(again.updated_at > sent.updated_at).toBe(true);
    expect(server.smtp.mails.map(({ attachments }) => attachments[0].content)).toEqual([
      body,
      body,
    ]);
  });

  it('is not resent for a draft, and a refused resend leaves no trace', async () => {
    expect(await attempt(ana, await ready(), '/resend', MAIL)).toBe('409 illegal_status');
    const sent = await ana.createSent();
    server.smtp.behaviour = 'refuse';
    expect(await attempt(ana, sent, '/resend', MAIL)).toBe('502 mail_refused');
    expect(await reload(ana, sent)).toEqual(sent);
  });
});
