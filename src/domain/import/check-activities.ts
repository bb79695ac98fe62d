import { groupBy } from '../collections';
import { isPending, type Session } from '../model/session';
import { listImportActivities, type ImportActivity, type SportChoice } from './import-activity';
import type { ActivitySource } from './parsed-activity';
import type { ImportTarget } from './plan-import';
import { isWallClockTime, toSessionRecording, type SessionRecording } from './recording';
import { RecordingIndex } from './recording-index';

export interface CheckedActivities {
  importable: ImportActivity[];
  /** Dated after today, when nothing can be completed yet. */
  future: ImportActivity[];
}

function hasExactStart({ startedAt }: ImportActivity): boolean {
  return startedAt !== null && !isWallClockTime(startedAt);
}

/** Marks `copy`, and gives `original` the values that only `copy` states. */
function mergeCopy(copy: ImportActivity, original: ImportActivity): void {
  copy.originalActivity = original;
  original.startedAt ??= copy.startedAt;
  original.startTime ??= copy.startTime;
  original.distanceMeters ??= copy.distanceMeters;
  original.rpe ??= copy.rpe;
  original.averageHeartRate ??= copy.averageHeartRate;
  original.trainingStressScore ??= copy.trainingStressScore;
  if (original.sportQuestion && !copy.sportQuestion) {
    const { kind, sourceSport, isLight } = copy;
    Object.assign(original, { kind, sourceSport, isLight, sportQuestion: null });
  }
}

/** Returns the activities that repeat no other. */
function markCopies(activities: readonly ImportActivity[]): ImportActivity[] {
  const index = new RecordingIndex<ImportActivity>();

  function markActivity(activity: ImportActivity, original: ImportActivity | undefined): void {
    if (original) mergeCopy(activity, original);
    else index.addRecording(activity);
  }

  // An exact start identifies an activity, so these can repeat within one file, such as a zip.
  for (const activity of activities.filter(hasExactStart))
    markActivity(activity, index.findMatch(activity));

  // Without one, two alike rows of a file are two sessions.
  const inexactActivities = activities.filter((activity) => !hasExactStart(activity));
  for (const rows of groupBy(inexactActivities, ({ fileIndex }) => fileIndex).values()) {
    const originals = index.pairMatches(rows);
    for (const row of rows) markActivity(row, originals.get(row));
  }
  return activities.filter(({ originalActivity }) => originalActivity === null);
}

function indexCompletedSessions(sessions: readonly Session[]): RecordingIndex<SessionRecording> {
  const getPlanKey = ({ eventId, date, kind }: Session): string => `${eventId ?? ''}${date}${kind}`;
  const pendingKeys = new Set(sessions.filter(isPending).map(getPlanKey));
  const index = new RecordingIndex<SessionRecording>();
  for (const session of sessions) {
    if (session.status !== 'completed') continue;
    // Beside a pending session of its sport, an activity of another duration belongs to that one.
    const isDurationAssumed =
      session.actualMinutes === null && !pendingKeys.has(getPlanKey(session));
    index.addRecording(toSessionRecording(session, isDurationAssumed));
  }
  return index;
}

/** Lists the activities with their duplicates marked. It yields so that a caller can pause. */
export function* checkActivities(
  sources: readonly ActivitySource[],
  sportChoices: ReadonlyMap<string, SportChoice>,
  { sessions, today }: Pick<ImportTarget, 'sessions' | 'today'>,
): Generator<void, CheckedActivities> {
  const activities = listImportActivities(sources, sportChoices);
  yield;
  const importable = activities.filter(({ date }) => date <= today);
  const originals = markCopies(importable);
  yield;
  const sessionIndex = indexCompletedSessions(sessions);
  yield;
  for (const [activity, { session }] of sessionIndex.pairMatches(originals))
    activity.originalSession = session;
  return { importable, future: activities.filter(({ date }) => date > today) };
}
