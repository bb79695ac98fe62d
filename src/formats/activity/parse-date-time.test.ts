import { parseDateTime } from './parse-date-time';

test.each([
  '2026-03-14',
  '2026/3/14',
  '20260314',
  '14.03.2026',
  '14/3/26',
  '14-Mar-26',
  'Saturday, March 14th, 2026',
  '14. März 2026',
  '14 mrt. 2026',
  'sáb, 14 de mar. de 2026',
  '14 марта 2026 г.',
  '2026年3月14日',
  '46095',
])('reads the date %s', (text) => {
  expect(parseDateTime(text)).toEqual({ date: '2026-03-14', time: null });
});

test('does not take the Spanish weekday mar for March', () => {
  expect(parseDateTime('mar, 14 abr 2026')?.date).toBe('2026-04-14');
});

test.each([
  ['Mar 14, 2026, 6:00:00 PM', 18, null],
  ['14 mar 2026, 12:00:00\u202fa.m.', 0, null],
  ['14 mar 2026, 12:00:00 p. m.', 12, null],
  ['14.3.2026 klo 18.00.00', 18, null],
  ['2026. 3. 14. 오후 6:00:00', 18, null],
  ['46095.75', 18, null],
  ['2026-03-14 07:00-08:00', 7, null],
  ['2026-03-14T18:00:00.250Z', 18, 0],
  ['2026-03-14T18:00:00-05:30', 18, -19_800],
])('reads the time and offset of %s', (text, hours, utcOffsetSeconds) => {
  expect(parseDateTime(text)).toEqual({
    date: '2026-03-14',
    time: { secondsOfDay: hours * 3600, utcOffsetSeconds },
  });
});

test.each(['', 'Total', '14 March', '2026-02-30', '2026-03-14 25:00', '1970-01-01T00:00:00Z'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDateTime(text)).toBeNull();
  },
);
