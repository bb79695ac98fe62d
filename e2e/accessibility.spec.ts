import axe from 'axe-core';
import { APP_STATES } from './states';
import { openState } from './support/app-state';
import { expect, test } from './support/fixtures';

async function listSeriousFindings(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

for (const state of APP_STATES) {
  test(`${state.name} has no serious axe finding in either theme`, async ({ page }) => {
    await openState(page, state);
    await page.evaluate(axe.source);
    const lightFindings = await listSeriousFindings(page);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 14, 18)');

    expect([...lightFindings, ...(await listSeriousFindings(page))]).toEqual([]);
  });
}
