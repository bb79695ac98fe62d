import { ActivityFileError } from '../activity-file-error';
import { createEmptyResult } from '../collect-activities';
import {
  assertActivityCount,
  assertDecompressedSize,
  assertRowCount,
  MAX_FILE_BYTES,
} from '../limits';
import { parseContent } from '../parse-content';
import { yieldToEventLoop } from '../parse-progress';
import type { ParsedActivityFile, ParseOptions } from '../parsed-activity';
import { decompressGzip, decompressZip, isGzip, isZip } from './decompress';

/** Directories, and the hidden files that macOS adds. */
const IGNORED_ENTRY_PATTERN = /\/$|(^|\/)\.[^/]+$/;
const WORKBOOK_ENTRY_NAMES = ['[Content_Types].xml', 'mimetype', 'Index/Document.iwa'];

function appendResult(
  result: ParsedActivityFile,
  entryResult: ParsedActivityFile,
  fileName: string,
): void {
  for (const activity of entryResult.activities) result.activities.push(activity);
  for (const row of entryResult.skippedRows) result.skippedRows.push({ ...row, fileName });
  result.ambiguities = [...new Set([...result.ambiguities, ...entryResult.ambiguities])];
  assertActivityCount(result.activities.length);
  assertRowCount(result.skippedRows.length);
}

/** An unreadable entry becomes a skipped row. The limits apply to all entries together. */
export async function parseZip(
  zipBytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedActivityFile> {
  const allEntries = await decompressZip(zipBytes, options);
  if (allEntries.some(({ name }) => WORKBOOK_ENTRY_NAMES.includes(name))) {
    throw new ActivityFileError('This is an office document. Save a spreadsheet as CSV first.');
  }
  const entries = allEntries.filter(({ name }) => !IGNORED_ENTRY_PATTERN.test(name));
  const result = createEmptyResult();
  let remainingByteCount = MAX_FILE_BYTES;

  const parseEntry = async (entryBytes: Uint8Array, index: number): Promise<ParsedActivityFile> => {
    const bytes = isGzip(entryBytes)
      ? await decompressGzip(entryBytes, remainingByteCount, options)
      : entryBytes;
    remainingByteCount -= bytes.length;
    assertDecompressedSize(MAX_FILE_BYTES - remainingByteCount);
    if (isZip(bytes)) throw new ActivityFileError('This zip is inside another. Unzip it first.');
    return parseContent(bytes, {
      ...options,
      onProgress: (fraction) => options.onProgress?.((index + fraction) / entries.length),
    });
  };

  for (const [index, { name, bytes }] of entries.entries()) {
    if (index > 0) await yieldToEventLoop(options, index / entries.length);
    const entryResult = await parseEntry(bytes, index).catch((error: unknown) => {
      const isUnreadable = error instanceof ActivityFileError && error.code === 'unreadable';
      if (!isUnreadable || entries.length === 1) throw error;
      const skippedRow = { rowNumber: index + 1, reason: error.message };
      return { ...createEmptyResult(), skippedRows: [skippedRow] };
    });
    appendResult(result, entryResult, name);
  }
  return result;
}
