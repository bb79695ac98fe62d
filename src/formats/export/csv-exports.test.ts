import Papa from 'papaparse';
import { buildCheckIn, buildEvent, buildSession, TODAY } from '../../../test/support/builders';
import { serializeCheckInsCsv, serializeSessionsCsv } from './csv-exports';

function parseRows(csv: string) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test('writes sessions by date, with actual values only for completed ones', () => {
  const sessions = [
    buildSession({ workoutType: 'easy' }),
    buildSession({ date: '2027-05-10', kind: 'recovery', plannedMinutes: null, plannedRpe: null }),
    buildSession({ date: '2027-05-09' }),
    buildSession({ date: '2027-05-08', status: 'skipped' }),
    buildSession({ date: '2027-05-07', status: 'completed', actualRpe: 7, distanceMeters: 9000 }),
  ];

  expect(serializeSessionsCsv({ sessions, events: [buildEvent()] }, TODAY).split('\r\n')).toEqual([
    '\ufeffDate,Sport,Status,Duration (min),RPE,Distance (m),Start time,Planned duration (min),Planned RPE,Workout,Event,Description',
    '2027-05-07,run,completed,60,7,9000,,60,5,,City Marathon,',
    '2027-05-08,run,skipped,,,,,60,5,,City Marathon,',
    '2027-05-09,run,missed,,,,,60,5,,City Marathon,',
    '2027-05-10,recovery,planned,,,,,,,,City Marathon,',
    '2027-05-11,run,planned,,,,,60,5,easy,City Marathon,',
    '',
  ]);
});

test.each(['=1+1', '+2 reps', '-3 kg', '@home', '=A1\nsecond line', ' =1+1'])(
  'marks %j as text in every free-text column',
  (text) => {
    const records = {
      sessions: [buildSession({ description: text })],
      events: [buildEvent({ name: text })],
    };

    const [session] = parseRows(serializeSessionsCsv(records, TODAY));
    const [checkIn] = parseRows(serializeCheckInsCsv([buildCheckIn({ note: text })]));

    expect([session.Description, session.Event, checkIn.Note]).toEqual(Array(3).fill(`'${text}`));
  },
);

test('writes a check-in’s own score and its note as typed', () => {
  const note = 'Slept "well",\nat last';

  const csv = serializeCheckInsCsv([buildCheckIn({ readinessOverride: 0, note })]);

  expect(parseRows(csv)).toMatchObject([
    { Readiness: '0', 'Computed readiness': '50', Note: note },
  ]);
});
