import { readFileSync } from 'node:fs';
import { documentInputSchema } from '@saybill/shared';
import { standInLanguageModel } from '../../../../dev/stand-ins/language-model.ts';
import { standInSpeechModel } from '../../../../dev/stand-ins/speech-model.ts';
import { aLine, aPdf } from './account.ts';
import type { FullAccount } from './full-account.ts';
import { aLogo } from './logo.ts';
import { csvUpload } from './upload.ts';

export const STAND_IN_MODELS = {
  languageModel: standInLanguageModel,
  speechModel: standInSpeechModel,
};

/** The values of the path's parameters, in order, then the body. */
export type Example = [parameters: string[], body?: unknown];

export function fillPath(path: string, parameters: string[]) {
  const left = [...parameters];
  return path.replace(/{\w+}/g, () => left.shift());
}

function audioUpload() {
  const form = new FormData();
  const audio = readFileSync(new URL('../ai/fixtures/tone.webm', import.meta.url));
  form.set('audio', new Blob([audio], { type: 'audio/webm' }), 'speech.webm');
  form.set('language', 'en');
  return form;
}

/** For each route, a valid request about this account's records. Add new routes here. */
export function exampleRequests(account: FullAccount): Record<string, Example> {
  const { api, ids, code, mark } = account;
  // Without the account's mark, so that a reply can hold it only by having read the records.
  const invoice = JSON.parse(JSON.stringify(account.invoice).replaceAll(mark, 'Brune'));
  const { seller, buyer } = invoice;
  const mail = { recipient: 'dupont@client.example', subject: 'Hello', message: 'Attached.' };
  const client = { ...buyer, name: 'Lina', archived: false, revision: 1 };
  const service = { name: 'Tiling', unit: 'm²', unit_price_cents: 4500, vat_bp: 1000, revision: 1 };
  const line = aLine({
    id: ids.line,
    service_id: ids.service,
    vat_bp: 550,
    flags: [],
    source_text: 'Paint',
  });
  const document = {
    ...documentInputSchema.parse(invoice),
    id: undefined,
    revision: 1,
    discount: { amount_cents: 100 },
    lines: [line],
  };
  const said = { text: 'Paint 2 rooms, 3 days at 250 a day', type: 'quote', currency: 'EUR' };
  const unflagged = { uncertain: [], flags: [] };
  const aiLine = { ...line, ...unflagged, unit_price: 250, vat_rate: null };
  const draft = {
    ...unflagged,
    client: { name: 'Lina', email: null },
    lines: [aiLine],
    vat_rate: 20,
    notes: null,
    validity_days: 30,
    due_in_days: null,
  };

  return {
    'GET /health': [[]],
    'HEAD /health': [[]],
    'GET /health/ready': [[]],
    'POST /auth/code': [[], { email: `new-${api.email}`, language: 'en' }],
    'POST /auth/verify': [[], { email: api.email, code }],
    'POST /auth/sign-out': [[]],
    'GET /profile': [[]],
    'PUT /profile': [
      [],
      {
        ...seller,
        id: ids.owner,
        business_name: 'Brune',
        currency: 'EUR',
        default_vat_bp: 0,
        default_validity_days: 9,
        time_zone: 'UTC',
      },
    ],
    'PUT /profile/logo': [[], aLogo()],
    'DELETE /profile/logo': [[]],
    'GET /logos/{id}': [[ids.logo]],
    'GET /clients': [[]],
    'POST /clients': [[], { ...client, id: ids.client }],
    'GET /clients/{id}': [[ids.client]],
    'PUT /clients/{id}': [[ids.client], { ...client, id: ids.client, owner_id: ids.owner }],
    'DELETE /clients/{id}': [[ids.spareClient]],
    'GET /services': [[]],
    'POST /services': [[], { ...service, id: ids.service }],
    'GET /services/{id}': [[ids.service]],
    'PUT /services/{id}': [[ids.service], { ...service, id: ids.service, owner_id: ids.owner }],
    'DELETE /services/{id}': [[ids.service]],
    'GET /documents': [[]],
    'POST /documents': [[], document],
    'GET /documents/{id}': [[ids.invoice]],
    'PUT /documents/{id}': [[ids.draft], { ...document, id: ids.draft }],
    'DELETE /documents/{id}': [[ids.draft]],
    'POST /documents/{id}/duplicate': [[ids.quote]],
    'POST /documents/{id}/number': [[ids.draft], { revision: 1, channel: 'email' }],
    'DELETE /documents/{id}/number': [[ids.draft]],
    'PUT /documents/{id}/pdf': [[ids.draft], aPdf()],
    'GET /documents/{id}/pdf': [[ids.invoice]],
    'POST /documents/{id}/send': [[ids.numbered], { ...mail, channel: 'email' }],
    'POST /documents/{id}/resend': [[ids.invoice], mail],
    'POST /documents/{id}/remind': [[ids.invoice], mail],
    'POST /documents/{id}/status': [[ids.invoice], { status: 'paid', confirm_expired: true }],
    'GET /documents/{id}/events': [[ids.invoice]],
    'POST /documents/{id}/convert': [[ids.quote]],
    'POST /documents/{id}/deposit': [[ids.quote], { amount_cents: 1000 }],
    'POST /documents/{id}/credit-note': [[ids.invoice], { percent_bp: 1000 }],
    'POST /documents/{id}/correct': [[ids.invoice]],
    'POST /documents/{id}/payments': [
      [ids.invoice],
      { paid_on: '2026-03-01', amount_cents: 100, method: 'cash' },
    ],
    'POST /documents/{id}/payments/{payment_id}/reversal': [[ids.invoice, ids.payment]],
    'GET /documents/{id}/factur-x': [[ids.invoice]],
    'POST /pdf': [[], { document: invoice, seller, buyer, logo: aLogo().data_uri }],
    'GET /series': [[]],
    'PUT /series/{type}': [['invoice'], { next_number: 3 }],
    'GET /overview': [[]],
    'POST /ai/draft': [[], said],
    'POST /ai/revise': [[], { ...said, text: 'make it four days', draft }],
    'POST /ai/transcribe': [[], audioUpload()],
    'POST /imports/{kind}/preview': [['clients'], csvUpload('name\nLina', { columns: ['name'] })],
    'POST /imports/{kind}': [['services'], csvUpload('name,price\nTiling,45', {})],
    'GET /exports/{kind}': [['invoices']],
    'GET /account/export': [[]],
    'GET /account/export/size': [[]],
    'DELETE /account': [[]],
  };
}
