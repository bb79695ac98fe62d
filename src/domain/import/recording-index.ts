import { appendToGroup } from '../collections';
import { computeMatchCost, MILLISECONDS_PER_DAY } from './compare-recordings';
import { pairClosest } from './pair-closest';
import type { Recording } from './recording';

/** Bounds the comparisons per activity. The rest of a day is matched only by equal values. */
const MAX_COMPARED_PER_DAY = 32;
const NO_RECORDINGS: readonly never[] = [];

/** Prefers the start, which neither a time zone nor an edit of the session's date changes. */
function getIndexDay({ startTime, epochDay }: Recording): number {
  return startTime === null ? epochDay : Math.floor(startTime / MILLISECONDS_PER_DAY);
}

function getValueKey({ epochDay, startedAt, kind, minutes, distanceMeters }: Recording): string {
  return [startedAt ?? epochDay, kind, minutes, distanceMeters].join();
}

/** Finds the known recording that an activity repeats, in time independent of the index's size. */
export class RecordingIndex<Known extends Recording> {
  private readonly byDay = new Map<number, Known[]>();
  private readonly overflowByValue = new Map<string, Known[]>();

  addRecording(recording: Known): void {
    const day = getIndexDay(recording);
    if (this.listDay(day).length < MAX_COMPARED_PER_DAY) appendToGroup(this.byDay, day, recording);
    else appendToGroup(this.overflowByValue, getValueKey(recording), recording);
  }

  findMatch(activity: Recording): Known | undefined {
    let closest = this.listEqualOverflow(activity)[0];
    let lowestCost = closest ? 0 : Infinity;
    for (const known of this.listNearby(activity)) {
      const cost = computeMatchCost(activity, known) ?? Infinity;
      if (cost >= lowestCost) continue;
      closest = known;
      lowestCost = cost;
    }
    return closest;
  }

  /** Matches one-to-one: a known recording accounts for only one of `activities`. */
  pairMatches<Activity extends Recording>(activities: readonly Activity[]): Map<Activity, Known> {
    const overflowPairs = new Map<Activity, Known>();
    const pairedCounts = new Map<readonly Known[], number>();
    for (const activity of activities) {
      const equalRecordings = this.listEqualOverflow(activity);
      const pairedCount = pairedCounts.get(equalRecordings) ?? 0;
      const known = equalRecordings[pairedCount];
      if (!known) continue;
      overflowPairs.set(activity, known);
      pairedCounts.set(equalRecordings, pairedCount + 1);
    }
    const pairs = pairClosest(
      activities,
      (activity) => (overflowPairs.has(activity) ? NO_RECORDINGS : this.listNearby(activity)),
      computeMatchCost,
    );
    for (const [activity, known] of overflowPairs) pairs.set(activity, known);
    return pairs;
  }

  private listDay(day: number): readonly Known[] {
    return this.byDay.get(day) ?? NO_RECORDINGS;
  }

  private listNearby(activity: Recording): Known[] {
    const day = getIndexDay(activity);
    return this.listDay(day).concat(this.listDay(day - 1), this.listDay(day + 1));
  }

  private listEqualOverflow(activity: Recording): readonly Known[] {
    if (this.overflowByValue.size === 0) return NO_RECORDINGS;
    return this.overflowByValue.get(getValueKey(activity)) ?? NO_RECORDINGS;
  }
}
