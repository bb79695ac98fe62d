import { buildCsvFile } from '../../../../test/support/activity-fixtures';
import {
  buildGarminCsvFile,
  buildIntervalsCsvFile,
  buildStravaCsvFile,
  buildTrainingPeaksCsvFile,
} from '../../../../test/support/activity-fixtures-csv';
import type { ActivityFile, ParseOptions } from '../parsed-activity';
import { parseCsv } from './parse-csv';

async function readActivity({ bytes }: ActivityFile, options: ParseOptions = {}) {
  return (await parseCsv(bytes, options)).activities[0];
}

describe('Strava', () => {
  test('reads dates as UTC', async () => {
    const activity = await readActivity(buildStravaCsvFile(), { timeZone: 'Pacific/Honolulu' });

    expect(activity).toMatchObject({
      date: '2026-03-13',
      startedAt: '2026-03-14T07:30:00.000Z',
      isTimeZoneAssumed: false,
    });
  });

  test.each(['', '0.0'])('uses elapsed time when moving time is "%s"', async (movingTime) => {
    expect(await readActivity(buildStravaCsvFile([{ movingTime }]))).toMatchObject({
      durationSeconds: 3000,
    });
  });

  test('finds the columns of a translated export by position', async () => {
    const file = buildStravaCsvFile(
      [{ date: '14 mars 2026, 07:30:00', sport: 'Natation', heartRate: '141.6', rpe: '6.0' }],
      {
        date: 'Jour',
        summaryElapsedTime: 'Temps écoulé',
        elapsedTime: 'Temps écoulé',
        movingTime: 'Déplacement',
        heartRate: 'Pouls',
        rpe: 'Ressenti',
      },
    );

    expect(await readActivity(file)).toMatchObject({
      sport: 'swim',
      durationSeconds: 2700,
      distanceMeters: 8000,
      averageHeartRate: 142,
      rpe: 6,
    });
  });

  test('reads an early export that has no repeated columns', async () => {
    const file = buildCsvFile([
      ['Activity ID', 'Activity Date', 'Activity Type', 'Elapsed Time', 'Distance'],
      [1, 'Mar 14, 2026, 7:30:00 AM', 'Run', 2700, '8.00'],
    ]);

    expect(await readActivity(file, { timeZone: 'Asia/Tokyo' })).toMatchObject({
      startedAt: '2026-03-14T07:30:00.000Z',
      durationSeconds: 2700,
    });
  });
});

describe('Garmin Connect', () => {
  test('keeps the local date and flags the start time as zone-dependent', async () => {
    const activity = await readActivity(buildGarminCsvFile(), { timeZone: 'Asia/Tokyo' });

    expect(activity).toMatchObject({
      date: '2026-03-14',
      startedAt: '2026-03-13T22:30:00.000Z',
      isTimeZoneAssumed: true,
    });
  });

  test.each([
    ['Running', '8,25', 'km', 8250],
    ['Running', '5.00', 'mi', 8046.72],
    ['Pool Swim', '1,200', 'km', 1200],
    ['Pool Swim', '1.200', 'km', 1200],
    ['Pool Swim', '1,000', 'mi', 914.4],
    ['Track Running', '6,400', 'mi', 6400],
  ] as const)(
    'reads %s over %s with unit %s as %d m',
    async (sport, distance, distanceUnit, meters) => {
      const activity = await readActivity(buildGarminCsvFile([{ sport, distance }]), {
        distanceUnit,
      });

      expect(activity?.distanceMeters).toBeCloseTo(meters);
    },
  );

  test.each([
    ['00:08:02,2', 482.2],
    ['2:30', 150],
  ])('reads the time %s as %d s', async (time, durationSeconds) => {
    expect(await readActivity(buildGarminCsvFile([{ time }]))).toMatchObject({ durationSeconds });
  });

  test('finds the columns of a translated export by position', async () => {
    const file = buildGarminCsvFile([{ sport: 'ラン', heartRate: 150 }], {
      sport: '種類',
      date: '日付',
      favorite: 'お気に入り',
      time: 'タイム',
      heartRate: '平均心拍数',
    });

    expect(await readActivity(file)).toMatchObject({
      sport: 'run',
      durationSeconds: 2700,
      averageHeartRate: 150,
    });
  });

  test('does not take another column for an omitted heart rate', async () => {
    const file = buildGarminCsvFile([{ heartRate: 170 }], { heartRate: 'Avg Run Cadence' });

    expect(await readActivity(file)).toMatchObject({ averageHeartRate: null });
  });

  test('reads a training stress score of 0 as absent', async () => {
    expect(await readActivity(buildGarminCsvFile())).toMatchObject({ trainingStressScore: null });
  });
});

describe('TrainingPeaks', () => {
  test('reads decimal hours and effort, with no start time', async () => {
    const file = buildTrainingPeaksCsvFile([{ hours: '1.125', rpe: 6, trainingStressScore: 71.5 }]);

    expect(await readActivity(file)).toMatchObject({
      startedAt: null,
      durationSeconds: 4050,
      rpe: 6,
      trainingStressScore: 71.5,
    });
  });

  test('skips planned-only rows and days off', async () => {
    const { bytes } = buildTrainingPeaksCsvFile([{ hours: '' }, { sport: 'Day Off' }, {}]);

    expect((await parseCsv(bytes, {})).skippedRows).toEqual([
      { rowNumber: 2, reason: 'It has no duration.' },
      { rowNumber: 3, reason: 'It is a rest day.' },
    ]);
  });
});

describe('intervals.icu', () => {
  test('takes the date from local time and the start from UTC', async () => {
    const file = buildIntervalsCsvFile([{ localStart: '2026-03-13T21:30:00' }]);

    expect(await readActivity(file)).toMatchObject({
      date: '2026-03-13',
      startedAt: '2026-03-14T07:30:00.000Z',
      isTimeZoneAssumed: false,
    });
  });

  test('reads RPE and training load', async () => {
    const file = buildIntervalsCsvFile([{ rpe: '4.0', trainingLoad: 55 }]);

    expect(await readActivity(file)).toMatchObject({ rpe: 4, trainingStressScore: 55 });
  });
});
