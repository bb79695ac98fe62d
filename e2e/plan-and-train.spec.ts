import { confirmAndCreate, fillEvent } from './support/athlete-steps';
import {
  expect,
  fillField,
  getControl,
  getText,
  openActiveEvent,
  openApp,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  test,
  toggleCheckbox,
} from './support/fixtures';

const TUESDAY = '2027-05-11';

test('an athlete plans, logs and adjusts, and finds it all after a reload', async ({ page }) => {
  await openApp(page, { today: TUESDAY });
  await expect(getText(page, 'No events yet')).toBeVisible();

  await pressButton(page, 'Create event');
  await fillField(page, 'Name', 'Spring Duathlon');
  await pickDate(page, '2027-06-01');
  for (const sport of ['Run', 'Bike']) {
    await toggleCheckbox(page, sport);
    await fillField(page, `${sport} per week`, '300');
  }
  await fillField(page, 'Taper length', '40');
  await pressButton(page, 'Create plan');
  await expect(getText(page, '3–28 days')).toBeVisible();
  await fillField(page, 'Taper length', '14');
  await fillField(page, 'Reduction', '40');
  await fillField(page, 'Build weeks', '0');
  await pressButton(page, 'Create plan');

  await openTab(page, 'Plan');
  await pressButton(page, /^Run intervals/);
  await selectOption(page, 'Completed');
  await fillField(page, 'Actual duration', '70');
  await fillField(page, 'Actual RPE', '6');
  await pressButton(page, 'Save session');
  await pressButton(page, 'Adjust week');
  await selectOption(page, 'Rest of the taper');
  await fillField(page, 'Change', '-20');
  await pressButton(page, 'Apply');
  await expect(getText(page, /sessions adjusted/)).toBeVisible();

  await openApp(page, { today: TUESDAY });
  await openActiveEvent(page);
  await openTab(page, 'Plan');
  await expect(getControl(page, /^Load 420 of/, 'group')).toBeVisible();
  await expect(getControl(page, /^Long run, −20%, 1h 50/)).toBeVisible();

  await openTab(page, 'Today');
  await pressButton(page, 'Event menu');
  await pressButton(page, 'Delete event');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No events yet')).toBeVisible();
});

test('the preview starts empty on the real clock', async ({ page }) => {
  await page.goto('/');

  await expect(getText(page, 'No events yet')).toBeVisible();
});

test('the app keeps working once the network is gone', async ({ page, context }) => {
  await openApp(page);
  await context.setOffline(true);

  await fillEvent(page, { name: 'Park 5K', date: '2027-06-19', raceType: '5K' });
  await confirmAndCreate(page);

  await expect(getControl(page, '22 days to go', 'group')).toBeVisible();
});

test('a swipe turns the week', async ({ page }) => {
  await openApp(page, { scenario: 'mid-taper' });
  await openActiveEvent(page);
  await openTab(page, 'Plan');
  await getControl(page, 'Next week').waitFor();

  await page.mouse.move(300, 420);
  await page.mouse.down();
  await page.mouse.move(80, 425, { steps: 10 });
  await page.mouse.up();

  await expect(getText(page, 'Race week')).toBeVisible();
});

test('a chosen theme applies at once and survives a reload', async ({ page }) => {
  const darkBackground = 'rgb(11, 14, 18)';
  await openApp(page, {}, '/settings');

  await selectOption(page, 'Dark');
  await expect(page.locator('body')).toHaveCSS('background-color', darkBackground);
  await openApp(page);

  await expect(page.locator('body')).toHaveCSS('background-color', darkBackground);
});
