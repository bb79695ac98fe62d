import type { Session } from './session';
import type { ActivityKind } from './sport';

/** The values that a session held before an import changed it. */
export type PriorSessionValues = Pick<
  Session,
  | 'id'
  | 'status'
  | 'actualMinutes'
  | 'actualRpe'
  | 'distanceMeters'
  | 'isRpeEstimated'
  | 'startedAt'
>;

export interface ImportBatch {
  id: string;
  importedAt: string;
  firstFileName: string;
  fileCount: number;
  /** The number of sessions that the import added or changed. */
  activityCount: number;
  priorValues: PriorSessionValues[];
}

export interface SportMapping {
  /** The sport name of the source file, in lower case. */
  id: string;
  kind: ActivityKind;
}
