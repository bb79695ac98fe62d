import type { Session } from '../model/session';
import type { ImportActivity } from './import-activity';

export const DEFAULT_IMPORT_RPE = 4;
const MAX_LIGHT_RPE = 2;

/** Friel's table, for RPE 1 to 10. */
const TSS_PER_HOUR = [20, 30, 40, 50, 60, 70, 80, 100, 120, 140];
/** The average heart rate of a run at RPE 1 to 10, for a maximum of about 190 bpm. */
const RUN_HEART_RATES = [95, 113, 132, 143, 152, 160, 168, 176, 183, 190];
/** At equal effort, heart rate is lower on a bike and in water. */
const SUPPORTED_SPORT_OFFSET_BPM = 8;

type RpeSource = 'file' | 'plan' | 'measurement' | 'default';

interface ResolvedRpe {
  rpe: number;
  source: RpeSource;
}

function findNearestRpe(valuesByRpe: readonly number[], value: number): number {
  const isNearerThanNext = (rpeValue: number, index: number): boolean =>
    value < (rpeValue + (valuesByRpe[index + 1] ?? Infinity)) / 2;
  return valuesByRpe.findIndex(isNearerThanNext) + 1;
}

function estimateRpe(activity: ImportActivity): number | null {
  const { kind, minutes, trainingStressScore, averageHeartRate } = activity;
  if (trainingStressScore !== null)
    return findNearestRpe(TSS_PER_HOUR, (trainingStressScore * 60) / minutes);
  // Heart rate says little about the effort of lifting.
  if (averageHeartRate === null || kind === 'strength') return null;
  const offset = kind === 'bike' || kind === 'swim' ? SUPPORTED_SPORT_OFFSET_BPM : 0;
  return findNearestRpe(RUN_HEART_RATES, averageHeartRate + offset);
}

/** Every source but `file` is an estimate. */
export function resolveRpe(
  activity: ImportActivity,
  plannedSession: Session | undefined,
  defaultRpe: number,
): ResolvedRpe {
  if (activity.rpe !== null) return { rpe: activity.rpe, source: 'file' };
  if (plannedSession?.plannedRpe) return { rpe: plannedSession.plannedRpe, source: 'plan' };
  const estimate = estimateRpe(activity);
  if (estimate !== null) return { rpe: estimate, source: 'measurement' };
  const rpe = activity.isLight ? Math.min(defaultRpe, MAX_LIGHT_RPE) : defaultRpe;
  return { rpe, source: 'default' };
}
