import { buildSession, TODAY } from '../../../test/support/builders';
import { addDays } from '../dates/local-date';
import { adjustSession } from '../sessions/adjust-workload';
import { previewAdjustment } from './preview-adjustment';

test('previews the durations that applying the adjustment saves', () => {
  const sessions = [
    buildSession({ plannedMinutes: 60 }),
    buildSession({ plannedMinutes: 60, kind: 'bike' }),
    buildSession({ plannedMinutes: 60, date: addDays(TODAY, 1) }),
    buildSession({ plannedMinutes: 45 }),
  ];
  const range = { startDate: TODAY, endDate: TODAY };
  const adjustment = { range, changePct: -20, sport: 'run' } as const;

  expect(
    previewAdjustment(sessions, adjustment).map(({ plannedMinutes }) => plannedMinutes),
  ).toEqual(sessions.map((session) => adjustSession(session, adjustment).plannedMinutes));
});
