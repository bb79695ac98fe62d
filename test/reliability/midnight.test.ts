import { addDays } from '../../src/domain/dates/local-date';
import { buildEventDraft, TODAY } from '../support/builders';
import { openTestStores } from '../support/test-stores';

describe('a race date of today that is confirmed after midnight', () => {
  const TOMORROW = addDays(TODAY, 1);

  test('leaves no upcoming session in the finished plan', async () => {
    const { stores, createEvent, setToday } = await openTestStores();
    const model = await createEvent();
    setToday(TOMORROW);

    await stores.events.updateEvent(
      model.event.id,
      buildEventDraft({ eventDate: TODAY }),
      'keepEdits',
    );

    expect(model.sessions.filter(({ date }) => date >= TOMORROW)).toEqual([]);
  });

  test('does not start a new plan after its race', async () => {
    const { createEvent, setToday } = await openTestStores();
    setToday(TOMORROW);

    const { event } = await createEvent({ eventDate: TODAY });

    expect(event.planStartDate).toBe(TODAY);
  });
});
