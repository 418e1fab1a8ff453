import {
  allowedActions,
  awaitsCreditNote,
  isOverdue,
  type BillingDocument,
  type Day,
  type DocumentAction,
} from '@saybill/shared';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

/** The status table's actions, and those that change nothing. `retry` is `send` once numbered. */
export type DetailAction = DocumentAction | 'retry' | 'pdf' | 'share' | 'factur_x' | 'open_invoice';

interface ActionLook {
  icon: IconName;
  tone: Tone;
  worksOffline?: true;
  /** Wanted often enough for a tile at the top of the screen, if there is room. */
  frequent?: true;
}

/** In the order that the screen shows them. */
export const ACTION_LOOKS: Record<DetailAction, ActionLook> = {
  send: { icon: 'paper-plane', tone: 'accent' },
  retry: { icon: 'paper-plane', tone: 'accent' },
  accept: { icon: 'checkmark-circle', tone: 'success' },
  convert: { icon: 'receipt', tone: 'accent' },
  open_invoice: { icon: 'receipt', tone: 'accent', worksOffline: true },
  edit: { icon: 'create', tone: 'accent', frequent: true, worksOffline: true },
  mark_paid: { icon: 'checkmark-circle', tone: 'success', frequent: true },
  record_payment: { icon: 'cash', tone: 'success', frequent: true },
  remind: { icon: 'notifications', tone: 'warning', frequent: true },
  decline: { icon: 'close-circle', tone: 'danger', frequent: true },
  deposit: { icon: 'pie-chart', tone: 'success', frequent: true },
  pdf: { icon: 'document-text', tone: 'accent', frequent: true, worksOffline: true },
  share: { icon: 'share-social', tone: 'accent', frequent: true, worksOffline: true },
  resend: { icon: 'mail', tone: 'accent' },
  duplicate: { icon: 'copy', tone: 'accent' },
  reopen: { icon: 'arrow-undo', tone: 'accent' },
  credit: { icon: 'return-down-back', tone: 'accent' },
  correct: { icon: 'construct', tone: 'accent' },
  factur_x: { icon: 'download', tone: 'accent' },
  delete: { icon: 'trash', tone: 'danger', worksOffline: true },
};

const TILES = 3;

function isReadyToSend(document: BillingDocument): boolean {
  return document.client_id !== null && document.lines.length > 0 && !awaitsCreditNote(document);
}

function availableActions(document: BillingDocument, today: Day): DetailAction[] {
  const actions = new Set<DetailAction>(allowedActions(document, today)).add('pdf');
  const isDelivered = document.status !== 'draft';
  if (!isReadyToSend(document)) actions.delete('send');
  if (isDelivered || actions.has('send')) actions.add('share');
  if (document.number !== null && actions.delete('send')) actions.add('retry');
  if (isDelivered && document.type !== 'quote') actions.add('factur_x');
  if (document.final_invoice_id !== null) actions.add('open_invoice');
  return (Object.keys(ACTION_LOOKS) as DetailAction[]).filter((action) => actions.has(action));
}

interface ActionLayout {
  /** The likeliest next step. A settled document has none. */
  main: DetailAction | undefined;
  tiles: DetailAction[];
  others: DetailAction[];
}

export function layOutActions(document: BillingDocument, today: Day): ActionLayout {
  const available = availableActions(document, today);
  const nextSteps: DetailAction[] = isOverdue(document, today)
    ? ['remind']
    : ['send', 'retry', 'edit', 'accept', 'convert', 'open_invoice', 'mark_paid'];
  const main = nextSteps.find((action) => available.includes(action));
  const rest = available.filter((action) => action !== main);
  const tiles = rest.filter((action) => ACTION_LOOKS[action].frequent).slice(0, TILES);
  return { main, tiles, others: rest.filter((action) => !tiles.includes(action)) };
}
