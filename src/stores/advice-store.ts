import { ADVICE_HISTORY_DAYS, type Advice } from '../domain/advice/advice';
import { getAdvice } from '../domain/advice/get-advice';
import { addDays } from '../domain/dates/local-date';
import type { AdviceResponse } from '../domain/model/advice-response';
import type { CheckInStore } from './check-in-store';
import type { Undo } from '../domain/model/undo';
import type { DataStore } from './data-store';
import type { EventModel } from './event-model';

export class AdviceStore {
  constructor(
    private readonly data: DataStore,
    private readonly checkIns: CheckInStore,
  ) {}

  /** Only the active event gets advice, and only until its race. */
  getAdvice(model: EventModel): Advice | null {
    const { event, today, forecastBasis } = model;
    if (!event.isActive || !forecastBasis) return null;
    return getAdvice({
      today,
      event,
      pendingSessions: model.pendingSessions,
      unloggedCount: model.loggingStatus.unloggedSessions.length,
      checkIns: this.checkIns.listInRange({
        startDate: addDays(today, -ADVICE_HISTORY_DAYS),
        endDate: today,
      }),
      notes: this.data.tables.recoveryNotes.all,
      responses: this.data.tables.adviceResponses.all.filter(({ eventId }) => eventId === event.id),
      basis: forecastBasis,
    });
  }

  /** Does nothing when `rule` is no longer the current advice, as after a double tap or midnight. */
  respondToAdvice(
    model: EventModel,
    rule: Advice['rule'],
    response: AdviceResponse['response'],
  ): Promise<Undo> {
    return this.data.writeChanges(({ today, now, createId }) => {
      const advice = this.getAdvice(model);
      if (advice?.rule !== rule) return {};
      const changedSessions = response === 'applied' ? advice.changedSessions : [];
      return {
        sessions: { saved: changedSessions.map((session) => ({ ...session, updatedAt: now })) },
        adviceResponses: {
          saved: [{ id: createId(), eventId: model.event.id, date: today, rule, response }],
        },
      };
    });
  }
}
