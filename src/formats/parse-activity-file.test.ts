import {
  buildCsvFile,
  buildGpxFile,
  buildGzipFile,
  buildTcxFile,
  buildTextFile,
  buildZipFile,
} from '../../test/support/activity-fixtures';
import {
  buildGarminCsvFile,
  buildIntervalsCsvFile,
  buildStravaCsvFile,
} from '../../test/support/activity-fixtures-csv';
import { buildFitFile } from '../../test/support/activity-fixtures-fit';
import {
  MAX_ACTIVITY_COUNT,
  MAX_FILE_BYTES,
  MAX_FIT_BYTES,
  parseActivityFile,
  type ActivityFile,
} from './parse-activity-file';

function buildLogFile(rowCount: number, row = '2026-03-14,45\n'): ActivityFile {
  return buildTextFile(`Date,Duration\n${row.repeat(rowCount)}`);
}

function padFile({ name, bytes }: ActivityFile, byteCount: number): ActivityFile {
  const paddedBytes = new Uint8Array(byteCount);
  paddedBytes.set(bytes);
  return { name, bytes: paddedBytes };
}

describe('format detection', () => {
  test.each([
    ['FIT', buildFitFile()],
    ['TCX', buildTcxFile()],
    ['GPX', buildGpxFile()],
    ['Strava CSV', buildStravaCsvFile()],
    ['Garmin CSV', buildGarminCsvFile()],
    ['intervals.icu CSV', buildIntervalsCsvFile()],
    ['gzipped TCX', buildGzipFile(buildTcxFile())],
    ['zipped FIT', buildZipFile([buildFitFile()])],
  ])('reads the same run from a %s file whatever its name', async (_, { bytes }) => {
    const { activities } = await parseActivityFile({ name: 'download.txt', bytes });

    expect(activities).toMatchObject([
      {
        sport: 'run',
        date: '2026-03-14',
        startedAt: '2026-03-14T07:30:00.000Z',
        durationSeconds: 2700,
        distanceMeters: expect.closeTo(8000, 1),
      },
    ]);
  });

  test.each([
    ['an empty file', buildTextFile(''), 'is empty'],
    ['UTF-16 text', buildTextFile('D\0a\0t\0e\0'), 'CSV UTF-8'],
    ['other XML', buildTextFile('<kml></kml>'), 'not a FIT, TCX, GPX or CSV file'],
    ['an unrelated table', buildCsvFile([['Name', 'Price']]), 'No Date and Duration columns'],
    ['a header without rows', buildLogFile(0), 'no completed activity'],
    ['only unreadable rows', buildLogFile(2, 'soon,45\n'), 'Row 2: “soon” is not a date'],
  ])('rejects %s and names the cause', async (_, file, expectedMessage) => {
    await expect(parseActivityFile(file)).rejects.toThrow(expectedMessage);
  });
});

describe('limits', () => {
  test('accepts a FIT file at the size limit', async () => {
    const { activities } = await parseActivityFile(padFile(buildFitFile(), MAX_FIT_BYTES));

    expect(activities).toHaveLength(1);
  });

  test('accepts the maximum activity count', async () => {
    const { activities } = await parseActivityFile(buildLogFile(MAX_ACTIVITY_COUNT));

    expect(activities).toHaveLength(MAX_ACTIVITY_COUNT);
  });

  test.each([
    ['a FIT file', () => padFile(buildFitFile(), MAX_FIT_BYTES + 1), '10 MB'],
    [
      'a gzipped FIT file',
      () => buildGzipFile(padFile(buildFitFile(), MAX_FIT_BYTES + 1)),
      '10 MB',
    ],
    ['a GPX file', () => padFile(buildGpxFile(), MAX_FILE_BYTES + 1), '30 MB'],
    ['an activity count', () => buildLogFile(MAX_ACTIVITY_COUNT + 1), '50,000'],
    ['a row count', () => buildLogFile(2 * MAX_ACTIVITY_COUNT + 1, 'x\n'), '100,000 rows'],
  ])('names the limit that %s exceeds', async (_, buildFile, expectedLimit) => {
    await expect(parseActivityFile(buildFile())).rejects.toMatchObject({
      code: 'limitExceeded',
      message: expect.stringContaining(expectedLimit),
    });
  });
});

describe('progress and cancellation', () => {
  test.each([
    ['CSV', buildLogFile(2000)],
    ['zip', buildZipFile([buildLogFile(1000), buildFitFile(), buildGpxFile()])],
  ])('reports increasing progress up to 1 for a %s file', async (_, file) => {
    const fractions: number[] = [];

    await parseActivityFile(file, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('stops at the next chunk when a timer aborts the signal', async () => {
    const signal = { aborted: false };
    const onProgress = jest.fn();
    setTimeout(() => (signal.aborted = true), 0);

    const parsing = parseActivityFile(buildLogFile(2000), { signal, onProgress });

    await expect(parsing).rejects.toMatchObject({ code: 'aborted' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('rejects when the signal is already aborted', async () => {
    const parsing = parseActivityFile(buildFitFile(), { signal: { aborted: true } });

    await expect(parsing).rejects.toMatchObject({ code: 'aborted' });
  });
});
