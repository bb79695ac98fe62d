import { test as baseTest, expect, type Page } from '@playwright/test';

/** A Friday. The `mid-taper` scenario's race is then on Sunday 6 June. */
const TODAY = '2027-05-28';

/** Fails any test that requests another origin or raises an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const problems: string[] = [];
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`outside request to ${route.request().url()}`);
        return route.abort();
      },
    );
    page.on('websocket', (socket) => problems.push(`socket to ${socket.url()}`));
    page.on('pageerror', (error) => problems.push(`uncaught ${error.message}`));
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

type Name = string | RegExp;

export function getControl(
  page: Page,
  name: Name,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  // A row's label continues with its detail, after a comma.
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[().?+]/g, '\\$&')}(, |$)`) : name;
  return page.getByRole(role, { name: pattern }).filter({ visible: true });
}

export function getText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function pressButton(page: Page, name: Name) {
  await getControl(page, name).first().click();
}

export async function selectOption(page: Page, name: Name) {
  await getControl(page, name, 'radio').first().click();
}

export async function toggleCheckbox(page: Page, name: Name) {
  await getControl(page, name, 'checkbox').first().click();
}

export async function openTab(page: Page, name: string) {
  await getControl(page, name, 'tab').click();
}

export async function fillField(page: Page, label: string, text: string) {
  await getControl(page, label, 'textbox').fill(text);
}

export async function pickDate(page: Page, date: string) {
  await pressButton(page, /^Date, /);
  await getControl(page, 'Next month').waitFor();
  while (!(await getControl(page, date).isVisible())) {
    const firstDate = await getControl(page, /^\d{4}-/)
      .first()
      .getAttribute('aria-label');
    await pressButton(page, date < firstDate ? 'Previous month' : 'Next month');
  }
  await pressButton(page, date);
}

export async function openActiveEvent(page: Page) {
  await pressButton(page, /Active · /);
  await getControl(page, 'Today', 'tab').waitFor();
}

/** Starts the app on its persistent database, or on `parameters.scenario`. */
export async function openApp(page: Page, parameters: Record<string, string> = {}, path = '/') {
  await page.goto(`${path}?${new URLSearchParams({ today: TODAY, ...parameters })}`);
  await page.getByRole('button').first().waitFor({ timeout: 120_000 });
}
