import type { PatternConflict } from '../plan/weekly-pattern';
import { formatWeekday } from './format-date';
import { formatQuantity } from './format-quantity';
import { KIND_LABELS } from './session-labels';

export function describeConflict(conflict: PatternConflict): string {
  if (conflict.reason === 'crowdedDays') {
    return 'The days you can’t train leave more than three sessions, or two interval sessions, on one day. Free up a day.';
  }
  const sportName = KIND_LABELS[conflict.sport];
  switch (conflict.reason) {
    case 'tooFewDays':
      return `${sportName} needs ${conflict.sessionCount} days a week, but the days you can’t train and your recovery day leave ${formatQuantity(conflict.openDayCount, 'day')}. Free up a day.`;
    case 'longDayIsRecovery':
      return `${sportName}’s long day, ${formatWeekday(conflict.weekday)}, is also your recovery day. Change one of them.`;
    case 'longDayIsBlocked':
      return `${sportName}’s long day, ${formatWeekday(conflict.weekday)}, is a day you can’t train. Change one of them.`;
    case 'noWeekendDay':
      return `${sportName} has no weekend day left for its long session. Choose a long day.`;
    case 'consecutiveHardDays':
      return `${sportName}’s free days would put hard sessions back to back. Free up another day.`;
  }
}
