import * as fc from 'fast-check';

import {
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
  buildTrainingPeaksCsvFile,
} from '../../test/support/activity-fixtures-csv';
import { buildFitFile, repairFitChecksums } from '../../test/support/activity-fixtures-fit';
import { isLocalDate } from '../domain/dates/local-date';
import { ActivityFileError, parseActivityFile } from './parse-activity-file';

const RUN_PARAMETERS = { seed: 20260314, numRuns: 300 };
const FIT_FILE = buildFitFile([{ rpe: 5 }, { sport: 'cycling' }], { utcOffsetSeconds: 3600 });
const FILES = Object.entries({
  FIT: FIT_FILE,
  TCX: buildTcxFile([{ averageHeartRate: 140 }, {}]),
  GPX: buildGpxFile([{ averageHeartRate: 140 }, {}]),
  gzip: buildGzipFile(buildTcxFile()),
  zip: buildZipFile([buildGzipFile(FIT_FILE)]),
  Strava: buildStravaCsvFile([{}, {}]),
  Garmin: buildGarminCsvFile([{}, { sport: 'Pool Swim', distance: '1,500' }]),
  TrainingPeaks: buildTrainingPeaksCsvFile([{}, {}]),
  'intervals.icu': buildIntervalsCsvFile([{}, {}]),
  spreadsheet: buildTextFile('Date;Duration;km\n3/4/26 7:30;1h30;8,5\n14 Mar 2026;45:10;5 mi'),
});

const syntaxByte = fc.constantFrom(...new TextEncoder().encode('<>/"\',;:.-\r\n 09e'));
const mutationList = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), syntaxByte)), {
  minLength: 1,
  maxLength: 6,
});

function applyMutations(bytes: Uint8Array, mutations: [number, number][]): Uint8Array {
  const mutatedBytes = bytes.slice();
  for (const [index, value] of mutations) mutatedBytes[index % bytes.length] = value;
  return mutatedBytes;
}

async function expectValidResultOrFileError(bytes: Uint8Array): Promise<void> {
  const result = await parseActivityFile({ name: 'fuzz', bytes }).catch((error: unknown) => {
    if (error instanceof ActivityFileError) return null;
    throw error;
  });
  for (const { date, durationSeconds, distanceMeters } of result?.activities ?? []) {
    expect(isLocalDate(date)).toBe(true);
    expect(durationSeconds).toBeGreaterThan(0);
    expect(distanceMeters).not.toBeNaN();
  }
}

test.each(FILES)('handles every truncation of a %s file', async (_, { bytes }) => {
  for (let length = 0; length < bytes.length; length += 1) {
    await expectValidResultOrFileError(bytes.subarray(0, length));
  }
});

test.each(FILES)('handles mutations of a %s file', async (_, { bytes }) => {
  const property = fc.asyncProperty(mutationList, (mutations) =>
    expectValidResultOrFileError(applyMutations(bytes, mutations)),
  );

  await fc.assert(property, RUN_PARAMETERS);
});

test('handles mutations of a FIT file that pass the checksum', async () => {
  const property = fc.asyncProperty(mutationList, (mutations) =>
    expectValidResultOrFileError(repairFitChecksums(applyMutations(FIT_FILE.bytes, mutations))),
  );

  await fc.assert(property, RUN_PARAMETERS);
});
