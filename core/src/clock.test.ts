import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canonicalTimeZone, instantOf, wallClockAt } from './clock';
import { addDays, addMonths, calendarDate, daysBetween, schoolYearOf } from './dates';

test('the day turns over at midnight in Japan, not at nine', () => {
  expect(wallClockAt(Date.parse('2026-05-21T15:00:00Z'), 'Asia/Tokyo')).toEqual({ date: '2026-05-22', time: '00:00' });
});

test('a wall time comes back from its instant in every kind of zone', () => {
  const zones = fc.constantFrom(
    'Asia/Tokyo',
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(zones, fc.nat(2 * 365 * 48), (zone, halfHours) => {
      const wall = wallClockAt(Date.UTC(2026, 0, 1) + halfHours * 1_800_000, zone);
      expect(wallClockAt(instantOf(wall, zone), zone)).toEqual(wall);
    }),
    { seed: 1 },
  );
});

test('a time that the clocks skip comes an hour later', () => {
  const instant = instantOf({ date: '2026-03-08', time: '02:30' }, 'America/New_York');
  expect(wallClockAt(instant, 'America/New_York').time).toBe('03:30');
});

test('only real zones are accepted', () => {
  expect([canonicalTimeZone('asia/tokyo'), canonicalTimeZone('Mars/Olympus')]).toEqual(['Asia/Tokyo', null]);
});

test('the calendar has no 30 February, and the school year turns in April', () => {
  expect(calendarDate(2026, 2, 30)).toBeNull();
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
  expect(daysBetween('2027-12-31', addDays('2027-12-31', 61))).toBe(61);
  expect([schoolYearOf('2027-03-31'), schoolYearOf('2027-04-01')]).toEqual([2026, 2027]);
});
