import type { Page } from '@playwright/test';
import { openApp } from './fixtures';

export interface AppState {
  name: string;
  scenario: string;
  path?: string;
  /** A main screen is also captured at 320 wide and with text at 200%. */
  isMain?: boolean;
  prepare?: (page: Page) => Promise<unknown>;
}

const SETTLE_MS = 700;

export async function openState(
  page: Page,
  state: AppState,
  parameters: Record<string, string> = {},
) {
  await openApp(page, { scenario: state.scenario, ...parameters }, state.path);
  await state.prepare?.(page);
  // Sheets and toasts animate in.
  await page.waitForTimeout(SETTLE_MS);
}
