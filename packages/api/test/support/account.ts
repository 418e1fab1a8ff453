import type {
  BillingDocument,
  Client,
  ClientInput,
  DocumentInput,
  LineInput,
  Profile,
  ProfileInput,
  Service,
  ServiceInput,
  SignIn,
} from '@saybill/shared';
import { ApiCaller } from '../../../../dev/api-caller.ts';

export type DraftFields = Partial<Omit<DocumentInput, 'lines'>> & { lines?: Partial<LineInput>[] };

export function aLine(fields: Partial<LineInput> = {}) {
  return {
    description: 'Paint 2 rooms',
    quantity: 3,
    unit: 'day',
    unit_price_cents: 25_000,
    ...fields,
  };
}

/** A one-page PDF that shows this ASCII text, for tests that don't look at the layout. */
export function aPdf(text = 'A document') {
  const content = `BT /F1 18 Tf 72 770 Td <${Buffer.from(text).toString('hex')}> Tj ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let file = `%PDF-1.4\n% ${text}\n`;
  let table = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${file}${table}trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`,
  );
}

/** A signed-in user, who makes records through the API. */
export class TestAccount extends ApiCaller {
  readonly id: string;
  readonly email: string;

  constructor(apiUrl: string, email: string, { token, profile_id }: SignIn) {
    super(apiUrl, token);
    this.id = profile_id;
    this.email = email;
  }

  async updateProfile(fields: Partial<ProfileInput>) {
    return this.put<Profile>('/profile', { ...(await this.get('/profile')), ...fields });
  }

  createClient(fields: Partial<ClientInput> = {}) {
    return this.post<Client>('/clients', {
      name: 'Mme Dupont',
      email: 'dupont@client.example',
      address: '4 rue des Saules\n69003 Lyon',
      ...fields,
    });
  }

  createService(fields: Partial<ServiceInput> = {}) {
    return this.post<Service>('/services', {
      name: 'Hourly rate',
      unit: 'hour',
      unit_price_cents: 6000,
      ...fields,
    });
  }

  /** By default a quote of 3 days at 250.00, for a new client. */
  async createDraft({ lines = [{}], client_id, ...fields }: DraftFields = {}) {
    return this.post<BillingDocument>('/documents', {
      type: 'quote',
      client_id: client_id === undefined ? (await this.createClient()).id : client_id,
      lines: lines.map(aLine),
      ...fields,
    });
  }

  /** Numbers the draft, uploads a PDF that shows only its number, and mails it. */
  async send({ id }: { id: string }, recipient = 'dupont@client.example') {
    const { number, revision } = await this.post(`/documents/${id}/number`, {});
    await this.put(`/documents/${id}/pdf?revision=${revision}`, aPdf(number));
    const mail = { recipient, subject: number, message: 'Please find it attached.' };
    return this.post<BillingDocument>(`/documents/${id}/send`, mail);
  }

  async createSent(fields: DraftFields = {}) {
    return this.send(await this.createDraft(fields));
  }

  setStatus({ id }: { id: string }, status: BillingDocument['status']) {
    return this.post<BillingDocument>(`/documents/${id}/status`, { status });
  }
}
