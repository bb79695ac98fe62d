import { addDays, countDaysBetween, isInRange, type DateRange } from '../dates/local-date';
import { getReadiness, type CheckIn } from '../model/check-in';
import { HARD_RPE, type Session } from '../model/session';
import { computeMean } from '../numbers';
import { RACE_WEEK_DAYS } from '../plan/race-week';
import { listRestingHrs, LOW_READINESS } from '../readiness/compute-readiness';
import type { Advice, AdviceInput } from './advice';
import { makeSessionsEasy, shortenSessions, skipSessions } from './session-remedies';

const INJURY_DAYS = 2;
/** Two ill check-ins at most this many days apart, with no well one between, are one illness. */
const MAX_ILLNESS_GAP_DAYS = 3;
const LOW_READINESS_CHANGE_PCT = -30;
const STRAIN = {
  dayCount: 3,
  normDays: 28,
  minNormReadings: 7,
  readinessDrop: 15,
  restingHrRise: 5,
  changePct: -20,
};

function listTodaySessions({ pendingSessions, today }: AdviceInput): Session[] {
  return pendingSessions.filter(({ date }) => date === today);
}

function isRaceWeek({ today, event }: AdviceInput): boolean {
  return countDaysBetween(today, event.eventDate) <= RACE_WEEK_DAYS;
}

function findLastIllness(checkIns: readonly CheckIn[]): DateRange | null {
  let illness: DateRange | null = null;
  let wasIll = false;
  for (const { date, isIll } of checkIns) {
    if (isIll) {
      const isContinued: boolean =
        illness !== null &&
        wasIll &&
        countDaysBetween(illness.endDate, date) <= MAX_ILLNESS_GAP_DAYS;
      illness = { startDate: illness && isContinued ? illness.startDate : date, endDate: date };
    }
    wasIll = isIll;
  }
  return illness;
}

export function adviseRest(input: AdviceInput): Advice | null {
  const { checkIns, notes, today } = input;
  const injuryRange = { startDate: addDays(today, -INJURY_DAYS), endDate: today };
  const isIll = checkIns.some((checkIn) => checkIn.date === today && checkIn.isIll);
  const isInjured = notes.some(({ tag, date }) => tag === 'injury' && isInRange(date, injuryRange));
  if (!isIll && !isInjured) return null;
  return {
    rule: isIll ? 'illness' : 'injury',
    isRaceWeek: isRaceWeek(input),
    changedSessions: skipSessions(listTodaySessions(input)),
  };
}

export function adviseAfterIllness(input: AdviceInput): Advice | null {
  const illness = findLastIllness(input.checkIns);
  if (!illness) return null;
  const illDayCount = countDaysBetween(illness.startDate, illness.endDate) + 1;
  const lastEasyDate = addDays(illness.endDate, illDayCount);
  if (input.today > lastEasyDate) return null;
  return {
    rule: 'afterIllness',
    illDayCount,
    lastEasyDate,
    isRaceWeek: isRaceWeek(input),
    changedSessions: makeSessionsEasy(
      input.pendingSessions.filter(({ date }) => date <= lastEasyDate),
    ),
  };
}

export function adviseLowReadiness(input: AdviceInput): Advice | null {
  const { checkIns, today } = input;
  const checkIn = checkIns.find(({ date }) => date === today);
  if (!checkIn || getReadiness(checkIn) >= LOW_READINESS) return null;
  const facts = { rule: 'lowReadiness', readiness: getReadiness(checkIn) } as const;
  const sessions = listTodaySessions(input);
  const hardSessions = sessions.filter(({ plannedRpe }) => (plannedRpe ?? 0) >= HARD_RPE);
  if (hardSessions.length > 0)
    return { ...facts, remedy: 'makeEasy', changedSessions: makeSessionsEasy(hardSessions) };
  const changedSessions = shortenSessions(sessions, {
    range: { startDate: today, endDate: today },
    changePct: LOW_READINESS_CHANGE_PCT,
  });
  return { ...facts, remedy: changedSessions.length > 0 ? 'shorten' : 'rest', changedSessions };
}

/** Returns both means when each of the 3 `recent` values departs from the mean of `earlier`. */
function compareWithNorm(
  recent: readonly number[],
  earlier: readonly number[],
  isStrained: (difference: number) => boolean,
): { recentMean: number; norm: number } | null {
  const norm = computeMean(earlier);
  const recentMean = computeMean(recent);
  if (norm === null || recentMean === null) return null;
  const hasEnoughData =
    recent.length === STRAIN.dayCount && earlier.length >= STRAIN.minNormReadings;
  return hasEnoughData && recent.every((value) => isStrained(value - norm))
    ? { recentMean, norm }
    : null;
}

export function adviseStrain({
  checkIns,
  today,
  pendingSessions,
  responses,
}: AdviceInput): Advice | null {
  // One of the last 4 days may lack a check-in.
  const recent = checkIns
    .filter(({ date }) => date >= addDays(today, -STRAIN.dayCount))
    .slice(-STRAIN.dayCount);
  const recentStartDate = recent[0]?.date ?? today;
  const normStartDate = addDays(recentStartDate, -STRAIN.normDays);
  const earlier = checkIns.filter(({ date }) => date >= normStartDate && date < recentStartDate);
  const readiness = compareWithNorm(
    recent.map(getReadiness),
    earlier.map(getReadiness),
    (difference) => difference <= -STRAIN.readinessDrop,
  );
  const restingHr = compareWithNorm(
    listRestingHrs(recent),
    listRestingHrs(earlier),
    (difference) => difference >= STRAIN.restingHrRise,
  );
  const comparison = readiness ?? restingHr;
  if (!comparison) return null;

  // A week is reduced once: repeating it daily would compound.
  const isWeekReduced = responses.some(
    ({ rule, response, date }) =>
      rule === 'strain' && response === 'applied' && countDaysBetween(date, today) < 7,
  );
  const adjustment = {
    range: { startDate: today, endDate: addDays(today, 6) },
    changePct: STRAIN.changePct,
  };
  return {
    rule: 'strain',
    signal: readiness ? 'readiness' : 'restingHr',
    ...comparison,
    changePct: STRAIN.changePct,
    changedSessions: isWeekReduced ? [] : shortenSessions(pendingSessions, adjustment),
  };
}
