import { addDays, type DateRange, type LocalDate } from '../dates/local-date';
import type { TableChanges, WriteContext } from '../model/change-set';
import type { CheckIn, CheckInDraft } from '../model/check-in';
import { computeReadiness, RESTING_HR_WINDOW_DAYS } from './compute-readiness';

/** Spans every check-in that saving or deleting the one on `date` reads or changes. */
export function getRescoringRange(date: LocalDate): DateRange {
  return {
    startDate: addDays(date, -RESTING_HR_WINDOW_DAYS),
    endDate: addDays(date, RESTING_HR_WINDOW_DAYS),
  };
}

/** Returns the check-ins of the 7 days after `date` whose score differs under `checkIns`. */
function rescoreFollowingDays(date: LocalDate, checkIns: readonly CheckIn[]): CheckIn[] {
  const { endDate } = getRescoringRange(date);
  return checkIns
    .filter((checkIn) => checkIn.date > date && checkIn.date <= endDate)
    .flatMap((checkIn) => {
      const readinessComputed = computeReadiness(checkIn, checkIns);
      return readinessComputed === checkIn.readinessComputed
        ? []
        : { ...checkIn, readinessComputed };
    });
}

/** Replaces the check-in of `draft.date`, if there is one. */
export function saveCheckIn(
  draft: CheckInDraft,
  checkIns: readonly CheckIn[],
  context: WriteContext,
): TableChanges<CheckIn> {
  const existing = checkIns.find(({ date }) => date === draft.date);
  const others = checkIns.filter((checkIn) => checkIn !== existing);
  const checkIn: CheckIn = {
    ...draft,
    id: existing?.id ?? context.createId(),
    readinessComputed: computeReadiness(draft, others),
    updatedAt: context.now,
  };
  return { saved: [checkIn, ...rescoreFollowingDays(draft.date, [...others, checkIn])] };
}

export function deleteCheckIn(
  checkIn: CheckIn,
  checkIns: readonly CheckIn[],
): TableChanges<CheckIn> {
  const others = checkIns.filter(({ id }) => id !== checkIn.id);
  return { deletedIds: [checkIn.id], saved: rescoreFollowingDays(checkIn.date, others) };
}
