import type { CLIENTS, SERVICES } from './business.ts';

export type Step =
  | 'draftQuote'
  | 'draftInvoice'
  | 'quote'
  | 'accept'
  | 'decline'
  | 'deposit'
  | 'convert'
  | 'invoice'
  | 'payHalf'
  | 'pay'
  | 'remind'
  | 'credit';

/** Each step, with the days since the job's first. */
type Story = [Step, number][];

interface Job {
  daysAgo: number;
  client: keyof typeof CLIENTS;
  /** Quantities of the saved services. */
  work: Partial<Record<keyof typeof SERVICES, number>>;
  story: Story;
}

const awaitingAnswer: Story = [['quote', 0]];
const declined: Story = [...awaitingAnswer, ['decline', 9]];
const accepted: Story = [...awaitingAnswer, ['accept', 3]];
const quotedAndOwed: Story = [...accepted, ['convert', 16]];
const quotedAndPaid: Story = [...quotedAndOwed, ['pay', 27]];
const underWay: Story = [...accepted, ['deposit', 4], ['pay', 8]];
const paidInStages: Story = [...underWay, ['convert', 30], ['pay', 44]];
const owed: Story = [['invoice', 0]];
const paidAtOnce: Story = [...owed, ['pay', 2]];
const paidLate: Story = [...owed, ['remind', 37], ['pay', 41]];
const partPaid: Story = [...owed, ['payHalf', 12]];
const reminded: Story = [...owed, ['remind', 38]];
const partCredited: Story = [...owed, ['credit', 6], ['pay', 15]];

// prettier-ignore
export const JOBS: Job[] = [
  { daysAgo: 358, client: 'morvan', work: { walls: 64, ceilings: 22, protection: 1 }, story: quotedAndPaid },
  { daysAgo: 340, client: 'lettings', work: { walls: 88, doors: 4 }, story: paidLate },
  { daysAgo: 327, client: 'whitlock', work: { plaster: 3, walls: 140, skirting: 46, travel: 54 }, story: paidInStages },
  { daysAgo: 301, client: 'oriol', work: { walls: 210, protection: 1 }, story: declined },
  { daysAgo: 288, client: 'martin', work: { tiling: 38.5, hours: 6 }, story: quotedAndPaid },
  { daysAgo: 266, client: 'lefevre', work: { doors: 8, travel: 24 }, story: paidAtOnce },
  { daysAgo: 252, client: 'cafe', work: { wallpaper: 42, ceilings: 55, plaster: 2 }, story: paidInStages },
  { daysAgo: 231, client: 'lettings', work: { walls: 72, hours: 3.5 }, story: paidAtOnce },
  { daysAgo: 214, client: 'dupont', work: { tiling: 14, walls: 26, protection: 1 }, story: quotedAndPaid },
  { daysAgo: 196, client: 'martin', work: { plaster: 5, ceilings: 61 }, story: partCredited },
  { daysAgo: 178, client: 'zak', work: { wallpaper: 18, skirting: 19.5 }, story: quotedAndPaid },
  { daysAgo: 160, client: 'whitlock', work: { doors: 14, travel: 36 }, story: paidAtOnce },
  { daysAgo: 143, client: 'lettings', work: { walls: 124, ceilings: 48, protection: 1 }, story: quotedAndPaid },
  { daysAgo: 125, client: 'oriol', work: { tiling: 52, plaster: 1.5 }, story: paidInStages },
  { daysAgo: 104, client: 'morvan', work: { hours: 7.5, doors: 3 }, story: paidLate },
  { daysAgo: 86, client: 'martin', work: { walls: 132, skirting: 38 }, story: quotedAndPaid },
  { daysAgo: 67, client: 'lefevre', work: { ceilings: 34, plaster: 1 }, story: awaitingAnswer },
  { daysAgo: 52, client: 'lettings', work: { walls: 96, doors: 5 }, story: quotedAndPaid },
  { daysAgo: 47, client: 'cafe', work: { doors: 6, hours: 4 }, story: reminded },
  { daysAgo: 33, client: 'zak', work: { tiling: 11.5, walls: 30 }, story: quotedAndOwed },
  { daysAgo: 26, client: 'oriol', work: { walls: 75, ceilings: 40 }, story: awaitingAnswer },
  { daysAgo: 21, client: 'martin', work: { plaster: 4, hours: 9 }, story: partPaid },
  { daysAgo: 13, client: 'whitlock', work: { tiling: 27, wallpaper: 24, walls: 58, protection: 1 }, story: underWay },
  { daysAgo: 8, client: 'morvan', work: { wallpaper: 16, skirting: 14 }, story: accepted },
  { daysAgo: 4, client: 'dupont', work: { ceilings: 18, walls: 44, protection: 1 }, story: awaitingAnswer },
  { daysAgo: 2, client: 'lettings', work: { hours: 5.5, travel: 12 }, story: paidAtOnce },
  { daysAgo: 1, client: 'cafe', work: { hours: 3 }, story: [['draftInvoice', 0]] },
  { daysAgo: 0, client: 'zak', work: { doors: 5, protection: 1 }, story: [['draftQuote', 0]] },
];
