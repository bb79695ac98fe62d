import { addDays } from '../../src/domain/dates/local-date';
import { getFreshnessBand } from '../../src/domain/fitness/freshness';
import { buildTrainingLog } from '../../src/domain/fitness/training-log';
import { suggestTaper } from '../../src/domain/forecast/suggest-taper';
import { RACE_TYPES } from '../../src/domain/model/event';
import { listSteps, sumBy } from '../../src/domain/numbers';
import { RACE_PRESETS } from '../../src/domain/plan/race-types';
import { buildBaselines, buildEventDraft, TODAY } from './builders';

const ENDURANCE_RACE_TYPES = RACE_TYPES.filter(
  (raceType) => raceType !== 'custom' && raceType !== 'strengthMeet',
);

/** Returns a race type's typical mix of sports, scaled to `hours` a week. */
export function scaleBaselines(raceType, hours: number) {
  const entries = Object.entries<number>(RACE_PRESETS[raceType].defaults.baselineMinutes);
  const total = sumBy(entries, ([, minutes]) => minutes);
  return buildBaselines(
    Object.fromEntries(
      entries.map(([sport, minutes]) => [sport, Math.round((minutes * hours * 60) / total)]),
    ),
  );
}

/** Suggests a taper for every endurance race type and race weekday, at 2.5 to 20 hours a week. */
export function measureFreshShare(hourStep: number) {
  const context = { events: [], log: buildTrainingLog([]), stored: null, today: TODAY };
  const results = ENDURANCE_RACE_TYPES.flatMap((raceType) =>
    listSteps({ min: 2.5, max: 20 }, hourStep).flatMap((hours) =>
      listSteps({ min: 28, max: 34 }).map((leadDays) => {
        const draft = buildEventDraft({
          raceType,
          baselines: scaleBaselines(raceType, hours),
          eventDate: addDays(TODAY, leadDays),
        });
        return { raceType, hours, band: getFreshnessBand(suggestTaper(draft, context).freshness) };
      }),
    ),
  );
  const misses = results.filter(({ band }) => band !== 'fresh');
  return { caseCount: results.length, misses, share: 1 - misses.length / results.length };
}
