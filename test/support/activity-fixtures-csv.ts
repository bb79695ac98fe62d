import type { ActivityFile } from '../../src/formats/parse-activity-file';
import { buildCsvFile } from './activity-fixtures';

/** For each column: its English header and its default value, which describes one 8 km run. */
type Columns<Key extends string> = Record<Key, [header: string, defaultValue: string]>;
type Row<Key extends string> = Partial<Record<Key, string | number>>;

/** The returned builder takes rows, and optionally translated headers. */
function createCsvBuilder<Key extends string>(columns: Columns<Key>) {
  const keys = Object.keys(columns) as Key[];
  return (rows: Row<Key>[] = [{}], headers: Row<Key> = {}): ActivityFile =>
    buildCsvFile([
      keys.map((key) => headers[key] ?? columns[key][0]),
      ...rows.map((row) => keys.map((key) => row[key] ?? columns[key][1])),
    ]);
}

function buildUnusedColumns(prefix: string, columnCount: number): object {
  const names = Array.from({ length: columnCount }, (_, index) => `${prefix} ${index}`);
  return Object.fromEntries(names.map((name) => [name, [name, '3.0']]));
}

export const buildStravaCsvFile = createCsvBuilder({
  id: ['Activity ID', '1'],
  date: ['Activity Date', 'Mar 14, 2026, 7:30:00 AM'],
  name: ['Activity Name', 'Morning Run'],
  sport: ['Activity Type', 'Run'],
  description: ['Activity Description', ''],
  summaryElapsedTime: ['Elapsed Time', '3000'],
  summaryDistance: ['Distance', '8.00'],
  relativeEffort: ['Relative Effort', '9'],
  elapsedTime: ['Elapsed Time', '3000.0'],
  movingTime: ['Moving Time', '2700.0'],
  distance: ['Distance', '8000.0'],
  ...buildUnusedColumns('Speed', 13),
  heartRate: ['Average Heart Rate', ''],
  ...buildUnusedColumns('Power', 11),
  rpe: ['Perceived Exertion', ''],
});

export const buildGarminCsvFile = createCsvBuilder({
  sport: ['Activity Type', 'Running'],
  date: ['Date', '2026-03-14 07:30:00'],
  favorite: ['Favorite', 'false'],
  title: ['Title', 'Morning Run'],
  distance: ['Distance', '8.00'],
  calories: ['Calories', '540'],
  time: ['Time', '00:45:00'],
  heartRate: ['Avg HR', '--'],
  trainingStressScore: ['Training Stress Score®', '0.0'],
  movingTime: ['Moving Time', '00:44:00'],
});

export const buildTrainingPeaksCsvFile = createCsvBuilder({
  title: ['Title', 'Easy run'],
  sport: ['WorkoutType', 'Run'],
  plannedHours: ['PlannedDuration', '1'],
  date: ['WorkoutDay', '2026-03-14'],
  distance: ['DistanceInMeters', '8000'],
  hours: ['TimeTotalInHours', '0.75'],
  heartRate: ['HeartRateAverage', ''],
  trainingStressScore: ['TSS', ''],
  rpe: ['Rpe', '0'],
});

export const buildIntervalsCsvFile = createCsvBuilder({
  id: ['id', 'i1'],
  localStart: ['start_date_local', '2026-03-14T07:30:00'],
  sport: ['type', 'Run'],
  utcStart: ['start_date', '2026-03-14T07:30:00Z'],
  movingTime: ['moving_time', '2700'],
  distance: ['distance', '8000.0'],
  trainingLoad: ['icu_training_load', ''],
  rpe: ['icu_rpe', ''],
});
