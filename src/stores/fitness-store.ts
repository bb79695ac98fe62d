import { computed, makeObservable } from 'mobx';
import type { StoredEvent } from '../domain/events/resolve-event';
import type { FitnessHistory } from '../domain/fitness/fitness-history';
import { buildTrainingLog, type TrainingLog } from '../domain/fitness/training-log';
import type { PreviewContext } from '../domain/forecast/preview-plan';
import { getLoggingStatus } from '../domain/load/logging-status';
import { isEventDone } from '../domain/model/event';
import { findTargetFreshness, type TargetFreshness } from '../domain/review/race-review';
import type { ClockStore } from './clock-store';
import type { EventStore } from './event-store';
import type { SessionStore } from './session-store';

export class FitnessStore {
  constructor(
    private readonly clock: ClockStore,
    private readonly events: EventStore,
    private readonly sessions: SessionStore,
  ) {
    makeObservable(this, {
      log: computed({ keepAlive: true }),
      history: computed,
      targetFreshness: computed,
    });
  }

  get log(): TrainingLog {
    return buildTrainingLog(this.sessions.all);
  }

  get history(): FitnessHistory {
    return { log: this.log, events: this.events.all };
  }

  get targetFreshness(): TargetFreshness | null {
    return findTargetFreshness(
      this.events.all,
      { history: this.history, sessionsByDate: this.sessions.byDate },
      this.clock.today,
    );
  }

  /** `eventId` is that of the event being edited, if any. */
  getPreviewContext(eventId: string | undefined, isRestart = false): PreviewContext {
    const { today } = this.clock;
    const event = this.events.findEvent(eventId);
    const stored: StoredEvent | null = event
      ? { event, sessions: this.events.listSessions(event.id) }
      : null;
    const isMostlyUnlogged =
      event &&
      !isRestart &&
      !isEventDone(event, today) &&
      getLoggingStatus(event, this.sessions.byDate, today).isMostlyUnlogged;
    return { events: this.events.all, log: this.log, stored, today, isRestart, isMostlyUnlogged };
  }
}
