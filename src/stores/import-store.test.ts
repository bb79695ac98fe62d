import { buildGpxFile, buildTcxFile } from '../../test/support/activity-fixtures';
import {
  buildGarminCsvFile,
  buildIntervalsCsvFile,
  buildStravaCsvFile,
  buildTrainingPeaksCsvFile,
} from '../../test/support/activity-fixtures-csv';
import { buildFitFile } from '../../test/support/activity-fixtures-fit';
import { buildEventDraft, buildSessionDraft, TODAY } from '../../test/support/builders';
import {
  buildLogFile,
  importFiles,
  listCompletedSessions,
  readAllRows,
  reviewFiles,
} from '../../test/support/import-steps';
import { openTestStores } from '../../test/support/test-stores';
import { addDays } from '../domain/dates/local-date';
import { isPending } from '../domain/model/session';

const TODAY_RUN = buildLogFile(`${TODAY},Run,52,,9.5,07:00`);

/** The event has one run planned today. */
async function openPlan() {
  const context = await openTestStores();
  const { event } = await context.createEvent();
  const { stores } = context;
  const planned = stores.sessions.byDate.get(TODAY).find(isPending);
  const findPlanned = () => stores.sessions.findSession(planned.id);
  return { ...context, event, planned, findPlanned };
}

afterEach(() => setTimeZone('UTC'));

describe('matching', () => {
  test('completes a missed session, and marks its planned RPE as estimated', async () => {
    const { stores, planned, findPlanned, setToday } = await openPlan();
    setToday(addDays(TODAY, 3));

    await importFiles(stores, TODAY_RUN);

    expect(findPlanned()).toMatchObject({
      status: 'completed',
      actualMinutes: 52,
      distanceMeters: 9500,
      actualRpe: planned.plannedRpe,
      isRpeEstimated: true,
    });
  });

  test('gives the session to the closest duration, and keeps the other as history', async () => {
    const { stores, planned, event } = await openPlan();
    const closeMinutes = planned.plannedMinutes + 2;

    await importFiles(stores, buildLogFile(`${TODAY},Run,10`, `${TODAY},Run,${closeMinutes}`));

    expect(listCompletedSessions(stores)).toMatchObject([
      { eventId: event.id, actualMinutes: closeMinutes },
      { eventId: null, actualMinutes: 10 },
    ]);
  });

  test.each([
    [
      'a skipped session',
      ({ stores, planned }) => stores.sessions.setStatus(planned.id, 'skipped'),
    ],
    ['a Done event', ({ setToday, event }) => setToday(addDays(event.eventDate, 1))],
    [
      'an event that is not active',
      ({ createEvent }) => createEvent({ buildWeeks: 0, shouldIncludeBaseDays: false }),
    ],
  ])('does not complete %s', async (_, prepare) => {
    const context = await openPlan();
    await prepare(context);

    await importFiles(context.stores, TODAY_RUN);

    expect(listCompletedSessions(context.stores)).toMatchObject([{ eventId: null }]);
  });

  test('adds history to the training log', async () => {
    const { stores } = await openTestStores();

    await importFiles(stores, buildLogFile('2027-05-01,Swim,30,6'));

    expect(stores.fitness.log.dailyLoads.get('2027-05-01')).toBe(180);
  });
});

describe('importing again', () => {
  const FILES = [
    buildFitFile(),
    buildTcxFile(),
    buildGpxFile(),
    buildStravaCsvFile(),
    buildGarminCsvFile(),
    buildIntervalsCsvFile(),
    buildTrainingPeaksCsvFile(),
  ];

  test.each(['UTC', 'Asia/Kathmandu', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'finds a duplicate in every pair of formats after a move to %s',
    async (timeZone) => {
      for (const firstFile of FILES) {
        setTimeZone('UTC');
        const { stores } = await openTestStores();
        await importFiles(stores, firstFile);
        setTimeZone(timeZone);

        for (const file of FILES)
          expect((await reviewFiles(stores, file)).review.summary.importedCount).toBe(0);
      }
    },
  );

  test('gives a one-tap completion its recorded duration', async () => {
    const { stores, planned } = await openPlan();
    await stores.sessions.setStatus(planned.id, 'completed');

    await importFiles(stores, TODAY_RUN);

    expect(listCompletedSessions(stores)).toMatchObject([{ id: planned.id, actualMinutes: 52 }]);
  });

  test('never replaces a value that the athlete typed', async () => {
    const { stores, planned, findPlanned } = await openPlan();
    const typed = { actualMinutes: 50, actualRpe: 9, distanceMeters: 9000 };
    await stores.sessions.editSession(planned.id, { status: 'completed', ...typed });

    await importFiles(stores, buildLogFile(`${TODAY},Run,52,3,9.5`));

    expect(findPlanned()).toMatchObject(typed);
  });

  test('keeps a second run that arrives after the first matched a logged session', async () => {
    const { stores } = await openTestStores();
    await stores.sessions.addSession(
      null,
      buildSessionDraft({ status: 'completed', actualMinutes: 50 }),
    );
    await importFiles(stores, TODAY_RUN);

    await importFiles(stores, buildLogFile(`${TODAY},Run,52,,9.5,11:00`));

    expect(listCompletedSessions(stores)).toHaveLength(2);
  });
});

describe('undo', () => {
  test('restores completed, updated and added sessions after a restart', async () => {
    const { stores, connection, planned, setToday } = await openPlan();
    const next = stores.sessions.all.find((session) => isPending(session) && session.date > TODAY);
    setToday(next.date);
    await stores.sessions.setStatus(planned.id, 'completed');
    const readSessions = () =>
      readAllRows(connection).sessions.map((row) => ({ ...row, updatedAt: '' }));
    const sessionRows = readSessions();
    const file = buildLogFile(`${next.date},Run,40,7`, '2027-01-05,Swim,30');
    const { batchId } = await importFiles(stores, TODAY_RUN, file);

    await (await openTestStores({ connection })).stores.imports.undoImport(batchId);

    expect(readSessions()).toEqual(sessionRows);
    expect(readAllRows(connection).importBatches).toEqual([]);
  });

  test('keeps a session that was edited after the import', async () => {
    const { stores, planned } = await openPlan();
    const { batchId } = await importFiles(stores, TODAY_RUN, buildFitFile());
    await stores.sessions.editSession(planned.id, { actualRpe: 9 });

    await stores.imports.undoImport(batchId);

    expect(listCompletedSessions(stores)).toMatchObject([{ actualMinutes: 52, actualRpe: 9 }]);
  });

  test('leaves a later import alone', async () => {
    const { stores } = await openTestStores();
    const { batchId } = await importFiles(stores, buildFitFile());
    await importFiles(stores, TODAY_RUN);

    await stores.imports.undoImport(batchId);

    expect(stores.sessions.all).toMatchObject([{ date: TODAY }]);
  });

  test('leaves one planned run on its day after a regeneration', async () => {
    const { stores, event } = await openPlan();
    const { batchId } = await importFiles(stores, TODAY_RUN);
    await stores.events.updateEvent(event.id, buildEventDraft({ taperDays: 21 }), 'replaceEdits');

    await stores.imports.undoImport(batchId);

    expect(stores.sessions.byDate.get(TODAY)).toMatchObject([{ kind: 'run', status: 'planned' }]);
  });

  test('plans nothing on the day that the event has moved to', async () => {
    const { stores, event } = await openPlan();
    const { batchId } = await importFiles(stores, TODAY_RUN);
    await stores.events.updateEvent(event.id, buildEventDraft({ eventDate: TODAY }), 'keepEdits');

    await stores.imports.undoImport(batchId);

    expect(stores.sessions.all).toEqual([]);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('respects a deleted event with shouldKeepHistory %s', async (shouldKeepHistory, count) => {
    const { stores, event } = await openPlan();
    const { batchId } = await importFiles(stores, TODAY_RUN, buildFitFile());
    await stores.events.deleteEvent(event.id, shouldKeepHistory);

    await stores.imports.undoImport(batchId);

    expect(stores.sessions.all).toHaveLength(count);
  });
});
