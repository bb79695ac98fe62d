import { METERS_PER_UNIT } from '../../../domain/text/distance';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../units';

/** Pairs a pattern for one lowercase word with that unit's size in seconds or meters. */
export type UnitTable = readonly (readonly [RegExp, number])[];

export const DURATION_UNITS: UnitTable = [
  [/^(hh?|hrs?|hours?|std|stunden?|heures?|horas?|ore|uur)$/, SECONDS_PER_HOUR],
  [/^(mm?|mn|mins?|minut(e[snr]?|os?|i)|['′’])$/, SECONDS_PER_MINUTE],
  [/^(ss?|se[ck]s?|se[ck][ou]nd(s|es?|en)?|segundos?|")$/, 1],
];

export const DISTANCE_UNITS: UnitTable = [
  [/^(k|kms?|kilomet(er|re|ro)s?)$/, METERS_PER_UNIT.km],
  [/^(m|met(er|re|ro)s?)$/, METERS_PER_UNIT.m],
  [/^(mi|miles?|meilen|millas)$/, METERS_PER_UNIT.mi],
  [/^(yds?|yards?)$/, METERS_PER_UNIT.yd],
];

export function findUnitSize(word: string, units: UnitTable): number | undefined {
  return units.find(([pattern]) => pattern.test(word))?.[1];
}
