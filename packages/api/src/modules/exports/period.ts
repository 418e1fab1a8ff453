import type { Day, Language } from '@saybill/shared';

/** What a CSV covers, both days included, and the language of the spreadsheet that will open it. */
export interface Period {
  ownerId: string;
  from: Day;
  to: Day;
  language: Language;
}
