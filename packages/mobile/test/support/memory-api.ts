import { randomUUID } from 'node:crypto';
import { dayIn, type BillingDocument, type Profile } from '@saybill/shared';
import type { ApiClient } from '../../src/api/api-client';
import { ApiError, type FailureCode } from '../../src/api/api-error';
import type { Credentials } from '../../src/api/http';
import type { Edits } from '../../src/offline/record-kinds';
import { NOW } from './memory-device';
import { memoryRoutes } from './memory-routes';
import { MemoryTable } from './memory-table';
import { SAMPLE_DRAFT, SAMPLE_LINE, SAMPLE_PROFILE, SAMPLE_TRANSCRIPT } from './samples';

/** A method of the API client, such as `ai.draft`. */
type Route = {
  [Resource in keyof ApiClient]: `${Resource}.${keyof ApiClient[Resource] & string}`;
}[keyof ApiClient];

const CODES: Record<number, FailureCode> = {
  0: 'unreachable',
  400: 'invalid_input',
  401: 'unauthorized',
  404: 'not_found',
  409: 'stale_revision',
  422: 'ai_failed',
  429: 'rate_limited',
  500: 'internal',
  503: 'unavailable',
};

/** The API in memory. Any route can be made to fail, to wait, or to answer something else. */
export class MemoryApi {
  profile: Profile;
  now = NOW;
  isReachable = true;
  code = '123456';
  draft = SAMPLE_DRAFT;
  transcript = SAMPLE_TRANSCRIPT;
  logo: string | null = null;
  readonly newId = () => randomUUID();
  readonly clients = new MemoryTable('client', this);
  readonly services = new MemoryTable('service', this);
  readonly documents = new MemoryTable('document', this);
  /** Every request that arrived, in order. */
  readonly log: { route: Route; args: unknown[] }[] = [];
  private readonly routes = memoryRoutes(this);
  private readonly answers = new Map<Route, (...args: never[]) => unknown>();
  private readonly failures = new Map<Route, { error: ApiError; times: number }>();
  private readonly holds = new Map<Route, Promise<void>>();
  private ticks = 0;

  constructor(profile: Partial<Profile> = {}) {
    this.profile = { ...SAMPLE_PROFILE, ...profile };
  }

  get today() {
    return dayIn(this.profile.time_zone, this.now);
  }

  /** A timestamp after every earlier one, and just before the device's `now`. */
  tick() {
    return new Date(this.now.getTime() - 60_000 + ++this.ticks).toISOString();
  }

  addClient(client: Partial<Edits['client']> = {}) {
    return this.clients.create({ name: 'Mme Dupont', email: 'dupont@client.example', ...client });
  }

  addService(service: Partial<Edits['service']> = {}) {
    const hourly = { name: 'Hourly rate', unit: 'hour', unit_price_cents: 6000 } as const;
    return this.services.create({ ...hourly, ...service });
  }

  /** A draft quote of 900.00, unless told otherwise. It takes the server's own fields too. */
  addDocument(fields: Partial<Edits['document'] & Omit<BillingDocument, 'lines'>> = {}) {
    const draft = this.documents.create({ type: 'quote', lines: [SAMPLE_LINE], ...fields });
    const isOwed = draft.type === 'invoice' && fields.status === 'sent';
    const buyer = this.clients.rows.get(draft.client_id ?? '') ?? null;
    const document = {
      ...draft,
      ...(fields.number && { seller: this.profile, buyer }),
      balance_cents: isOwed ? draft.total_cents : 0,
      ...fields,
      lines: draft.lines,
    };
    this.documents.rows.set(document.id, document);
    return document;
  }

  /** `status` 0 is no answer at all. The code is the status's usual one unless given. */
  failNext(route: Route, status: number, { times = 1, code = CODES[status], ...details } = {}) {
    const retryAfterSeconds = status === 429 ? 60 : undefined;
    const error = new ApiError(code, { status, retryAfterSeconds, ...details });
    this.failures.set(route, { error, times });
  }

  /** Makes a route slow: its calls wait until the returned function is called. */
  hold(route: Route) {
    let release: () => void;
    this.holds.set(route, new Promise((resolve) => (release = resolve)));
    return () => {
      this.holds.delete(route);
      release();
    };
  }

  /** Replaces a route. Those with no canned answer, such as `overview.get`, need this. */
  answer(route: Route, handler: (...args: never[]) => unknown) {
    this.answers.set(route, handler);
  }

  /** The arguments of each call to a route. */
  calls(route: Route) {
    return this.log.filter((call) => call.route === route).map((call) => call.args);
  }

  connect = (credentials?: Credentials) => {
    const named = (get: (name: string) => unknown) =>
      new Proxy({}, { get: (_, name) => get(name) });
    return named((resource) =>
      named((method) => async (...args) => {
        try {
          return await this.serve(`${resource}.${method}` as Route, args);
        } catch (error) {
          if (error.code === 'unauthorized') credentials?.onUnauthorized();
          throw error;
        }
      }),
    ) as ApiClient;
  };

  private async serve(route: Route, args) {
    if (!this.isReachable) throw new ApiError('unreachable');
    this.log.push({ route, args });
    await new Promise((resolve, reject) => {
      args.at(-1)?.signal?.addEventListener('abort', () => reject(new ApiError('cancelled')));
      void Promise.resolve(this.holds.get(route)).then(resolve);
    });

    const failure = this.failures.get(route);
    if (failure && failure.times-- > 0) throw failure.error;

    const [resource, method] = route.split('.');
    const handler = this.answers.get(route) ?? this.routes[resource]?.[method];
    if (!handler) throw new Error(`Give ${route} an answer with api.answer().`);
    return handler(...args);
  }
}
