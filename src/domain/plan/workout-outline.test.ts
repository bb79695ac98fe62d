import { listWorkoutTypes } from '../model/session';
import { SPORTS } from '../model/sport';
import { listSteps, sumBy } from '../numbers';
import { outlineWorkout, summarizeOutline } from './workout-outline';

const WORKOUTS = SPORTS.flatMap((sport) =>
  listWorkoutTypes(sport).map((workoutType) => [sport, workoutType]),
);

test.each(WORKOUTS)(
  'splits a %s %s session of any duration into whole minutes that add up',
  (sport, workoutType) => {
    const invalidDurations = listSteps({ min: 1, max: 600 }).filter((minutes) => {
      const steps = outlineWorkout(sport, workoutType, minutes);
      return (
        sumBy(steps, (step) => step.minutes) !== minutes ||
        steps.some((step) => step.minutes < 1 || !Number.isInteger(step.minutes))
      );
    });

    expect(invalidDurations).toEqual([]);
  },
);

test('describes run intervals as warm-up, repeats and cool-down', () => {
  expect(summarizeOutline(outlineWorkout('run', 'intervals', 45))).toBe(
    '10 min warm-up\n6 × 3 min hard with 2 min jog\n5 min cool-down',
  );
});

test('shortens the efforts of a brief session to retain two repeats', () => {
  expect(outlineWorkout('bike', 'intervals', 15)[1].title).toBe('2 × 2 min hard with 1 min easy');
});

test('has no outline for a session without a workout type', () => {
  expect(outlineWorkout('run', null, 60)).toEqual([]);
});
