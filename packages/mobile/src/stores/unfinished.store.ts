import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { draftSchema, type Draft } from '@/draft/draft';
import type { WorkStorage } from '@/hooks/useAccountStorage';

const STORAGE_NAME = 'unfinished-work';
// A release that changes the stored shape must raise this, and go on reading the earlier ones.
const VERSION = 1;

const descriptionSchema = z.object({ text: z.string(), type: z.enum(['quote', 'invoice']) });
export type Description = z.infer<typeof descriptionSchema>;

const storedSchema = z.object({
  version: z.literal(VERSION),
  description: descriptionSchema.nullable(),
  drafts: z.record(z.string(), draftSchema),
});

export interface UnfinishedState {
  isLoaded: boolean;
  description: Description | null;
  /** Unsaved drafts, by the key of the editor that they were in. */
  drafts: Record<string, Draft>;
  keepDescription: (description: Description | null) => void;
  keepDraft: (key: string, draft: Draft | null) => void;
}

export type UnfinishedStore = StoreApi<UnfinishedState>;

/** Writes the latest state, one write at a time: keystrokes made meanwhile share the next one. */
function mirrorTo(storage: WorkStorage, store: UnfinishedStore): void {
  let queue = Promise.resolve();
  let isQueued = false;
  store.subscribe(() => {
    if (isQueued) return;
    isQueued = true;
    queue = queue
      .then(() => {
        isQueued = false;
        const { description, drafts } = store.getState();
        return storage.write(STORAGE_NAME, { version: VERSION, description, drafts });
      })
      // The work is still on screen, and Save is what tells the user that storage is full.
      .catch(() => undefined);
  });
}

/** What one account has typed and not saved, kept on the device in case the app is killed. */
export function createUnfinishedStore(storage: WorkStorage): UnfinishedStore {
  const store = createStore<UnfinishedState>((set, get) => ({
    isLoaded: false,
    description: null,
    drafts: {},
    keepDescription: (description) => set({ description }),
    keepDraft: (key, draft) => {
      const { [key]: kept = null, ...others } = get().drafts;
      if (kept !== draft) set({ drafts: draft ? { ...others, [key]: draft } : others });
    },
  }));

  void storage
    .read(STORAGE_NAME)
    .catch(() => null)
    .then((value) => {
      const { description = null, drafts = {} } = storedSchema.safeParse(value).data ?? {};
      store.setState({ isLoaded: true, description, drafts });
      mirrorTo(storage, store);
    });
  return store;
}
