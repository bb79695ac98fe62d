import { sumBy } from '../../domain/numbers';
import { parseActivityFile } from '../parse-activity-file';
import { ActivityFileError } from './activity-file-error';
import { createEmptyResult } from './collect-activities';
import { assertDeclaredSize, MAX_ACTIVITY_COUNT } from './limits';
import { yieldToEventLoop } from './parse-progress';
import type { ParsedActivityFile, ParseOptions } from './parsed-activity';

interface UnreadFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ReadFile extends ParsedActivityFile {
  name: string;
  /** A sentence for the athlete, when the file was refused. It then has no activities. */
  failure: string | null;
  /** Retained only for a file with ambiguities, which is parsed again once they are answered. */
  bytes: Uint8Array | null;
}

export interface ReadProgress {
  fileName: string;
  readByteCount: number;
  totalByteCount: number;
}

const IMPORT_LIMIT_FAILURE =
  'One import can hold 50,000 activities, and this file would go over. Import it separately.';

function createFailure(name: string, failure: string): ReadFile {
  return { ...createEmptyResult(), name, failure, bytes: null };
}

/** Rejects only when `options.signal` is aborted. */
async function readFile(
  { name, byteCount, readBytes }: UnreadFile,
  options: ParseOptions,
): Promise<ReadFile> {
  try {
    assertDeclaredSize(name, byteCount);
    const bytes = await readBytes();
    const parsed = await parseActivityFile({ name, bytes }, options);
    return { ...parsed, name, failure: null, bytes: parsed.ambiguities.length > 0 ? bytes : null };
  } catch (error) {
    if (!(error instanceof ActivityFileError))
      return createFailure(name, 'This file couldn’t be opened. Save it to your phone first.');
    if (error.code === 'aborted') throw error;
    return createFailure(name, error.message);
  }
}

/** Reads one file at a time. A refused file does not stop the rest. Rejects when aborted. */
export async function readActivityFiles(
  files: readonly UnreadFile[],
  signal: ParseOptions['signal'],
  onProgress: (progress: ReadProgress) => void,
): Promise<ReadFile[]> {
  const totalByteCount = sumBy(files, ({ byteCount }) => byteCount);
  const readFiles: ReadFile[] = [];
  let finishedByteCount = 0;
  let activityCount = 0;

  async function readWithProgress(file: UnreadFile): Promise<ReadFile> {
    const options = {
      signal,
      onProgress(fraction: number): void {
        const readByteCount = finishedByteCount + fraction * file.byteCount;
        onProgress({ fileName: file.name, readByteCount, totalByteCount });
      },
    };
    await yieldToEventLoop(options, 0);
    const result = await readFile(file, options);
    finishedByteCount += file.byteCount;
    activityCount += result.activities.length;
    return result;
  }

  for (const file of files) {
    const result = activityCount < MAX_ACTIVITY_COUNT ? await readWithProgress(file) : null;
    readFiles.push(
      result && activityCount <= MAX_ACTIVITY_COUNT
        ? result
        : createFailure(file.name, IMPORT_LIMIT_FAILURE),
    );
  }
  await yieldToEventLoop({ signal });
  return readFiles;
}

/** Parses `file` with the answers in `options`. Its `ambiguities` stay, so that they can change. */
export async function rereadActivityFile(file: ReadFile, options: ParseOptions): Promise<ReadFile> {
  const { name, bytes, ambiguities } = file;
  if (!bytes) return file;
  const unreadFile = { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
  return { ...(await readFile(unreadFile, options)), bytes, ambiguities };
}
