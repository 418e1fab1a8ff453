import { draftRequestSchema, idField, isEditable, type BillingDocument } from '@saybill/shared';
import type { Draft } from '@/draft/draft';
import { chooseClient } from '@/draft/edit-draft';
import { asNewDraft, blankDraft, draftFromDocument, type DraftContext } from '@/draft/open-draft';
import type { DraftOpening } from '@/stores/draft.store';

/** `id` names a saved draft. `draft` is the key of an unsaved one, which `type` starts blank. */
export type EditorParams = { id?: string; draft?: string; type?: string; client_id?: string };

/** Edits outlive their record as a new draft, but a credit note can only be made from an invoice. */
export function canStandAlone(unsaved: Draft | undefined): boolean {
  return unsaved !== undefined && unsaved.type !== 'credit_note';
}

/** What the editor starts on: unsaved edits, else the saved record, else a blank draft. */
export function opening(
  params: EditorParams,
  document: BillingDocument | undefined,
  unsaved: Draft | undefined,
  context: DraftContext,
): DraftOpening | null {
  const stored = document && isEditable(document) ? document : undefined;
  if (unsaved && (stored || canStandAlone(unsaved))) {
    return {
      draft: unsaved.saved && !stored ? asNewDraft(unsaved) : unsaved,
      untouched: null,
      stored,
    };
  }
  if (document) {
    const draft = draftFromDocument(document, context);
    return { draft, untouched: draft, stored: document };
  }
  const type = draftRequestSchema.shape.type.safeParse(params.type).data;
  if (!type) return null;
  const clientId = idField.safeParse(params.client_id).data;
  const blank = blankDraft(type, context);
  const draft = clientId ? chooseClient(blank, clientId) : blank;
  return { draft, untouched: draft, stored: undefined };
}
