import * as fc from 'fast-check';
import { addDays } from '../../src/domain/dates/local-date';
import { TODAY } from './builders';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

const weeklyMinutes = fc.oneof(
  fc.integer({ min: 15, max: 600 }),
  fc.integer({ min: 15, max: 1800 }),
);
const weekday = fc.integer({ min: 0, max: 6 });

function createSportRecord<Value>(value: fc.Arbitrary<Value>) {
  return fc.record({ swim: value, bike: value, run: value, strength: value }, { requiredKeys: [] });
}

/** Any mix of sports, any race weekday and any taper, with the default weekdays. */
export const planSettingsArbitrary = fc.record({
  eventDate: fc.integer({ min: 0, max: 70 }).map((dayCount) => addDays(TODAY, dayCount)),
  baselineMinutes: createSportRecord(weeklyMinutes).filter(
    (minutes) => Object.keys(minutes).length > 0,
  ),
  taperDays: fc.integer({ min: 3, max: 28 }),
  reductionPct: fc.integer({ min: 10, max: 80 }),
  buildWeeks: fc.integer({ min: 0, max: 12 }),
  shouldIncludeBaseDays: fc.boolean(),
});

/** Adds the athlete's own choices, which may conflict. */
export const shapedSettingsArbitrary = fc
  .tuple(
    planSettingsArbitrary,
    fc.record({
      taperShape: fc.constantFrom('linear', 'exponential', 'step'),
      recoveryWeekday: weekday,
      longWeekdays: createSportRecord(weekday),
      blockedWeekdays: createSportRecord(fc.uniqueArray(weekday, { maxLength: 2 })),
      isStrengthMeet: fc.boolean(),
    }),
  )
  .map(([settings, choices]) => ({ ...settings, ...choices }));
