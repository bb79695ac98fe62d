import type { Page } from '@playwright/test';
import {
  expect,
  fillField,
  getControl,
  getText,
  openActiveEvent,
  openApp,
  pickDate,
  pressButton,
  selectOption,
  toggleCheckbox,
} from './fixtures';

export async function fillEvent(
  page: Page,
  event: { name: string; date: string; raceType: string },
) {
  await pressButton(page, 'New event');
  await fillField(page, 'Name', event.name);
  await pickDate(page, event.date);
  await pressButton(page, /^Race type/);
  await selectOption(page, event.raceType);
  await getControl(page, 'This is my usual week', 'checkbox').waitFor();
}

export async function confirmAndCreate(page: Page) {
  await toggleCheckbox(page, 'This is my usual week');
  await pressButton(page, 'Create plan');
  await getControl(page, 'Today', 'tab').waitFor();
}

/** Restarts the app on `today`, with its stored data, and opens the dashboard. */
export async function reopenOn(page: Page, today: string) {
  await openApp(page, { today });
  await openActiveEvent(page);
}

export async function logPastSessions(page: Page) {
  await pressButton(page, /^\d+ sessions? to log$/);
  await pressButton(page, /^Log \d+ sessions?$/);
  await expect(getText(page, /sessions? logged/)).toBeVisible();
}

export async function saveCheckIn(page: Page, answer: (page: Page) => Promise<unknown>) {
  await pressButton(page, /^Readiness, /);
  await answer(page);
  await pressButton(page, 'Save check-in');
  await expect(getText(page, 'Check-in saved')).toBeVisible();
}

export async function reviewRace(page: Page, result: string, rating: string) {
  await pressButton(page, 'Review your race');
  await fillField(page, 'Result', result);
  await selectOption(page, rating);
  await pressButton(page, 'Save review');
  await expect(getText(page, `Legs: ${rating.toLowerCase()}`)).toBeVisible();
}
