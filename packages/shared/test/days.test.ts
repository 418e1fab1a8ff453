import { afterEach, expect, it, vi } from 'vitest';
import { dayField, dayIn, isTimeZone, plusDays, statusOn } from '../src/index.ts';

afterEach(() => vi.unstubAllEnvs());

it.each(['America/Los_Angeles', 'Europe/Paris', 'Pacific/Auckland'])(
  'adds days across a clock change in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(plusDays('2026-03-01', 30)).toBe('2026-03-31');
    expect(plusDays('2026-04-01', 30)).toBe('2026-05-01');
  },
);

it("takes today from the business's time zone", () => {
  const instant = new Date('2026-03-31T22:30:00Z');
  expect(dayIn('America/Los_Angeles', instant)).toBe('2026-03-31');
  expect(dayIn('Europe/Paris', instant)).toBe('2026-04-01');
  expect(isTimeZone('Europe/Atlantis')).toBe(false);
});

it('keeps a quote valid through its last day, and an accepted one for good', () => {
  const quote = { status: 'sent', valid_until: '2026-03-31' };
  expect(statusOn(quote, '2026-03-31')).toBe('sent');
  expect(statusOn(quote, '2026-04-01')).toBe('expired');
  expect(statusOn({ ...quote, status: 'accepted' }, '2026-04-01')).toBe('accepted');
});

it.each(['2026-02-30', '2026-13-01', '0026-01-01', '01/03/2026'])('refuses the day %s', (day) => {
  expect(dayField.safeParse(day).error.issues[0].message).toBe('invalid_date');
});
