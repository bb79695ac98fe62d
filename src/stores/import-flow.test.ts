import { reaction } from 'mobx';
import { buildGpxFile, buildTextFile } from '../../test/support/activity-fixtures';
import { buildGarminCsvFile } from '../../test/support/activity-fixtures-csv';
import { buildFitFile } from '../../test/support/activity-fixtures-fit';
import { buildSessionDraft, TODAY } from '../../test/support/builders';
import {
  buildLogFile,
  createImportFlow,
  importFiles,
  listCompletedSessions,
  reviewFiles,
  toPickedFile,
} from '../../test/support/import-steps';
import { openTestStores } from '../../test/support/test-stores';
import { MAX_FILE_BYTES, MAX_FIT_BYTES } from '../formats/parse-activity-file';

const RUN_ROW = '2027-05-04,Run,45';

function buildLongLog(rowCount: number) {
  return buildTextFile(`Date,Sport,Duration\n${`${RUN_ROW}\n`.repeat(rowCount)}`);
}

describe('reading', () => {
  test('writes nothing before the review is confirmed', async () => {
    const { stores, connection } = await openTestStores();
    connection.onStatement = jest.fn();

    await reviewFiles(stores, buildFitFile());

    expect(connection.onStatement).not.toHaveBeenCalled();
  });

  test('reviews the good files among unreadable ones', async () => {
    const { stores } = await openTestStores();
    const unopened = { name: 'a.fit', byteCount: 9, readBytes: () => Promise.reject(new Error()) };

    const { review } = await reviewFiles(stores, buildTextFile(''), unopened, buildFitFile());

    expect(review.source.files.map(({ failure }) => failure)).toEqual([
      'This file is empty.',
      expect.stringContaining('couldn’t be opened'),
      null,
    ]);
  });

  test.each([
    ['ride.FIT', MAX_FIT_BYTES + 1, '10 MB'],
    ['export.zip', MAX_FILE_BYTES + 1, '30 MB'],
  ])('refuses an oversize %s without reading it', async (name, byteCount, limitText) => {
    const { stores } = await openTestStores();
    const file = { name, byteCount, readBytes: jest.fn() };
    const { flow } = createImportFlow(stores, [file]);

    await flow.chooseFiles();

    expect(flow.stage).toMatchObject({ files: [{ failure: expect.stringContaining(limitText) }] });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses the file that passes 50,000 activities, and reads none after it', async () => {
    const { stores } = await openTestStores();
    const lastFile = toPickedFile(buildFitFile());

    const { review } = await reviewFiles(stores, buildLongLog(49_999), buildLongLog(2), lastFile);

    const limitFailure = expect.stringContaining('50,000');
    expect(review.source.files.map(({ failure }) => failure)).toEqual([
      null,
      limitFailure,
      limitFailure,
    ]);
    expect(lastFile.readBytes).not.toHaveBeenCalled();
  });

  test('stops inside a CSV when cancelled, and deletes the picker’s copies', async () => {
    const { stores } = await openTestStores();
    const lastFile = toPickedFile(buildFitFile());
    const { flow, dependencies } = createImportFlow(stores, [buildLongLog(5000), lastFile]);
    reaction(
      () => flow.stage.name,
      () => setTimeout(() => setTimeout(() => flow.cancelReading())),
    );

    await flow.chooseFiles();

    expect(flow.stage.name).toBe('start');
    expect(lastFile.readBytes).not.toHaveBeenCalled();
    expect(dependencies.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('opens one picker for a double tap', async () => {
    const { stores } = await openTestStores();
    const { flow, dependencies } = createImportFlow(stores, [buildFitFile()]);

    await Promise.all([flow.chooseFiles(), flow.chooseFiles()]);

    expect(dependencies.pickFiles).toHaveBeenCalledTimes(1);
  });
});

describe('questions', () => {
  test('applies the last of two quick answers', async () => {
    const { stores } = await openTestStores();
    const { review } = await reviewFiles(stores, buildGarminCsvFile());
    const { source } = review;

    await Promise.all([
      source.setAnswers({ distanceUnit: 'km' }),
      source.setAnswers({ distanceUnit: 'mi' }),
    ]);

    expect(review.plan.selected).toMatchObject([{ distanceMeters: 12_875 }]);
    expect(review.hasOpenQuestion).toBe(false);
  });

  test('asks about an unknown sport name only once', async () => {
    const { stores } = await openTestStores();
    const { flow, review } = await reviewFiles(stores, buildLogFile('2027-05-01,Hyrox,60'));
    expect(review.hasOpenQuestion).toBe(true);
    await review.chooseSport(review.sportGroups[0].questionKeys, 'strength');
    await flow.saveImport();

    const later = await reviewFiles(stores, buildLogFile('2027-05-08,HYROX,60'));

    expect(later.review.plan.selected).toMatchObject([{ kind: 'strength' }]);
  });

  test('gathers the rarest of many unknown names into one question', async () => {
    const { stores } = await openTestStores();
    const rows = Array.from({ length: 30 }, (_, index) => `2027-05-01,Xq${index},60`);

    const { review } = await reviewFiles(stores, buildLogFile(...rows));

    expect(review.sportGroups.map(({ activityCount }) => activityCount)).toEqual([
      1, 1, 1, 1, 1, 1, 1, 23,
    ]);
  });

  test('leaves walks unticked, and keeps other sports as named cross-training', async () => {
    const { stores } = await openTestStores();

    await importFiles(stores, buildLogFile('2027-05-01,Walk,60', '2027-05-02,Rowing,30'));

    expect(stores.sessions.all).toMatchObject([{ kind: 'other', description: 'Rowing' }]);
  });
});

describe('saving', () => {
  test('sees a session that was logged after the review opened', async () => {
    const { stores } = await openTestStores();
    const { flow } = await reviewFiles(stores, buildLogFile(`${TODAY},Run,60`));
    await stores.sessions.addSession(null, buildSessionDraft({ status: 'completed' }));

    await flow.saveImport();

    expect(listCompletedSessions(stores)).toHaveLength(1);
  });

  test('imports once for a double tap', async () => {
    const { stores } = await openTestStores();
    const { flow } = await reviewFiles(stores, buildGpxFile());

    await Promise.all([flow.saveImport(), flow.saveImport()]);

    expect(stores.imports.recentBatches).toHaveLength(1);
  });
});
