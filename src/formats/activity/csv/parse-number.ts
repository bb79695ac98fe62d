/** In `1,200` and `1.200` the separator either starts a fraction or groups thousands. */
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER_PATTERN = /^\d{1,3}([.,'’\s])\d{3}(?:\1\d{3})*(?:[.,]\d+)?$/;

/** Returns the decimal separator that `text` proves, if any. */
export function findDecimalSeparator(text: string): string | undefined {
  return AMBIGUOUS_NUMBER_PATTERN.test(text) ? undefined : /^[\d.,]*([.,])\d+$/.exec(text)?.[1];
}

/**
 * Parses a non-negative number, or returns NaN. A number such as `1,200` has a fraction unless
 * `groupSeparators` contains its separator.
 */
export function parseNumber(text: string, groupSeparators = ''): number {
  const ambiguousSeparator = AMBIGUOUS_NUMBER_PATTERN.exec(text)?.[1];
  const isGrouped =
    ambiguousSeparator !== undefined && groupSeparators.includes(ambiguousSeparator);
  if (!isGrouped && DECIMAL_NUMBER_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  if (groupSeparator === undefined) return NaN;
  return Number(text.split(groupSeparator).join('').replace(',', '.'));
}
