import { buildBaselines, buildEventDraft, TODAY } from '../../../test/support/builders';
import { measureFreshShare } from '../../../test/support/suggestion-grid';
import { buildTrainingLog } from '../fitness/training-log';
import { listSteps } from '../numbers';
import { RACE_PRESETS } from '../plan/race-types';
import { previewPlan } from './preview-plan';
import { suggestTaper } from './suggest-taper';

const CONTEXT = { events: [], log: buildTrainingLog([]), stored: null, today: TODAY };

test('forecasts fresh for at least 95% of endurance athletes', () => {
  expect(measureFreshShare(2.5).share).toBeGreaterThanOrEqual(0.95);
});

test.each([true, false])(
  'agrees with the preview of its own result, with base days %s',
  (shouldIncludeBaseDays) => {
    const draft = buildEventDraft({ eventDate: '2027-08-01', shouldIncludeBaseDays });

    const { taperDays, reductionPct, freshness } = suggestTaper(draft, CONTEXT);

    expect(previewPlan({ ...draft, taperDays, reductionPct }, CONTEXT).raceFreshness).toBeCloseTo(
      freshness,
      6,
    );
  },
);

test.each([8, 15])('picks the candidate nearest a target of %d', (target) => {
  const draft = buildEventDraft({ baselines: buildBaselines({ run: 600 }) });
  const getDistance = (freshness) => Math.abs(Math.round(freshness) - target);
  const distances = listSteps({ min: 7, max: 21 }).flatMap((taperDays) =>
    [40, 45, 50, 55, 60].map((reductionPct) =>
      getDistance(previewPlan({ ...draft, taperDays, reductionPct }, CONTEXT).raceFreshness),
    ),
  );

  expect(getDistance(suggestTaper(draft, CONTEXT, target).freshness)).toBe(Math.min(...distances));
});

test('prefers the shorter of two tapers with one forecast, since it keeps more fitness', () => {
  const draft = buildEventDraft({ raceType: 'marathon', baselines: buildBaselines({ run: 480 }) });
  const longer = previewPlan({ ...draft, taperDays: 21, reductionPct: 50 }, CONTEXT);

  const suggestion = suggestTaper(draft, CONTEXT, Math.round(longer.raceFreshness));

  expect(Math.round(suggestion.freshness)).toBe(Math.round(longer.raceFreshness));
  expect(suggestion.taperDays).toBe(15);
});

test('stays within the race type’s range when no taper reaches the fresh band', () => {
  const draft = buildEventDraft({ raceType: '5k', baselines: buildBaselines({ run: 45 }) });

  const suggestion = suggestTaper(draft, CONTEXT);

  expect(suggestion.freshness).toBeLessThan(4.5);
  expect(listSteps(RACE_PRESETS['5k'].ranges.taperDays)).toContain(suggestion.taperDays);
  expect(listSteps(RACE_PRESETS['5k'].ranges.reductionPct)).toContain(suggestion.reductionPct);
});
