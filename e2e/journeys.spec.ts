import { addDays, listDates } from '../src/domain/dates/local-date';
import { getWeekday } from '../src/domain/dates/week';
import { chooseFiles } from './support/files';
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

const USUAL_WEEK = [
  '',
  'Run,50,6',
  'Ride,75,5',
  'Swim,60,5',
  'Swim,45,4',
  'Ride,180,4',
  'Run,100,4',
];

function createLogFile(endDate: string, weekCount: number) {
  const rows = listDates({ startDate: addDays(endDate, 1 - 7 * weekCount), endDate })
    .filter((date) => USUAL_WEEK[getWeekday(date)] !== '')
    .map((date) => `${date},${USUAL_WEEK[getWeekday(date)]}`);
  return { name: 'log.csv', content: ['Date,Sport,Duration,RPE', ...rows].join('\n') };
}

test('a half-distance triathlon with imported history and a cold in race week', async ({
  page,
}) => {
  await openApp(page, { today: '2027-05-10' });
  await pressButton(page, 'Import past training');
  await chooseFiles(page, 'Choose files', [createLogFile('2027-05-09', 10)]);
  await pressButton(page, 'Import 60 activities');
  await pressButton(page, 'Done');
  await fillEvent(page, {
    name: 'Lakeside 70.3',
    date: '2027-06-06',
    raceType: 'Half-distance triathlon',
  });
  await pressButton(page, 'Use my last 6 weeks');
  await expect(getControl(page, 'Bike per week', 'textbox')).toHaveValue('4h 15');
  await confirmAndCreate(page);
  await expect(getText(page, 'On track')).toBeVisible();

  await reopenOn(page, '2027-06-01');
  await logPastSessions(page);
  await saveCheckIn(page, () => getControl(page, 'I feel ill', 'switch').click());
  await expect(getText(page, /Don’t race with a fever/)).toBeVisible();
  await pressButton(page, 'Skip today’s training');
  await pressButton(page, 'Apply');
  await expect(getText(page, 'Plan updated')).toBeVisible();

  await reopenOn(page, '2027-06-02');
  await saveCheckIn(page, () => selectOption(page, /^Energy 4/));
  await expect(getText(page, /After 1 day ill, take 1 easy day/)).toBeVisible();
  await pressButton(page, 'Make those days easy');
  await pressButton(page, 'Apply');
  await expect(getControl(page, /^Easy ride/)).toBeVisible();

  await reopenOn(page, '2027-06-06');
  await logPastSessions(page);
  await expect(getText(page, 'The work is done. Go and enjoy it.')).toBeVisible();

  await reopenOn(page, '2027-06-07');
  await reviewRace(page, '5:41:20', 'Flat');
  await pressButton(page, 'Compare tapers');
  await expect(getControl(page, /On race morning: Lakeside 70.3 \+\d+/, 'img')).toBeVisible();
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
