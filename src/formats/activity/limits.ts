import { ActivityFileError } from './activity-file-error';
import { hasFitHeader } from './fit/read-fit-messages';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FIT_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_FILE_BYTES = 30 * BYTES_PER_MEGABYTE;
export const MAX_ACTIVITY_COUNT = 50_000;

/** Bounds the memory of skipped rows, which do not count as activities. */
const MAX_ROW_COUNT = 2 * MAX_ACTIVITY_COUNT;

function throwLimitError(message: string): never {
  throw new ActivityFileError(message, 'limitExceeded');
}

function assertSize(byteCount: number, isFit: () => boolean): void {
  if (byteCount > MAX_FIT_BYTES && isFit()) {
    throwLimitError('This FIT file is larger than the limit of 10 MB.');
  }
  if (byteCount > MAX_FILE_BYTES) throwLimitError('This file is larger than the limit of 30 MB.');
}

/** `head` is the start of the file, and `byteCount` its size so far. */
export function assertFileSize(head: Uint8Array, byteCount = head.length): void {
  assertSize(byteCount, () => hasFitHeader(head));
}

/** For a file that has not been read, whose name is the only evidence of its format. */
export function assertDeclaredSize(name: string, byteCount: number): void {
  assertSize(byteCount, () => /\.fit$/i.test(name));
}

export function assertDecompressedSize(byteCount: number, maxByteCount = MAX_FILE_BYTES): void {
  if (byteCount > maxByteCount) {
    throwLimitError('Unzipped, this file is larger than the limit of 30 MB.');
  }
}

export function assertActivityCount(activityCount: number): void {
  if (activityCount > MAX_ACTIVITY_COUNT) {
    throwLimitError('This file has more than the limit of 50,000 activities. Split it up.');
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throwLimitError(
      'This file has more than 100,000 rows, and the limit is 50,000 activities. Split it up.',
    );
  }
}
