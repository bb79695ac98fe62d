import { ActivityFileError } from './activity/activity-file-error';
import { isGzip, isZip, decompressGzip } from './activity/archive/decompress';
import { parseZip } from './activity/archive/parse-zip';
import { assertFileSize, MAX_FILE_BYTES } from './activity/limits';
import { parseContent } from './activity/parse-content';
import { throwIfAborted } from './activity/parse-progress';
import type { ActivityFile, ParsedActivityFile, ParseOptions } from './activity/parsed-activity';

export { ActivityFileError } from './activity/activity-file-error';
export { MAX_ACTIVITY_COUNT, MAX_FILE_BYTES, MAX_FIT_BYTES } from './activity/limits';
export type * from './activity/parsed-activity';

/**
 * Detects the format from `file.bytes` and returns activity summaries. Rejects with
 * `ActivityFileError` when the file is unreadable, exceeds a limit or holds no activity, and when
 * `options.signal` is aborted.
 */
export async function parseActivityFile(
  file: ActivityFile,
  options: ParseOptions = {},
): Promise<ParsedActivityFile> {
  throwIfAborted(options);
  assertFileSize(file.bytes);
  const bytes = isGzip(file.bytes)
    ? await decompressGzip(file.bytes, MAX_FILE_BYTES, options)
    : file.bytes;
  const result = isZip(bytes) ? await parseZip(bytes, options) : await parseContent(bytes, options);
  if (result.activities.length === 0) throw new ActivityFileError(describeEmptyResult(result));
  options.onProgress?.(1);
  return result;
}

function describeEmptyResult({ skippedRows }: ParsedActivityFile): string {
  const summary = 'This file has no completed activity.';
  const [firstRow] = skippedRows;
  if (!firstRow) return summary;
  if (skippedRows.length === 1) return `${summary} ${firstRow.reason}`;
  return `${summary} ${firstRow.fileName ?? `Row ${firstRow.rowNumber}`}: ${firstRow.reason}`;
}
