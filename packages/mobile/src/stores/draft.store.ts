import { inheritedFields, type BillingDocument } from '@saybill/shared';
import { create, createStore, type StoreApi } from 'zustand';
import type { Draft } from '@/draft/draft';
import { readDraft, type DraftReading } from '@/draft/read-draft';
import { undoRevision, type Revision } from '@/draft/revision';

/** A draft can be saved without a client or lines, but not sent. */
export type Purpose = 'save' | 'send';

export interface DraftState {
  draft: Draft;
  /** The draft with nothing to lose: as it was opened, or last saved. */
  untouched: Draft | null;
  /** The saved record, which knows the deposits and the documents that this one is linked to. */
  stored: BillingDocument | undefined;
  /** The last action that the draft was not fit for. Every error shows from then on. */
  refused: Purpose | null;
  /** The line id or field name to bring into view. */
  spotlight: string | null;
  revision: Revision | null;
  edit: (change: (draft: Draft) => Draft) => void;
  load: (draft: Draft) => void;
  /** `written` is the draft that `document` was made from: the user may have typed on since. */
  markSaved: (written: Draft, document: BillingDocument) => void;
  check: (purpose: Purpose) => boolean;
  show: (spotlight: string | null) => void;
  revise: (revision: Revision) => void;
  settleRevision: (outcome: 'keep' | 'undo') => void;
}

export type DraftStore = StoreApi<DraftState>;
export type DraftOpening = Pick<DraftState, 'draft' | 'untouched' | 'stored'>;

export function selectReading({ draft, stored }: DraftState): DraftReading {
  return readDraft(draft, stored);
}

export function selectIsUnsaved({ draft, untouched }: DraftState): boolean {
  return draft !== untouched;
}

/** Whether the field is fixed by the document that this draft was made from. */
export function inherits(
  { stored }: DraftState,
  field: 'type' | 'client_id' | 'currency',
): boolean {
  return stored !== undefined && inheritedFields(stored).includes(field);
}

function firstProblem(state: DraftState, purpose: Purpose): string | null {
  const { input, firstInvalid } = selectReading(state);
  if (purpose === 'send' && input.client_id === null) return 'client';
  if (purpose === 'send' && input.lines.length === 0) return 'lines';
  return firstInvalid;
}

/** Each open editor has a store of its own, which goes away with it. */
export function createDraftStore(opening: DraftOpening): DraftStore {
  return createStore<DraftState>((set, get) => ({
    ...opening,
    refused: null,
    spotlight: null,
    revision: null,

    edit: (change) => set({ draft: change(get().draft) }),
    load: (draft) => set({ draft, untouched: draft, revision: null }),

    markSaved: (written, document) => {
      const draft = { ...get().draft, saved: { id: document.id, revision: document.revision } };
      const untouched = get().draft === written ? draft : null;
      set({ draft, untouched, stored: document, revision: null });
    },

    check: (purpose) => {
      const at = firstProblem(get(), purpose);
      set(at === null ? { refused: null } : { refused: purpose, spotlight: at });
      return at === null;
    },
    show: (spotlight) => set({ spotlight }),

    revise: (revision) => set({ draft: revision.after, revision, spotlight: 'revision' }),
    settleRevision: (outcome) => {
      const { draft, revision } = get();
      const undone = revision && outcome === 'undo' ? undoRevision(draft, revision) : draft;
      set({ draft: undone, revision: null });
    },
  }));
}

/** The store of the editor that was last in front, for the screens that open above it. */
export const useFrontDraftStore = create<{ store: DraftStore | null }>(() => ({ store: null }));
