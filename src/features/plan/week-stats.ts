import type { LoadTotals } from '../../domain/load/load-totals';
import { formatDuration, formatInteger, formatPercent } from '../../domain/text/format-quantity';
import type { StatProps } from '../../ui/stat';

/** A future week leads with its planned figures, and any other with its completed ones. */
export function listWeekStats(totals: LoadTotals, isFuture: boolean): StatProps[] {
  const plannedTime = formatDuration(totals.plannedMinutes);
  const plannedLoad = formatInteger(totals.plannedLoad);
  if (isFuture) {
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
      caption: hasPlan ? `of ${plannedTime}` : 'no plan',
    },
    {
      label: 'Load',
      value: formatInteger(totals.completedLoad),
      caption: hasPlan ? `of ${plannedLoad}` : undefined,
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
