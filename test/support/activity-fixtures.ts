import { gzipSync, strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { ActivityFile } from '../../src/formats/parse-activity-file';

export interface ActivityFixture {
  /** The name as the format writes it. */
  sport?: string;
  /** A UTC instant. */
  startedAt?: string;
  durationSeconds?: number;
  distanceMeters?: number;
  averageHeartRate?: number;
}

/** Every builder writes this run by default, so that the files describe one activity. */
export const DEFAULT_ACTIVITY = {
  sport: 'running',
  startedAt: '2026-03-14T07:30:00.000Z',
  durationSeconds: 2700,
  distanceMeters: 8000,
};

const METERS_PER_LATITUDE_DEGREE = 111_194.93;
const ARCHIVE_OPTIONS = { mtime: DEFAULT_ACTIVITY.startedAt };

export function buildTextFile(text: string, name = 'activities.csv'): ActivityFile {
  return { name, bytes: strToU8(text) };
}

/** The first row is the header. */
export function buildCsvFile(rows: (string | number)[][], delimiter = ','): ActivityFile {
  return buildTextFile(Papa.unparse(rows, { delimiter, newline: '\n' }));
}

export function buildGzipFile({ name, bytes }: ActivityFile): ActivityFile {
  return { name: `${name}.gz`, bytes: gzipSync(bytes, ARCHIVE_OPTIONS) };
}

export function buildZipFile(files: ActivityFile[]): ActivityFile {
  const entries = Object.fromEntries(files.map(({ name, bytes }) => [name, bytes]));
  return { name: 'export.zip', bytes: zipSync(entries, ARCHIVE_OPTIONS) };
}

export function buildTcxFile(fixtures: ActivityFixture[] = [{}]): ActivityFile {
  const activities = fixtures.map((fixture) => {
    const activity = { ...DEFAULT_ACTIVITY, ...fixture };
    return `<Activity Sport="${activity.sport}">
      <Id>${activity.startedAt}</Id>
      <Lap StartTime="${activity.startedAt}">
        <TotalTimeSeconds>${activity.durationSeconds}</TotalTimeSeconds>
        <DistanceMeters>${activity.distanceMeters}</DistanceMeters>
        <AverageHeartRateBpm><Value>${activity.averageHeartRate ?? 0}</Value></AverageHeartRateBpm>
      </Lap>
    </Activity>`;
  });
  return buildTextFile(
    `<?xml version="1.0" encoding="UTF-8"?>
    <TrainingCenterDatabase><Activities>${activities.join('')}</Activities></TrainingCenterDatabase>`,
    'activity.tcx',
  );
}

/** Each track has two points, the second due north of the first. */
export function buildGpxFile(fixtures: ActivityFixture[] = [{}]): ActivityFile {
  const tracks = fixtures.map((fixture) => {
    const activity = { ...DEFAULT_ACTIVITY, ...fixture };
    const points = [0, 1].map((fraction) => {
      const latitude = (fraction * activity.distanceMeters) / METERS_PER_LATITUDE_DEGREE;
      const time = Date.parse(activity.startedAt) + fraction * activity.durationSeconds * 1000;
      return `<trkpt lat="${latitude}" lon="10">
        <time>${new Date(time).toISOString()}</time>
        <extensions><ns3:hr>${activity.averageHeartRate ?? 0}</ns3:hr></extensions>
      </trkpt>`;
    });
    return `<trk><type>${activity.sport}</type><trkseg>${points.join('')}</trkseg></trk>`;
  });
  return buildTextFile(
    `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.1">${tracks.join('')}</gpx>`,
    'activity.gpx',
  );
}
