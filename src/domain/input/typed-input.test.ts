import { buildEventDraft, buildSession, TODAY } from '../../../test/support/builders';
import { parseDistance } from '../text/distance';
import { createEventSchemas } from './event-form';
import { applyRaceType, createEmptyEventValues, toEventValues } from './event-form-values';
import { noteSchema } from './note-form';
import { NUMBER_FIELDS, readField, stepField } from './number-fields';
import { parseDuration } from './parse-number';
import { convertDistanceText, createSessionSchema, toSessionValues } from './session-form';

test.each(['90', '1:30', '1h30', ' 1h 30 ', '1,5h', '1.5 H', '90 min'])(
  'reads %p as 90 minutes',
  (text) => {
    expect(parseDuration(text)).toBe(90);
  },
);

test.each(['', 'abc', '1:75', '1e2', '1h30h'])('rejects %p as a duration', (text) => {
  expect(parseDuration(text)).toBeNull();
});

test('reads a thousands separator in minutes', () => {
  expect(parseDuration('1,800')).toBe(1800);
});

test.each(['7,5', '7.5', '7:30', '7h30'])('reads %p as 7.5 hours of sleep', (text) => {
  expect(readField(NUMBER_FIELDS.sleepMinutes, text)).toBe(450);
});

test.each(Object.entries(NUMBER_FIELDS))('%s reads its own formatted limits', (_, field) => {
  expect([field.min, field.max].map((value) => readField(field, field.format(value)))).toEqual([
    field.min,
    field.max,
  ]);
});

test.each(Object.entries(NUMBER_FIELDS))(
  '%s rejects a value past its maximum instead of clamping',
  (_, field) => {
    expect(readField(field, field.format(field.max + field.step))).toBeNull();
  },
);

test.each([
  [47, 1, 50],
  [47, -1, 45],
  [600, 1, 600],
])('steps %d minutes by %d to %d', (value, direction, expected) => {
  expect(stepField(NUMBER_FIELDS.plannedMinutes, value, direction)).toBe(expected);
});

test.each([
  ['1,500', 'm', 1500],
  ['10,5', 'km', 10_500],
  ['26.2 mi', 'mi', 42_165],
])('reads the distance %p in %s', (text, unit, meters) => {
  expect(parseDistance(text, unit)).toBe(meters);
});

describe('event form', () => {
  const parseEvent = (overrides, context = {}) =>
    createEventSchemas({
      today: TODAY,
      otherRaceDates: [],
      storedDate: null,
      ...context,
    }).event.safeParse({ ...toEventValues(buildEventDraft()), ...overrides });

  test.each([
    [{ name: '  ' }, 'Give the event a name'],
    [{ name: 'x'.repeat(121) }, 'Up to 120 characters'],
    [{ eventDate: '' }, 'Choose a date'],
    [{ eventDate: '2027-05-10' }, 'Choose today or a later date'],
    [{ eventDate: '2029-05-12' }, 'Choose a date within 2 years'],
    [{ baselines: [] }, 'Choose at least one sport'],
    [{ reductionPct: '81' }, '10–80%'],
    [{ buildWeeks: '1.5' }, '0–12 weeks'],
  ])('rejects %j', (overrides, message) => {
    expect(parseEvent(overrides).error.issues).toMatchObject([{ message }]);
  });

  test('accepts the stored date of a past event', () => {
    expect(parseEvent({ eventDate: '2026-01-01' }, { storedDate: '2026-01-01' }).success).toBe(
      true,
    );
  });

  test.each([
    [[], true],
    [['2027-05-20'], false],
    [['2027-05-01', '2027-07-01'], true],
  ])('with other races on %j, base days default to %s', (otherRaceDates, expected) => {
    expect(
      parseEvent({ shouldIncludeBaseDays: null }, { otherRaceDates }).data.shouldIncludeBaseDays,
    ).toBe(expected);
  });

  test('fills in a race type and asks to confirm its baselines', () => {
    expect(applyRaceType(createEmptyEventValues(), 'marathon')).toMatchObject({
      baselines: [{ sport: 'run', weeklyMinutes: '5h 00' }],
      format: '42.2 km',
      taperDays: '21 days',
      isBaselineConfirmed: false,
    });
  });

  test('retains the athlete’s own baseline when the race type changes', () => {
    expect(applyRaceType(toEventValues(buildEventDraft()), '5k').baselines).toMatchObject([
      { weeklyMinutes: '5h 00' },
    ]);
  });

  test('retains a typed but unconfirmed baseline when the race type changes', () => {
    const values = applyRaceType(createEmptyEventValues(), 'marathon');
    values.baselines[0].weeklyMinutes = '6h 30';

    expect(applyRaceType(values, 'halfMarathon').baselines).toMatchObject([
      { weeklyMinutes: '6h 30' },
    ]);
  });

  test('fills in nothing for the custom race type', () => {
    expect(applyRaceType(createEmptyEventValues(), 'custom')).toEqual(createEmptyEventValues());
  });
});

describe('session form', () => {
  function parseSession(session, overrides, hasOtherTraining = false) {
    const schema = createSessionSchema({
      today: TODAY,
      eventDate: '2027-06-06',
      distanceUnit: 'mi',
      session,
      hasOtherTraining: () => hasOtherTraining,
    });
    return schema.safeParse({ ...toSessionValues(session, 'mi'), ...overrides });
  }

  test('leaves an untouched distance unchanged', () => {
    expect(
      parseSession(buildSession({ status: 'completed', distanceMeters: 10_001 }), {}).data
        .distanceMeters,
    ).toBe(10_001);
  });

  test('converts the distance when a run becomes a swim', () => {
    const values = toSessionValues(
      buildSession({ status: 'completed', distanceMeters: 10_000 }),
      'km',
    );

    expect(convertDistanceText(values, 'swim', 'km')).toBe('10000');
  });

  test('accepts an actual duration past 600 minutes', () => {
    expect(
      parseSession(buildSession(), { status: 'completed', actualMinutes: '14h' }).data
        .actualMinutes,
    ).toBe(840);
  });

  test('rejects a planned session on race day', () => {
    expect(parseSession(buildSession(), { date: '2027-06-06' }).error.issues).toMatchObject([
      { path: ['date'] },
    ]);
  });

  test('rejects a recovery day beside other training', () => {
    expect(parseSession(buildSession(), { kind: 'recovery' }, true).error.issues).toMatchObject([
      { path: ['kind'] },
    ]);
  });
});

test.each(['1899-12-31', '2200-01-01'])('rejects the date %s, which no backup can hold', (date) => {
  expect(noteSchema.safeParse({ date, tag: null, text: 'Calf' }).error.issues).toMatchObject([
    { path: ['date'], message: 'Choose a nearer date' },
  ]);
});
