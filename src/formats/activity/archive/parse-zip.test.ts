import {
  buildGpxFile,
  buildGzipFile,
  buildTcxFile,
  buildTextFile,
  buildZipFile,
} from '../../../../test/support/activity-fixtures';
import { buildGarminCsvFile } from '../../../../test/support/activity-fixtures-csv';
import { buildFitFile } from '../../../../test/support/activity-fixtures-fit';
import { MAX_FILE_BYTES } from '../limits';
import type { ActivityFile } from '../parsed-activity';
import { parseZip } from './parse-zip';

function parseEntries(...files: ActivityFile[]) {
  return parseZip(buildZipFile(files).bytes, {});
}

test('reads every entry, gzipped or not', async () => {
  const { activities } = await parseEntries(buildFitFile(), buildGzipFile(buildTcxFile()));

  expect(activities).toHaveLength(2);
});

test('reports an unreadable entry and continues', async () => {
  const result = await parseEntries(buildTextFile('<gpx>', 'broken.gpx'), buildGpxFile());

  expect(result).toMatchObject({
    activities: [{ sport: 'run' }],
    skippedRows: [
      { rowNumber: 1, fileName: 'broken.gpx', reason: expect.stringContaining('damaged') },
    ],
  });
});

test('ignores directories and hidden files', async () => {
  const { skippedRows } = await parseEntries(
    buildTextFile('', 'activities/'),
    buildTextFile('metadata', '__MACOSX/._activity.fit'),
    buildFitFile(),
  );

  expect(skippedRows).toEqual([]);
});

test('reports the ambiguities of its entries', async () => {
  const { ambiguities } = await parseEntries(buildGarminCsvFile(), buildFitFile());

  expect(ambiguities).toEqual(['distanceUnit']);
});

test.each([
  ['a workbook', buildTextFile('<Types/>', '[Content_Types].xml'), 'Save a spreadsheet as CSV'],
  ['a nested zip', buildZipFile([buildFitFile()]), 'Unzip it first'],
])('rejects %s', async (_, entry, expectedMessage) => {
  await expect(parseEntries(entry)).rejects.toThrow(expectedMessage);
});

test('applies the size limit to all gzipped entries together', async () => {
  const { bytes } = buildGzipFile({ name: 'zeros', bytes: new Uint8Array(MAX_FILE_BYTES * 0.6) });

  await expect(parseEntries({ name: 'a.gz', bytes }, { name: 'b.gz', bytes })).rejects.toThrow(
    '30 MB',
  );
});
