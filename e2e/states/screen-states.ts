import type { Page } from '@playwright/test';
import type { AppState } from '../support/app-state';
import {
  getControl,
  openActiveEvent,
  openTab,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/fixtures';

type Step = (page: Page) => Promise<unknown>;

/** Opens a tab of the active event, then runs `steps`. */
export function prepareTab(tabName: string, ...steps: Step[]): Step {
  return async (page) => {
    await openActiveEvent(page);
    await openTab(page, tabName);
    for (const runStep of steps) await runStep(page);
  };
}

export function createPress(name: string | RegExp): Step {
  return (page) => pressButton(page, name);
}

export function createSelect(name: string): Step {
  return (page) => selectOption(page, name);
}

async function touchFreshnessChart(page: Page) {
  const box = await getControl(page, /^Freshness over \d+ weeks/, 'img').boundingBox();
  await page.mouse.move(box.x + 80, box.y + 80);
  await page.mouse.down();
  await page.mouse.move(box.x + 150, box.y + 80, { steps: 5 });
}

const FAILURE_SCENARIOS = [
  'migration-failure',
  'newer-database',
  'corrupt-database',
  'locked-database',
  'full-database',
  'render-error',
];
const EVENTS_SCENARIOS = ['one-event', 'none-active', 'done', 'long-name'];
const DASHBOARD_SCENARIOS = [
  'before-plan',
  'one-event',
  'build',
  'recovery-day',
  'all-done-today',
  'unlogged',
  'lapsed',
  'ill',
  'day-before',
  'long-name',
];

export const SCREEN_STATES: AppState[] = [
  ...FAILURE_SCENARIOS.map((scenario) => ({ name: `start-${scenario}`, scenario })),
  { name: 'start-not-found', scenario: 'empty', path: '/event/unknown' },

  { name: 'events-empty', scenario: 'empty', isMain: true },
  { name: 'events-many', scenario: 'mid-taper', isMain: true },
  ...EVENTS_SCENARIOS.map((scenario) => ({ name: `events-${scenario}`, scenario })),

  { name: 'dashboard-taper', scenario: 'mid-taper', isMain: true, prepare: openActiveEvent },
  { name: 'dashboard-race-day', scenario: 'race-day', isMain: true, prepare: openActiveEvent },
  { name: 'dashboard-done', scenario: 'done', isMain: true, prepare: openActiveEvent },
  ...DASHBOARD_SCENARIOS.map((scenario) => ({
    name: `dashboard-${scenario}`,
    scenario,
    prepare: openActiveEvent,
  })),
  { name: 'dashboard-not-active', scenario: 'mid-taper', prepare: createPress(/Harbour Swim/) },
  {
    name: 'dashboard-menu',
    scenario: 'mid-taper',
    prepare: prepareTab('Today', createPress('Event menu')),
  },
  {
    name: 'dashboard-undo',
    scenario: 'mid-taper',
    prepare: prepareTab('Today', (page) => toggleCheckbox(page, / done$/)),
  },
  {
    name: 'dashboard-log-sheet',
    scenario: 'unlogged',
    prepare: prepareTab('Today', createPress('Log past sessions')),
  },
  {
    name: 'dashboard-advice-preview',
    scenario: 'ill',
    prepare: prepareTab('Today', createPress('Skip today’s training')),
  },

  { name: 'plan-taper', scenario: 'mid-taper', isMain: true, prepare: prepareTab('Plan') },
  { name: 'plan-mixed', scenario: 'mixed-week', prepare: prepareTab('Plan') },
  {
    name: 'plan-race-week',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', createPress('Next week')),
  },
  { name: 'plan-read-only', scenario: 'done', prepare: prepareTab('Plan') },
  {
    name: 'plan-outside',
    scenario: 'before-plan',
    prepare: prepareTab('Plan', createPress('Jump to today')),
  },
  {
    name: 'plan-actions',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', (page) => getControl(page, /^Steady ride/).click({ delay: 700 })),
  },
  {
    name: 'plan-move',
    scenario: 'mid-taper',
    prepare: prepareTab(
      'Plan',
      (page) => getControl(page, /^Steady ride/).click({ delay: 700 }),
      createPress('Move to day'),
    ),
  },
  {
    name: 'adjust-preview',
    scenario: 'mid-taper',
    isMain: true,
    prepare: prepareTab(
      'Plan',
      createPress('Adjust week'),
      createSelect('Rest of the taper'),
      createPress('Decrease Change'),
      createPress('Decrease Change'),
    ),
  },
  {
    name: 'adjust-nothing',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', createPress('Previous week'), createPress('Adjust week')),
  },

  { name: 'trends-6-weeks', scenario: 'mid-taper', isMain: true, prepare: prepareTab('Trends') },
  {
    name: 'trends-2-weeks',
    scenario: 'build',
    prepare: prepareTab('Trends', createSelect('2 weeks')),
  },
  {
    name: 'trends-12-weeks',
    scenario: 'mid-taper',
    prepare: prepareTab('Trends', createSelect('12 weeks')),
  },
  {
    name: 'trends-touched',
    scenario: 'mid-taper',
    prepare: prepareTab('Trends', touchFreshnessChart),
  },
  { name: 'trends-no-data', scenario: 'one-event', prepare: prepareTab('Trends') },

  { name: 'notes-list', scenario: 'mid-taper', isMain: true, prepare: prepareTab('Notes') },
  { name: 'notes-empty', scenario: 'one-event', prepare: prepareTab('Notes') },
  {
    name: 'notes-filter',
    scenario: 'mid-taper',
    prepare: prepareTab('Notes', createPress('Filter by tag')),
  },
  {
    name: 'notes-filtered',
    scenario: 'mid-taper',
    prepare: prepareTab('Notes', createPress('Filter by tag'), createSelect('Injury')),
  },

  {
    name: 'review-compare',
    scenario: 'done',
    prepare: prepareTab('Today', createPress('Compare tapers')),
  },
  { name: 'check-in-history', scenario: 'mid-taper', path: '/check-in-history' },
  { name: 'check-in-history-empty', scenario: 'empty', path: '/check-in-history' },
  { name: 'settings-default', scenario: 'mid-taper', path: '/settings', isMain: true },
];
