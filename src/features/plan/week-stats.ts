import type { LoadTotals } from '../../domain/load/load-totals';
import { formatDuration, formatInteger, formatPercent } from '../../domain/text/format-quantity';
import type { StatProps } from '../../ui/stat';

/** A week leads with its planned figures until it starts, and then with its completed ones. */
export function listWeekStats(totals: LoadTotals): StatProps[] {
  const plannedTime = formatDuration(totals.plannedMinutes);
  const plannedLoad = formatInteger(totals.plannedLoad);
  if (!totals.hasStarted) {
    return [
      { label: 'Time', value: plannedTime, caption: 'planned' },
      { label: 'Load', value: plannedLoad, caption: 'planned' },
      { label: 'Compliance', value: formatPercent(null) },
    ];
  }

  const hasPlan = totals.plannedLoad > 0;
  const complianceText = formatPercent(totals.compliancePct);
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
