import { addDays } from '../dates/local-date';
import { SCALE_NAMES, type CheckInAnswers, type ScaleName } from '../model/check-in';
import { LIMITS } from '../model/limits';
import { clampToRange, computeMean, sumBy } from '../numbers';

export const RESTING_HR_WINDOW_DAYS = 7;
export const LOW_READINESS = 40;

const INVERTED_SCALES: readonly ScaleName[] = ['fatigue', 'soreness', 'stress'];
const NEUTRAL_SCORE = 3;
const MIN_SLEEP_HOURS = 6;
const MIN_RESTING_HR_READINGS = 3;
const MAX_RESTING_HR_RISE = 7;
const PENALTY = 10;

type Penalty = 'shortSleep' | 'raisedRestingHr';
export type ReadinessFactor = ScaleName | Penalty;
export type ReadinessLevel = 'low' | 'fair' | 'good' | 'high';

/** Returns 1 to 5, where 5 is always the best. */
function getScaleScore(checkIn: CheckInAnswers, name: ScaleName): number {
  return INVERTED_SCALES.includes(name) ? 6 - checkIn[name] : checkIn[name];
}

export function listRestingHrs(checkIns: readonly CheckInAnswers[]): number[] {
  return checkIns.flatMap(({ restingHr }) => restingHr ?? []);
}

function isRestingHrRaised(
  { date, restingHr }: CheckInAnswers,
  priorCheckIns: readonly CheckInAnswers[],
): boolean {
  const startDate = addDays(date, -RESTING_HR_WINDOW_DAYS);
  const readings = listRestingHrs(
    priorCheckIns.filter((prior) => prior.date >= startDate && prior.date < date),
  );
  const average = computeMean(readings);
  if (restingHr === null || average === null || readings.length < MIN_RESTING_HR_READINGS)
    return false;
  return restingHr - average > MAX_RESTING_HR_RISE;
}

function listPenalties(
  checkIn: CheckInAnswers,
  priorCheckIns: readonly CheckInAnswers[],
): Penalty[] {
  const penalties: Penalty[] = [];
  if (checkIn.sleepHours < MIN_SLEEP_HOURS) penalties.push('shortSleep');
  if (isRestingHrRaised(checkIn, priorCheckIns)) penalties.push('raisedRestingHr');
  return penalties;
}

/** Returns 0 to 100. `priorCheckIns` outside the 7 days before `checkIn.date` are ignored. */
export function computeReadiness(
  checkIn: CheckInAnswers,
  priorCheckIns: readonly CheckInAnswers[],
): number {
  const average = sumBy(SCALE_NAMES, (name) => getScaleScore(checkIn, name)) / SCALE_NAMES.length;
  const score = (average - 1) * 25 - PENALTY * listPenalties(checkIn, priorCheckIns).length;
  return Math.round(clampToRange(score, LIMITS.readiness));
}

/** Lists what raises and what lowers the score, each with the largest effect first. */
export function explainReadiness(
  checkIn: CheckInAnswers,
  priorCheckIns: readonly CheckInAnswers[],
): { raising: ScaleName[]; lowering: ReadinessFactor[] } {
  const listScales = (scores: number[]): ScaleName[] =>
    scores.flatMap((score) => SCALE_NAMES.filter((name) => getScaleScore(checkIn, name) === score));
  return {
    raising: listScales([NEUTRAL_SCORE + 2, NEUTRAL_SCORE + 1]),
    lowering: [
      ...listPenalties(checkIn, priorCheckIns),
      ...listScales([NEUTRAL_SCORE - 2, NEUTRAL_SCORE - 1]),
    ],
  };
}

export function getReadinessLevel(readiness: number): ReadinessLevel {
  if (readiness < LOW_READINESS) return 'low';
  if (readiness < 60) return 'fair';
  return readiness < 85 ? 'good' : 'high';
}
