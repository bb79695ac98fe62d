import { buildSession } from '../../../test/support/builders';
import { resolveRpe } from './estimate-rpe';

const ACTIVITY = {
  kind: 'run',
  minutes: 60,
  isLight: false,
  rpe: null,
  averageHeartRate: null,
  trainingStressScore: null,
};

test.each(
  [
    ['the file over the plan', { rpe: 8 }, buildSession(), 8, 'file'],
    ['the plan over a measurement', { trainingStressScore: 100 }, buildSession(), 5, 'plan'],
    ['TSS over heart rate', { trainingStressScore: 100, averageHeartRate: 120 }, undefined, 8],
    ['TSS per hour', { trainingStressScore: 80, minutes: 120 }, undefined, 3],
    ['10 for a TSS beyond the table', { trainingStressScore: 900 }, undefined, 10],
    ['the heart rate of a run', { averageHeartRate: 152 }, undefined, 5],
    ['a higher RPE for that rate on a bike', { averageHeartRate: 152, kind: 'bike' }, undefined, 6],
    [
      'the default for lifting',
      { averageHeartRate: 91, kind: 'strength' },
      undefined,
      6,
      'default',
    ],
    ['at most 2 by default for a walk', { isLight: true }, undefined, 2, 'default'],
  ].map(([name, fields, session, rpe, source = 'measurement']) => [
    name,
    fields,
    session,
    { rpe, source },
  ]),
)('takes %s', (_, fields, plannedSession, expected) => {
  expect(resolveRpe({ ...ACTIVITY, ...fields }, plannedSession, 6)).toEqual(expected);
});
