import { z } from 'zod';
import { TABLE_NAMES, type Snapshot } from '../../domain/model/change-set';
import { BYTES_PER_MEGABYTE } from '../activity/limits';
import { findInconsistentTable } from './find-inconsistency';
import { instantSchema, RECORD_SCHEMAS } from './record-schemas';

const FORMAT_NAME = 'race-taper-backup';
/** Raise it with every change to a table, and convert the older versions in `parseBackup`. */
const FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;
/** The format name is the first value, so even a truncated backup is recognized. */
const HEAD_BYTE_COUNT = 256;

export interface Backup {
  createdAt: string;
  tables: Snapshot;
}

export type BackupRefusal = 'tooLarge' | 'notBackup' | 'newer' | 'damaged';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly refusal: BackupRefusal;

  constructor(refusal: BackupRefusal, message: string) {
    super(message);
    this.refusal = refusal;
  }
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.unknown().optional() });

const bodySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: instantSchema,
  tables: z.record(z.enum(TABLE_NAMES), z.array(z.unknown())),
});

export function serializeBackup({ createdAt, tables }: Backup): string {
  return JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, tables });
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES)
    throw new BackupError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_BACKUP_BYTES}`);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT));
    throw new BackupError(head.includes(FORMAT_NAME) ? 'damaged' : 'notBackup', String(error));
  }
}

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, subject: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new BackupError('damaged', `${subject} is invalid: ${z.prettifyError(result.error)}`);
}

/** Throws `BackupError` unless the whole of `bytes` is a backup that can be restored. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', `format is not ${FORMAT_NAME}`);
  const { version } = header.data;
  if (typeof version === 'number' && version > FORMAT_VERSION)
    throw new BackupError('newer', `version ${version} exceeds ${FORMAT_VERSION}`);

  const body = validateValue(bodySchema, json, 'backup');
  // Row by row, so that the first invalid row ends the validation.
  const entries = TABLE_NAMES.map((name) => [
    name,
    body.tables[name].map((row) => validateValue<unknown>(RECORD_SCHEMAS[name], row, name)),
  ]);
  const tables = Object.fromEntries(entries) as Snapshot;
  const inconsistentName = findInconsistentTable(tables);
  if (inconsistentName) throw new BackupError('damaged', `${inconsistentName} is inconsistent`);
  return { createdAt: body.createdAt, tables };
}
