import { computed, makeObservable } from 'mobx';
import { compareText, groupBy } from '../domain/collections';
import {
  activateEvent,
  createEvent,
  deleteEvent,
  toEventRecord,
  updateEvent,
  type RegenerationMode,
} from '../domain/events/event-changes';
import { groupEvents, type EventGroups } from '../domain/events/event-status';
import type { EventsState } from '../domain/events/replan-around-race';
import type { ReviewDraft } from '../domain/input/review-form';
import type { EventDraft, RaceEvent } from '../domain/model/event';
import type { Session } from '../domain/model/session';
import { SPORTS } from '../domain/model/sport';
import type { ClockStore } from './clock-store';
import type { DataStore } from './data-store';
import type { RecordIndex } from './record-index';

export class EventStore {
  private readonly sessionsByEventId: RecordIndex<string | null, Session>;

  constructor(
    private readonly data: DataStore,
    private readonly clock: ClockStore,
  ) {
    this.sessionsByEventId = data.tables.sessions.createIndex(({ eventId }) => eventId);
    makeObservable(this, {
      all: computed({ keepAlive: true }),
      groups: computed,
      activeEventId: computed,
    });
  }

  /** In order of creation. */
  get all(): readonly RaceEvent[] {
    const volumesByEventId = groupBy(
      this.data.tables.baselineVolumes.all,
      ({ eventId }) => eventId,
    );
    return this.data.tables.events.all
      .map((record) => ({
        ...record,
        baselines: (volumesByEventId.get(record.id) ?? [])
          .map(({ id, eventId, ...baseline }) => baseline)
          .sort((first, second) => SPORTS.indexOf(first.sport) - SPORTS.indexOf(second.sport)),
      }))
      .sort((first, second) =>
        compareText(first.createdAt + first.id, second.createdAt + second.id),
      );
  }

  get groups(): EventGroups {
    return groupEvents(this.all, this.clock.today);
  }

  get activeEventId(): string | null {
    return this.all.find(({ isActive }) => isActive)?.id ?? null;
  }

  findEvent(eventId: string | null | undefined): RaceEvent | undefined {
    return this.all.find(({ id }) => id === eventId);
  }

  /** Throws when the event has been deleted. */
  getEvent(eventId: string): RaceEvent {
    const event = this.findEvent(eventId);
    if (!event) throw new Error(`no event has id ${eventId}`);
    return event;
  }

  listSessions(eventId: string): readonly Session[] {
    return this.sessionsByEventId.get(eventId) ?? [];
  }

  /** Resolves to the new event's id. */
  async createEvent(draft: EventDraft, isActive: boolean): Promise<string> {
    let id = '';
    await this.data.writeChanges((context) => {
      id = context.createId();
      return createEvent(this.getState(), { ...draft, id, isActive }, context);
    });
    return id;
  }

  async updateEvent(eventId: string, draft: EventDraft, mode: RegenerationMode): Promise<void> {
    await this.data.writeChanges((context) =>
      updateEvent(this.getState(), this.getEvent(eventId), draft, mode, context),
    );
  }

  async saveReview(eventId: string, review: ReviewDraft): Promise<void> {
    await this.data.writeChanges(({ now }) => ({
      events: { saved: [toEventRecord({ ...this.getEvent(eventId), ...review, updatedAt: now })] },
    }));
  }

  async activateEvent(eventId: string): Promise<void> {
    await this.data.writeChanges(({ now }) => activateEvent(this.all, this.getEvent(eventId), now));
  }

  async deleteEvent(eventId: string, shouldKeepHistory: boolean): Promise<void> {
    const { recoveryNotes, adviceResponses } = this.data.tables;
    await this.data.writeChanges((context) => {
      const state = {
        ...this.getState(),
        notes: recoveryNotes.all,
        adviceResponses: adviceResponses.all,
      };
      return deleteEvent(state, this.getEvent(eventId), shouldKeepHistory, context);
    });
  }

  private getState(): EventsState {
    return { events: this.all, getEventSessions: (eventId) => this.listSessions(eventId) };
  }
}
