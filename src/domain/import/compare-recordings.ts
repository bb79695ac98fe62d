import { clampToRange } from '../numbers';
import {
  isWallClockTime,
  MILLISECONDS_PER_MINUTE,
  toWallClockTime,
  type Recording,
} from './recording';

const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

/** Formats of one activity start seconds apart, and a spreadsheet omits the seconds. */
const START_TOLERANCE_MS = { min: 15_000, max: 60_000 };
const UTC_OFFSET_HOURS = { min: -12, max: 14 };
const UTC_OFFSET_STEP_MS = 15 * MILLISECONDS_PER_MINUTE;
/** A start from 22:00 to 04:00 is likely to have another date in the zone where it took place. */
const MIDNIGHT_SHIFT_HOURS = [2, -4];

/** Gaps are fractions of the larger value. */
const MAX_GAP = { similar: 0.2, sameDistance: 0.03, loose: 0.5 };
const DURATION_TOLERANCE_MINUTES = 5;

/** Stronger evidence ranks first. The step exceeds the sum of the gaps that break a tie. */
const EVIDENCE_RANKS = { sameStart: 0, overlap: 10, sameDate: 20, otherZone: 30, midnight: 40 };
type Evidence = keyof typeof EVIDENCE_RANKS;

function computeGap(first: number, second: number): number {
  return Math.abs(first - second) / Math.max(first, second);
}

function computeDistanceGap(first: Recording, second: Recording): number | null {
  return first.distanceMeters && second.distanceMeters
    ? computeGap(first.distanceMeters, second.distanceMeters)
    : null;
}

function hasCompatibleKind(first: Recording, second: Recording): boolean {
  return first.kind === second.kind || first.kind === null || second.kind === null;
}

function hasSimilarSize(first: Recording, second: Recording): boolean {
  const durationGap = computeGap(first.minutes, second.minutes);
  const distanceGap = computeDistanceGap(first, second);
  if (distanceGap !== null && distanceGap > MAX_GAP.similar) return false;
  // One format includes the pauses that another leaves out.
  if (distanceGap !== null && distanceGap <= MAX_GAP.sameDistance)
    return durationGap <= MAX_GAP.loose;
  return (
    durationGap <= MAX_GAP.similar ||
    Math.abs(first.minutes - second.minutes) <= DURATION_TOLERANCE_MINUTES
  );
}

function isAlike(first: Recording, second: Recording): boolean {
  return hasCompatibleKind(first, second) && hasSimilarSize(first, second);
}

/** True when some time zone shows `wallClockStart` at the instant `startTime`. */
function isSameStartInAnyZone(wallClockStart: string, startTime: number): boolean {
  const offset = Date.parse(`${wallClockStart}Z`) - startTime;
  const zoneOffset = Math.round(offset / UTC_OFFSET_STEP_MS) * UTC_OFFSET_STEP_MS;
  const offsetHours = zoneOffset / MILLISECONDS_PER_HOUR;
  const tolerance = START_TOLERANCE_MS[wallClockStart.endsWith(':00') ? 'max' : 'min'];
  return (
    offsetHours === clampToRange(offsetHours, UTC_OFFSET_HOURS) &&
    Math.abs(offset - zoneOffset) <= tolerance
  );
}

type TimedRecording = Recording & { startedAt: string; startTime: number };

function hasStart(recording: Recording): recording is TimedRecording {
  return recording.startTime !== null;
}

function compareStarts(first: TimedRecording, second: TimedRecording): Evidence | null {
  const startGap = Math.abs(first.startTime - second.startTime);
  const shorterDuration = Math.min(first.minutes, second.minutes) * MILLISECONDS_PER_MINUTE;
  // Manual entries in one file can share a placeholder start, so there it proves nothing.
  const isSameStart =
    first.fileIndex !== second.fileIndex &&
    startGap <= clampToRange(shorterDuration / 4, START_TOLERANCE_MS);
  if (isSameStart && (hasCompatibleKind(first, second) || hasSimilarSize(first, second)))
    return 'sameStart';
  if (!isAlike(first, second)) return null;
  if (startGap < shorterDuration / 2) return 'overlap';
  if (isWallClockTime(first.startedAt) === isWallClockTime(second.startedAt)) return null;
  const [wallClock, instant] = isWallClockTime(first.startedAt) ? [first, second] : [second, first];
  return isSameStartInAnyZone(wallClock.startedAt, instant.startTime) ? 'otherZone' : null;
}

function startsNearDay({ startTime }: Recording, epochDay: number): boolean {
  if (startTime === null) return false;
  const wallClockTime = toWallClockTime(startTime);
  return MIDNIGHT_SHIFT_HOURS.some(
    (hours) =>
      Math.floor((wallClockTime + hours * MILLISECONDS_PER_HOUR) / MILLISECONDS_PER_DAY) ===
      epochDay,
  );
}

function compareDates(activity: Recording, known: Recording): Evidence | null {
  if (activity.epochDay === known.epochDay) {
    const isLooselyAlike =
      known.isDurationAssumed &&
      activity.kind === known.kind &&
      computeGap(activity.minutes, known.minutes) <= MAX_GAP.loose;
    return isLooselyAlike || isAlike(activity, known) ? 'sameDate' : null;
  }
  const isAcrossMidnight =
    isAlike(activity, known) &&
    (startsNearDay(activity, known.epochDay) || startsNearDay(known, activity.epochDay));
  return isAcrossMidnight ? 'midnight' : null;
}

/** Returns null for two different sessions. Otherwise a lower cost is a closer match. */
export function computeMatchCost(activity: Recording, known: Recording): number | null {
  const evidence =
    hasStart(activity) && hasStart(known)
      ? compareStarts(activity, known)
      : compareDates(activity, known);
  if (evidence === null) return null;
  return (
    EVIDENCE_RANKS[evidence] +
    Number(activity.kind !== known.kind) +
    computeGap(activity.minutes, known.minutes) +
    (computeDistanceGap(activity, known) ?? 0)
  );
}
