import { buildCheckInDraft } from '../../test/support/builders';
import { openTestStores } from '../../test/support/test-stores';

const LATE_EVENING_IN_LOS_ANGELES = new Date('2027-04-21T06:30:00Z');

async function checkInAndFlyToTokyo() {
  setTimeZone('America/Los_Angeles');
  const context = await openTestStores();
  context.setNow(LATE_EVENING_IN_LOS_ANGELES);
  await context.stores.checkIns.saveCheckIn(
    buildCheckInDraft({ date: context.stores.clock.today }),
  );
  setTimeZone('Asia/Tokyo');
  context.stores.clock.refreshToday();
  return context;
}

test('shows the new zone’s date as today', async () => {
  const { stores } = await checkInAndFlyToTokyo();

  expect(stores.clock.today).toBe('2027-04-21');
});

test('shifts no stored date on reopening in another zone', async () => {
  const { connection } = await checkInAndFlyToTokyo();

  const { stores } = await openTestStores({ connection });

  expect([...stores.checkIns.byDate.keys()]).toEqual(['2027-04-20']);
});

test.each([
  'Pacific/Pago_Pago',
  'America/New_York',
  'Europe/London',
  'Australia/Sydney',
  'Pacific/Kiritimati',
])('plans and forecasts across daylight-saving changes in %s as in UTC', async (timeZone) => {
  async function describePlan(zone) {
    setTimeZone(zone);
    const { createEvent } = await openTestStores({ today: '2027-03-01' });
    const model = await createEvent({ eventDate: '2027-04-18' });
    return {
      days: model.sessions.map(({ date, plannedMinutes }) => [date, plannedMinutes]),
      forecast: model.forecastPoints,
    };
  }

  expect(await describePlan(timeZone)).toEqual(await describePlan('UTC'));
});
