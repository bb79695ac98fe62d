import type { Page } from '@playwright/test';
import type { AppState } from '../support/app-state';
import {
  fillField,
  getControl,
  pickDate,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/fixtures';
import { createPress, createSelect, prepareTab } from './screen-states';

async function fillTriathlon(page: Page) {
  await fillField(page, 'Name', 'Coast Triathlon');
  await pickDate(page, '2027-07-18');
  await pressButton(page, /^Race type/);
  await selectOption(page, 'Half-distance triathlon');
  await toggleCheckbox(page, 'This is my usual week');
}

function prepareNewEvent(prepare: (page: Page) => Promise<unknown>) {
  return async (page: Page) => {
    await fillTriathlon(page);
    await prepare(page);
  };
}

function prepareEdit(...steps) {
  return prepareTab('Today', createPress('Event menu'), createPress('Edit event'), ...steps);
}

async function enterInvalidEvent(page: Page) {
  await fillField(page, 'Taper length', '40');
  await fillField(page, 'Reduction', '5');
  await fillField(page, 'Build weeks', '20');
  await pressButton(page, 'Create plan');
}

async function blockSwimDays(page: Page) {
  await pressButton(page, 'Shape the plan');
  await toggleCheckbox(page, 'Days you can’t swim: Saturday');
  await toggleCheckbox(page, 'Days you can’t swim: Sunday');
}

async function enterInvalidSession(page: Page) {
  await fillField(page, 'Planned duration', '700');
  await fillField(page, 'Planned RPE', '12');
  await pressButton(page, 'Save session');
}

const NEW_EVENT = { scenario: 'empty', path: '/event-editor' };

export const EDITOR_STATES: AppState[] = [
  { ...NEW_EVENT, name: 'event-editor-new' },
  { ...NEW_EVENT, name: 'event-editor-errors', prepare: enterInvalidEvent },
  { ...NEW_EVENT, name: 'event-editor-race-types', prepare: createPress(/^Race type/) },
  {
    ...NEW_EVENT,
    name: 'event-editor-preview',
    isMain: true,
    prepare: prepareNewEvent(async (page) => {
      await pressButton(page, 'Suggest for me');
      await getControl(page, 'Shape the plan').scrollIntoViewIfNeeded();
    }),
  },
  { ...NEW_EVENT, name: 'event-editor-shape-conflict', prepare: prepareNewEvent(blockSwimDays) },
  {
    ...NEW_EVENT,
    name: 'event-editor-discard-prompt',
    prepare: prepareNewEvent(createPress('Close')),
  },
  {
    ...NEW_EVENT,
    name: 'event-editor-activate-prompt',
    scenario: 'one-event',
    prepare: prepareNewEvent(createPress('Create plan')),
  },
  { name: 'event-editor-edit', scenario: 'mid-taper', prepare: prepareEdit() },
  { name: 'event-editor-done', scenario: 'done', prepare: prepareEdit() },
  {
    name: 'event-editor-regenerate-prompt',
    scenario: 'mid-taper',
    prepare: prepareEdit(createPress('Increase Reduction'), createPress('Save changes')),
  },
  {
    name: 'event-editor-delete-prompt',
    scenario: 'mid-taper',
    prepare: prepareEdit(
      (page) => getControl(page, 'Save changes').waitFor(),
      createPress('Delete event'),
    ),
  },
  {
    name: 'event-editor-write-failed',
    scenario: 'write-failure',
    prepare: prepareEdit(
      (page) => fillField(page, 'Name', 'Harbour Marathon'),
      createPress('Save changes'),
    ),
  },

  {
    name: 'session-new',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', createPress(/^Add a session on Sat/)),
  },
  {
    name: 'session-new-done',
    scenario: 'mid-taper',
    prepare: prepareTab('Today', createPress('Log other training')),
  },
  {
    name: 'session-planned',
    scenario: 'mid-taper',
    isMain: true,
    prepare: prepareTab('Plan', createPress('Next week'), createPress(/^Run intervals/)),
  },
  {
    name: 'session-completed',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', createPress(/Completed$/)),
  },
  {
    name: 'session-skipped',
    scenario: 'mixed-week',
    prepare: prepareTab('Plan', createPress(/, Skipped, /)),
  },
  {
    name: 'session-recovery',
    scenario: 'mid-taper',
    prepare: prepareTab('Plan', createPress('Recovery day')),
  },
  {
    name: 'session-read-only',
    scenario: 'done',
    prepare: prepareTab('Plan', createPress(/^Run opener/)),
  },
  {
    name: 'session-errors',
    scenario: 'mid-taper',
    prepare: prepareTab('Today', createPress(/^Steady ride/), enterInvalidSession),
  },

  { name: 'check-in-new', scenario: 'one-event', path: '/check-in' },
  { name: 'check-in-edit', scenario: 'mid-taper', path: '/check-in', isMain: true },
  {
    name: 'check-in-override',
    scenario: 'mid-taper',
    path: '/check-in',
    prepare: async (page) => {
      await createPress('Set my own score')(page);
      await createPress('Decrease My score')(page);
    },
  },
  {
    name: 'check-in-earlier',
    scenario: 'mid-taper',
    path: '/check-in-history',
    prepare: createPress(/Wed,? 26 May/),
  },

  {
    name: 'notes-editor',
    scenario: 'mid-taper',
    prepare: prepareTab('Notes', createPress(/Massage: /)),
  },
  {
    name: 'review-editor',
    scenario: 'done',
    prepare: prepareTab('Today', createPress('Review your race'), createSelect('Best ever')),
  },
  {
    name: 'settings-erase',
    scenario: 'mid-taper',
    path: '/erase',
    prepare: (page) => fillField(page, 'Type ERASE to confirm', 'ERASE'),
  },
];
