import { getFreshnessBand } from '../fitness/freshness';
import { forecastRaceMorning } from '../forecast/forecast';
import { LIMITS } from '../model/limits';
import { listSteps } from '../numbers';
import { getTaperRange } from '../plan/plan-window';
import type { Advice, AdviceInput } from './advice';
import { applySessionChanges, shortenSessions } from './session-remedies';

const REDUCTION_STEP = 5;

export function adviseLogging({ unloggedCount }: AdviceInput): Advice | null {
  return unloggedCount > 0
    ? { rule: 'unlogged', sessionCount: unloggedCount, changedSessions: [] }
    : null;
}

function adviseSmallestReduction(
  { basis, pendingSessions, event }: AdviceInput,
  freshness: number,
): Advice {
  const range = getTaperRange(event);
  for (const reductionPct of listSteps(
    { min: REDUCTION_STEP, max: -LIMITS.adjustmentPct.min },
    REDUCTION_STEP,
  )) {
    const changedSessions = shortenSessions(pendingSessions, { range, changePct: -reductionPct });
    const reduced = forecastRaceMorning(
      basis,
      applySessionChanges(pendingSessions, changedSessions),
    );
    if (getFreshnessBand(reduced.freshness) === 'fresh') {
      return {
        rule: 'underBand',
        freshness,
        remedy: { changePct: -reductionPct, freshness: reduced.freshness },
        changedSessions,
      };
    }
  }
  return { rule: 'underBand', freshness, remedy: null, changedSessions: [] };
}

export function adviseFromForecast(input: AdviceInput): Advice {
  const { freshness } = forecastRaceMorning(input.basis, input.pendingSessions);
  const band = getFreshnessBand(freshness);
  if (band === 'strained' || band === 'training') return adviseSmallestReduction(input, freshness);
  return { rule: band === 'fresh' ? 'onTrack' : 'overBand', freshness, changedSessions: [] };
}
