import { daysBetween, plusDays, type Flag } from '@saybill/shared';
import { isBlank, type Draft, type DraftLine } from './draft';

export type SettingsPatch = Partial<Omit<Draft, 'saved' | 'client' | 'lines' | 'flags'>>;
type LinePatch = Partial<Omit<DraftLine, 'id' | 'flags'>>;

export const CLIENT_FLAG_FIELDS = ['client_name', 'client_email'] as const;

export function withoutFlagsOn(flags: Flag[], fields: readonly string[]): Flag[] {
  const kept = flags.filter((flag) => !fields.includes(flag.field));
  return kept.length === flags.length ? flags : kept;
}

export function mapLine(draft: Draft, id: string, change: (line: DraftLine) => DraftLine): Draft {
  return { ...draft, lines: draft.lines.map((line) => (line.id === id ? change(line) : line)) };
}

/** Editing a field clears its flags. A new issue date takes the due date along. */
export function editSettings(draft: Draft, patch: SettingsPatch): Draft {
  const due_date = patch.issue_date
    ? plusDays(patch.issue_date, daysBetween(draft.issue_date, draft.due_date))
    : draft.due_date;
  return { ...draft, due_date, ...patch, flags: withoutFlagsOn(draft.flags, Object.keys(patch)) };
}

export function editLine(draft: Draft, id: string, patch: LinePatch): Draft {
  return mapLine(draft, id, (line) => ({
    ...line,
    ...patch,
    flags: withoutFlagsOn(line.flags, Object.keys(patch)),
  }));
}

/** The user says that the flagged value is right. */
export function confirmFlag(draft: Draft, flag: Flag, lineId?: string): Draft {
  const without = <Flagged extends { flags: Flag[] }>(flagged: Flagged): Flagged => ({
    ...flagged,
    flags: flagged.flags.filter((other) => other !== flag),
  });
  return lineId ? mapLine(draft, lineId, without) : without(draft);
}

export function chooseClient(draft: Draft, id: string): Draft {
  return {
    ...draft,
    client: { ...draft.client, id, suggested: false },
    flags: withoutFlagsOn(draft.flags, CLIENT_FLAG_FIELDS),
  };
}

export function insertLine(draft: Draft, line: DraftLine, index = draft.lines.length): Draft {
  if (draft.lines.some(({ id }) => id === line.id)) return draft;
  return { ...draft, lines: [...draft.lines.slice(0, index), line, ...draft.lines.slice(index)] };
}

/** A ready-made line takes the place of the empty ones. */
export function addFilledLine(draft: Draft, line: DraftLine): Draft {
  return { ...draft, lines: [...draft.lines.filter((other) => !isBlank(other)), line] };
}

export function removeLine(draft: Draft, id: string): Draft {
  return { ...draft, lines: draft.lines.filter((line) => line.id !== id) };
}

export function moveLine(draft: Draft, id: string, step: -1 | 1): Draft {
  const from = draft.lines.findIndex((line) => line.id === id);
  const line = draft.lines[from];
  if (!line || !draft.lines[from + step]) return draft;
  return insertLine(removeLine(draft, id), line, from + step);
}
