import { searchKey } from '@saybill/shared';

/** A stretch of the user's text. */
export interface Span {
  start: number;
  end: number;
}

const KEPT_AS: Record<string, string> = { '\n': '\n', '½': '½', '×': 'x', '–': '-', '—': '-' };

/** The text without case or accents, letter for letter, so that a span means the same in both. */
export function fold(text: string): string {
  return text.replace(/[^a-z0-9 ]/g, (letter) => KEPT_AS[letter] ?? searchKey(letter)[0] ?? ' ');
}

/** Joins a pattern that is written over several lines. */
export function pattern(source: TemplateStringsArray, ...parts: (string | RegExp)[]): RegExp {
  const sources = parts.map((part) => `(?:${typeof part === 'string' ? part : part.source})`);
  return new RegExp(String.raw(source, ...sources).replace(/\n\s*/g, ''));
}

export function spansOf(text: string, wanted: RegExp): Span[] {
  return [...text.matchAll(new RegExp(wanted, `g${wanted.flags}`))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The stretches between one `mark` and the next. */
export function splitAt(text: string, mark: RegExp): Span[] {
  const marks = spansOf(text, mark);
  return [0, ...marks.map(({ end }) => end)].map((start, index) => ({
    start,
    end: marks[index]?.start ?? text.length,
  }));
}

export function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function gap(a: Span, b: Span): number {
  return Math.max(0, a.start - b.end, b.start - a.end);
}

export function covering(spans: readonly Span[]): Span {
  return {
    start: Math.min(...spans.map((span) => span.start)),
    end: Math.max(...spans.map((span) => span.end)),
  };
}

/** The candidate closest to any of the targets, or the first if there is no target. */
export function nearest<Candidate extends Span>(
  candidates: readonly Candidate[],
  targets: readonly Span[],
): Candidate | undefined {
  const distances = candidates.map((one) => Math.min(...targets.map((target) => gap(one, target))));
  return candidates[distances.indexOf(Math.min(...distances))];
}

/** The spans must not overlap. */
export function rewrite(text: string, edits: readonly (Span & { text: string })[]): string {
  return [...edits]
    .sort((a, b) => b.start - a.start)
    .reduce(
      (result, edit) => result.slice(0, edit.start) + edit.text + result.slice(edit.end),
      text,
    );
}

export function blankOut(text: string, spans: readonly Span[]): string {
  return rewrite(
    text,
    spans.map((span) => ({ ...span, text: ' '.repeat(span.end - span.start) })),
  );
}
