import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { aiDraftSchema, aiRevisionSchema } from '@saybill/shared';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startModelServer, type ModelServer } from '../../../../dev/stand-ins/model-server.ts';
import { draftDocument, reviseDraft } from '../../src/modules/ai/index.ts';
import { useServer } from '../support/index.ts';

/** The API with its real adapters, talking HTTP to the stand-in models. */
export function useServerWithModels(env = {}) {
  const models = {} as ModelServer;
  beforeAll(async () => void Object.assign(models, await startModelServer()));
  beforeEach(() => {
    for (const route of [models.chat, models.speech]) Object.assign(route, { calls: [], next: [] });
  });
  afterAll(() => models.close());
  const server = useServer(() => ({
    env: { LLM_BASE_URL: models.baseUrl, LLM_MODEL: 'small', SPEECH_URL: models.speechUrl, ...env },
  }));
  return { server, models };
}

export const neverAborted = new AbortController().signal;

/** A model that gives these answers in turn, and then keeps to the last. */
export function answering(...answers) {
  const questions = [];
  async function answer(question) {
    const given = answers[questions.push(question) - 1] ?? answers.at(-1);
    if (given instanceof Error) throw given;
    return question.schema.parse(given);
  }
  return { questions, answer };
}

export const anAnswer = (lines, client = null) => ({
  client,
  prices: lines.map(([, , price]) => price),
  lines: lines.map(([work, quantity, price, vat]) => ({ work, quantity, price, vat })),
});

export function anAccount({ services = [], clients = [], ...profile } = {}) {
  return {
    profile: { currency: 'EUR', default_vat_bp: 2000, vat_regime: 'standard', ...profile },
    services: services.map((service) => ({ id: randomUUID(), vat_bp: null, ...service })),
    clients,
  };
}

/** The draft that comes of a model answering these [work, quantity, price, vat] lines. */
export async function drafted(text, lines, { client = null, type = 'quote', ...account } = {}) {
  const model = answering(anAnswer(lines, client));
  return aiDraftSchema.parse(
    await draftDocument({ text, type }, anAccount(account), model, neverAborted),
  );
}

/** An edit quotes the whole request unless it has `words`. */
export async function revised(draft, text, edits, { type = 'quote', ...account } = {}) {
  const model = answering({
    edits: edits.map((edit) => ({ words: text, name: edit.work, ...edit })),
  });
  return aiRevisionSchema.parse(
    await reviseDraft({ text, type, draft }, anAccount(account), model, neverAborted),
  );
}

export const reasons = ({ flags }) => flags.map(({ field, reason }) => `${field}: ${reason}`);
export const amounts = ({ quantity, unit, unit_price }) => [quantity, unit, unit_price];

export const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));

export function recordingForm(bytes = fixture('tone.webm'), fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  if (bytes) form.set('audio', new Blob([bytes]), 'recording');
  return form;
}
