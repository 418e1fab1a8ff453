import { Injectable } from '@nestjs/common';
import {
  isWithin,
  periodsAround,
  sum,
  type CurrencyOverview,
  type Day,
  type Overview,
  type DayRange,
  type Receipts,
  type Tally,
} from '@saybill/shared';
import { DataSource } from 'typeorm';
import type { Owner } from '../../common/index.ts';
import { jsonArray, MATCHES, NOT_YET_INVOICED } from '../documents/document-sql.ts';

/** Each figure shares its condition with the list that it opens. */
const FIGURES = {
  owed: { where: MATCHES.owed, cents: 'd.balance_cents' },
  overdue: { where: MATCHES.overdue, cents: 'd.balance_cents' },
  awaiting_answer: { where: `d.type = 'quote' AND ${MATCHES.sent}`, cents: 'd.total_cents' },
  expiring: { where: MATCHES.expiring, cents: 'd.total_cents' },
  to_invoice: { where: MATCHES.to_invoice, cents: NOT_YET_INVOICED },
};

const TALLIES = Object.entries(FIGURES)
  .map(
    ([figure, { where, cents }]) => `
      SELECT '${figure}' AS figure, d.currency, count(*), sum(${cents}) AS cents
      FROM documents d WHERE d.owner_id = $1 AND ${where} GROUP BY d.currency`,
  )
  .join(' UNION ALL ');

const RECEIVED_BY_DAY = `
  SELECT currency, paid_on, sum(amount_cents) AS cents
  FROM payments WHERE owner_id = $1 AND paid_on >= $3
  GROUP BY currency, paid_on HAVING sum(amount_cents) <> 0`;

interface Sums {
  tallies: (Tally & { figure: keyof typeof FIGURES; currency: string })[];
  days: { currency: string; paid_on: Day; cents: number }[];
}

function overviewOf(currency: string, { tallies, days }: Sums, today: Day): CurrencyOverview {
  function tally(figure: keyof typeof FIGURES): Tally {
    const found = tallies.find((row) => row.figure === figure && row.currency === currency);
    return { count: found?.count ?? 0, cents: found?.cents ?? 0 };
  }

  function receivedIn(period: DayRange): Receipts {
    const within = days.filter((day) => day.currency === currency && isWithin(day.paid_on, period));
    return { ...period, cents: sum(within.map((day) => day.cents)) };
  }

  const { month, quarter, year, twelveMonths } = periodsAround(today);
  return {
    currency,
    owed: tally('owed'),
    overdue: tally('overdue'),
    awaiting_answer: tally('awaiting_answer'),
    expiring: tally('expiring'),
    to_invoice: tally('to_invoice'),
    received: { month: receivedIn(month), quarter: receivedIn(quarter), year: receivedIn(year) },
    months: twelveMonths.map(receivedIn),
  };
}

@Injectable()
export class OverviewService {
  constructor(private readonly database: DataSource) {}

  async get({ id, today, currency }: Owner): Promise<Overview> {
    // One statement, so that a payment is never counted as both owed and received.
    const [sums]: [Sums] = await this.database.query(
      `SELECT ${jsonArray(TALLIES)} AS tallies, ${jsonArray(RECEIVED_BY_DAY)} AS days`,
      [id, today, periodsAround(today).twelveMonths[0]?.from],
    );
    const used = [...sums.tallies, ...sums.days].map((row) => row.currency).sort();
    const currencies = [...new Set([currency, ...used])];
    return { today, currencies: currencies.map((code) => overviewOf(code, sums, today)) };
  }
}
