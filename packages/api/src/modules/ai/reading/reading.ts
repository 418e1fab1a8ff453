import { LIMITS } from '@saybill/shared';
import { findCommands, type Command } from './commands.ts';
import { applyCorrections } from './corrections.ts';
import { findEmails, type SaidEmail } from './emails.ts';
import { canBePrice, canBeQuantity, findFigures, shownValue, type Figure } from './figures.ts';
import { blankOut, fold, rewrite, type Span } from './spans.ts';
import { ANY_CURRENCY } from './units.ts';
import { isFrench, tellingWords, type Word } from './words.ts';

/** All that code can tell about a text without understanding it. The model's answer is held to this. */
export interface Reading {
  text: string;
  /** Without case, accents, commands or e-mail addresses. */
  folded: string;
  words: Word[];
  figures: Figure[];
  emails: SaidEmail[];
  commands: Command[];
  /** What the model reads: the text with each amount as one plain number. */
  simplified: string;
  /** What turns the text into that, in order. */
  rewrites: (Span & { text: string })[];
}

/** Minutes are billed as hours, unless something is priced by the minute. */
function minutesToHours(figures: Figure[]): Figure[] {
  if (figures.some((figure) => figure.per === 'minute')) return figures;
  return figures.map((figure) =>
    figure.unit === 'minute' ? { ...figure, unit: 'hour', value: figure.value / 60 } : figure,
  );
}

/** "1,859" has decimals in French, and "bedroom 2 400" is two numbers in English. */
function doubtingThousands(figures: Figure[], text: string): Figure[] {
  const doubtful = isFrench(text) ? /^[1-9]\d*,\d{3}(?![.,]?\d)/ : /^\d+ \d{3}$/;
  return figures.map((figure) => {
    // "Deux mille cinq" is how 2,500 is often said.
    const isClipped = figure.isSpelled && /\d00[1-9]$/.test(String(figure.value));
    return isClipped || doubtful.test(text.slice(figure.start, figure.end))
      ? { ...figure, isAmbiguous: true }
      : figure;
  });
}

const SIGNS: Partial<Record<string, string>> = { EUR: '€', GBP: '£', hour: 'h', metre: 'm' };

function simplify(text: string, figure: Figure): string {
  const said = text.slice(figure.start, figure.end);
  const measure = figure.unit ?? figure.currency;
  if (!measure || measure === ANY_CURRENCY) return String(shownValue(figure));
  // The unit keeps its language, so that the model answers in it.
  const word = /\b(?:days?|jour\p{L}*|weeks?|semaines?|months?|mois)|(?<![a-z])[dj]$/iu.exec(said);
  const more = /\b(?:more|extra|additional|another)\b/i.test(said) ? ' more' : '';
  return `${shownValue(figure)}${more} ${word?.[0] ?? SIGNS[measure] ?? measure}`;
}

export function readText(typed: string): Reading {
  const text = typed.normalize('NFC').replace(/[^\S\n]+/g, ' ');
  const commands = findCommands(fold(text));
  const withoutCommands = blankOut(fold(text), commands);
  const emails = findEmails(withoutCommands);
  const folded = blankOut(withoutCommands, emails);
  const found = doubtingThousands(findFigures(text, folded), text);
  const figures = minutesToHours(applyCorrections(text, folded, found));

  const rewrites = [
    ...commands.map((command) => ({ ...command, text: '…' })),
    ...emails.map((email) => ({ ...email, text: '(e-mail)' })),
    ...figures
      .filter((figure) => canBePrice(figure) || canBeQuantity(figure))
      .map((figure) => ({ ...figure, text: simplify(text, figure) })),
  ].sort((a, b) => a.start - b.start);
  const simplified = rewrite(text, rewrites);
  const words = tellingWords(blankOut(folded, figures));
  return { text, folded, words, figures, emails, commands, simplified, rewrites };
}

/** Where the user said the words that the model copied from the simplified text. */
export function locate({ simplified, rewrites }: Reading, copied: string): Span | undefined {
  const start = copied ? fold(simplified).indexOf(fold(copied)) : -1;
  const inText = (index: number): number =>
    rewrites.reduce(
      (at, edit) =>
        edit.start < at ? Math.max(edit.end, at + edit.end - edit.start - edit.text.length) : at,
      index,
    );
  return start < 0 ? undefined : { start: inText(start), end: inText(start + copied.length) };
}

/** Text cut to fit a field, with nothing left in it that can't be stored. */
export function clip(text: string, maxChars: number): string {
  return text
    .trim()
    .slice(0, maxChars)
    .replace(/\p{Cs}|[^\P{Cc}\n]/gu, '')
    .trim();
}

/** The user's own words, short enough for a flag. */
export function quote({ text }: Reading, span: Span & { reach?: number }): string {
  return clip(text.slice(span.start, span.reach ?? span.end), LIMITS.maxLineChars);
}
