import { buildFitFile, repairFitChecksums } from '../../../../test/support/activity-fixtures-fit';
import { parseFit } from './parse-fit';

async function readActivities(...fixture: Parameters<typeof buildFitFile>) {
  return (await parseFit(buildFitFile(...fixture).bytes, { timeZone: 'Asia/Tokyo' })).activities;
}

test('uses timer time and not elapsed time', async () => {
  const activities = await readActivities([{ durationSeconds: 1800.5, elapsedSeconds: 4000 }]);

  expect(activities).toMatchObject([{ durationSeconds: 1800.5 }]);
});

test('uses elapsed time when timer time is absent', async () => {
  const activities = await readActivities([{ durationSeconds: undefined, elapsedSeconds: 4000 }]);

  expect(activities).toMatchObject([{ durationSeconds: 4000 }]);
});

test('reads RPE, heart rate and training stress score', async () => {
  const effort = { rpe: 7, averageHeartRate: 151, trainingStressScore: 82.5 };

  expect(await readActivities([effort])).toMatchObject([effort]);
});

test('reads an RPE of 0 as unrated', async () => {
  expect(await readActivities([{ rpe: 0 }])).toMatchObject([{ rpe: null }]);
});

test.each([
  ['training', 'strength_training', 'strength', 'main'],
  ['fitness_equipment', 'indoor_rowing', 'other', 'crossTraining'],
  ['cycling', 'e_bike_fitness', 'other', 'light'],
  ['generic', 'generic', 'other', 'missing'],
])(
  'reads sport %s with sub-sport %s as %s, %s',
  async (fitSport, subSport, sport, sportCategory) => {
    expect(await readActivities([{ sport: fitSport, subSport }])).toMatchObject([
      { sport, sportCategory },
    ]);
  },
);

test('keeps only the legs of a triathlon', async () => {
  const sports = ['multisport', 'swimming', 'transition', 'cycling', 'transition', 'running'];

  const activities = await readActivities(sports.map((sport) => ({ sport })));

  expect(activities.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run']);
});

test.each([
  [-18_000, '2026-03-14'],
  [undefined, '2026-03-15'],
  [0, '2026-03-15'],
  [-900_000, '2026-03-15'],
])('dates a session with UTC offset %s on %s in Tokyo', async (utcOffsetSeconds, date) => {
  const sessions = [{ startedAt: '2026-03-14T23:30:00Z' }];

  expect(await readActivities(sessions, { utcOffsetSeconds })).toMatchObject([{ date }]);
});

test('reads every file of a chain', async () => {
  const bytes = Uint8Array.from([
    ...buildFitFile().bytes,
    ...buildFitFile([{ sport: 'cycling' }]).bytes,
  ]);

  const { activities } = await parseFit(bytes, {});

  expect(activities.map(({ sport }) => sport)).toEqual(['run', 'bike']);
});

test('reads a file whose records have compressed timestamps', async () => {
  const heartRateDefinition = [0x41, 0, 0, 20, 0, 1, 3, 1, 2];
  const compressedRecord = [0xa5, 140];
  const data = buildFitFile([{}], { utcOffsetSeconds: 3600 }).bytes.subarray(0, -2);
  const bytes = Uint8Array.from([...data, ...heartRateDefinition, ...compressedRecord, 0, 0]);

  const { activities } = await parseFit(repairFitChecksums(bytes), {});

  expect(activities).toMatchObject([{ sport: 'run', durationSeconds: 2700 }]);
});

test('skips a session whose time counts from power-on', async () => {
  const { bytes } = buildFitFile([{ startedAt: '1990-07-18T06:00:00Z' }]);

  const { skippedRows } = await parseFit(bytes, {});

  expect(skippedRows).toEqual([{ rowNumber: 1, reason: expect.stringContaining('no date') }]);
});

test.each([
  ['a settings file', buildFitFile([], { fileType: 2 }).bytes, 'not an activity'],
  ['an activity without a session', buildFitFile([]).bytes, 'no activity summary'],
  ['a truncated file', buildFitFile().bytes.subarray(0, -5), 'damaged or incomplete'],
  ['a checksum mismatch', buildFitFile().bytes.fill(7, -6, -4), 'damaged or incomplete'],
])('rejects %s', async (_, bytes, expectedMessage) => {
  await expect(parseFit(bytes, {})).rejects.toThrow(expectedMessage);
});
