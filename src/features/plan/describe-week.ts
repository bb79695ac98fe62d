import { countDaysBetween, isInRange, type DateRange } from '../../domain/dates/local-date';
import type { RaceEvent } from '../../domain/model/event';
import { getPlanPhase, getTaperDayNumber, getTaperRange } from '../../domain/plan/plan-window';

import { formatDate } from '../../domain/text/format-date';
import { formatQuantity } from '../../domain/text/format-quantity';

const PHASE_LABELS = {
  before: 'Before the plan',
  base: 'Base',
  build: 'Build',
  after: 'After the race',
};

export function describeWeek(event: RaceEvent, week: DateRange): string {
  if (isInRange(event.eventDate, week)) return 'Race week';
  const phase = getPlanPhase(event, week.endDate);
  if (phase === 'before' || phase === 'after') return PHASE_LABELS[phase];
  if (phase === 'base' || phase === 'build') {
    const weekCount = Math.ceil(countDaysBetween(week.endDate, event.eventDate) / 7);
    return `${PHASE_LABELS[phase]} · ${formatQuantity(weekCount, 'week')} to race week`;
  }
  const firstDayNumber = Math.max(1, getTaperDayNumber(event, week.startDate));
  const lastDayNumber = getTaperDayNumber(event, week.endDate);
  if (lastDayNumber === 1)
    return `Taper starts ${formatDate(getTaperRange(event).startDate, 'weekdayLong')}`;
  return `Taper · days ${firstDayNumber}–${lastDayNumber} of ${event.taperDays}`;
}
