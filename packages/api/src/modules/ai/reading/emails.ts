import { emailField } from '@saybill/shared';
import { pattern, spansOf, type Span } from './spans.ts';

export interface SaidEmail extends Span {
  address: string;
  /** In "john smith at example dot com", nothing says where the address starts. */
  isAmbiguous: boolean;
}

const SPOKEN_SIGNS: [RegExp, string][] = [
  [/ (?:at|arobase|arrobase) /g, '@'],
  [/ (?:dot|point) /g, '.'],
  [/ (?:underscore|tiret bas|tiret du bas) /g, '_'],
  [/ (?:dash|hyphen|tiret) /g, '-'],
];
const PART = '[a-z0-9]{1,64}';
const JOINT = '[._+-]| (?:dot|point|underscore|tiret(?: du)? bas|dash|hyphen|tiret) ';
// A spoken address needs a familiar ending, or "tiles at twelve point five" would be one.
const ADDRESS = pattern`\b${PART}(?:(?:${JOINT}|'(?=[\w.]+@))${PART}){0,6}(?:
  @${PART}(?:[.-]${PART}){0,6}\.[a-z]{2,}
  |(?:@| (?:at|arr?obase) )${PART}(?:${JOINT}${PART}){0,4}(?:\.| dot | point )
  (?:com|org|net|fr|uk|ie|be|ch|ca|de|eu|io|co|us|info|biz|pro|example))\b`;
const INTRODUCED =
  /(?:^|[,:;.(\n]|\b(?:is|to|on|at|e?-?mail|address|est|a|sur|adresse|courriel)) ?$/;

/** The e-mail addresses in folded text, typed or spoken. */
export function findEmails(folded: string): SaidEmail[] {
  return spansOf(folded, ADDRESS).flatMap((span) => {
    const said = folded.slice(span.start, span.end);
    const address = SPOKEN_SIGNS.reduce((text, [word, sign]) => text.replace(word, sign), said);
    const isAmbiguous = address !== said && !INTRODUCED.test(folded.slice(0, span.start));
    return emailField.safeParse(address).success ? [{ ...span, address, isAmbiguous }] : [];
  });
}
