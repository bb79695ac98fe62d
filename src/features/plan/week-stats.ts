import type { LoadTotals } from '../../domain/load/load-totals';
import { formatDuration, formatInteger, formatPercent } from '../../domain/text/format-quantity';
import type { StatProps } from '../../ui/stat';

/** Returns the planned totals while nothing is due or completed, and the completed totals otherwise. */
export function listWeekStats(totals: LoadTotals): StatProps[] {
  const plannedTime = formatDuration(totals.plannedMinutes);
  const plannedLoad = formatInteger(totals.plannedLoad);
  const complianceText = formatPercent(totals.isAnythingDue ? totals.compliancePct : null);
  if (!totals.isAnythingDue && totals.completedLoad === 0) {
    return [
      { label: 'Time', value: plannedTime, caption: 'planned' },
      { label: 'Load', value: plannedLoad, caption: 'planned' },
      { label: 'Compliance', value: complianceText },
    ];
  }

  const hasPlan = totals.plannedLoad > 0;

  return [
    {
      label: 'Time',
      value: formatDuration(totals.completedMinutes),
      caption: hasPlan ? `of ${plannedTime}` : 'unplanned',
    },
    {
      label: 'Load',
      value: formatInteger(totals.completedLoad),
      caption: hasPlan ? `of ${plannedLoad}` : 'unplanned',
    },
    totals.complianceSoFarPct === null
      ? { label: 'Compliance', value: complianceText }
      : {
          label: 'Compliance',
          value: `${formatPercent(totals.complianceSoFarPct)} so far`,
          caption: `${complianceText} of week`,
        },
  ];
}
