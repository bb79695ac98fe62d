import type { LoadTotals } from '../load/load-totals';
import { formatPercent } from './format-quantity';

/** Prefers `complianceSoFarPct`, because `compliancePct` is low for most of a week in progress. */
export function describeCompliance(totals: LoadTotals): string {
  const { plannedLoad, isAnythingDue, compliancePct, complianceSoFarPct } = totals;
  if (plannedLoad > 0 && !isAnythingDue) return 'Nothing due yet';
  return complianceSoFarPct === null
    ? `${formatPercent(compliancePct)} compliance`
    : `${formatPercent(complianceSoFarPct)} compliance so far`;
}
