import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { parseStored, type AccountStorage } from '../account-storage';
import { takeTurns } from '../in-turn';
import type { RecordKind } from '../record-kinds';
import {
  isEntry,
  OUTBOX_VERSION,
  receiptFor,
  serverBase,
  ticketFrom,
  type Change,
  type ChangeRequest,
  type Entry,
  type Receipt,
  type Refusal,
} from './entries';
import { nextChange } from './next-change';

export const OUTBOX_FOLDER = 'outbox/';
/** A form left open for longer than this many saves meets a conflict instead of its receipt. */
const KEPT_RECEIPTS = 100;
/** After this many server errors, the cause is more likely the change than a bad moment. */
const FAULTS_BEFORE_ASKING = 5;

const nameOf = (ticket: number): string => `${OUTBOX_FOLDER}${ticket}`;

export interface Attempt {
  change: Change;
  /** The revision to send; null creates the record. */
  revision: number | null;
}

/**
 * The user's changes that the server does not have yet. Each has a key of its own and each step
 * is one write, so the app may be killed between any two, and no tab overwrites another's save.
 * Memory follows storage, never the other way round.
 */
export class Outbox {
  /** Oldest first. */
  readonly changes = createStore<readonly Change[]>(() => []);
  private receipts: readonly Receipt[] = [];
  private readonly entries = new Map<number, Entry>();
  private readonly editListeners = new Set<() => void>();
  private readonly otherTabListeners = new Set<(change: Change) => void>();
  private readonly inTurn = takeTurns();

  constructor(
    private readonly storage: AccountStorage,
    private readonly newId: () => string,
  ) {}

  /** Picks up what an earlier run or another tab stored. */
  reload(): Promise<void> {
    return this.inTurn(() => this.read());
  }

  add<Kind extends RecordKind>(request: ChangeRequest<Kind>): Promise<Change<Kind>> {
    return this.inTurn(async () => {
      await this.read();
      const positions = [...this.entries.values()].map((entry) => entry.position);
      const ticket = ticketFrom(this.newId());
      try {
        return await this.queue(request, ticket, Math.max(0, ...positions) + 1);
      } catch (error) {
        // iOS goes on serving a short value that it failed to write, which would then sync.
        await this.storage.remove(nameOf(ticket)).catch(() => undefined);
        throw error;
      }
    });
  }

  /** Turns a refused change into another, in one write, so that there is never both or neither. */
  replace(change: Change, request: ChangeRequest): Promise<Change> {
    return this.inTurn(() => this.queue(request, change.ticket, change.position));
  }

  async discard(change: Change): Promise<void> {
    await this.settle(change, change.base);
    this.editListeners.forEach((listener) => listener());
  }

  /** Reports each change that the user adds, replaces or discards. Returns how to stop. */
  onEdit(listener: () => void): () => void {
    this.editListeners.add(listener);
    return () => this.editListeners.delete(listener);
  }

  /** Reports each change that another tab turns out to have settled. Returns how to stop. */
  onSettledElsewhere(listener: (change: Change) => void): () => void {
    this.otherTabListeners.add(listener);
    return () => this.otherTabListeners.delete(listener);
  }

  /** Marks the next change as tried, before anything is sent. `postponed` holds tickets to skip. */
  begin(postponed: ReadonlySet<number>): Promise<Attempt | undefined> {
    return this.inTurn(async () => {
      await this.fold();
      const isCreation = (change: Change): boolean => serverBase(change, this.receipts) === null;
      const change = nextChange(this.changes.getState(), isCreation, postponed);
      if (!change) return undefined;
      if (change.state === 'queued') await this.write({ ...change, state: 'tried' });
      return { change, revision: serverBase(change, this.receipts) };
    });
  }

  refuse(change: Change, refusal: Refusal): Promise<void> {
    return this.amend(change, { state: 'refused', refusal });
  }

  countFault(change: Change): Promise<void> {
    const faults = (change.faults ?? 0) + 1;
    if (faults < FAULTS_BEFORE_ASKING) return this.amend(change, { faults });
    return this.amend(change, { faults, state: 'failing', refusal: { code: 'internal' } });
  }

  settle(change: Change, leadsTo: number | null): Promise<void> {
    return this.inTurn(async () => {
      await this.write(receiptFor(change, leadsTo));
      await this.dropOldReceipts();
    });
  }

  /** Records how an attempt ended, unless the user fixed or discarded the change meanwhile. */
  private amend({ ticket }: Change, news: Partial<Change>): Promise<void> {
    return this.inTurn(async () => {
      const entry = this.entries.get(ticket);
      if (entry && entry.state !== 'settled') await this.write({ ...entry, ...news });
    });
  }

  private async queue<Kind extends RecordKind>(
    { kind, base, input, record }: ChangeRequest<Kind>,
    ticket: number,
    position: number,
  ): Promise<Change<Kind>> {
    const change: Change<Kind> = {
      version: OUTBOX_VERSION,
      ticket,
      position,
      state: 'queued',
      kind,
      base,
      input,
      record: { ...record, revision: ticket },
    };
    await this.write(change);
    // The change is safe by now. If folding fails, the next replay does it.
    await this.fold().catch(() => undefined);
    this.editListeners.forEach((listener) => listener());
    return change;
  }

  /** A later edit contains the one it was made from, which can go unless the server may have it. */
  private async fold(): Promise<void> {
    const changes = this.changes.getState();
    for (const change of changes) {
      const isSuperseded = changes.some(
        (later) => later.base === change.ticket && later.record.id === change.record.id,
      );
      if (isSuperseded && change.state !== 'tried')
        await this.write(receiptFor(change, change.base));
    }
  }

  private async dropOldReceipts(): Promise<void> {
    const pending = new Set(this.changes.getState().map((change) => change.record.id));
    const old = this.receipts
      .slice(0, -KEPT_RECEIPTS)
      .filter((receipt) => !pending.has(receipt.record_id));
    await this.storage.remove(...old.map(({ ticket }) => nameOf(ticket)));
    for (const { ticket } of old) this.entries.delete(ticket);
  }

  /** An entry that this release cannot read stays in storage, untouched. */
  private async read(): Promise<void> {
    const stored = await this.storage.readFolder(OUTBOX_FOLDER);
    this.entries.clear();
    for (const entry of [...stored.values()].map(parseStored).filter(isEntry))
      this.entries.set(entry.ticket, entry);

    const settled = this.changes
      .getState()
      .filter(({ ticket }) => this.entries.get(ticket)?.state === 'settled');
    this.publish();
    for (const change of settled) this.otherTabListeners.forEach((listener) => listener(change));
  }

  private async write(entry: Entry): Promise<void> {
    await this.storage.write(nameOf(entry.ticket), entry);
    this.entries.set(entry.ticket, entry);
    this.publish();
  }

  private publish(): void {
    const entries = [...this.entries.values()].sort(
      (a, b) => a.position - b.position || a.ticket - b.ticket,
    );
    this.receipts = entries.filter((entry) => entry.state === 'settled');
    const changes = entries.filter((entry) => entry.state !== 'settled');
    // Unchanged entries keep their identity, so that screens showing them do not render again.
    this.changes.setState((before) => replaceEqualDeep(before, changes), true);
  }
}
