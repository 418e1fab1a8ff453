import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { draftSchema, type Draft } from '@/draft/draft';
import type { WorkStorage } from '@/hooks/useAccountStorage';
import { takeTurns } from '@/offline/in-turn';

// A release that changes the stored shape must raise this, and go on reading the earlier ones.
const VERSION = 1;

const descriptionSchema = z.object({ text: z.string(), type: z.enum(['quote', 'invoice']) });
export type Description = z.infer<typeof descriptionSchema>;

/** Each piece of work has a storage key of its own, so that no browser tab overwrites another's. */
const pieceSchema = z.object({
  version: z.literal(VERSION),
  description: descriptionSchema.optional(),
  draft: draftSchema.optional(),
});
type Piece = z.infer<typeof pieceSchema>;

export interface UnfinishedState {
  isLoaded: boolean;
  description: Description | null;
  /** Unsaved drafts, by the key of the editor that they were in. */
  drafts: Record<string, Draft>;
  keepDescription: (description: Description | null) => void;
  keepDraft: (key: string, draft: Draft | null) => void;
}

export type UnfinishedStore = StoreApi<UnfinishedState>;

/** Writes one piece at a time, or removes it: keystrokes made meanwhile share the next write. */
function createWriter(storage: WorkStorage): (key: string, piece: Piece | null) => void {
  const inTurn = takeTurns();
  const waiting = new Map<string, Piece | null>();

  async function flush(key: string): Promise<void> {
    const piece = waiting.get(key);
    if (waiting.delete(key)) await (piece ? storage.write(key, piece) : storage.remove(key));
  }

  return (key, piece) => {
    waiting.set(key, piece);
    // The work is still on screen, and Save is what tells the user that storage is full.
    inTurn(() => flush(key)).catch(() => undefined);
  };
}

/** What one account has typed and not saved, kept on the device in case the app is killed. */
export function createUnfinishedStore(storage: WorkStorage, newId: () => string): UnfinishedStore {
  const write = createWriter(storage);
  let descriptionKey = newId();

  const store: UnfinishedStore = createStore<UnfinishedState>((set, get) => ({
    isLoaded: false,
    description: null,
    drafts: {},
    keepDescription: (description) => {
      set({ description });
      write(descriptionKey, description && { version: VERSION, description });
      if (!description) descriptionKey = newId();
    },
    keepDraft: (key, draft) => {
      if (draft === (get().drafts[key] ?? null)) return;
      offerDraft(key, draft);
      write(key, draft && { version: VERSION, draft });
    },
  }));

  function offerDraft(key: string, draft?: Draft | null): void {
    const drafts = { ...store.getState().drafts };
    if (draft) drafts[key] = draft;
    else delete drafts[key];
    store.setState({ drafts });
  }

  async function load(): Promise<void> {
    for (const [key, value] of await storage.readAll().catch(() => [])) {
      const { description, draft } = pieceSchema.safeParse(value).data ?? {};
      offerDraft(key, draft);
      // There is one box to put it in. If two tabs each left one, the other waits for the next start.
      if (description) {
        descriptionKey = key;
        store.setState({ description });
      }
    }
    store.setState({ isLoaded: true });
  }

  void load();
  // A draft that another tab has saved must not be offered here, to be saved a second time.
  storage.watch((key, value) => offerDraft(key, pieceSchema.safeParse(value).data?.draft));
  return store;
}
