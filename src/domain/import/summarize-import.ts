import { getEarlierDate, getLaterDate, type DateRange } from '../dates/local-date';
import { isDuplicate, type ImportActivity } from './import-activity';
import type { ImportPlan } from './plan-import';

export interface ImportSummary {
  /** The number of completed sessions that the import adds. */
  importedCount: number;
  /** Of those, the number that complete a planned session. The rest are history. */
  plannedCount: number;
  /** The number of duplicates that are not imported. */
  duplicateCount: number;
  /** Of those, the number that add values to a logged session. */
  enrichedCount: number;
  /** Spans the imported activities, or all of them when none is imported. */
  dateRange: DateRange | null;
}

function getDateRange(activities: readonly ImportActivity[]): DateRange | null {
  if (activities.length === 0) return null;
  const dates = activities.map(({ date }) => date);
  return { startDate: dates.reduce(getEarlierDate), endDate: dates.reduce(getLaterDate) };
}

export function summarizeImport(
  activities: readonly ImportActivity[],
  { selected, plannedSessions, enrichedSessions }: ImportPlan,
): ImportSummary {
  return {
    importedCount: selected.length,
    plannedCount: plannedSessions.size,
    duplicateCount: activities.filter(isDuplicate).length - selected.filter(isDuplicate).length,
    enrichedCount: enrichedSessions.size,
    dateRange: getDateRange(selected) ?? getDateRange(activities),
  };
}
