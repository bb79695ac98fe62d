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
  /** Excludes duplicates, so it is 0 for an import that only added values to logged sessions. */
  activityCount: number;
  priorValues: PriorSessionValues[];
}

export interface SportMapping {
  /** The sport name of the source file, in lower case. */
  id: string;
  kind: ActivityKind;
}
