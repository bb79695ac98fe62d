import type { ActivityKind } from '../../../domain/model/sport';
import { METERS_PER_UNIT } from '../../../domain/text/distance';
import { SECONDS_PER_HOUR } from '../units';
import type { CsvConventions } from './infer-conventions';
import { parseNumber } from './parse-number';
import { DISTANCE_UNITS, findUnitSize } from './unit-words';

interface Distance {
  /** NaN when the text is empty or unreadable. */
  meters: number;
  /** True when `meters` depends on `conventions.distanceUnit`. */
  isUnitAssumed: boolean;
}

const MAX_SWIM_KILOMETERS_PER_HOUR = 15;
const MAX_KILOMETERS_PER_HOUR = 150;
const SHORTEST_POOL_LENGTH = 25;

export function parseDistance(
  text: string,
  activity: { sport: ActivityKind; durationSeconds: number },
  conventions: CsvConventions,
): Distance {
  const unitWord = /[a-z]*$/i.exec(text)?.[0] ?? '';
  const amountText = text.slice(0, text.length - unitWord.length).trim();
  const metersPerUnit = unitWord
    ? (findUnitSize(unitWord.toLowerCase(), DISTANCE_UNITS) ?? NaN)
    : conventions.layout.metersPerUnit;
  if (metersPerUnit !== undefined) {
    // No session covers a thousand kilometers or miles, so `1,250` of them has a fraction.
    const groupSeparators = metersPerUnit > METERS_PER_UNIT.m ? '' : conventions.groupSeparator;
    return {
      meters: parseNumber(amountText, groupSeparators) * metersPerUnit,
      isUnitAssumed: false,
    };
  }

  // One column often mixes units: swims and track runs are in meters or yards. The speed tells.
  const isSwim = activity.sport === 'swim';
  const isGrouped = isSwim || conventions.layout.hasRoundedDistances;
  const amount = parseNumber(amountText, isGrouped ? '.,' : '');
  const speed = amount / (activity.durationSeconds / SECONDS_PER_HOUR);
  const maxSpeed = isSwim ? MAX_SWIM_KILOMETERS_PER_HOUR : MAX_KILOMETERS_PER_HOUR;
  const isShortUnit = amount >= SHORTEST_POOL_LENGTH && speed > maxSpeed;
  if (isShortUnit && !isSwim) return { meters: amount, isUnitAssumed: false };
  const swimUnit = conventions.distanceUnit === 'mi' ? 'yd' : 'm';
  const unit = isShortUnit ? swimUnit : conventions.distanceUnit;
  return { meters: amount * METERS_PER_UNIT[unit], isUnitAssumed: amount > 0 };
}
