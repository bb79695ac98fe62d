import { addDays, listDates, type LocalDate } from '../../src/domain/dates/local-date';
import { createEvent } from '../../src/domain/events/event-changes';
import { createEmptySnapshot, type Snapshot } from '../../src/domain/model/change-set';
import { NOTE_TAGS } from '../../src/domain/model/recovery-note';
import { isPending, type Session } from '../../src/domain/model/session';
import { computeReadiness } from '../../src/domain/readiness/compute-readiness';
import { createSession } from '../../src/domain/sessions/create-session';
import { createPresetDraft, createTypicalCheckIn } from './scenario-athlete';

const RACE_CYCLE = [
  'halfTriathlon',
  'olympicTriathlon',
  'fullTriathlon',
  'sprintTriathlon',
] as const;
const DAYS_BETWEEN_RACES = 91;
const DAYS_TO_LAST_RACE = 9;
const NOTES_PER_YEAR = 100;
/** With the 568 that a year's plans hold, these make 600 sessions. */
const UNPLANNED_SESSIONS_PER_YEAR = 32;

/**
 * Generates, per year, 4 events, 600 sessions, 365 check-ins and 100 notes. The last event
 * is active and mid-taper on `today`. `yearCount` is a multiple of 0.25. The result depends only
 * on the arguments.
 */
export function generateHistory(today: LocalDate, yearCount: number): Snapshot {
  let idCount = 0;
  const createId = (): string =>
    `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  const eventCount = yearCount * RACE_CYCLE.length;

  const changeSets = Array.from({ length: eventCount }, (_, index) => {
    const eventDate = addDays(
      today,
      DAYS_TO_LAST_RACE - (eventCount - 1 - index) * DAYS_BETWEEN_RACES,
    );
    const createdDate = addDays(eventDate, 1 - DAYS_BETWEEN_RACES);
    const draft = createPresetDraft(
      `Triathlon ${index + 1}`,
      RACE_CYCLE[index % RACE_CYCLE.length] ?? 'halfTriathlon',
      eventDate,
    );
    const context = { today: createdDate, now: `${createdDate}T12:00:00.000Z`, createId };
    return createEvent(
      { events: [], getEventSessions: () => [] },
      { ...draft, id: createId(), isActive: index === eventCount - 1 },
      context,
    );
  });

  const logSession = (session: Session): Session =>
    isPending(session) && session.date < today ? { ...session, status: 'completed' } : session;
  const dates = listDates({
    startDate: addDays(today, -Math.floor(365 * yearCount)),
    endDate: addDays(today, -1),
  });
  const checkInDrafts = dates.map(createTypicalCheckIn);
  const spreadDates = (countPerYear: number): LocalDate[] =>
    Array.from(
      { length: countPerYear * yearCount },
      (_, index) => dates[Math.floor((index * 365) / countPerYear)] ?? today,
    );
  const unplannedSessions = spreadDates(UNPLANNED_SESSIONS_PER_YEAR).map((date) =>
    createSession(
      { eventId: null, date, kind: 'other', status: 'completed', actualMinutes: 40, actualRpe: 2 },
      { today: date, now: `${date}T18:00:00.000Z`, createId },
    ),
  );
  return {
    ...createEmptySnapshot(),
    events: changeSets.flatMap(({ events }) => events?.saved ?? []),
    baselineVolumes: changeSets.flatMap(({ baselineVolumes }) => baselineVolumes?.saved ?? []),
    sessions: changeSets
      .flatMap(({ sessions }) => sessions?.saved ?? [])
      .map(logSession)
      .concat(unplannedSessions),
    checkIns: checkInDrafts.map((draft, index) => ({
      ...draft,
      id: createId(),
      readinessComputed: computeReadiness(
        draft,
        checkInDrafts.slice(Math.max(0, index - 7), index),
      ),
      updatedAt: `${draft.date}T07:00:00.000Z`,
    })),
    recoveryNotes: spreadDates(NOTES_PER_YEAR).map((date, index) => {
      const tag = NOTE_TAGS[index % NOTE_TAGS.length] ?? null;
      return {
        id: createId(),
        eventId: null,
        date,
        tag,
        text: `Note ${index + 1}: legs, sleep and food, in a sentence or two.`,
        updatedAt: `${date}T20:00:00.000Z`,
      };
    }),
  };
}
