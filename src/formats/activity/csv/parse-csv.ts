import { ActivityFileError } from '../activity-file-error';
import { classifySport, type SportClassification } from '../classify-sport';
import { addOutcome, createEmptyResult } from '../collect-activities';
import { assertRowCount } from '../limits';
import { yieldToEventLoop } from '../parse-progress';
import type { ParsedActivityFile, ParseOptions } from '../parsed-activity';
import { selectRecord, type CsvRecord } from './csv-layout';
import { detectTable, type CsvTable } from './detect-table';
import {
  addEvidence,
  createEvidence,
  inferConventions,
  type CsvConventions,
  type Evidence,
} from './infer-conventions';
import { readCsvChunks } from './read-csv-chunks';
import { readRecord } from './read-record';

const BYTES_PER_YIELD = 48 * 1024;
const ROWS_PER_YIELD = 200;
/** The share of the progress that the first of the two passes reports. */
const FIRST_PASS_FRACTION = 0.5;

async function collectRecords(
  bytes: Uint8Array,
  { delimiter, headerRowNumber, layout }: CsvTable,
  options: ParseOptions,
): Promise<{ records: CsvRecord[]; evidence: Evidence }> {
  const records: CsvRecord[] = [];
  const evidence = createEvidence();
  let lastYield = { offset: 0, rowNumber: 0 };
  for (const { rows, endOffset, lastRowNumber, isMalformed } of readCsvChunks(bytes, delimiter)) {
    if (isMalformed) {
      throw new ActivityFileError(
        `Row ${lastRowNumber} has a quotation mark that is not closed, or is too long. Fix that row or export the file again.`,
      );
    }
    for (const { cells, rowNumber } of rows) {
      if (rowNumber <= headerRowNumber) continue;
      const record = selectRecord(cells, rowNumber, layout);
      addEvidence(evidence, record);
      assertRowCount(records.push(record));
    }
    if (
      endOffset - lastYield.offset >= BYTES_PER_YIELD ||
      lastRowNumber - lastYield.rowNumber >= ROWS_PER_YIELD
    ) {
      lastYield = { offset: endOffset, rowNumber: lastRowNumber };
      await yieldToEventLoop(options, (FIRST_PASS_FRACTION * endOffset) / bytes.length);
    }
  }
  return { records, evidence };
}

async function convertRecords(
  records: readonly CsvRecord[],
  conventions: CsvConventions,
  options: ParseOptions,
): Promise<ParsedActivityFile> {
  const result = createEmptyResult();
  const classifications = new Map<string, SportClassification>();
  let isDistanceUnitAssumed = false;
  for (const [index, record] of records.entries()) {
    if (index > 0 && index % ROWS_PER_YIELD === 0) {
      const fraction = FIRST_PASS_FRACTION + ((1 - FIRST_PASS_FRACTION) * index) / records.length;
      await yieldToEventLoop(options, fraction);
    }
    const classification = classifications.get(record.sport) ?? classifySport(record.sport);
    classifications.set(record.sport, classification);
    const outcome = readRecord(record, classification, conventions, options);
    isDistanceUnitAssumed ||= outcome.isDistanceUnitAssumed === true;
    addOutcome(result, outcome, record.rowNumber);
  }
  if (isDistanceUnitAssumed && !options.distanceUnit) result.ambiguities.push('distanceUnit');
  if (conventions.isDateOrderAssumed) result.ambiguities.push('dateOrder');
  return result;
}

/** Takes two passes, because the last row can settle how the first is read. */
export async function parseCsv(
  bytes: Uint8Array,
  options: ParseOptions,
): Promise<ParsedActivityFile> {
  const table = detectTable(bytes);
  const { records, evidence } = await collectRecords(bytes, table, options);
  return convertRecords(records, inferConventions(evidence, table, options), options);
}
