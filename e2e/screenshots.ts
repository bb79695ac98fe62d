import type { Page } from '@playwright/test';
import { APP_STATES } from './states';
import { openState } from './support/app-state';
import { test } from './support/fixtures';

const MAX_PAGE_HEIGHT = 3000;

/** Returns how much taller the viewport must be to show the visible scroll view whole. */
function measureOverflow(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(
          (element) =>
            getComputedStyle(element).overflowY === 'auto' &&
            !element.closest('[aria-hidden="true"]'),
        )
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Saves the phone's viewport and, when the screen scrolls, its whole length too. */
async function captureScreen(page: Page, variant: string, name: string) {
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  const viewport = page.viewportSize();
  const overflow = await measureOverflow(page);
  if (overflow === 0) return;
  await page.setViewportSize({
    ...viewport,
    height: Math.min(MAX_PAGE_HEIGHT, viewport.height + overflow),
  });
  await page.waitForTimeout(300);
  await page.screenshot({ path: `screenshots/${variant}/full/${name}.png` });
}

for (const state of APP_STATES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${state.name} ${colorScheme}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await openState(page, state);
      await captureScreen(page, colorScheme, state.name);
    });
  }
  if (!state.isMain) continue;

  test(`${state.name} narrow`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openState(page, state);
    await captureScreen(page, 'narrow', state.name);
  });

  test(`${state.name} large-text`, async ({ page }) => {
    await openState(page, state, { fontScale: '2' });
    await captureScreen(page, 'large-text', state.name);
  });
}
