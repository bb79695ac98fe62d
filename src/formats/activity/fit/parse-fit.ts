import { getFitSportName, getFitSubSportName } from 'fit-file-parser/profile';

import { ActivityFileError } from '../activity-file-error';
import { getStartFromInstant } from '../activity-start';
import { classifySport } from '../classify-sport';
import { collectOutcomes, type ReadOutcome } from '../collect-activities';
import { assertRowCount } from '../limits';
import type { ParsedActivityFile, ParseOptions } from '../parsed-activity';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_HOUR } from '../units';
import {
  readMessages,
  readUnsignedField,
  splitFitChain,
  type FitMessage,
} from './read-fit-messages';

const MESSAGE = { fileId: 0, session: 18, activity: 34 };
const TIMESTAMP_FIELD = 253;
const FILE_TYPE_FIELD = 0;
const LOCAL_TIMESTAMP_FIELD = 5;
const SESSION_FIELD = {
  startTime: 2,
  sport: 5,
  subSport: 6,
  elapsedMilliseconds: 7,
  timerMilliseconds: 8,
  distanceCentimeters: 9,
  averageHeartRate: 16,
  trainingStressTenths: 35,
  rpeTenths: 193,
};
const ACTIVITY_FILE_TYPE = 4;
const FIT_EPOCH_SECONDS = Date.UTC(1989, 11, 31) / MILLISECONDS_PER_SECOND;
/** Smaller timestamps count seconds since the device was switched on. */
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const MAX_UTC_OFFSET_SECONDS = 14 * SECONDS_PER_HOUR;
const UNSPECIFIC_SPORTS = ['generic', 'training', 'fitness_equipment'];

function readSportName(session: FitMessage): string | null {
  const sportId = readUnsignedField(session, SESSION_FIELD.sport) || 0;
  const sport = getFitSportName(sportId) ?? `sport_${sportId}`;
  const subSport = getFitSubSportName(readUnsignedField(session, SESSION_FIELD.subSport));
  const isSubSportDecisive =
    subSport !== null &&
    subSport !== 'generic' &&
    (UNSPECIFIC_SPORTS.includes(sport) || subSport.startsWith('e_bike'));
  const name = isSubSportDecisive ? subSport : sport;
  return name === 'generic' ? null : name.replace(/_/g, ' ');
}

/** Drops a multisport recording's transitions, and its overall total when it has legs. */
function selectSessions(messages: readonly FitMessage[]): FitMessage[] {
  const sessions = messages.filter(
    (message) =>
      message.globalMessageNumber === MESSAGE.session &&
      !readSportName(message)?.endsWith('transition'),
  );
  const legs = sessions.filter((session) => readSportName(session) !== 'multisport');
  return legs.length > 0 ? legs : sessions;
}

/** Returns 0 when the offset is absent or impossible. */
function readUtcOffsetSeconds(messages: readonly FitMessage[]): number {
  const activity = messages.find((message) => message.globalMessageNumber === MESSAGE.activity);
  const offsetSeconds =
    readUnsignedField(activity, LOCAL_TIMESTAMP_FIELD) -
    readUnsignedField(activity, TIMESTAMP_FIELD);
  return Math.abs(offsetSeconds) <= MAX_UTC_OFFSET_SECONDS ? offsetSeconds : 0;
}

function readSession(
  session: FitMessage,
  utcOffsetSeconds: number,
  options: ParseOptions,
): ReadOutcome {
  const readField = (name: keyof typeof SESSION_FIELD): number =>
    readUnsignedField(session, SESSION_FIELD[name]);
  const elapsedSeconds = readField('elapsedMilliseconds') / MILLISECONDS_PER_SECOND;
  const durationSeconds =
    readField('timerMilliseconds') / MILLISECONDS_PER_SECOND || elapsedSeconds;
  const startTimestamp =
    readField('startTime') ||
    readUnsignedField(session, TIMESTAMP_FIELD) - Math.round(elapsedSeconds || durationSeconds);
  if (!(startTimestamp >= MIN_ABSOLUTE_TIMESTAMP)) {
    return { skipReason: 'It has no date, because the clock of the device was not set.' };
  }
  return {
    classification: classifySport(readSportName(session)),
    start: getStartFromInstant(FIT_EPOCH_SECONDS + startTimestamp, utcOffsetSeconds, options),
    durationSeconds,
    distanceMeters: readField('distanceCentimeters') / 100,
    averageHeartRate: readField('averageHeartRate'),
    rpe: readField('rpeTenths') / 10,
    trainingStressScore: readField('trainingStressTenths') / 10,
  };
}

export async function parseFit(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedActivityFile> {
  const outcomes: ReadOutcome[] = [];
  let hasActivityFile = false;
  for (const fileBytes of splitFitChain(bytes)) {
    const messages = await readMessages(fileBytes, Object.values(MESSAGE));
    const fileId = messages.find((message) => message.globalMessageNumber === MESSAGE.fileId);
    hasActivityFile ||= readUnsignedField(fileId, FILE_TYPE_FIELD) === ACTIVITY_FILE_TYPE;
    const utcOffsetSeconds = readUtcOffsetSeconds(messages);
    for (const session of selectSessions(messages)) {
      assertRowCount(outcomes.push(readSession(session, utcOffsetSeconds, options)));
    }
  }
  if (outcomes.length > 0) return collectOutcomes(outcomes);
  throw new ActivityFileError(
    hasActivityFile
      ? 'This FIT file has no activity summary. The recording may not have been saved.'
      : 'This FIT file is not an activity. It may hold settings, a course or a planned workout.',
  );
}
