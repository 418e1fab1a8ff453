import { describe, expect, it, vi } from 'vitest';
import { useServer } from '../support/index.ts';
import { amounts, reasons, useServerWithModels } from './support.ts';

const PAINTING = { text: 'Paint 2 rooms, 3 days at 250 a day, client Dupont', type: 'quote' };
const ANSWER =
  '{"client":"Dupont","prices":[250],"lines":[{"work":"Paint 2 rooms","quantity":3,"price":250}]}';

describe('with a language model', () => {
  const { server, models } = useServerWithModels({
    LLM_API_KEY: 'model-key',
    LLM_REASONING_EFFORT: 'none',
    AI_CALLS_PER_DAY: '3',
  });

  it('drafts a line and suggests a client, saving neither', async () => {
    const ana = await server.newAccount({ default_vat_bp: 1000 });
    const draft = await ana.post('/ai/draft', PAINTING);

    expect(draft).toMatchObject({
      client: { name: 'Dupont', email: null },
      lines: [{ description: 'Paint 2 rooms', quantity: 3, unit: 'day', unit_price: 250 }],
      vat_rate: 10,
      notes: null,
      uncertain: [],
    });
    expect((await ana.get('/documents')).items).toEqual([]);
    expect((await ana.get('/clients')).items).toEqual([]);
  });

  it('lets the model choose only among the figures in the text', async () => {
    await (await server.newAccount()).post('/ai/draft', PAINTING);

    const [{ body, authorization }] = models.chat.calls;
    expect(authorization).toBe('Bearer model-key');
    expect(body).toMatchObject({ model: 'small', temperature: 0, reasoning_effort: 'none' });
    expect(body.response_format.json_schema.schema.properties.lines.items.properties).toEqual({
      work: { type: 'string' },
      quantity: { type: 'number', enum: [1, 2, 3] },
      price: { type: 'number', enum: [0, 2, 250] },
    });
  });

  it("prices a line from the owner's saved service, and from nobody else's", async () => {
    const [ana, ben] = [await server.newAccount(), await server.newAccount()];
    const tiling = await ana.createService({ name: 'Tiling', unit: 'm²', unit_price_cents: 4500 });
    const request = { text: 'Tiling 12 m2 for Lina Morvan', type: 'quote' };

    const [hers] = (await ana.post('/ai/draft', request)).lines;
    expect(hers).toMatchObject({ unit_price: 45, service_id: tiling.id, flags: [] });
    const [his] = (await ben.post('/ai/draft', request)).lines;
    expect([his.unit_price, reasons(his)]).toEqual([0, ['unit_price: no_price']]);
  });

  it('keeps the prompt small with 1,000 services, and its fixed part first', async () => {
    const ana = await server.newAccount();
    await ana.post('/ai/draft', PAINTING);
    for (let batch = 0; batch < 100; batch++) {
      const names = Array.from({ length: 10 }, (_, index) => `Tiling, pattern ${batch}-${index}`);
      await Promise.all(names.map((name) => ana.createService({ name })));
    }
    await ana.post('/ai/draft', { text: 'Pattern tiling 12 m2 for Lina Morvan', type: 'invoice' });

    const [few, many] = models.chat.calls.map(({ body }) => body.messages);
    expect(many.slice(0, -1)).toEqual(few.slice(0, -1));
    expect(many.at(-1).content).toContain('Tiling, pattern');
    expect(many.at(-1).content.length).toBeLessThan(300);
  });

  it.each([
    ['code fences', `\`\`\`json\n${ANSWER}\n\`\`\``],
    ['thinking', `<think>3 × 250</think>\n${ANSWER}`],
    ['both', `<think>3 × 250</think>\n\n\`\`\`json\n${ANSWER}\n\`\`\`\n`],
  ])('reads an answer wrapped in %s', async (_, text) => {
    models.chat.next.push({ text });
    const draft = await (await server.newAccount()).post('/ai/draft', PAINTING);
    expect(draft.lines.map(amounts)).toEqual([[3, 'day', 250]]);
  });

  it.each([
    ['fails', 'fail'],
    ['talks nonsense', 'nonsense'],
    ['stops half way', { text: ANSWER.slice(0, 50) }],
    ['answers in another shape', { text: '{"items":[]}' }],
    ['finds nothing to bill', { text: '{"client":null,"prices":[],"lines":[]}' }],
  ])('answers 422 without retrying when the model %s', async (_, reply) => {
    models.chat.next.push(reply);
    const { status, body } = await (
      await server.newAccount()
    ).request('POST', '/ai/draft', PAINTING);
    expect([status, body.code, models.chat.calls.length]).toEqual([422, 'ai_failed', 1]);
  });

  it('serves others while a call stalls, and ends that call when its caller hangs up', async () => {
    const [ana, ben] = [await server.newAccount(), await server.newAccount()];
    models.chat.next.push('stall');
    const cancel = new AbortController();
    const stalled = fetch(`${server.apiUrl}/ai/draft`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${ana.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(PAINTING),
      signal: cancel.signal,
    });
    await vi.waitUntil(() => models.chat.calls.length === 1, 20_000);
    expect((await ben.post('/ai/draft', PAINTING)).lines).toHaveLength(1);

    const ended = vi.fn();
    void models.chat.calls[0].closed.then(ended);
    cancel.abort();
    await expect(stalled).rejects.toThrow('aborted');
    // Sooner than the server's own time limit would end it.
    await vi.waitFor(() => expect(ended).toHaveBeenCalled(), 20_000);
  });

  it.each([
    ['too_short', '  tap 40   '],
    ['too_long', 'a'.repeat(2001)],
    ['invalid_characters', 'Replace a tap\0 for 40'],
  ])('refuses a text that is %s before asking the model', async (problem, text) => {
    const ana = await server.newAccount();
    const { status, body } = await ana.request('POST', '/ai/draft', { text, type: 'quote' });
    expect([status, body.fields, models.chat.calls]).toEqual([400, { text: problem }, []]);
  });

  it('stops at the daily quota', async () => {
    const ana = await server.newAccount();
    for (let call = 0; call < 3; call++) await ana.post('/ai/draft', PAINTING);
    const { status, body } = await ana.request('POST', '/ai/draft', PAINTING);
    expect([status, body.code, models.chat.calls.length]).toEqual([429, 'ai_quota', 3]);
  });

  it('changes a draft', async () => {
    const ana = await server.newAccount();
    const draft = await ana.post('/ai/draft', PAINTING);
    const text = 'make it four days and add 40 for travel';

    expect(await ana.post('/ai/revise', { text, type: 'quote', draft })).toMatchObject({
      client: draft.client,
      lines: [
        { origin: 0, description: 'Paint 2 rooms', quantity: 4, unit: 'day', unit_price: 250 },
        { origin: null, description: 'Travel', quantity: 1, unit: 'flat', unit_price: 40 },
      ],
      uncertain: [],
    });
  });
});

describe('with no models', () => {
  const server = useServer({ systems: { languageModel: null, speechModel: null } });

  it('answers 503', async () => {
    const ana = await server.newAccount();
    const form = new FormData();
    form.set('audio', new Blob(['sound']));
    expect([
      await ana.request('POST', '/ai/draft', PAINTING),
      await ana.request('POST', '/ai/transcribe', form),
    ]).toMatchObject([
      { status: 503, body: { code: 'ai_not_configured' } },
      { status: 503, body: { code: 'speech_not_configured' } },
    ]);
  });
});
