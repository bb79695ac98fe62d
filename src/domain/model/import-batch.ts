import type { Session } from './session';
import type { ActivityKind } from './sport';

/** The values that a session held before an import completed it. */
export type PriorSessionValues = Pick<
  Session,
  'id' | 'status' | 'actualMinutes' | 'actualRpe' | 'distanceMeters'
>;

export interface ImportBatch {
  id: string;
  importedAt: string;
  activityCount: number;
  priorValues: PriorSessionValues[];
}

export interface SportMapping {
  /** The normalized sport name of the source file. */
  id: string;
  kind: ActivityKind;
}
