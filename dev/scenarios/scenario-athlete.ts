import {
  addDays,
  listDates,
  toEpochDay,
  toLocalNoon,
  type LocalDate,
} from '../../src/domain/dates/local-date';
import { MONDAY } from '../../src/domain/dates/week';
import type { CheckInDraft } from '../../src/domain/model/check-in';
import type { EventDraft, RaceType } from '../../src/domain/model/event';
import type { NoteTag } from '../../src/domain/model/recovery-note';
import { isPending, type SessionStatus } from '../../src/domain/model/session';
import { SPORTS } from '../../src/domain/model/sport';
import { RACE_PRESETS } from '../../src/domain/plan/race-types';
import type { RootStore } from '../../src/stores/root-store';

export interface ScenarioClock {
  now: Date;
}

export function createPresetDraft(
  name: string,
  raceType: Exclude<RaceType, 'custom'>,
  eventDate: LocalDate,
): EventDraft {
  const { defaults } = RACE_PRESETS[raceType];
  if (!defaults) throw new Error(`raceType ${raceType} has no defaults`);
  const { baselineMinutes, ...taper } = defaults;
  return {
    ...taper,
    name,
    raceType,
    eventDate,
    location: null,
    notes: null,
    baselines: SPORTS.flatMap((sport) => {
      const weeklyMinutes = baselineMinutes[sport];
      return weeklyMinutes === undefined
        ? []
        : { sport, weeklyMinutes, longWeekday: null, blockedWeekdays: [] };
    }),
    buildWeeks: 2,
    shouldIncludeBaseDays: true,
    taperShape: 'linear',
    recoveryWeekday: MONDAY,
  };
}

/** Returns plausible answers that vary with `date`, and are the same for the same date. */
export function createTypicalCheckIn(date: LocalDate): CheckInDraft {
  const pickValue = (values: number[], stride: number): number =>
    values[Math.abs(toEpochDay(date) * stride) % values.length] ?? 0;
  return {
    date,
    sleepHours: pickValue([7.75, 7, 8, 6.5, 7.5], 2),
    sleepQuality: pickValue([4, 5, 4, 3, 4, 4, 5], 3),
    fatigue: pickValue([2, 2, 3, 2, 1], 3),
    soreness: pickValue([2, 3, 1, 2], 1),
    mood: pickValue([4, 5, 4], 1),
    energy: pickValue([4, 4, 3, 4, 5, 4], 5),
    stress: pickValue([2, 1, 2, 3, 2], 1),
    appetite: 4,
    restingHr: pickValue([48, 50, 49, 47, 51, 49, 48, 50, 52], 4),
    isIll: false,
    readinessOverride: null,
    note: null,
  };
}

/** Drives the real store actions on a movable clock. Days are offsets from the preview's today. */
export class ScenarioAthlete {
  constructor(
    readonly stores: RootStore,
    private readonly clock: ScenarioClock,
    readonly today: LocalDate,
  ) {}

  getDate(day: number): LocalDate {
    return addDays(this.today, day);
  }

  setDay(day: number): void {
    this.clock.now = toLocalNoon(this.getDate(day));
    this.stores.clock.refreshToday();
  }

  createEvent(
    event: {
      name: string;
      raceType: Exclude<RaceType, 'custom'>;
      raceDay: number;
      createdDay?: number;
      isActive?: boolean;
    } & Partial<EventDraft>,
  ): Promise<string> {
    const { raceDay, createdDay = 0, isActive = true, ...overrides } = event;
    this.setDay(createdDay);
    return this.stores.events.createEvent(
      { ...createPresetDraft(event.name, event.raceType, this.getDate(raceDay)), ...overrides },
      isActive,
    );
  }

  /** Logs every pending session up to `lastDay`, skipping one in 17 before today. */
  async followPlan(eventId: string, lastDay: number): Promise<void> {
    this.setDay(Math.min(0, lastDay));
    const dueSessions = this.stores.events
      .listSessions(eventId)
      .filter((session) => isPending(session) && session.date <= this.getDate(lastDay));
    const statuses = dueSessions.map(({ id, date }, index): [string, SessionStatus] => [
      id,
      index % 17 === 12 && date < this.today ? 'skipped' : 'completed',
    ]);
    await this.stores.sessions.logSessions(eventId, new Map(statuses));
  }

  /** Checks in daily, but for a gap every 11th day. */
  async checkInDaily(firstDay: number, lastDay: number): Promise<void> {
    const dates = listDates({ startDate: this.getDate(firstDay), endDate: this.getDate(lastDay) });
    for (const date of dates.filter((_, index) => (dates.length - index) % 11 !== 0)) {
      await this.stores.checkIns.saveCheckIn(createTypicalCheckIn(date));
    }
  }

  async checkIn(day: number, answers: Partial<CheckInDraft>): Promise<void> {
    await this.stores.checkIns.saveCheckIn({
      ...createTypicalCheckIn(this.getDate(day)),
      ...answers,
    });
  }

  async addNote(eventId: string, day: number, tag: NoteTag | null, text: string): Promise<void> {
    await this.stores.notes.addNote(eventId, { date: this.getDate(day), tag, text });
  }
}
