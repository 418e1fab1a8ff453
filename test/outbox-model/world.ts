import { expect } from 'vitest';
import type { ApiClient } from '@/api/api-client';
import { DOWNLOADS } from '@/offline/downloads';
import { RECORD_KINDS, routesOf, type RecordKind } from '@/offline/record-kinds';
import { applyRemedy, remediesFor } from '@/offline/remedies';
import { SAMPLE_LINE } from '../../packages/mobile/test/support/samples.ts';
import type { FlakyNetwork } from './flaky-network.ts';
import type { Phone } from './phone.ts';

const BLANKS = {
  client: { name: '' },
  service: { name: '', unit: 'hour', unit_price_cents: 6000 },
  document: { notes: '', type: 'quote', lines: [SAMPLE_LINE] },
};

const marksOf = (record): string[] => (record.notes ?? record.name).split(' ').filter(Boolean);
const withMarks = (record, marks: string[]) => ({
  ...record,
  ['notes' in record ? 'notes' : 'name']: [...new Set([...marksOf(record), ...marks])].join(' '),
});
const birthMark = (record) => Number(marksOf(record)[0]);
const pickFrom = (records, pick: number) =>
  records.toSorted((a, b) => birthMark(a) - birthMark(b))[pick % records.length];
const unlessConflict = (error) => {
  if (error.status !== 409) throw error;
};

/**
 * A phone, another device and the server. Every edit adds a mark of its own to the text that its
 * author was looking at, so a mark that is missing at the end is an edit that was lost.
 */
export class World {
  private lastMark = 0;
  /** The marks of the edits that were reported as saved, less those that someone chose to delete. */
  private readonly owed = new Set<string>();
  /** The writes to each record, by id. */
  private readonly writes = new Map<string, number>();
  /** What the phone last showed of each record; undefined once deleted. */
  private readonly shown = new Map<string, string[] | undefined>();
  /** The records that had two authors, which alone may meet a conflict. */
  private readonly contested = new Set<string>();
  private readonly deletedElsewhere = new Set<string>();
  private form: { kind: RecordKind; record } | undefined;

  constructor(
    private readonly phone: Phone,
    private readonly network: FlakyNetwork,
    private readonly server: ApiClient,
  ) {}

  async create({ kind, pick, killAfter }) {
    const client_id = pickFrom(this.phone.records.all('client'), pick)?.id ?? null;
    const links = kind === 'document' && { client_id };
    await this.save(kind, { ...BLANKS[kind], ...links, id: crypto.randomUUID() }, killAfter);
  }

  async edit({ kind, pick, killAfter }) {
    const record = pickFrom(this.phone.records.all(kind), pick);
    if (record) await this.save(kind, record, killAfter);
  }

  openForm({ kind, pick }) {
    const record = pickFrom(this.phone.records.all(kind), pick);
    if (record) this.form = { kind, record };
  }

  /** Saves a form that has stayed open while other things happened, restarts included. */
  async saveForm({ killAfter }) {
    if (!this.form) return;
    const { kind, record } = this.form;
    if (this.shown.get(record.id)?.at(-1) !== marksOf(record).at(-1)) this.contested.add(record.id);
    this.form.record = (await this.save(kind, record, killAfter)) ?? record;
  }

  async remove({ kind, pick, killAfter }) {
    const record = pickFrom(this.phone.records.all(kind), pick);
    if (!record) return;
    await this.phone.run((records) => records.remove(kind, record.id, record.revision), killAfter);
    if (this.phone.records.find(kind, record.id)) return;
    this.shown.set(record.id, undefined);
    this.forgive(record);
  }

  async sync({ faults, killAfter }) {
    // At its fifth error a change gives way to the next edit, though the server may have applied it.
    for (const change of this.phone.records.outbox.changes.getState())
      if (change.faults >= 4) this.contested.add(change.record.id);
    this.network.faults.push(...faults);
    await this.phone.run((records) => records.sync(), killAfter);
    this.network.faults.length = 0;
  }

  async refresh({ kind, killAfter }) {
    await this.phone.run((records) => records.refresh(kind), killAfter);
  }

  async restart() {
    await this.phone.restart();
  }

  async elsewhere({ kind, pick, deed }) {
    const record = pickFrom(await this.onServer(kind), pick);
    if (!record) return;
    this.contested.add(record.id);
    this.countWrite(record.id);
    const routes = routesOf(this.server, kind);

    if (deed === 'delete') {
      await routes.remove(record.id).then(() => {
        this.deletedElsewhere.add(record.id);
        this.forgive(record);
      }, unlessConflict);
    } else if (deed === 'number' && kind === 'document') {
      await this.server.sending.takeNumber(record.id, {}).catch(unlessConflict);
    } else {
      const mark = `${++this.lastMark}`;
      const updated = routes.update(record.id, withMarks(record, [mark]));
      await updated.then(() => this.owed.add(mark), unlessConflict);
    }
  }

  /** The network recovers, and the user answers each refusal in the way that keeps their work. */
  async recover() {
    const { records } = this.phone;
    for (let round = 0; round < 50; round++) {
      await records.sync();
      const change = records.outbox.changes.getState().find(({ refusal }) => refusal);
      if (!change) break;

      const { kind, record, refusal } = change;
      if (!['unknown_client', 'client_in_use'].includes(refusal.code))
        expect([...this.contested], `a needless ${refusal.code}`).toContain(record.id);
      this.contested.add(record.id);
      this.countWrite(record.id);

      const [remedy] = remediesFor(change);
      if (remedy === 'fix') {
        expect(refusal.code).toBe('unknown_client');
        await records.save(kind, { ...record, client_id: null });
      } else if (remedy === 'overwrite') {
        const serverCopy = records.copy.shelf(kind).records.get(record.id);
        await applyRemedy(records, change, 'discard');
        await records.save(kind, withMarks(serverCopy ?? BLANKS[kind], marksOf(record)));
      } else {
        await applyRemedy(records, change, remedy);
      }
    }
    expect(records.outbox.changes.getState()).toEqual([]);
  }

  async check() {
    const stored = [];
    for (const kind of RECORD_KINDS) {
      const records = await this.onServer(kind);
      await this.phone.records.refresh(kind);
      expect(this.phone.records.all(kind), 'the phone differs from the server').toEqual(records);
      stored.push(...records);
    }

    const marks = stored.flatMap(marksOf);
    expect(
      [...this.owed].filter((mark) => !marks.includes(mark)),
      'lost edits',
    ).toEqual([]);

    expect(
      stored.filter(({ id }) => this.deletedElsewhere.has(id)),
      'deleted records that came back',
    ).toEqual([]);

    for (const { id, revision } of stored)
      expect(revision, 'a write was applied twice').toBeLessThanOrEqual(this.writes.get(id) ?? 1);

    for (const [id, shown] of this.shown) {
      if (this.contested.has(id)) continue;
      const record = stored.find((candidate) => candidate.id === id);
      expect(record && marksOf(record), 'not what the phone showed').toEqual(shown);
      if (shown)
        expect(
          marks.filter((mark) => mark === shown[0]),
          'a duplicate',
        ).toHaveLength(1);
    }
  }

  private async save(kind: RecordKind, record, killAfter: number | null) {
    const mark = `${++this.lastMark}`;
    const edit = withMarks(record, [mark]);
    const saved = await this.phone.run((records) => records.save(kind, edit), killAfter);
    // A save that was cut short counts if the user finds it after the restart.
    const changes = this.phone.records.outbox.changes.getState();
    if (saved || changes.some((change) => marksOf(change.record).includes(mark))) {
      this.owed.add(mark);
      this.shown.set(record.id, marksOf(edit));
      this.countWrite(record.id);
    }
    return saved;
  }

  private countWrite(id: string) {
    this.writes.set(id, (this.writes.get(id) ?? 0) + 1);
  }

  private forgive(deleted) {
    for (const mark of marksOf(deleted)) this.owed.delete(mark);
  }

  private async onServer(kind: RecordKind) {
    return (await DOWNLOADS[kind](this.server, new Map())).records;
  }
}
