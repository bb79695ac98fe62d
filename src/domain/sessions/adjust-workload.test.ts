import { buildEvent, buildSession, TODAY } from '../../../test/support/builders';
import { adjustSession, adjustWorkload, getAdjustmentRange } from './adjust-workload';
import { getSessionState } from './session-state';

const RANGE = { startDate: TODAY, endDate: '2027-05-16' };
const buildAdjustment = (changePct, sport = null) => ({ range: RANGE, changePct, sport });

test.each([
  [60, -20, 50],
  [75, -30, 55],
  [25, -10, 25],
  [5, -50, 5],
  [590, 20, 600],
])('scales %d minutes by %d%% to %d', (plannedMinutes, changePct, expected) => {
  expect(
    adjustSession(buildSession({ plannedMinutes }), buildAdjustment(changePct)).plannedMinutes,
  ).toBe(expected);
});

test('compounds adjustedPct', () => {
  const once = adjustSession(buildSession(), buildAdjustment(-20));

  expect(adjustSession(once, buildAdjustment(-20)).adjustedPct).toBe(-36);
});

test.each([
  { status: 'completed' },
  { status: 'skipped' },
  { date: '2027-05-10' },
  { kind: 'bike' },
])('leaves %j out of a run adjustment', (overrides) => {
  expect(adjustWorkload([buildSession(overrides)], buildAdjustment(-20, 'run'))).toEqual([]);
});

test.each([
  ['week', TODAY, '2027-05-16'],
  ['restOfTaper', TODAY, '2027-06-05'],
  ['taperOnly', '2027-05-23', '2027-06-05'],
])('the scope %s runs from %s to %s', (scope, startDate, endDate) => {
  const week = { startDate: '2027-05-10', endDate: '2027-05-16' };

  expect(getAdjustmentRange(scope, week, buildEvent(), TODAY)).toEqual({ startDate, endDate });
});

test.each([
  ['event', 'missed'],
  ['other', 'planned'],
])('with the active event %p, an unlogged past session is %s', (activeEventId, state) => {
  expect(getSessionState(buildSession({ date: '2027-05-10' }), TODAY, activeEventId)).toBe(state);
});
