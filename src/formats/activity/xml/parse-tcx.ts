import { ActivityFileError } from '../activity-file-error';
import { getStartFromDateTime } from '../activity-start';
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

/** Weights lap averages by duration. Some exporters write heart rate only on track points. */
function readAverageHeartRate(activity: XmlElement, laps: readonly XmlElement[]): number {
  const measuredLaps = laps
    .map((lap) => ({
      heartRate: readNumber(lap, 'AverageHeartRateBpm', 'Value'),
      seconds: readNumber(lap, 'TotalTimeSeconds'),
    }))
    .filter(({ heartRate }) => heartRate > 0);
  if (measuredLaps.length === 0) {
    const readings = findDescendants(activity, 'HeartRateBpm');
    return averageReadings(readings.map((reading) => readNumber(reading, 'Value')));
  }
  const weightedSum = sumValues(measuredLaps.map((lap) => lap.heartRate * lap.seconds));
  return weightedSum / sumValues(measuredLaps.map((lap) => lap.seconds));
}

function readActivity(activity: XmlElement, options: ParseOptions): ReadOutcome {
  const laps = findChildren(activity, 'Lap');
  const dateTime =
    parseDateTime(readText(activity, 'Id')) ?? parseDateTime(readAttribute(laps[0], 'StartTime'));
  if (!dateTime) return { skipReason: 'It has no start time.' };
  const sportName = readAttribute(activity, 'Sport');
  return {
    // The schema has only Running, Biking and Other, so Other may be any sport, including a swim.
    classification: classifySport(sportName.toLowerCase() === 'other' ? null : sportName),
    start: getStartFromDateTime(dateTime, options),
    durationSeconds: sumValues(laps.map((lap) => readNumber(lap, 'TotalTimeSeconds'))),
    distanceMeters: sumValues(laps.map((lap) => readNumber(lap, 'DistanceMeters'))),
    averageHeartRate: readAverageHeartRate(activity, laps),
  };
}

export function parseTcx(bytes: Uint8Array, options: ParseOptions): ParsedActivityFile {
  const activities = findDescendants(parseXml(bytes, 'TrainingCenterDatabase', 'TCX'), 'Activity');
  if (activities.length === 0) {
    throw new ActivityFileError(
      'This TCX file is not an activity. It may hold a course or a planned workout.',
    );
  }
  return collectOutcomes(activities.map((activity) => readActivity(activity, options)));
}
