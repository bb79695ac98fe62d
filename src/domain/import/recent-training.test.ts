import { buildSession, TODAY } from '../../../test/support/builders';
import { addDays } from '../dates/local-date';
import { computeRecentTraining } from './recent-training';

function buildCompleted(day: number, actualMinutes: number, kind = 'run') {
  return buildSession({ date: addDays(TODAY, day), status: 'completed', actualMinutes, kind });
}

test('averages each sport over the 42 days before today', () => {
  const sessions = [
    buildCompleted(-43, 600),
    buildCompleted(-42, 600),
    buildCompleted(-1, 300),
    buildCompleted(-9, 370, 'swim'),
    buildCompleted(0, 600),
    buildSession({ date: addDays(TODAY, -2) }),
  ];

  expect(computeRecentTraining(sessions, addDays(TODAY, -43), TODAY)).toEqual({
    weekCount: 6,
    baselines: [
      { sport: 'swim', weeklyMinutes: 60 },
      { sport: 'run', weeklyMinutes: 150 },
    ],
  });
});

test('averages a shorter log over its own weeks', () => {
  const sessions = [buildCompleted(-13, 200), buildCompleted(-2, 100)];

  expect(computeRecentTraining(sessions, addDays(TODAY, -13), TODAY)).toEqual({
    weekCount: 2,
    baselines: [{ sport: 'run', weeklyMinutes: 150 }],
  });
});

test('omits a sport below the smallest baseline', () => {
  expect(computeRecentTraining([buildCompleted(-3, 60)], '2026-01-01', TODAY).baselines).toEqual(
    [],
  );
});
