import { ActivityFileError } from './activity-file-error';
import { parseCsv } from './csv/parse-csv';
import { parseFit } from './fit/parse-fit';
import { hasFitHeader } from './fit/read-fit-messages';
import { assertFileSize } from './limits';
import type { ParsedActivityFile, ParseOptions } from './parsed-activity';
import { parseGpx } from './xml/parse-gpx';
import { parseTcx } from './xml/parse-tcx';

const HEAD_BYTE_COUNT = 4096;
/** Binary files and UTF-16 text have many more. */
const MAX_TEXT_NUL_COUNT = 2;

/** Parses one uncompressed file. The result may hold no activity. */
export async function parseContent(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedActivityFile> {
  assertFileSize(bytes);
  if (bytes.length === 0) throw new ActivityFileError('This file is empty.');
  if (hasFitHeader(bytes)) return parseFit(bytes, options);

  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT)).trimStart();
  if (head.split('\0').length - 1 > MAX_TEXT_NUL_COUNT) {
    throw new ActivityFileError(
      'This is not a FIT, TCX, GPX or CSV file. If it’s a spreadsheet, save it as CSV UTF-8 first.',
    );
  }
  if (!head.startsWith('<')) return parseCsv(bytes, options);
  if (/<(\w+:)?TrainingCenterDatabase\b/.test(head)) return parseTcx(bytes, options);
  if (/<(\w+:)?gpx\b/.test(head)) return parseGpx(bytes, options);
  throw new ActivityFileError('This is not a FIT, TCX, GPX or CSV file.');
}
