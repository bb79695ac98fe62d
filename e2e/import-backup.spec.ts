import type { Page } from '@playwright/test';
import { chooseFiles, downloadBackup } from './support/files';
import {
  expect,
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  test,
} from './support/fixtures';

const LOG_FILE = {
  name: 'log.csv',
  content: 'Date,Sport,Duration,RPE\n2027-05-26,Run,45,5\n2027-05-27,Swim,30,3\n',
};

async function importLog(page: Page) {
  await chooseFiles(page, 'Choose files', [LOG_FILE]);
  await pressButton(page, 'Import 2 activities');
  await expect(getText(page, 'All saved')).toBeVisible();
}

async function expectLoggedCount(page: Page, sessionCount: number) {
  await openApp(page, {}, '/training-log');
  await getControl(page, 'Log a session').waitFor();
  await expect(getControl(page, /Completed$/)).toHaveCount(sessionCount);
}

test('imports, undoes, backs up, erases and restores, across restarts', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Import past training');
  await importLog(page);
  await expectLoggedCount(page, 2);

  await openApp(page, {}, '/import');
  await pressButton(page, 'Undo import of log.csv');
  await pressButton(page, 'Undo import');
  await expect(getText(page, 'Import undone')).toBeVisible();
  await expectLoggedCount(page, 0);

  await pressButton(page, /^Import training/);
  await importLog(page);
  await openApp(page, {}, '/settings');
  const backup = await downloadBackup(page);
  await expect(getText(page, 'Last backup: Today')).toBeVisible();

  await pressButton(page, 'Erase all data');
  await fillField(page, 'Type ERASE to confirm', 'ERASE');
  await pressButton(page, 'Erase everything');
  await expect(getText(page, 'All data erased')).toBeVisible();
  await expectLoggedCount(page, 0);

  await openApp(page, {}, '/restore');
  await chooseFiles(page, 'Choose backup file', [backup]);
  await expect(getControl(page, 'Completed sessions from 0 to 2', 'group')).toBeVisible();
  await pressButton(page, 'Replace my data');
  await expect(getText(page, 'Backup restored')).toBeVisible();
  await expectLoggedCount(page, 2);
});
