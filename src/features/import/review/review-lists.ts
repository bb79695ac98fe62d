import type { CheckedActivities } from '../../../domain/import/check-activities';
import { isDuplicate, type ImportActivity } from '../../../domain/import/import-activity';
import { formatDate } from '../../../domain/text/format-date';
import type { ReadFile } from '../../../formats/activity/read-activity-files';

export interface LeftOutEntry {
  fileName: string;
  /** Null for a whole file, and for an activity that `reason` identifies. */
  rowNumber: number | null;
  reason: string;
}

export interface ReviewLists {
  new: ImportActivity[];
  duplicates: ImportActivity[];
  leftOut: LeftOutEntry[];
}

function compareNewestFirst(first: ImportActivity, second: ImportActivity): number {
  return second.epochDay - first.epochDay || (second.startTime ?? 0) - (first.startTime ?? 0);
}

function listLeftOutEntries({ name, failure, skippedRows }: ReadFile): LeftOutEntry[] {
  if (failure !== null) return [{ fileName: name, rowNumber: null, reason: failure }];
  return skippedRows.map(({ fileName = name, rowNumber, reason }) => ({
    fileName,
    // In other formats the number is a position that the athlete cannot look up.
    rowNumber: /\.(fit|tcx|gpx)(\.gz)?$/i.test(fileName) ? null : rowNumber,
    reason,
  }));
}

export function buildReviewLists(
  files: readonly ReadFile[],
  { importable, future }: CheckedActivities,
): ReviewLists {
  const newestFirst = [...importable].sort(compareNewestFirst);
  return {
    new: newestFirst.filter((activity) => !isDuplicate(activity)),
    duplicates: newestFirst.filter(isDuplicate),
    leftOut: [
      ...files.flatMap(listLeftOutEntries),
      ...future.map(({ fileName, date }) => ({
        fileName,
        rowNumber: null,
        reason: `It is dated ${formatDate(date, 'full')}, which is still to come.`,
      })),
    ],
  };
}
