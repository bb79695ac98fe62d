import { buildGpxFile, buildTextFile } from '../../../../test/support/activity-fixtures';
import { parseGpx } from './parse-gpx';

function buildPoint(latitude: number, minute: number, longitude = 10): string {
  return `<trkpt lat="${latitude}" lon="${longitude}"><time>2026-03-14T07:${minute}:00Z</time></trkpt>`;
}

function buildTrack(...segments: string[]): Uint8Array {
  const content = segments.map((points) => `<trkseg>${points}</trkseg>`).join('');
  return buildTextFile(`<gpx><trk>${content}</trk></gpx>`).bytes;
}

test('counts the time but not the distance between segments', () => {
  const bytes = buildTrack(
    buildPoint(1, 10) + buildPoint(1.01, 15),
    buildPoint(2, 20) + buildPoint(2.01, 30),
  );

  expect(parseGpx(bytes, {}).activities).toMatchObject([
    { durationSeconds: 1200, distanceMeters: expect.closeTo(2224, 0) },
  ]);
});

test('ignores the position of a point without a satellite fix', () => {
  const bytes = buildTrack(buildPoint(0, 10, 0) + buildPoint(1, 11) + buildPoint(1.01, 15));

  expect(parseGpx(bytes, {}).activities[0]?.distanceMeters).toBeCloseTo(1112, 0);
});

test('reads heart rate under a namespace prefix', () => {
  const { bytes } = buildGpxFile([{ averageHeartRate: 148 }]);

  expect(parseGpx(bytes, {}).activities).toMatchObject([{ averageHeartRate: 148 }]);
});

test('reads one activity per track, with Strava sport numbers', () => {
  const { bytes } = buildGpxFile([{ sport: '16' }, { sport: '1' }, { sport: '9' }]);

  expect(parseGpx(bytes, {}).activities.map(({ sport }) => sport)).toEqual(['swim', 'bike', 'run']);
});

test.each([
  ['a route', buildTextFile('<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>').bytes],
  ['a track without times', buildTrack('<trkpt lat="1" lon="1"/>')],
  ['placeholder times', buildGpxFile([{ startedAt: '2010-01-01T00:00:00Z' }]).bytes],
])('rejects %s', (_, bytes) => {
  expect(() => parseGpx(bytes, {})).toThrow('a route, not a recorded activity');
});

test.each([
  ['a truncated document', buildGpxFile().bytes.subarray(0, -20)],
  ['an unclosed script element', buildTextFile('<gpx version="1.1"><script>').bytes],
  ['nesting deeper than the call stack', buildTrack('<a>'.repeat(100_000))],
])('rejects %s as damaged', (_, bytes) => {
  expect(() => parseGpx(bytes, {})).toThrow('damaged or incomplete');
});
