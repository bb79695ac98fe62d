import { computedStruct, makeAutoObservable } from 'mobx';
import type { Advice } from '../domain/advice/advice';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type DateRange,
  type LocalDate,
} from '../domain/dates/local-date';
import { listOtherRaceDates } from '../domain/events/resolve-event';
import type { FitnessPoint } from '../domain/fitness/compute-fitness-series';
import { computeFitnessRange, isMostlyEstimated } from '../domain/fitness/fitness-history';
import { getLoadPerPoint } from '../domain/fitness/freshness';
import {
  buildForecastBasis,
  forecastSeries,
  type ForecastBasis,
  type PlannedLoad,
} from '../domain/forecast/forecast';
import { listDailyVolumes, type DailyVolume } from '../domain/load/daily-volume';
import { computeLoadTotals, type LoadTotals } from '../domain/load/load-totals';
import {
  getLoggingStatus,
  listOutstandingSessions,
  type LoggingStatus,
} from '../domain/load/logging-status';
import { isEventDone, type RaceEvent } from '../domain/model/event';
import { isPending, type Session } from '../domain/model/session';
import { getPlanPhase, type PlanPhase } from '../domain/plan/plan-window';
import { computeTaperOutcome, type TaperOutcome } from '../domain/review/race-review';
import { listVisibleSessions } from '../domain/sessions/session-state';
import type { AdviceStore } from './advice-store';
import type { CheckInStore } from './check-in-store';
import type { ClockStore } from './clock-store';
import type { EventStore } from './event-store';
import type { FitnessStore } from './fitness-store';
import type { SessionStore } from './session-store';
import type { SettingsStore } from './settings-store';

interface Stores {
  clock: ClockStore;
  settings: SettingsStore;
  events: EventStore;
  sessions: SessionStore;
  checkIns: CheckInStore;
  fitness: FitnessStore;
  advice: AdviceStore;
}

export const TREND_WEEKS = 12;

/** The derived values of one event. */
export class EventModel {
  private readonly stores: Stores;
  private readonly initialEvent: RaceEvent;

  constructor(stores: Stores, initialEvent: RaceEvent) {
    this.stores = stores;
    this.initialEvent = initialEvent;
    makeAutoObservable<this, 'stores' | 'initialEvent'>(this, {
      stores: false,
      initialEvent: false,
      browsableRange: computedStruct,
      dailyVolumes: computedStruct,
      loggingStatus: computedStruct,
      advice: computedStruct,
    });
  }

  /** Falls back to the initial value while the screens of a deleted event close. */
  get event(): RaceEvent {
    return this.stores.events.findEvent(this.initialEvent.id) ?? this.initialEvent;
  }

  get today(): LocalDate {
    return this.stores.clock.today;
  }

  get isDone(): boolean {
    return isEventDone(this.event, this.today);
  }

  get phase(): PlanPhase {
    return getPlanPhase(this.event, this.today);
  }

  get sessions(): readonly Session[] {
    return this.stores.events.listSessions(this.event.id);
  }

  /** Spans the plan, today and all logged training. */
  get browsableRange(): DateRange {
    const { planStartDate, eventDate } = this.event;
    const dates = [planStartDate, this.stores.fitness.log.firstDate ?? this.today, this.today];
    return {
      startDate: dates.reduce(getEarlierDate),
      endDate: getLaterDate(eventDate, this.today),
    };
  }

  get dailyVolumes(): DailyVolume[] {
    return listDailyVolumes(this.event, this.sessions);
  }

  /** The sessions from today on that the forecast assumes will be completed. */
  get pendingSessions(): Session[] {
    const { today } = this;
    return [
      ...listOutstandingSessions(this.event.id, this.stores.sessions.byDate.get(today) ?? []),
      ...this.sessions.filter((session) => session.date > today && isPending(session)),
    ];
  }

  get loggingStatus(): LoggingStatus {
    return getLoggingStatus(this.event, this.stores.sessions.byDate, this.today);
  }

  /** False when so much is unlogged that a label or a forecast would mistake it for rest. */
  get isFreshnessReliable(): boolean {
    return this.isDone || !this.loggingStatus.isMostlyUnlogged;
  }

  /** The divisor of the athlete's chosen freshness scale. */
  get loadPerPoint(): number {
    return getLoadPerPoint(
      this.event.baselineDailyLoad,
      this.stores.settings.current.freshnessScale,
    );
  }

  /** Today, or race day for a past event that the athlete has moved on from. */
  get trendEndDate(): LocalDate {
    return this.isDone && !this.event.isActive ? this.event.eventDate : this.today;
  }

  /** The 12 weeks to `trendEndDate`, in the chosen scale. */
  get fitnessPoints(): FitnessPoint[] {
    const endDate = this.trendEndDate;
    return this.computeFitnessPoints({ startDate: addDays(endDate, 1 - 7 * TREND_WEEKS), endDate });
  }

  get isFitnessMostlyEstimated(): boolean {
    return isMostlyEstimated(this.stores.fitness.history, this.trendEndDate);
  }

  /** In points. Null once the event is done. */
  get forecastBasis(): ForecastBasis | null {
    if (this.isDone) return null;
    const { event, today } = this;
    const otherRaceDates = listOtherRaceDates(this.stores.events.all, event.id);
    return buildForecastBasis({
      history: this.stores.fitness.history,
      event,
      otherRaceDates,
      today,
    });
  }

  /** From today to race morning, in the chosen scale. Empty when there is no reliable forecast. */
  get forecastPoints(): FitnessPoint[] {
    return this.computeForecast(this.pendingSessions);
  }

  /** The forecast for race morning, or its actual value once the event is done. Null if unreliable. */
  get raceFreshness(): number | null {
    if (this.isDone && !this.taperOutcome.isLogged) return null;
    const { eventDate } = this.event;
    const points = this.isDone
      ? this.computeFitnessPoints({ startDate: eventDate, endDate: eventDate })
      : this.forecastPoints;
    return points.at(-1)?.freshness ?? null;
  }

  get advice(): Advice | null {
    return this.stores.advice.getAdvice(this);
  }

  get taperOutcome(): TaperOutcome {
    const { sessions, checkIns } = this.stores;
    return computeTaperOutcome(
      this.event,
      sessions.byDate,
      checkIns.byDate.get(this.event.eventDate),
    );
  }

  computeFitnessPoints(range: DateRange): FitnessPoint[] {
    return computeFitnessRange(this.stores.fitness.history, range, this.loadPerPoint);
  }

  computeForecast(pendingSessions: readonly PlannedLoad[]): FitnessPoint[] {
    const basis = this.forecastBasis;
    if (!basis || !this.isFreshnessReliable) return [];
    return forecastSeries({ ...basis, loadPerPoint: this.loadPerPoint }, pendingSessions);
  }

  computeTotals(range: DateRange): LoadTotals {
    return computeLoadTotals(this.stores.sessions.listInRange(range), this.event, this.today);
  }

  listDaySessions(date: LocalDate): Session[] {
    return listVisibleSessions(this.event.id, this.stores.sessions.byDate.get(date) ?? []);
  }
}
