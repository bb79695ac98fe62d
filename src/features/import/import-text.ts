import { formatQuantity } from '../../domain/text/format-quantity';

export function formatActivityCount(count: number): string {
  return formatQuantity(count, 'activity', 'activities');
}

/** Returns `run.fit`, or `run.fit and 2 more`. */
export function describeFiles(firstFileName: string, fileCount: number): string {
  return fileCount === 1 ? firstFileName : `${firstFileName} and ${fileCount - 1} more`;
}
