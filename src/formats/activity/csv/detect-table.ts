import { ActivityFileError } from '../activity-file-error';
import { normalizeText, cleanValue } from '../normalize-text';
import type { CsvLayout } from './csv-layout';
import { readCsvChunks, type CsvRow } from './read-csv-chunks';
import { detectSpreadsheetLayout } from './spreadsheet-layout';
import { detectVendorLayout } from './vendor-layouts';

export interface CsvTable {
  delimiter: string;
  headerRowNumber: number;
  layout: CsvLayout;
}

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_BYTE_COUNT = 16 * 1024;
const SAMPLE_ROW_COUNT = 20;
const MAX_COLUMN_COUNT = 300;

function readSampleRows(bytes: Uint8Array, delimiter: string): CsvRow[] {
  let rows: CsvRow[] = [];
  for (const chunk of readCsvChunks(bytes.subarray(0, SAMPLE_BYTE_COUNT), delimiter)) {
    rows = rows.concat(chunk.rows);
    if (rows.length >= SAMPLE_ROW_COUNT) break;
  }
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

/**
 * Finds the delimiter and row that give a known header. Counting delimiters instead is misled by
 * title rows and decimal commas.
 */
export function detectTable(bytes: Uint8Array): CsvTable {
  for (const delimiter of DELIMITERS) {
    const rows = readSampleRows(bytes, delimiter);
    for (const [index, { rowNumber, cells }] of rows.entries()) {
      if (cells.length < 2) continue;
      const headers = cells
        .slice(0, MAX_COLUMN_COUNT)
        .map((cell) => normalizeText(cleanValue(cell)));
      const dataRows = rows.slice(index + 1).map((row) => row.cells);
      const layout =
        detectVendorLayout(headers, dataRows) ?? detectSpreadsheetLayout(headers, dataRows);
      if (layout) return { delimiter, headerRowNumber: rowNumber, layout };
    }
  }
  throw new ActivityFileError(
    'No Date and Duration columns were found. Name both in a header row and save the file as CSV UTF-8, or choose a FIT, TCX or GPX file.',
  );
}
