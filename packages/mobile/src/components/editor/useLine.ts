import { isBlank } from '@/draft/draft';
import { isValidLine, readLineOf, type LineReading } from '@/draft/read-draft';
import { useDraft } from '@/hooks/useDraft';
import type { DraftState } from '@/stores/draft.store';

/** Follows a part of one line. Undefined once the line is removed. */
export function useLine<Part>(
  id: string,
  select: (reading: LineReading, state: DraftState) => Part,
): Part | undefined {
  return useDraft((state) => {
    const reading = readLineOf(state.draft, id);
    return reading && select(reading, state);
  });
}

export type LineTone = 'danger' | 'warning' | undefined;

/** Set when the line needs the user's attention. */
export function selectTone(reading: LineReading, { refused }: DraftState): LineTone {
  if (refused !== null && !isBlank(reading.line) && !isValidLine(reading)) return 'danger';
  return reading.input.ai_flagged ? 'warning' : undefined;
}
