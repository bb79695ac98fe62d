import axe from 'axe-core';
import { APP_STATES } from './states';
import { openState } from './support/app-state';
import { expect, test } from './support/fixtures';

const DARK_TEXT_COLOR = /rgb\((242, 244, 247|154, 164, 178)\)/;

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
    await expect(page.locator('h1, [role="heading"]').first()).toHaveCSS('color', DARK_TEXT_COLOR);

    expect([...lightFindings, ...(await listSeriousFindings(page))]).toEqual([]);
  });
}
