import Papa from 'papaparse';

export interface CsvRow {
  /** 1-based, as a spreadsheet numbers it: empty rows count, line breaks within a cell do not. */
  rowNumber: number;
  cells: string[];
}

interface CsvChunk {
  /** Excludes empty rows. */
  rows: CsvRow[];
  endOffset: number;
  lastRowNumber: number;
  /** Row `lastRowNumber` has an unmatched quote or exceeds `MAX_ROW_LENGTH`. No chunk follows. */
  isMalformed?: boolean;
}

/** Papa Parse on Hermes takes quadratic time in the length of its input. */
const CHUNK_BYTES = 4096;
/** An incomplete row is parsed again with each chunk, so its length needs a bound. */
const MAX_ROW_LENGTH = 64 * 1024;

interface ParsedRow {
  cells: string[];
  endIndex: number;
  isMalformed: boolean;
}

function parseRows(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      rows.push({ cells: data, endIndex: meta.cursor, isMalformed: errors.length > 0 });
    },
  });
  return rows;
}

/** Decodes and parses lazily. Papa's own `chunkSize` copies the remaining text for each chunk. */
export function* readCsvChunks(bytes: Uint8Array, delimiter: string): Generator<CsvChunk> {
  const decoder = new TextDecoder();
  let pendingText = '';
  let rowNumber = 0;
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const endOffset = Math.min(offset + CHUNK_BYTES, bytes.length);
    const stream = endOffset < bytes.length;
    const text = (pendingText + decoder.decode(bytes.subarray(offset, endOffset), { stream }))
      // A final CR stays, since its LF may open the next chunk.
      .replace(/\r\n|\r(?!$)/g, '\n')
      // Papa would remove a byte-order mark and so shift its cursor.
      .replace(/^\ufeff+/, '');
    const parsedRows = parseRows(text, delimiter);
    if (stream) parsedRows.pop();
    pendingText = text.slice(parsedRows[parsedRows.length - 1]?.endIndex ?? 0);

    const rows: CsvRow[] = [];
    for (const { cells, isMalformed } of parsedRows) {
      rowNumber += 1;
      if (isMalformed) {
        yield { rows, endOffset, lastRowNumber: rowNumber, isMalformed };
        return;
      }
      if (cells.some((cell) => cell.trim() !== '')) rows.push({ rowNumber, cells });
    }
    if (pendingText.length > MAX_ROW_LENGTH) {
      yield { rows, endOffset, lastRowNumber: rowNumber + 1, isMalformed: true };
      return;
    }
    yield { rows, endOffset, lastRowNumber: rowNumber };
  }
}
