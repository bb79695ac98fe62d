import { tzOffset } from '@date-fns/tz/tzOffset';

import { formatUtcDate, type DateTime } from './parse-date-time';
import type { ParsedActivity, ParseOptions } from './parsed-activity';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_MINUTE } from './units';

export type ActivityStart = Pick<ParsedActivity, 'date' | 'startedAt' | 'isTimeZoneAssumed'>;

function toDate(epochSeconds: number): Date {
  return new Date(epochSeconds * MILLISECONDS_PER_SECOND);
}

function getZoneOffsetSeconds(epochSeconds: number, { timeZone }: ParseOptions): number {
  const instant = toDate(epochSeconds);
  const offsetMinutes = timeZone ? tzOffset(timeZone, instant) : -instant.getTimezoneOffset();
  return offsetMinutes * SECONDS_PER_MINUTE;
}

/** Treats a `dateTime` that has no offset as UTC. */
export function toEpochSeconds({ date, time }: DateTime): number {
  const midnightSeconds = Date.parse(date) / MILLISECONDS_PER_SECOND;
  return midnightSeconds + (time?.secondsOfDay ?? 0) - (time?.utcOffsetSeconds ?? 0);
}

/** A `utcOffsetSeconds` of 0 does not locate the athlete, so `options.timeZone` sets the date. */
export function getStartFromInstant(
  epochSeconds: number,
  utcOffsetSeconds: number,
  options: ParseOptions,
): ActivityStart {
  const offsetSeconds = utcOffsetSeconds || getZoneOffsetSeconds(epochSeconds, options);
  return {
    date: formatUtcDate(toDate(epochSeconds + offsetSeconds)),
    startedAt: toDate(epochSeconds).toISOString(),
    isTimeZoneAssumed: false,
  };
}

export function getStartFromDateTime(dateTime: DateTime, options: ParseOptions): ActivityStart {
  const { date, time } = dateTime;
  if (!time) return { date, startedAt: null, isTimeZoneAssumed: false };
  const epochSeconds = toEpochSeconds(dateTime);
  if (time.utcOffsetSeconds !== null) {
    return getStartFromInstant(epochSeconds, time.utcOffsetSeconds, options);
  }
  // The second lookup corrects the first near a daylight-saving transition.
  const estimatedSeconds = epochSeconds - getZoneOffsetSeconds(epochSeconds, options);
  const startSeconds = epochSeconds - getZoneOffsetSeconds(estimatedSeconds, options);
  return { date, startedAt: toDate(startSeconds).toISOString(), isTimeZoneAssumed: true };
}
