/** Reads `7.5` or `7,5`, with an optional sign and an optional trailing `unitPattern`. */
export function parseNumber(text: string, unitPattern?: RegExp): number | null {
  const digits = (unitPattern ? text.trim().replace(unitPattern, '') : text)
    .trim()
    .replace('−', '-');
  return /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : null;
}

const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const HOURS_AND_MINUTES_PATTERN = /^(\d+)\s*h\s*([0-5]?\d)\s*(?:m|min)?$/i;
const HOURS_SUFFIX = /h(?:rs?|ours?)?$/i;
const MINUTES_SUFFIX = /m(?:ins?|inutes?)?$/i;

/** Reads `90`, `1:30`, `1h30`, `1,5h` or `90 min` as minutes. A bare number is in `bareUnit`. */
export function parseDuration(
  text: string,
  bareUnit: 'minutes' | 'hours' = 'minutes',
): number | null {
  const trimmed = text.trim();
  const match = CLOCK_PATTERN.exec(trimmed) ?? HOURS_AND_MINUTES_PATTERN.exec(trimmed);
  if (match) return Number(match[1]) * 60 + Number(match[2]);
  const isHours =
    HOURS_SUFFIX.test(trimmed) || (bareUnit === 'hours' && !MINUTES_SUFFIX.test(trimmed));
  if (!isHours) return parseWholeNumber(trimmed, MINUTES_SUFFIX);
  const hours = parseNumber(trimmed, HOURS_SUFFIX);
  // Rounding removes the floating-point error of a product such as 1.1 × 60.
  return hours === null ? null : Math.round(hours * 60_000) / 1000;
}

/** Like `parseNumber`, but reads `1,500` and `1.500` as thousands: for whole units such as metres. */
export function parseWholeNumber(text: string, unitPattern?: RegExp): number | null {
  return parseNumber(text.replace(/(\d)[.,\s](?=\d{3}(?!\d))/g, '$1'), unitPattern);
}
