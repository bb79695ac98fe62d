import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../units';
import type { CsvConventions } from './infer-conventions';
import { parseNumber } from './parse-number';
import { DURATION_UNITS, findUnitSize } from './unit-words';

const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?([.,]\d+)?(?:\s*(?:h|hrs?|min))?$/i;
const QUANTITY_PATTERN = /^(\d+(?:[.,]\d+)?)\s*([a-z]+|['′’"])?[\s.,]*/;

function parseClock(match: RegExpExecArray, conventions: CsvConventions): number {
  const [, first, second, third, fractionText] = match;
  const fraction = parseNumber(fractionText ?? '0');
  const startsWithHours =
    third !== undefined || (!fractionText && Number(first) < conventions.minClockMinutes);
  const unitSeconds = startsWithHours ? SECONDS_PER_HOUR : SECONDS_PER_MINUTE;
  return (
    Number(first) * unitSeconds +
    (Number(second) * unitSeconds) / 60 +
    Number(third ?? 0) +
    fraction
  );
}

/** Parses `1h 30m`, `1h30`, `90 min` and `PT1H30M`. */
function parseQuantities(text: string): number {
  let remainder = text.toLowerCase().replace(/^pt/, '');
  let seconds = 0;
  let previousUnitSeconds = NaN;
  do {
    const [matchedText, amount = '', unitWord] = QUANTITY_PATTERN.exec(remainder) ?? [];
    if (matchedText === undefined) return NaN;
    const unitSeconds = unitWord
      ? (findUnitSize(unitWord, DURATION_UNITS) ?? NaN)
      : previousUnitSeconds / 60;
    seconds += parseNumber(amount) * unitSeconds;
    previousUnitSeconds = unitSeconds;
    remainder = remainder.slice(matchedText.length);
  } while (remainder !== '');
  return seconds;
}

/** Returns seconds: 0 for an empty `text`, and NaN for an unreadable one. */
export function parseDuration(text: string, conventions: CsvConventions): number {
  if (text === '') return 0;
  const clockMatch = CLOCK_PATTERN.exec(text);
  if (clockMatch) return parseClock(clockMatch, conventions);
  const { secondsPerUnit, groupSeparator } = conventions;
  // No session lasts a thousand hours, so `1,250` hours has a fraction.
  const amount = parseNumber(text, secondsPerUnit === SECONDS_PER_HOUR ? '' : groupSeparator);
  return Number.isNaN(amount) ? parseQuantities(text) : amount * secondsPerUnit;
}
