import { ApiError } from '../../src/api/api-error';
import { listLocally } from '../../src/offline/local-lists';
import { prepareSave } from '../../src/offline/prepare-save';
import type { Edits, Filters, RecordKind, Records } from '../../src/offline/record-kinds';
import type { MemoryApi } from './memory-api';

/** The clients, services or documents of the in-memory API, with their common routes. */
export class MemoryTable<Kind extends RecordKind> {
  readonly rows = new Map<string, Records[Kind]>();

  constructor(
    private readonly kind: Kind,
    private readonly api: MemoryApi,
  ) {}

  all() {
    return [...this.rows.values()];
  }

  /** Changes a record as the server or another device would. */
  patch(id: string, changes: Partial<Records[Kind]>): Records[Kind] {
    const stored = this.rows.get(id);
    const stamp = { revision: (stored?.revision ?? 0) + 1, updated_at: this.api.tick() };
    const record = { ...stored, ...changes, ...stamp } as Records[Kind];
    this.rows.set(id, record);
    return record;
  }

  list = ({ cursor, limit = 30, ...filter }: Filters[Kind]) => {
    const rows = listLocally(this.kind, this.rows.values(), filter, this.api.today);
    const end = Number(cursor ?? 0) + limit;
    return {
      items: rows.slice(end - limit, end),
      next_cursor: end < rows.length ? `${end}` : null,
    };
  };

  get = (id: string) => {
    const record = this.rows.get(id);
    if (!record) throw new ApiError('not_found', { status: 404 });
    return record;
  };

  create = (edit: Edits[Kind]) => this.rows.get(edit.id ?? '') ?? this.write(edit);

  update = (id: string, edit: Edits[Kind]) => this.write(edit, this.editable(id, edit.revision));

  remove = (id: string, revision?: number) => {
    const current = this.editable(id, revision);
    if (this.api.documents.all().some((document) => document.client_id === id))
      throw new ApiError('client_in_use', { status: 409, current });
    this.rows.delete(id);
  };

  private editable(id: string, revision?: number) {
    const current = this.get(id);
    if ('number' in current && current.number)
      throw new ApiError('document_locked', { status: 409, current });
    if (revision !== undefined && revision !== current.revision)
      throw new ApiError('stale_revision', { status: 409, current });
    return current;
  }

  private write(edit: Edits[Kind], stored?: Records[Kind]) {
    const clientId = 'client_id' in edit && edit.client_id;
    const client = clientId ? this.api.clients.rows.get(clientId) : null;
    if (client === undefined) throw new ApiError('unknown_client', { status: 404 });

    const { profile, newId } = this.api;
    const context = { profile, newId, now: new Date(this.api.tick()), stored, client };
    const { record } = prepareSave(this.kind, edit, context);
    return this.patch(record.id, record);
  }
}
