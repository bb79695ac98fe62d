import { listDates, type DateRange, type LocalDate } from '../domain/dates/local-date';
import { listOtherRaceDates } from '../domain/events/resolve-event';
import type { SessionsByDate } from '../domain/load/logging-status';
import type { ChangeSet, TableChanges, WriteContext } from '../domain/model/change-set';
import { isEventDone } from '../domain/model/event';
import type { Session, SessionStatus } from '../domain/model/session';
import {
  adjustWorkload,
  clipToFuturePlan,
  type Adjustment,
} from '../domain/sessions/adjust-workload';
import {
  addSession,
  duplicateSession,
  editSession,
  setSessionStatus,
  type SessionDraft,
} from '../domain/sessions/edit-session';
import { reconcileRecoveryDays } from '../domain/sessions/recovery-days';
import type { Undo } from '../domain/model/undo';
import type { DataStore } from './data-store';
import type { EventStore } from './event-store';

export class SessionStore {
  readonly byDate: SessionsByDate;

  constructor(
    private readonly data: DataStore,
    private readonly events: EventStore,
  ) {
    this.byDate = data.tables.sessions.createIndex(({ date }) => date);
  }

  get all(): readonly Session[] {
    return this.data.tables.sessions.all;
  }

  findSession(sessionId: string): Session | undefined {
    return this.data.tables.sessions.findById(sessionId);
  }

  listInRange(range: DateRange): Session[] {
    return listDates(range).flatMap((date) => this.byDate.get(date) ?? []);
  }

  /** A Done event's plan is read-only. History, and what was logged on race day, stay editable. */
  isReadOnly({ eventId, date }: Session, today: LocalDate): boolean {
    const event = this.events.findEvent(eventId);
    return event !== undefined && isEventDone(event, today) && date < event.eventDate;
  }

  addSession(eventId: string | null, draft: SessionDraft): Promise<Undo> {
    return this.data.writeChanges((context) =>
      this.toChangeSet(eventId, { saved: [addSession(eventId, draft, context)] }, context),
    );
  }

  editSession(sessionId: string, edit: Partial<SessionDraft>): Promise<Undo> {
    return this.changeSession(sessionId, (session, context) => ({
      saved: [editSession(session, edit, context)],
    }));
  }

  setStatus(sessionId: string, status: SessionStatus): Promise<Undo> {
    return this.changeSession(sessionId, (session, context) => ({
      saved: [setSessionStatus(session, status, context)],
    }));
  }

  duplicateSession(sessionId: string, date: LocalDate): Promise<Undo> {
    return this.changeSession(sessionId, (session, context) => ({
      saved: [duplicateSession(session, date, context)],
    }));
  }

  deleteSession(sessionId: string): Promise<Undo> {
    return this.changeSession(sessionId, () => ({ deletedIds: [sessionId] }));
  }

  /** Sets the status of several sessions of one event. `statuses` is keyed by session id. */
  logSessions(eventId: string, statuses: ReadonlyMap<string, SessionStatus>): Promise<Undo> {
    return this.data.writeChanges((context) => {
      const saved = [...statuses].map(([id, status]) =>
        setSessionStatus(this.data.tables.sessions.getById(id), status, context),
      );
      return this.toChangeSet(eventId, { saved }, context);
    });
  }

  adjustWorkload(eventId: string, adjustment: Adjustment): Promise<Undo> {
    return this.data.writeChanges(({ today, now }) => {
      const range = clipToFuturePlan(adjustment.range, this.events.getEvent(eventId), today);
      const adjusted = adjustWorkload(this.events.listSessions(eventId), { ...adjustment, range });
      return { sessions: { saved: adjusted.map((session) => ({ ...session, updatedAt: now })) } };
    });
  }

  private changeSession(
    sessionId: string,
    buildChanges: (session: Session, context: WriteContext) => TableChanges<Session>,
  ): Promise<Undo> {
    return this.data.writeChanges((context) => {
      const session = this.data.tables.sessions.getById(sessionId);
      return this.toChangeSet(session.eventId, buildChanges(session, context), context);
    });
  }

  private toChangeSet(
    eventId: string | null,
    changes: TableChanges<Session>,
    context: WriteContext,
  ): ChangeSet {
    if (eventId === null) return { sessions: changes };
    const plan = {
      event: this.events.getEvent(eventId),
      sessions: this.events.listSessions(eventId),
      otherRaceDates: listOtherRaceDates(this.events.all, eventId),
    };
    return { sessions: reconcileRecoveryDays(plan, changes, context) };
  }
}
