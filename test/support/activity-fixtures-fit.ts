import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';
import { getFitSportId, getFitSubSportId } from 'fit-file-parser/profile';

import type { ActivityFile } from '../../src/formats/parse-activity-file';
import { DEFAULT_ACTIVITY, type ActivityFixture } from './activity-fixtures';

export interface FitSessionFixture extends ActivityFixture {
  /** A FIT profile name, such as `strength_training`. */
  subSport?: string;
  elapsedSeconds?: number;
  rpe?: number;
  trainingStressScore?: number;
}

interface FitFileFixture {
  utcOffsetSeconds?: number;
  /** 4 is an activity. */
  fileType?: number;
}

const FIELD_TYPES = {
  enum: { baseType: FitBaseType.Enum, size: 1 },
  uint8: { baseType: FitBaseType.Uint8, size: 1 },
  uint16: { baseType: FitBaseType.Uint16, size: 2 },
  uint32: { baseType: FitBaseType.Uint32, size: 4 },
};

/** A field number, its type, its value and the profile's scale. An absent value is left out. */
type FieldFixture = [number, keyof typeof FIELD_TYPES, number | null | undefined, number?];

function buildFields(fields: FieldFixture[]): FitEncoderField[] {
  return fields.flatMap(([number, type, value, scale = 1]) =>
    typeof value === 'number'
      ? { number, ...FIELD_TYPES[type], value: Math.round(value * scale) }
      : [],
  );
}

function toFitTimestamp(instant: string): number {
  return FitEncoder.toFitTimestamp(new Date(instant));
}

/** `sport` is a FIT profile name, such as `cycling`. */
export function buildFitFile(
  sessions: FitSessionFixture[] = [{}],
  { utcOffsetSeconds, fileType = 4 }: FitFileFixture = {},
): ActivityFile {
  const encoder = new FitEncoder().writeMessage(0, buildFields([[0, 'enum', fileType]]));
  for (const fixture of sessions) {
    const session = { ...DEFAULT_ACTIVITY, ...fixture };
    const fields = buildFields([
      [2, 'uint32', toFitTimestamp(session.startedAt)],
      [5, 'enum', getFitSportId(session.sport)],
      [6, 'enum', getFitSubSportId(session.subSport)],
      [7, 'uint32', session.elapsedSeconds ?? session.durationSeconds, 1000],
      [8, 'uint32', session.durationSeconds, 1000],
      [9, 'uint32', session.distanceMeters, 100],
      [16, 'uint8', session.averageHeartRate],
      [35, 'uint16', session.trainingStressScore, 10],
      [193, 'uint8', session.rpe, 10],
    ]);
    encoder.writeMessage(18, fields);
  }
  if (utcOffsetSeconds !== undefined) {
    const timestamp = toFitTimestamp(DEFAULT_ACTIVITY.startedAt);
    const fields = buildFields([
      [253, 'uint32', timestamp],
      [5, 'uint32', timestamp + utcOffsetSeconds],
    ]);
    encoder.writeMessage(34, fields);
  }
  return { name: 'activity.fit', bytes: encoder.close() };
}

/** Returns a copy of an edited FIT file with a correct data size and checksums. */
export function repairFitChecksums(editedBytes: Uint8Array): Uint8Array {
  const bytes = editedBytes.slice();
  const view = new DataView(bytes.buffer);
  const dataEnd = bytes.length - 2;
  view.setUint32(4, dataEnd - 14, true);
  view.setUint16(12, FitEncoder.calculateCRC(bytes.subarray(0, 12)), true);
  view.setUint16(dataEnd, FitEncoder.calculateCRC(bytes.subarray(0, dataEnd)), true);
  return bytes;
}
