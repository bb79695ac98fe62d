import { ActivityFileError } from '../activity-file-error';
import { getStartFromDateTime, toEpochSeconds } from '../activity-start';
import { classifySport } from '../classify-sport';
import { collectOutcomes, type ReadOutcome } from '../collect-activities';
import { parseDateTime } from '../parse-date-time';
import type { ParsedActivityFile, ParseOptions } from '../parsed-activity';
import { averageReadings, sumValues } from '../statistics';
import {
  findChildren,
  findDescendants,
  parseXml,
  readAttribute,
  readNumber,
  readText,
  type XmlElement,
} from './xml-tree';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const STRAVA_SPORT_NAMES = new Map([
  ['1', 'Ride'],
  ['4', 'Hike'],
  ['9', 'Run'],
  ['10', 'Walk'],
  ['16', 'Swim'],
]);
/** Route planners that must write times start them at the first midnight of 2010. */
const PLACEHOLDER_START_PATTERN = /^(2009-12-31T23|2010-01-01T00):00:00/;

/** Sums haversine distances. Returns NaN for fewer than two positions. */
function measureSegmentMeters(points: readonly XmlElement[]): number {
  const positions = points
    .map((point) => ({
      latitude: parseFloat(readAttribute(point, 'lat')) * RADIANS_PER_DEGREE,
      longitude: parseFloat(readAttribute(point, 'lon')) * RADIANS_PER_DEGREE,
    }))
    // Devices write 0, 0 before their first satellite fix.
    .filter(({ latitude, longitude }) => Math.abs(latitude) + Math.abs(longitude) > 0);
  const stepsMeters = positions.slice(1).map((end, index) => {
    const start = positions[index] ?? end;
    const haversine =
      Math.sin((end.latitude - start.latitude) / 2) ** 2 +
      Math.cos(start.latitude) *
        Math.cos(end.latitude) *
        Math.sin((end.longitude - start.longitude) / 2) ** 2;
    return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
  });
  return sumValues(stepsMeters);
}

function readTrack(track: XmlElement, options: ParseOptions): ReadOutcome | null {
  const segments = findChildren(track, 'trkseg').map((segment) => findChildren(segment, 'trkpt'));
  const times = segments
    .flat()
    .map((point) => readText(point, 'time'))
    .filter((time) => time !== '');
  const firstTime = times[0] ?? '';
  const start = parseDateTime(firstTime);
  const end = parseDateTime(times[times.length - 1] ?? '');
  if (!start || !end || PLACEHOLDER_START_PATTERN.test(firstTime)) return null;
  const type = readText(track, 'type');
  return {
    classification: classifySport(STRAVA_SPORT_NAMES.get(type) ?? type),
    start: getStartFromDateTime(start, options),
    durationSeconds: toEpochSeconds(end) - toEpochSeconds(start),
    distanceMeters: sumValues(segments.map(measureSegmentMeters)),
    averageHeartRate: averageReadings(
      findDescendants(track, 'hr').map((reading) => readNumber(reading)),
    ),
  };
}

export function parseGpx(bytes: Uint8Array, options: ParseOptions): ParsedActivityFile {
  const tracks = findChildren(parseXml(bytes, 'gpx', 'GPX'), 'trk');
  const outcomes = tracks.map((track) => readTrack(track, options));
  if (outcomes.every((outcome) => outcome === null)) {
    throw new ActivityFileError('This is a route, not a recorded activity: it has no times.');
  }
  return collectOutcomes(
    outcomes.map((outcome) => outcome ?? { skipReason: 'The track has no recorded times.' }),
  );
}
