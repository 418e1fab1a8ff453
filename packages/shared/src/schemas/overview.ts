import { z } from 'zod';
import { currencyField, dayField } from './fields.ts';

const tallySchema = z.object({ count: z.int(), cents: z.int() });
export type Tally = z.infer<typeof tallySchema>;

const receiptsSchema = z.object({ from: dayField, to: dayField, cents: z.int() });
export type Receipts = z.infer<typeof receiptsSchema>;

const currencyOverviewSchema = z.object({
  currency: currencyField,
  owed: tallySchema,
  overdue: tallySchema,
  awaiting_answer: tallySchema,
  expiring: tallySchema,
  to_invoice: tallySchema,
  received: z.object({ month: receiptsSchema, quarter: receiptsSchema, year: receiptsSchema }),
  /** Twelve months, oldest first, ending with this one. */
  months: z.array(receiptsSchema),
});
export type CurrencyOverview = z.infer<typeof currencyOverviewSchema>;

/** Currencies are never added together. The profile's comes first. */
export const overviewSchema = z.object({
  today: dayField,
  currencies: z.array(currencyOverviewSchema),
});
export type Overview = z.infer<typeof overviewSchema>;
