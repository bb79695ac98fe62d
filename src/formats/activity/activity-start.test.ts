import { getStartFromDateTime, getStartFromInstant } from './activity-start';

declare const setTimeZone: (name: string) => void;

const LATE_EVENING_SECONDS = Date.parse('2026-03-14T23:30:00Z') / 1000;

afterEach(() => setTimeZone('UTC'));

test('dates an instant in the device time zone by default', () => {
  setTimeZone('Asia/Tokyo');

  expect(getStartFromInstant(LATE_EVENING_SECONDS, 0, {}).date).toBe('2026-03-15');
});

test('prefers the stated offset to the timeZone option', () => {
  const start = getStartFromInstant(LATE_EVENING_SECONDS, -18_000, { timeZone: 'Asia/Tokyo' });

  expect(start.date).toBe('2026-03-14');
});

test.each([
  ['2026-03-07', '2026-03-07T09:00:00.000Z'],
  ['2026-03-08', '2026-03-08T08:00:00.000Z'],
])('converts 04:00 on %s with the daylight-saving offset in force', (date, startedAt) => {
  const time = { secondsOfDay: 4 * 3600, utcOffsetSeconds: null };

  expect(getStartFromDateTime({ date, time }, { timeZone: 'America/New_York' })).toEqual({
    date,
    startedAt,
    isTimeZoneAssumed: true,
  });
});
