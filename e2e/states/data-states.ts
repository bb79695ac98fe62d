import type { Page } from '@playwright/test';
import type { AppState } from '../support/app-state';
import { chooseFiles, downloadBackup, type UploadedFile } from '../support/files';
import { getControl, getText, pressButton, selectOption } from '../support/fixtures';
import { createPress } from './screen-states';

type Step = (page: Page) => Promise<unknown>;

/** In the `unlogged` scenario, some of these rows complete a session and the last two repeat one. */
const WEEK_LOG = {
  name: 'training-may.csv',
  content: `Date,Start time,Sport,Duration,RPE,Distance (km),Avg HR
2027-05-28,06:45,Swim,38,,1.9,
2027-05-27,18:10,Run,52,4,9.4,
2027-05-27,12:30,Walk,35,,3.1,
2027-05-26,17:40,Ride,74,7,36.2,
2027-05-25,07:00,Run,48,,10.2,163
2027-05-24,19:00,Rowing,30,,,
2027-05-23,08:00,Run,about an hour,,,
,,Swim,40,,,
2027-05-20,18:05,Run,47,,8.6,
2027-05-19,17:30,Ride,70,,33,`,
};
const AMBIGUOUS_LOG = {
  name: 'club-log.csv',
  content: 'Date,Sport,Duration,Distance\n03/04/2027,Run,45,5\n05/04/2027,Hyrox,60,\n',
};
const UNREADABLE_FILES = [
  { name: 'race-photo.jpg', content: Buffer.alloc(64) },
  { name: 'planned-route.gpx', content: '<gpx><rte></rte></gpx>' },
];
const LARGE_LOG = {
  name: 'activities.csv',
  content: `Date,Sport,Duration\n${'2026-03-14,Run,45\n'.repeat(50_000)}`,
};

function prepareImport(files: UploadedFile[], ...steps: Step[]): Step {
  return async (page) => {
    await chooseFiles(page, 'Choose files', files);
    for (const runStep of steps) await runStep(page);
  };
}

const importReviewed: Step = async (page) => {
  await pressButton(page, /^Import \d/);
  await getControl(page, 'Done').waitFor();
};

/** Slows the reader's yields, so that the progress is still on screen when it is captured. */
async function startSlowImport(page: Page) {
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (handler, delay) => startTimer(handler, delay === 0 ? 30 : delay),
    });
  });
  await chooseFiles(page, 'Choose files', [LARGE_LOG]);
  await getText(page, /^[2-9]\d\d KB of/).waitFor();
}

async function previewEarlierBackup(page: Page) {
  const backup = await downloadBackup(page);
  await pressButton(page, /^Import training/);
  await prepareImport([WEEK_LOG], importReviewed, createPress('Done'))(page);
  await pressButton(page, 'Restore from a backup');
  await chooseFiles(page, 'Choose backup file', [backup]);
}

function prepareRestore(content: string): Step {
  return (page) => chooseFiles(page, 'Choose backup file', [{ name: 'backup.json', content }]);
}

const IMPORT_STATES: Omit<AppState, 'scenario'>[] = [
  { name: 'import-start', isMain: true },
  { name: 'import-help', isMain: true, prepare: createPress('Garmin Connect') },
  { name: 'import-progress', isMain: true, prepare: startSlowImport },
  { name: 'import-review', isMain: true, prepare: prepareImport([WEEK_LOG]) },
  {
    name: 'import-duplicates',
    isMain: true,
    prepare: prepareImport([WEEK_LOG, WEEK_LOG], (page) => selectOption(page, /^Duplicates/)),
  },
  {
    name: 'import-left-out',
    isMain: true,
    prepare: prepareImport([WEEK_LOG, ...UNREADABLE_FILES], (page) =>
      selectOption(page, /^Left out/),
    ),
  },
  {
    name: 'import-questions',
    isMain: true,
    prepare: prepareImport([AMBIGUOUS_LOG], createPress(/^Import \d/)),
  },
  {
    name: 'import-sport-sheet',
    isMain: true,
    prepare: prepareImport([AMBIGUOUS_LOG], createPress(/^“Hyrox”/)),
  },
  { name: 'import-unreadable', isMain: true, prepare: prepareImport(UNREADABLE_FILES) },
  { name: 'import-result', isMain: true, prepare: prepareImport([WEEK_LOG], importReviewed) },
  {
    name: 'import-undo',
    prepare: prepareImport([WEEK_LOG], importReviewed, createPress(/^Undo this import/)),
  },
  {
    name: 'import-recent',
    isMain: true,
    prepare: prepareImport(
      [WEEK_LOG],
      importReviewed,
      createPress('Done'),
      createPress('Settings'),
      createPress(/^Import training/),
    ),
  },
];

export const DATA_STATES: AppState[] = [
  ...IMPORT_STATES.map((state) => ({ ...state, scenario: 'unlogged', path: '/import' })),

  { name: 'training-log', scenario: 'mixed-week', path: '/training-log', isMain: true },
  { name: 'training-log-empty', scenario: 'empty', path: '/training-log', isMain: true },
  { name: 'event-editor-recent-training', scenario: 'done', path: '/event-editor', isMain: true },

  {
    name: 'settings-backed-up',
    scenario: 'mid-taper',
    path: '/settings',
    prepare: (page) => downloadBackup(page),
  },
  { name: 'restore-start', scenario: 'empty', path: '/restore' },
  {
    name: 'restore-preview',
    scenario: 'unlogged',
    path: '/settings',
    isMain: true,
    prepare: previewEarlierBackup,
  },
  {
    name: 'restore-refused',
    scenario: 'one-event',
    path: '/restore',
    isMain: true,
    prepare: prepareRestore('{"format":"race-taper-backup","version":1,"createdAt":"2027-'),
  },
  {
    name: 'restore-newer',
    scenario: 'one-event',
    path: '/restore',
    prepare: prepareRestore('{"format":"race-taper-backup","version":99}'),
  },
];
