import {
  buildCheckIn,
  buildCheckInDraft,
  buildContext,
  TODAY,
} from '../../../test/support/builders';
import { addDays } from '../dates/local-date';
import { getReadiness } from '../model/check-in';
import { deleteCheckIn, saveCheckIn } from './check-in-changes';
import { computeReadiness, explainReadiness } from './compute-readiness';

const BEST = {
  sleepQuality: 5,
  mood: 5,
  energy: 5,
  appetite: 5,
  fatigue: 1,
  soreness: 1,
  stress: 1,
};
const WORST = {
  sleepQuality: 1,
  mood: 1,
  energy: 1,
  appetite: 1,
  fatigue: 5,
  soreness: 5,
  stress: 5,
};
const buildReadings = (...daysAgo) =>
  daysAgo.map((dayCount) => buildCheckIn({ date: addDays(TODAY, -dayCount), restingHr: 50 }));

test.each([
  ['the best answers', BEST, 100],
  ['the worst answers and 5 hours', { ...WORST, sleepHours: 5 }, 0],
  ['neutral answers and 5 hours', { sleepHours: 5 }, 40],
  ['exactly 6 hours', { sleepHours: 6 }, 50],
  ['one answer above neutral', { mood: 4 }, 54],
  ['feeling ill', { isIll: true }, 50],
])('scores %s', (_, answers, expected) => {
  expect(computeReadiness(buildCheckInDraft(answers), [])).toBe(expected);
});

test.each([
  ['8 bpm above three readings', 58, [1, 2, 7], 40],
  ['exactly 7 bpm above', 57, [1, 2, 3], 50],
  ['only two prior readings', 70, [1, 2], 50],
  ['a third reading 8 days ago', 70, [1, 2, 8], 50],
  ['a third reading on a later date', 70, [1, 2, -1], 50],
])('scores a resting heart rate with %s', (_, restingHr, daysAgo, expected) => {
  expect(computeReadiness(buildCheckInDraft({ restingHr }), buildReadings(...daysAgo))).toBe(
    expected,
  );
});

test('accepts 0 as an override', () => {
  expect(getReadiness(buildCheckIn({ readinessOverride: 0 }))).toBe(0);
});

test('lists the largest effects first', () => {
  const checkIn = buildCheckInDraft({ mood: 4, stress: 1, soreness: 4, sleepHours: 4 });

  expect(explainReadiness(checkIn, [])).toEqual({
    raising: ['stress', 'mood'],
    lowering: ['shortSleep', 'soreness'],
  });
});

test('rescores a later day when an earlier reading is added', () => {
  const checkIns = [...buildReadings(1, 2), buildCheckIn({ restingHr: 60 })];

  const { saved } = saveCheckIn(
    buildCheckInDraft({ date: addDays(TODAY, -7), restingHr: 50 }),
    checkIns,
    buildContext(),
  );

  expect(saved[1]).toMatchObject({ date: TODAY, readinessComputed: 40 });
});

test('rescores a later day when an earlier reading is deleted', () => {
  const checkIns = [
    ...buildReadings(1, 2, 3),
    buildCheckIn({ restingHr: 60, readinessComputed: 40 }),
  ];

  expect(deleteCheckIn(checkIns[0], checkIns).saved).toMatchObject([
    { date: TODAY, readinessComputed: 50 },
  ]);
});
