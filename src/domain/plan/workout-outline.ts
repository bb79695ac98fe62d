import { MIN_LONG_MINUTES, type WorkoutType } from '../model/session';
import type { SessionKind, Sport } from '../model/sport';
import { clampToRange } from '../numbers';

export interface OutlineStep {
  title: string;
  detail: string;
  minutes: number;
}

type EnduranceSport = Exclude<Sport, 'strength'>;

interface RepeatSet {
  workMinutes: number;
  restMinutes: number;
  maxCount: number;
  effort: string;
  cue: string;
}

const EASY_TERMS: Record<EnduranceSport, { warmUp: string; recovery: string; coolDown: string }> = {
  swim: { warmUp: 'Easy freestyle and drills', recovery: 'easy', coolDown: 'Easy, any stroke' },
  bike: { warmUp: 'Easy spin, raising the cadence', recovery: 'easy', coolDown: 'Easy spin' },
  run: {
    warmUp: 'Easy jog, then a few strides',
    recovery: 'jog',
    coolDown: 'Easy jog or walk',
  },
};

const CONTINUOUS_CUES: Record<EnduranceSport, Record<'easy' | 'long' | 'steady', string>> = {
  swim: {
    easy: 'Relaxed lengths, one drill length in every four',
    long: 'Long, even swims with short rests. Hold your stroke count',
    steady: 'Smooth and continuous at a pace you could hold for an hour',
  },
  bike: {
    easy: 'Light gear, high cadence, flat roads',
    long: 'Endurance pace. Eat and drink as you will on race day',
    steady: 'Even pressure on the pedals, breathing deep but controlled',
  },
  run: {
    easy: 'Slow enough to talk in full sentences',
    long: 'Relaxed and even. Practise your race-day fuelling',
    steady: 'Purposeful but controlled, talking in short sentences',
  },
};

const INTERVAL_SETS: Record<EnduranceSport, RepeatSet> = {
  swim: { workMinutes: 2, restMinutes: 1, maxCount: 12, effort: 'hard', cue: 'Hold your form' },
  bike: {
    workMinutes: 4,
    restMinutes: 3,
    maxCount: 6,
    effort: 'hard',
    cue: 'Stay seated, even power',
  },
  run: {
    workMinutes: 3,
    restMinutes: 2,
    maxCount: 8,
    effort: 'hard',
    cue: 'Make the last as quick as the first',
  },
};
const TEMPO_SET: RepeatSet = {
  workMinutes: 10,
  restMinutes: 2,
  maxCount: 4,
  effort: 'at tempo',
  cue: 'Comfortably hard, never straining',
};
const OPENER_SET: RepeatSet = {
  workMinutes: 1,
  restMinutes: 1,
  maxCount: 4,
  effort: 'at race pace',
  cue: 'Finish wanting more',
};

const MIN_STRUCTURED_MINUTES = 12;
const MAX_COOL_DOWN_MINUTES = 15;
const MINUTES_PER_LIFTING_SET = 4;

function getWarmUpMinutes(minutes: number): number {
  return clampToRange(Math.round(minutes / 20) * 5, { min: 4, max: 15 });
}

function outlineRepeats(sport: EnduranceSport, set: RepeatSet, minutes: number): OutlineStep[] {
  const terms = EASY_TERMS[sport];
  if (minutes < MIN_STRUCTURED_MINUTES) {
    return [
      { title: 'Easy with pick-ups', detail: `A few 20-second bursts ${set.effort}`, minutes },
    ];
  }
  const warmUpMinutes = getWarmUpMinutes(minutes);
  const availableMinutes = minutes - warmUpMinutes - Math.ceil(warmUpMinutes / 2);
  // A short session shortens the efforts, so that it retains at least two.
  const cycleMinutes = Math.min(
    set.workMinutes + set.restMinutes,
    Math.floor(availableMinutes / 2),
  );
  const restMinutes = Math.min(set.restMinutes, Math.floor(cycleMinutes / 2));
  const count = Math.min(set.maxCount, Math.floor(availableMinutes / cycleMinutes));
  const remainingMinutes = minutes - warmUpMinutes - count * cycleMinutes;
  const coolDownMinutes = remainingMinutes > MAX_COOL_DOWN_MINUTES ? 10 : remainingMinutes;
  return [
    { title: 'Warm-up', detail: terms.warmUp, minutes: warmUpMinutes },
    {
      title: `${count} × ${cycleMinutes - restMinutes} min ${set.effort} with ${restMinutes} min ${terms.recovery}`,
      detail: set.cue,
      minutes: count * cycleMinutes,
    },
    {
      title: 'Easy',
      detail: CONTINUOUS_CUES[sport].easy,
      minutes: remainingMinutes - coolDownMinutes,
    },
    { title: 'Cool-down', detail: terms.coolDown, minutes: coolDownMinutes },
  ].filter((step) => step.minutes > 0);
}

function outlineContinuous(
  sport: EnduranceSport,
  workoutType: 'easy' | 'long' | 'steady',
  minutes: number,
): OutlineStep[] {
  const isShortened = workoutType === 'long' && minutes < MIN_LONG_MINUTES;
  const detail = isShortened
    ? 'Relaxed and even, finishing with plenty left'
    : CONTINUOUS_CUES[sport][workoutType];
  if (workoutType !== 'steady') return [{ title: 'Easy throughout', detail, minutes }];
  if (minutes < MIN_STRUCTURED_MINUTES) return [{ title: 'Steady', detail, minutes }];
  const warmUpMinutes = Math.min(10, getWarmUpMinutes(minutes));
  const coolDownMinutes = Math.ceil(warmUpMinutes / 2);
  return [
    { title: 'Warm-up', detail: EASY_TERMS[sport].warmUp, minutes: warmUpMinutes },
    { title: 'Steady', detail, minutes: minutes - warmUpMinutes - coolDownMinutes },
    { title: 'Cool-down', detail: EASY_TERMS[sport].coolDown, minutes: coolDownMinutes },
  ];
}

function outlineStrength(workoutType: WorkoutType, minutes: number): OutlineStep[] {
  const [repetitions, detail] =
    workoutType === 'heavy'
      ? [3, 'Main lifts, with 3 or 4 reps left in the tank']
      : workoutType === 'opener'
        ? [2, 'Competition lifts, light and fast']
        : [5, 'Main lifts at about 60% of your best, moving fast'];
  if (minutes < 15) return [{ title: 'Technique sets', detail, minutes }];
  const warmUpMinutes = Math.min(10, getWarmUpMinutes(minutes));
  const setCount = Math.min(
    12,
    Math.floor(((minutes - warmUpMinutes) * 0.8) / MINUTES_PER_LIFTING_SET),
  );
  const liftingMinutes = setCount * MINUTES_PER_LIFTING_SET;
  return [
    {
      title: 'Warm-up',
      detail: 'Mobility, then ramp up from the empty bar',
      minutes: warmUpMinutes,
    },
    { title: `${setCount} sets of ${repetitions}`, detail, minutes: liftingMinutes },
    {
      title: workoutType === 'heavy' ? 'Accessories' : 'Mobility',
      detail:
        workoutType === 'heavy'
          ? 'Trunk and single-leg work, nothing new'
          : 'Hips, back and shoulders',
      minutes: minutes - warmUpMinutes - liftingMinutes,
    },
  ];
}

/** Returns steps whose minutes sum to `minutes`, or none when the session has no workout type. */
export function outlineWorkout(
  kind: SessionKind,
  workoutType: WorkoutType | null,
  minutes: number,
): OutlineStep[] {
  if (workoutType === null || kind === 'recovery' || kind === 'other') return [];
  if (kind === 'strength') return outlineStrength(workoutType, minutes);
  switch (workoutType) {
    case 'intervals':
      return outlineRepeats(kind, INTERVAL_SETS[kind], minutes);
    case 'tempo':
      return outlineRepeats(kind, TEMPO_SET, minutes);
    case 'opener':
      return outlineRepeats(kind, OPENER_SET, minutes);
    case 'long':
    case 'steady':
      return outlineContinuous(kind, workoutType, minutes);
    default:
      return outlineContinuous(kind, 'easy', minutes);
  }
}

/** Returns one line per step, or an empty string when there are none. */
export function summarizeOutline(steps: readonly OutlineStep[]): string {
  if (steps.length === 1) return steps[0]?.detail ?? '';
  return steps
    .map(({ title, minutes }) =>
      /^\d/.test(title) ? title : `${minutes} min ${title.toLowerCase()}`,
    )
    .join('\n');
}
