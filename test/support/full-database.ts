import { addDays } from '../../src/domain/dates/local-date';
import { buildBaselines, buildCheckInDraft, buildSessionDraft, TODAY } from './builders';
import { buildLogFile, reviewFiles } from './import-steps';
import { openTestStores } from './test-stores';

/** Opens stores in which every column of every table has a value, written by the real actions. */
export async function openFullStores() {
  const context = await openTestStores();
  const { stores } = context;
  const { event } = await context.createEvent({
    name: 'Côte “10k”, 東京 🏁',
    eventDate: addDays(TODAY, 3),
    location: 'true',
    format: '{"a":1}',
    notes: '=1+1\nsecond line',
    baselines: [{ ...buildBaselines({ run: 200 })[0], longWeekday: 5, blockedWeekdays: [4] }],
  });
  await stores.events.saveReview(event.id, { resultText: '41:05', raceRating: 'best' });
  await stores.sessions.addSession(event.id, buildSessionDraft({ description: '2027-03-01' }));
  await stores.checkIns.saveCheckIn(
    buildCheckInDraft({ sleepHours: 7.25, restingHr: 48, readinessOverride: 0, note: 'null' }),
  );
  await stores.settings.updateSettings({ distanceUnit: 'mi', theme: 'dark' });
  await stores.data.writeChanges(({ createId, today, now }) => ({
    recoveryNotes: {
      saved: [
        {
          id: createId(),
          eventId: event.id,
          date: today,
          tag: 'injury',
          text: '@',
          updatedAt: now,
        },
      ],
    },
    adviceResponses: {
      saved: [
        { id: createId(), eventId: event.id, date: today, rule: 'strain', response: 'dismissed' },
      ],
    },
  }));
  const { flow, review } = await reviewFiles(
    stores,
    buildLogFile(`${TODAY},Run,58,6,11.2,07:15`, '2027-05-01,Hyrox,70'),
  );
  await review.chooseSport(['hyrox'], 'strength');
  await flow.saveImport();
  return context;
}
