import { lineTotalCents } from '@saybill/shared';
import { chargesVat, isBlank, type DraftLine } from '@/draft/draft';
import { hasReadableFigures, isValidLine, readLine, type LineReading } from '@/draft/read-draft';
import { useDraft } from '@/hooks/useDraft';
import { useFormat } from '@/hooks/useFormat';

export interface LineView extends LineReading {
  line: DraftLine;
  currency: string;
  withVat: boolean;
  /** Formatted. Null while a figure can't be read. */
  total: string | null;
  /** Set when the line needs the user's attention. */
  tone?: 'danger' | 'warning';
}

/** Follows one line, and nothing that typing in another one changes. Null once it is removed. */
export function useLineView(id: string): LineView | null {
  const format = useFormat();
  const line = useDraft((state) => state.draft.lines.find((other) => other.id === id));
  const currency = useDraft((state) => state.draft.currency);
  const withVat = useDraft((state) => chargesVat(state.draft));
  const wasRefused = useDraft((state) => state.refused !== null);
  if (!line) return null;

  const reading = readLine(line, currency, withVat);
  const { input } = reading;
  const isWrong = wasRefused && !isBlank(line) && !isValidLine(reading);
  return {
    line,
    input,
    errors: isBlank(line) ? {} : reading.errors,
    currency,
    withVat,
    total: hasReadableFigures(reading) ? format.money(lineTotalCents(input), currency) : null,
    tone: isWrong ? 'danger' : input.ai_flagged ? 'warning' : undefined,
  };
}
