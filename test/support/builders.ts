import type { CheckIn } from '../../src/domain/model/check-in';
import type { EventDraft, RaceEvent } from '../../src/domain/model/event';
import type { Session } from '../../src/domain/model/session';
import type { Sport } from '../../src/domain/model/sport';
import { resolveEventFields } from '../../src/domain/events/resolve-event';
import { createSession } from '../../src/domain/sessions/create-session';

/** A Tuesday. */
export const TODAY = '2027-05-11';

let idCount = 0;

export function createSequentialId() {
  idCount += 1;
  return `id-${String(idCount).padStart(7, '0')}`;
}

export function buildContext(today = TODAY) {
  return { today, now: `${today}T12:00:00.000Z`, createId: createSequentialId };
}

export function buildBaselines(weeklyMinutesBySport: Partial<Record<Sport, number>>) {
  return Object.entries(weeklyMinutesBySport).map(([sport, weeklyMinutes]) => ({
    sport: sport as Sport,
    weeklyMinutes,
    longWeekday: null,
    blockedWeekdays: [],
  }));
}

/** A Sunday race, 26 days after `TODAY`, on 5 hours of running a week. */
export function buildEventDraft(overrides: Partial<EventDraft> = {}): EventDraft {
  return {
    name: 'City Marathon',
    eventDate: '2027-06-06',
    location: null,
    format: null,
    notes: null,
    raceType: 'custom',
    baselines: buildBaselines({ run: 300 }),
    taperDays: 14,
    reductionPct: 50,
    buildWeeks: 2,
    shouldIncludeBaseDays: true,
    taperShape: 'linear',
    recoveryWeekday: 0,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<RaceEvent> = {}): RaceEvent {
  const draft = buildEventDraft(overrides);
  return {
    ...resolveEventFields(draft, null, TODAY),
    id: 'event',
    sports: draft.baselines.map(({ sport }) => sport),
    isActive: true,
    resultText: null,
    raceRating: null,
    createdAt: buildContext().now,
    updatedAt: buildContext().now,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  const fields = {
    eventId: 'event',
    date: TODAY,
    kind: 'run',
    plannedMinutes: 60,
    plannedRpe: 5,
  } as const;
  return createSession({ ...fields, ...overrides }, buildContext());
}

export function buildSessionDraft(overrides = {}) {
  return {
    date: TODAY,
    kind: 'run',
    workoutType: null,
    plannedMinutes: 60,
    plannedRpe: 5,
    description: null,
    status: 'planned',
    actualMinutes: null,
    actualRpe: null,
    distanceMeters: null,
    ...overrides,
  } as const;
}

/** Neutral answers and 8 hours of sleep: a readiness of 50. */
export function buildCheckInDraft(overrides = {}) {
  return {
    date: TODAY,
    sleepHours: 8,
    sleepQuality: 3,
    fatigue: 3,
    soreness: 3,
    mood: 3,
    energy: 3,
    stress: 3,
    appetite: 3,
    restingHr: null,
    isIll: false,
    readinessOverride: null,
    note: null,
    ...overrides,
  };
}

export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    ...buildCheckInDraft(),
    id: createSequentialId(),
    readinessComputed: 50,
    updatedAt: buildContext().now,
    ...overrides,
  };
}
