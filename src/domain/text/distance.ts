import { parseNumber, parseWholeNumber } from '../input/parse-number';
import type { DistanceUnit } from '../model/settings';
import type { SessionKind } from '../model/sport';
import { formatDecimal, formatInteger } from './format-quantity';

export type DisplayUnit = DistanceUnit | 'm';

export const METERS_PER_UNIT = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };

export function getDisplayUnit(kind: SessionKind, distanceUnit: DistanceUnit): DisplayUnit {
  return kind === 'swim' ? 'm' : distanceUnit;
}

export function formatDistanceInput(meters: number | null, unit: DisplayUnit): string {
  return meters === null ? '' : formatDecimal(meters / METERS_PER_UNIT[unit]);
}

export function formatDistance(meters: number, unit: DisplayUnit): string {
  if (unit === 'm') return `${formatInteger(meters)} m`;
  return `${formatDecimal(Math.round((meters / METERS_PER_UNIT[unit]) * 10) / 10)} ${unit}`;
}

/** Returns whole meters, or null when `text` is not a number. */
export function parseDistance(text: string, unit: DisplayUnit): number | null {
  const unitPattern = new RegExp(`${unit}$`, 'i');
  const value = unit === 'm' ? parseWholeNumber(text, unitPattern) : parseNumber(text, unitPattern);
  return value === null ? null : Math.round(value * METERS_PER_UNIT[unit]);
}
