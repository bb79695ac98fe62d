import { buildTcxFile, buildTextFile } from '../../../../test/support/activity-fixtures';
import { parseTcx } from './parse-tcx';

function buildLap(seconds: number, content = ''): string {
  return `<Lap StartTime="2026-03-14T07:30:00Z"><TotalTimeSeconds>${seconds}</TotalTimeSeconds>${content}</Lap>`;
}

function parseContent(content: string) {
  const text = `<TrainingCenterDatabase>${content}</TrainingCenterDatabase>`;
  return parseTcx(buildTextFile(text).bytes, {});
}

function readActivity(...laps: string[]) {
  return parseContent(`<Activity Sport="Biking">${laps.join('')}</Activity>`).activities[0];
}

test('sums the laps', () => {
  const lap = buildLap(600, '<DistanceMeters>4000</DistanceMeters>');

  expect(readActivity(lap, lap)).toMatchObject({ durationSeconds: 1200, distanceMeters: 8000 });
});

test('weights lap heart rates by duration', () => {
  const activity = readActivity(
    buildLap(900, '<AverageHeartRateBpm><Value>120</Value></AverageHeartRateBpm>'),
    buildLap(300, '<AverageHeartRateBpm><Value>160</Value></AverageHeartRateBpm>'),
  );

  expect(activity?.averageHeartRate).toBe(130);
});

test('takes heart rate from track points when laps have none', () => {
  const track =
    '<Track><Trackpoint><HeartRateBpm><Value>144</Value></HeartRateBpm></Trackpoint></Track>';

  expect(readActivity(buildLap(600, track))?.averageHeartRate).toBe(144);
});

test('starts at the first lap when the activity has no Id', () => {
  expect(readActivity(buildLap(600))?.startedAt).toBe('2026-03-14T07:30:00.000Z');
});

test('reads the sport Other as missing', () => {
  const { activities } = parseTcx(buildTcxFile([{ sport: 'Other' }]).bytes, {});

  expect(activities).toMatchObject([{ sport: 'other', sportCategory: 'missing' }]);
});

test('reads several activities in document order', () => {
  const { activities } = parseTcx(buildTcxFile([{ sport: 'Biking' }, {}]).bytes, {});

  expect(activities.map(({ sport }) => sport)).toEqual(['bike', 'run']);
});

test('rejects a course', () => {
  expect(() => parseContent(`<Courses><Course>${buildLap(600)}</Course></Courses>`)).toThrow(
    'not an activity',
  );
});
