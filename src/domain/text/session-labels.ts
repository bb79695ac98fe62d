import { MIN_LONG_MINUTES, type Session, type WorkoutType } from '../model/session';
import type { SessionKind } from '../model/sport';

export const KIND_LABELS: Record<SessionKind, string> = {
  swim: 'Swim',
  bike: 'Bike',
  run: 'Run',
  strength: 'Strength',
  other: 'Cross-training',
  recovery: 'Recovery',
};

export const WORKOUT_LABELS: Record<WorkoutType, string> = {
  easy: 'Easy',
  long: 'Long',
  steady: 'Steady',
  tempo: 'Tempo',
  intervals: 'Intervals',
  light: 'Light',
  heavy: 'Heavy',
  opener: 'Opener',
};

const SESSION_NOUNS = { swim: 'swim', bike: 'ride', run: 'run', strength: 'strength' };

const RPE_WORDS = [
  'very easy',
  'gentle',
  'easy',
  'comfortable',
  'moderate',
  'fairly hard',
  'hard',
  'very hard',
  'near maximal',
  'maximal',
];

export function getRpeWords(rpe: number): string {
  return RPE_WORDS[rpe - 1] ?? '';
}

export function formatRpe(rpe: number): string {
  return `RPE ${rpe} ${getRpeWords(rpe)}`;
}

export function getSessionTitle({ kind, workoutType, plannedMinutes }: Session): string {
  if (kind === 'recovery') return 'Recovery day';
  if (kind === 'other' || workoutType === null) return KIND_LABELS[kind];
  if (workoutType === 'intervals' || workoutType === 'opener')
    return `${KIND_LABELS[kind]} ${workoutType}`;
  const isShortened =
    workoutType === 'long' && (plannedMinutes ?? MIN_LONG_MINUTES) < MIN_LONG_MINUTES;
  return `${isShortened ? 'Endurance' : WORKOUT_LABELS[workoutType]} ${SESSION_NOUNS[kind]}`;
}
