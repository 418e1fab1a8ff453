import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';

export type Money = (cents: number) => string;

/** Formats an amount in the draft's currency. */
export function useDraftMoney(): Money {
  const format = useFormat();
  const currency = useDraft((state) => state.draft.currency);
  return (cents) => format.money(cents, currency);
}
