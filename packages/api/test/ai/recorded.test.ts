import { describe, expect, it } from 'vitest';
import { accountFor, readCases, readJsonLines } from '../../../../bench/drafting/cases.ts';
import { score } from '../../../../bench/drafting/score.ts';
import { draftDocument, reviseDraft } from '../../src/modules/ai/index.ts';
import replies from './fixtures/recorded-replies.json' with { type: 'json' };
import { amounts, answering, neverAborted, recordingForm, useServerWithModels } from './support.ts';

// Recorded from SmolLM3-3B on llama.cpp and Whisper small on whisper.cpp, mistakes included.

describe('whole replies of real servers', () => {
  const { server, models } = useServerWithModels();
  const { 'llama.cpp': chat, 'whisper.cpp': speech } = replies;

  it('give a draft, change it, and are refused when cut off', async () => {
    models.chat.next.push({ body: chat.typed }, { body: chat.revision }, { body: chat.cutOff });
    const ana = await server.newAccount();
    const text = 'Paint 2 rooms, 3 days at 250 a day, client Dupont';
    const draft = await ana.post('/ai/draft', { text, type: 'quote' });
    expect([draft.client.name, draft.lines.map(amounts), draft.uncertain]).toEqual([
      'Dupont',
      [[3, 'day', 250]],
      [],
    ]);

    const change = { text: 'make it four days and add 40 for travel', type: 'quote', draft };
    expect((await ana.post('/ai/revise', change)).lines.map(amounts)).toEqual([
      [4, 'day', 250],
      [1, 'flat', 40],
    ]);
    expect((await ana.request('POST', '/ai/revise', change)).status).toBe(422);
  });

  it('give the right amounts from speech that was partly misheard', async () => {
    models.speech.next.push({ body: speech.speech });
    models.chat.next.push({ body: chat.dictated });
    const ana = await server.newAccount();
    const { text } = await ana.post('/ai/transcribe', recordingForm());
    const draft = await ana.post('/ai/draft', { text, type: 'quote' });
    expect(draft.lines.map(amounts)).toEqual([[3, 'day', 250]]);
  });

  it.each(['silence', 'frenchSilence'])('give no text for %s', async (name) => {
    models.speech.next.push({ body: speech[name] });
    const ana = await server.newAccount();
    expect(await ana.post('/ai/transcribe', recordingForm())).toEqual({ text: '' });
  });
});

describe("a real model's answers to the tuning cases", () => {
  const cases = ['tuning', 'changes-tuning'].flatMap((name) =>
    readCases(new URL(`../../../../bench/drafting/cases/${name}.jsonl`, import.meta.url)),
  );
  const recorded = readJsonLines(new URL('fixtures/recorded-answers.jsonl', import.meta.url));

  it.each(recorded)('$id scores no worse than it did', async ({ id, answers, right, flagged }) => {
    const testCase = cases.find((one) => one.id === id);
    const draft = await (testCase.draft ? reviseDraft : draftDocument)(
      testCase,
      accountFor(testCase),
      answering(...answers),
      neverAborted,
    );
    const verdict = score(testCase, draft);
    expect(verdict.wrongUnflagged).toBe(false);
    if (right) expect(verdict.mistakes).toEqual([]);
    if (right && !flagged) expect(verdict.needlessFlag).toBe(false);
  });
});
