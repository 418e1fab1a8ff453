import { searchKey } from '@saybill/shared';

const LONGEST_TERM = 80;

/** Only letters and digits count: "E-mail*", "e_mail" and "Email" are one heading. */
function termKey(text: string): string {
  return searchKey(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The words that people use for each meaning, separated by commas, most telling first. */
export class Vocabulary<Meaning extends string> {
  private readonly terms = new Map<string, { meaning: Meaning; rank: number }>();

  constructor(words: Partial<Record<Meaning, string>>) {
    for (const [meaning, list] of Object.entries(words) as [Meaning, string][]) {
      list.split(',').forEach((term, rank) => this.terms.set(termKey(term), { meaning, rank }));
    }
  }

  find(text: string): { meaning: Meaning; rank: number } | undefined {
    return text.length > LONGEST_TERM ? undefined : this.terms.get(termKey(text));
  }

  meaningOf(text: string): Meaning | undefined {
    return this.find(text)?.meaning;
  }
}
