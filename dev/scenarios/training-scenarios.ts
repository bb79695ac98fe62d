import { isPending } from '../../src/domain/model/session';
import { generateHistory } from './generate-history';
import type { ScenarioAthlete } from './scenario-athlete';

type Scenario = (athlete: ScenarioAthlete) => Promise<unknown>;

/** A half-distance triathlon, followed for 8 weeks and logged up to `lastLoggedDay`. */
async function trainForTriathlon(
  athlete: ScenarioAthlete,
  raceDay: number,
  lastLoggedDay = -1,
): Promise<string> {
  const eventId = await athlete.createEvent({
    name: 'Lakeside 70.3',
    raceType: 'halfTriathlon',
    location: 'North Shore',
    notes: 'Rack the bike by 6:15. Wave 3 starts at 7:10.',
    raceDay,
    createdDay: -56,
  });
  await athlete.followPlan(eventId, lastLoggedDay);
  await athlete.checkInDaily(-40, Math.min(lastLoggedDay, 0));
  return eventId;
}

async function addPastRace(athlete: ScenarioAthlete): Promise<void> {
  const eventId = await athlete.createEvent({
    name: 'Spring Half',
    raceType: 'halfMarathon',
    raceDay: -68,
    createdDay: -110,
  });
  await athlete.followPlan(eventId, -69);
  await athlete.stores.events.saveReview(eventId, { resultText: '1:38:42', raceRating: 'good' });
}

async function addLaterRaces(athlete: ScenarioAthlete): Promise<void> {
  const options = { isActive: false, shouldIncludeBaseDays: false };
  await athlete.createEvent({
    ...options,
    name: 'Harbour Swim',
    raceType: 'openWaterSwim',
    raceDay: 50,
  });
  await athlete.createEvent({
    ...options,
    name: 'City Marathon',
    raceType: 'marathon',
    raceDay: 135,
  });
}

async function buildMidTaper(athlete: ScenarioAthlete): Promise<string> {
  await addPastRace(athlete);
  const eventId = await trainForTriathlon(athlete, 9);
  await addLaterRaces(athlete);
  await athlete.checkIn(0, {});
  await athlete.checkIn(-2, { note: 'Legs heavy on the stairs, fine once warm.' });
  await athlete.addNote(
    eventId,
    -1,
    'massage',
    'Half an hour on calves and hips. Left side much looser.',
  );
  await athlete.addNote(
    eventId,
    -4,
    'nutrition',
    'Race breakfast trial: porridge and banana, 3 hours before. Sat well.',
  );
  await athlete.addNote(
    eventId,
    -16,
    'injury',
    'Right Achilles tight after the hills. Gone after two easy days.',
  );
  return eventId;
}

/** The current week holds a missed, an unplanned and several adjusted sessions. */
async function buildMixedWeek(athlete: ScenarioAthlete): Promise<void> {
  const eventId = await trainForTriathlon(athlete, 9, -3);
  const { sessions, events } = athlete.stores;
  athlete.setDay(0);
  const [skipped] = events.listSessions(eventId).filter(isPending);
  if (skipped) await sessions.setStatus(skipped.id, 'skipped');
  await sessions.adjustWorkload(eventId, {
    range: { startDate: athlete.today, endDate: athlete.getDate(2) },
    changePct: -20,
    sport: null,
  });
  await sessions.addSession(eventId, {
    date: athlete.getDate(-1),
    kind: 'other',
    workoutType: null,
    plannedMinutes: null,
    plannedRpe: null,
    description: 'Yoga',
    status: 'completed',
    actualMinutes: 40,
    actualRpe: 2,
    distanceMeters: null,
  });
}

async function buildDone(athlete: ScenarioAthlete): Promise<void> {
  await addPastRace(athlete);
  await athlete.checkIn(-3, {});
  await trainForTriathlon(athlete, -3);
}

export const TRAINING_SCENARIOS: Record<string, Scenario> = {
  empty: () => Promise.resolve(),
  'one-event': (athlete) =>
    athlete.createEvent({ name: 'City Marathon', raceType: 'marathon', raceDay: 44 }),
  'long-name': async (athlete) => {
    const name =
      'The International Mountain and Coast Ultra-Distance Trail Running Championship of the Northern Highlands, Winter Edition';
    await athlete.createEvent({ name, raceType: 'ultra', raceDay: 30 });
    await athlete.createEvent({
      name,
      raceType: 'fullTriathlon',
      raceDay: 200,
      isActive: false,
      shouldIncludeBaseDays: false,
    });
  },
  'none-active': addLaterRaces,
  'before-plan': (athlete) =>
    athlete.createEvent({
      name: 'City Marathon',
      raceType: 'marathon',
      raceDay: 135,
      shouldIncludeBaseDays: false,
    }),
  build: (athlete) => trainForTriathlon(athlete, 23),
  'mid-taper': buildMidTaper,
  'mixed-week': buildMixedWeek,
  'all-done-today': (athlete) => trainForTriathlon(athlete, 9, 0),
  'recovery-day': (athlete) => trainForTriathlon(athlete, 2),
  unlogged: (athlete) => trainForTriathlon(athlete, 9, -8),
  lapsed: (athlete) => trainForTriathlon(athlete, 30, -35),
  ill: async (athlete) => {
    await trainForTriathlon(athlete, 4);
    await athlete.checkIn(0, { isIll: true, energy: 2, fatigue: 4 });
  },
  'day-before': (athlete) => trainForTriathlon(athlete, 1),
  'race-day': (athlete) => trainForTriathlon(athlete, 0, 0),
  done: buildDone,
  'ten-years': (athlete) => athlete.stores.data.replaceAll(generateHistory(athlete.today, 10)),
  'hundred-years': (athlete) => athlete.stores.data.replaceAll(generateHistory(athlete.today, 100)),
};
