import type { ParsedActivity } from '../../domain/import/parsed-activity';
import type { DistanceUnit } from '../../domain/model/settings';

export type { DistanceUnit, ParsedActivity };

export interface ActivityFile {
  name: string;
  bytes: Uint8Array;
}

export type DateOrder = 'dmy' | 'mdy';

/** The name of an option that the file needed and that the caller did not pass. */
export type Ambiguity = 'distanceUnit' | 'dateOrder';

export interface ParseOptions {
  /** IANA zone for times that state no UTC offset. Defaults to the device's. */
  timeZone?: string;
  /** Applies only to distances that state no unit. Defaults to `km`. */
  distanceUnit?: DistanceUnit;
  /** Applies only when no date in the file settles the order. Defaults to `dmy`. */
  dateOrder?: DateOrder;
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives non-decreasing fractions from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface SkippedRow {
  /** 1-based: the spreadsheet row of a CSV, else the position of the activity or zip entry. */
  rowNumber: number;
  /** A sentence for the athlete. */
  reason: string;
  /** The entry's path, for a file inside a zip. */
  fileName?: string;
}

export interface ParsedActivityFile {
  activities: ParsedActivity[];
  skippedRows: SkippedRow[];
  ambiguities: Ambiguity[];
}
