import { spy } from 'mobx';
import {
  openActiveEvent,
  pressButton,
  renderApp,
  settleApp,
  toggleCheckbox,
} from '../support/render-app';

async function openEventWithAllTabs() {
  await renderApp({ scenario: 'ten-years' });
  await openActiveEvent();
  for (let tabCount = 1; tabCount < 4; tabCount += 1) await settleApp(500);
}

/** Counts the renders of each `observer` component. Only those can start a render on a write. */
async function countRenders(runAction: () => Promise<void>) {
  const renderCounts: Record<string, number> = {};
  const stopSpying = spy((event) => {
    const name = event.type === 'reaction' && /^observer(.+)/.exec(event.name)?.[1];
    if (name) renderCounts[name] = (renderCounts[name] ?? 0) + 1;
  });
  await runAction();
  stopSpying();
  return renderCounts;
}

test('completing a session renders only its day, its row and the totals that include it', async () => {
  await openEventWithAllTabs();

  expect(await countRenders(() => toggleCheckbox(/ done$/))).toEqual({
    // The day and the row are in both Today and Plan. The tapped row also renders its own state.
    DaySessions: 2,
    SessionItem: 3,
    TodayCard: 1,
    WeekCard: 1,
    WeekSummary: 1,
    FreshnessCard: 1,
    // Once with the former values, then deferred with the new ones.
    TrendsScreen: 2,
  });
});

test('saving a check-in renders only what shows check-ins', async () => {
  await openEventWithAllTabs();
  await pressButton(/^Readiness, /);

  expect(await countRenders(() => pressButton('Save check-in'))).toEqual({
    ActiveEventCard: 1,
    ReadinessCard: 1,
    TrendsScreen: 2,
    // Closing the form renders the stack again.
    HistoryGate: 1,
  });
});
