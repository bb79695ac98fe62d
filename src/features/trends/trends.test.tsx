import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildCheckInDraft } from '../../../test/support/builders';
import {
  openActiveEvent,
  openTab,
  renderApp,
  screen,
  selectOption,
  settleApp,
} from '../../../test/support/render-app';
import { openTestStores } from '../../../test/support/test-stores';

async function openTrends(options) {
  await renderApp(options);
  await openActiveEvent();
  await openTab('Trends');
}

function dragLastChart(x: number) {
  const states = [{ state: State.BEGAN }, { state: State.ACTIVE, x }, { state: State.END, x }];
  return settleApp(0, () => fireGestureHandler(getByGestureTestId('chart-scrub'), states));
}

test('says how many more data points each chart needs', async () => {
  const { stores, connection, createEvent } = await openTestStores();
  await createEvent();
  await stores.checkIns.saveCheckIn(buildCheckInDraft());
  await stores.checkIns.saveCheckIn(buildCheckInDraft({ date: '2027-05-09', restingHr: 50 }));

  await openTrends({ connection });

  expect(screen.getAllByText('Not enough data yet')).toHaveLength(5);
  expect(screen.getByText('1 more check-in needed')).toBeOnTheScreen();
  expect(screen.getByText('2 more readings needed')).toBeOnTheScreen();
});

test.each(['2 weeks', '12 weeks'])('shows the same freshness for %s', async (range) => {
  await openTrends({ scenario: 'build' });
  const label = screen.getByLabelText(/^Freshness .*, This morning$/).props['aria-label'];

  await selectOption(range);

  expect(
    screen.getByRole('img', { name: new RegExp(`^Freshness over ${range}`) }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('treats a day without a check-in as a gap, not as zero', async () => {
  await openTrends({ scenario: 'build' });

  expect(
    screen.getByRole('img', { name: /^Readiness over 6 weeks: from [1-9]\d to/ }),
  ).toBeOnTheScreen();
});

test('shows the day under a dragged finger', async () => {
  await openTrends({ scenario: 'build' });
  await selectOption('2 weeks');

  await dragLastChart(0);

  expect(screen.getByText('Wed, Apr 28')).toBeOnTheScreen();
});
