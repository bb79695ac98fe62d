import {
  addCalendarYears,
  addDays,
  countDaysBetween,
  isLocalDate,
  listDates,
  toLocalDate,
  toLocalNoon,
} from './local-date';
import { getWeekday, getWeekRange } from './week';

const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Sao_Paulo',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('lists three dates across a missing midnight', () => {
    expect(listDates({ startDate: '2018-11-03', endDate: '2018-11-05' })).toEqual([
      '2018-11-03',
      '2018-11-04',
      '2018-11-05',
    ]);
  });

  test('lists every date of a leap year and its neighbors once', () => {
    const dates = listDates({ startDate: '2023-12-30', endDate: '2025-01-02' });

    expect(dates).toEqual(Array.from({ length: 370 }, (_, index) => addDays('2023-12-30', index)));
  });

  test('converts every date of a year to local noon and back', () => {
    const dates = listDates({ startDate: '2018-01-01', endDate: '2018-12-31' });

    expect(dates.map((date) => toLocalDate(toLocalNoon(date)))).toEqual(dates);
  });

  test('counts whole days across daylight-saving changes', () => {
    expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
  });

  test('returns 0 as the weekday of a Monday', () => {
    expect(getWeekday('2027-01-11')).toBe(0);
  });

  test.each([
    ['mon', '2024-12-30'],
    ['sun', '2025-01-05'],
  ])('starts the week of 5 January 2025 with weekStart %s on %s', (weekStart, startDate) => {
    expect(getWeekRange('2025-01-05', weekStart).startDate).toBe(startDate);
  });
});

test.each([
  ['America/Los_Angeles', '2027-04-20'],
  ['Asia/Tokyo', '2027-04-21'],
])('reads an instant in %s as %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date('2027-04-21T06:30:00Z'))).toBe(expectedDate);
});

test('lists no date for a reversed range', () => {
  expect(listDates({ startDate: '2027-01-02', endDate: '2027-01-01' })).toEqual([]);
});

test('adds years to a leap day', () => {
  expect(addCalendarYears('2028-02-29', 2)).toBe('2030-02-28');
});

test.each(['2027-02-30', '2027-2-3', '', '2027-01-01T00:00'])('rejects %p as a date', (text) => {
  expect(isLocalDate(text)).toBe(false);
});
