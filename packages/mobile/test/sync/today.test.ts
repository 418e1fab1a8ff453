import { todayFor } from '@/lib/today';

test('today is the day in the profile’s time zone', () => {
  const instant = new Date('2026-03-01T12:00:00Z');
  expect(todayFor({ time_zone: 'Pacific/Auckland' }, instant)).toBe('2026-03-02');
});

test('a zone that this phone doesn’t know gives the phone’s own day', () => {
  expect(todayFor({ time_zone: 'Europe/Renamed' }, new Date(2026, 2, 1, 23, 30))).toBe(
    '2026-03-01',
  );
});
