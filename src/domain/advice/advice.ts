import type { LocalDate } from '../dates/local-date';
import type { ForecastBasis } from '../forecast/forecast';
import type { AdviceResponse } from '../model/advice-response';
import type { CheckIn } from '../model/check-in';
import type { RaceEvent } from '../model/event';
import type { RecoveryNote } from '../model/recovery-note';
import type { Session } from '../model/session';

/** Check-ins older than this never affect advice. */
export const ADVICE_HISTORY_DAYS = 60;

export interface AdviceInput {
  today: LocalDate;
  event: RaceEvent;
  /** The event's pending sessions from today on. */
  pendingSessions: readonly Session[];
  unloggedCount: number;
  /** The last `ADVICE_HISTORY_DAYS` days, oldest first. */
  checkIns: readonly CheckIn[];
  notes: readonly RecoveryNote[];
  /** The event's responses. */
  responses: readonly AdviceResponse[];
  basis: ForecastBasis;
}

/** Freshness values are in points. */
type AdviceFacts =
  | { rule: 'illness' | 'injury'; isRaceWeek: boolean }
  | { rule: 'afterIllness'; illDayCount: number; lastEasyDate: LocalDate; isRaceWeek: boolean }
  | { rule: 'lowReadiness'; readiness: number; remedy: 'makeEasy' | 'shorten' | 'rest' }
  | {
      rule: 'strain';
      signal: 'readiness' | 'restingHr';
      recentMean: number;
      norm: number;
      changePct: number;
    }
  | { rule: 'unlogged'; sessionCount: number }
  | {
      rule: 'underBand';
      freshness: number;
      remedy: { changePct: number; freshness: number } | null;
    }
  | { rule: 'overBand' | 'onTrack'; freshness: number };

export type Advice = AdviceFacts & {
  /** The sessions as the action would leave them. Empty when the advice changes no session. */
  changedSessions: Session[];
};
