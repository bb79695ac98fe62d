import type { LocalDate } from '../dates/local-date';
import { listOtherRaceDates, resolveEventFields, type StoredEvent } from '../events/resolve-event';
import { getLoadPerPoint } from '../fitness/freshness';
import type { TrainingLog } from '../fitness/training-log';
import { listDailyVolumes, type DailyVolume } from '../load/daily-volume';
import type { EventPlanFields, RaceEvent } from '../model/event';
import { isPending } from '../model/session';
import type { FreshnessScale } from '../model/settings';
import { planRegeneration } from '../sessions/regenerate-sessions';
import {
  buildForecastBasis,
  forecastRaceMorning,
  type ForecastBasis,
  type ForecastEvent,
  type PlannedLoad,
} from './forecast';

/** The stored data that an unsaved event is previewed against. */
export interface PreviewContext {
  events: readonly RaceEvent[];
  log: TrainingLog;
  /** The event being edited, or null for a new one. */
  stored: StoredEvent | null;
  /** Previews the plan as begun again from today. */
  isRestart?: boolean;
  today: LocalDate;
}

export interface PlanPreview {
  dailyVolumes: DailyVolume[];
  raceFreshness: number;
}

export function resolvePreviewEvent(
  fields: EventPlanFields,
  { stored, isRestart, today }: PreviewContext,
): ForecastEvent {
  return resolveEventFields(fields, isRestart ? null : stored, today);
}

export function buildPreviewBasis(
  event: ForecastEvent,
  { events, log, stored, today }: PreviewContext,
): ForecastBasis {
  const anchors = stored
    ? events.map((other) => (other.id === stored.event.id ? event : other))
    : [...events, event];
  return buildForecastBasis({
    history: { log, events: anchors },
    event,
    otherRaceDates: listOtherRaceDates(events, stored?.event.id),
    today,
  });
}

/** Returns the sessions that saving and regenerating would leave, generated from `fromDate`. */
export function listPreviewSessions(
  event: ForecastEvent,
  { events, stored, today }: PreviewContext,
  fromDate = today,
): { all: PlannedLoad[]; pending: PlannedLoad[] } {
  const input = {
    event,
    sessions: stored?.sessions ?? [],
    otherRaceDates: listOtherRaceDates(events, stored?.event.id),
  };
  const { retained, added } = planRegeneration(input, fromDate);
  return {
    all: [...retained, ...added],
    pending: [
      ...retained.filter((session) => isPending(session) && session.date >= fromDate),
      ...added,
    ],
  };
}

/** `fields.eventDate` must be today or later. */
export function previewPlan(
  fields: EventPlanFields,
  context: PreviewContext,
  scale?: FreshnessScale,
): PlanPreview {
  const event = resolvePreviewEvent(fields, context);
  const basis = {
    ...buildPreviewBasis(event, context),
    loadPerPoint: getLoadPerPoint(event.baselineDailyLoad, scale),
  };
  const sessions = listPreviewSessions(event, context);
  return {
    dailyVolumes: listDailyVolumes(event, sessions.all),

    raceFreshness: forecastRaceMorning(basis, sessions.pending).freshness,
  };
}
