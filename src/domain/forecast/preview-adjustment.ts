import type { Session } from '../model/session';
import { adjustSession, isAdjustable, type Adjustment } from '../sessions/adjust-workload';
import type { PlannedLoad } from './forecast';

/** Returns the planned values that `adjustment` would leave, for each of `sessions`. */
export function previewAdjustment(
  sessions: readonly Session[],
  adjustment: Adjustment,
): PlannedLoad[] {
  // A plan repeats a few durations, and copying each of its sessions is too slow for a slider.
  const adjustedByMinutes = new Map<number | null, number | null>();
  return sessions.map((session) => {
    if (!isAdjustable(session, adjustment)) return session;
    const plannedMinutes =
      adjustedByMinutes.get(session.plannedMinutes) ??
      adjustSession(session, adjustment).plannedMinutes;
    adjustedByMinutes.set(session.plannedMinutes, plannedMinutes);
    return { date: session.date, plannedMinutes, plannedRpe: session.plannedRpe };
  });
}
