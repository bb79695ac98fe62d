import {
  confirmAndCreate,
  fillEvent,
  logPastSessions,
  reopenOn,
  reviewRace,
  saveCheckIn,
} from './support/athlete-steps';
import {
  expect,
  fillField,
  getControl,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
  test,
  toggleCheckbox,
} from './support/fixtures';

test('a first marathon, from an empty app to the review', async ({ page }) => {
  await openApp(page, { today: '2027-03-09' });
  await fillEvent(page, { name: 'River Marathon', date: '2027-04-18', raceType: 'Marathon' });
  await fillField(page, 'Run per week', '4h');
  await pressButton(page, 'Suggest for me');
  await expect(getText(page, /less gives an estimated \+\d+ points/)).toBeVisible();
  await confirmAndCreate(page);
  await toggleCheckbox(page, 'Run intervals done');
  await expect(getText(page, 'All done')).toBeVisible();

  await reopenOn(page, '2027-04-06');
  await expect(getControl(page, 'Log past sessions')).toBeVisible();
  await logPastSessions(page);
  await saveCheckIn(page, async () => {
    await fillField(page, 'Sleep', '5');
    await selectOption(page, /^Fatigue 5/);
  });
  await pressButton(page, 'Make today easy');
  await pressButton(page, 'Apply');
  await expect(getControl(page, /^Easy run/)).toBeVisible();

  await reopenOn(page, '2027-04-18');
  await logPastSessions(page);
  await expect(getControl(page, /^This morning \+\d+, Fresh/, 'group')).toBeVisible();
  await pressButton(page, 'Log the race');
  await fillField(page, 'Actual duration', '4:12');
  await fillField(page, 'Distance (km)', '42,2');
  await pressButton(page, 'Save session');
  await expect(getControl(page, /^Run, Unplanned, 4h 12 .*42\.2 km/)).toBeVisible();

  await reopenOn(page, '2027-04-19');
  await reviewRace(page, '4:12:05', 'Good');
  await expect(getControl(page, /^Compliance 100%/, 'group')).toBeVisible();
});

test('a strength meet, from an empty app to racing again', async ({ page }) => {
  await openApp(page, { today: '2027-09-07' });
  await fillEvent(page, { name: 'County Open', date: '2027-09-25', raceType: 'Strength meet' });
  await toggleCheckbox(page, 'Run');
  await fillField(page, 'Run per week', '90');
  await confirmAndCreate(page);
  await expect(getControl(page, /^Heavy strength.*sets of 3/)).toBeVisible();

  await reopenOn(page, '2027-09-20');
  await logPastSessions(page);
  await openTab(page, 'Plan');
  await expect(getControl(page, /^Light strength/)).toBeVisible();
  await expect(getControl(page, /^Strength opener/)).toBeVisible();

  await reopenOn(page, '2027-09-25');
  await logPastSessions(page);

  await reopenOn(page, '2027-09-26');
  await reviewRace(page, '512.5 kg', 'Best ever');
  await pressButton(page, 'Race again');
  await expect(getControl(page, 'Strength per week', 'textbox')).toHaveValue('4h 30');
});
