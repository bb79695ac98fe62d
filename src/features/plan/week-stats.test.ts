import { listWeekStats } from './week-stats';

const TOTALS = {
  plannedMinutes: 120,
  plannedLoad: 600,
  completedMinutes: 60,
  completedLoad: 300,
  compliancePct: 50,
  complianceSoFarPct: null,
  isAnythingDue: true,
};

test('a past week shows compliance against the whole week', () => {
  expect(listWeekStats(TOTALS).at(-1)).toEqual({ label: 'Compliance', value: '50%' });
});

test('a week in progress shows compliance so far as the value', () => {
  expect(listWeekStats({ ...TOTALS, complianceSoFarPct: 100 }).at(-1)).toMatchObject({
    value: '100% so far',
    caption: '50% of week',
  });
});

test('a week with nothing due or completed shows its planned figures and no compliance', () => {
  expect(
    listWeekStats({ ...TOTALS, isAnythingDue: false, completedLoad: 0 }).map(({ value }) => value),
  ).toEqual(['2h 00', '600', '—']);
});

test('training logged before any session is due gives no compliance', () => {
  expect(listWeekStats({ ...TOTALS, isAnythingDue: false }).map(({ value }) => value)).toEqual([
    '1h 00',
    '300',
    '—',
  ]);
});
