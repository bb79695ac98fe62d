import type { LocalDate } from '../dates/local-date';
import { listOtherRaceDates, resolveEventFields, type StoredEvent } from '../events/resolve-event';
import { getLoadPerPoint } from '../fitness/freshness';
import type { TrainingLog } from '../fitness/training-log';
import { listDailyVolumes, type DailyVolume } from '../load/daily-volume';
import type { EventPlanFields, RaceEvent } from '../model/event';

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
  /** The stored event's recent sessions are mostly unlogged, so no forecast is reliable. */
  isMostlyUnlogged?: boolean;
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
  const identity = { id: stored?.event.id ?? '', isActive: stored?.event.isActive ?? true };
  return { ...resolveEventFields(fields, isRestart ? null : stored, today), ...identity };
}

export function buildPreviewBasis(
  event: ForecastEvent,
  { events, log, stored, today }: PreviewContext,
): ForecastBasis {
  const planBaselines = stored
    ? events.map((other) => (other.id === stored.event.id ? event : other))
    : [...events, event];
  return buildForecastBasis({
    history: { log, events: planBaselines },
    event,
    otherRaceDates: listOtherRaceDates(events, stored?.event.id),
    today,
  });
}

/**
 * Returns the sessions that regenerating from `fromDate` would leave. The athlete's edits are
 * replaced: after an adjustment, retaining them would hide every change to the taper.
 */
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
  const { retained, added } = planRegeneration(input, fromDate, { isEditReplaced: () => true });
  return { all: [...retained, ...added], pending: added };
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
