import { buildCsvFile, buildTextFile } from '../../../../test/support/activity-fixtures';
import type { ParseOptions } from '../parsed-activity';
import { parseCsv } from './parse-csv';

function parseText(text: string, options: ParseOptions = {}) {
  return parseCsv(buildTextFile(text).bytes, options);
}

async function readColumn(header: string, values: string[], hasDuration = false) {
  const rows = [
    ['Date', header, hasDuration ? 'Duration' : ''],
    ...values.map((value) => ['2026-03-14', value, '60']),
  ];
  return (await parseCsv(buildCsvFile(rows).bytes, {})).activities;
}

describe('file structure', () => {
  test.each([
    ['semicolons and decimal commas', 'Date;Duration;km\n2026-03-14;45;8,5'],
    ['tabs', 'Date\tDuration\tkm\n2026-03-14\t45\t8.5'],
    ['a byte-order mark and CRLF', '\ufeff"Date",Duration,km\r\n2026-03-14,45,8.5\r\n'],
    ['CR line ends', 'Date,Duration,km\r2026-03-14,45,8.5\r'],
    ['header case and spaces', ' DATE , duration_min , Distance [KM]\n2026-03-14 , 45 , 8.5'],
    ['a title and empty rows', 'My log, spring;;\n\nDate;Duration;km\n;;\n2026-03-14;45;8,5\n\n'],
    ['German headers', 'Datum;Dauer;Strecke (km)\n14.03.2026;45;8,5'],
    ['full-width digits', 'Date,Duration,km\n2026-03-14,４５,８.５'],
  ])('reads a file with %s', async (_, text) => {
    expect(await parseText(text)).toMatchObject({
      activities: [{ date: '2026-03-14', durationSeconds: 2700, distanceMeters: 8500 }],
      skippedRows: [],
      ambiguities: [],
    });
  });

  test('keeps rows and their numbers across chunk boundaries', async () => {
    const row = '2026-03-14,45,Vélo,"line one\r\nline ""two"""\r\n';

    const result = await parseText(`Date,Duration,Sport,Notes\r\n${row.repeat(5000)}\r\nTotal,1`);

    expect(result.activities.filter(({ sport }) => sport === 'bike')).toHaveLength(5000);
    expect(result.skippedRows).toMatchObject([{ rowNumber: 5003 }]);
  });

  test.each([1, 10_000])('names a row whose open quote hides %d later rows', async (rowCount) => {
    const text = `Date,Duration,Notes\n2026-03-14,45,"open\n${'2026-03-15,30,\n'.repeat(rowCount)}`;

    await expect(parseText(text)).rejects.toThrow('Row 2 has a quotation mark');
  });

  test.each([
    [',45', 'It has no date.'],
    ['2026-03-14,0', 'It has no duration.'],
    ['2026-03-14,-45', '“-45” is not a duration. Write it like 45 min or 1:30:00.'],
    ['2026-03-14,80 h', 'It lasts more than 72 hours.'],
  ])('skips the row "%s" with a reason', async (row, reason) => {
    expect((await parseText(`Date,Duration\n${row}`)).skippedRows).toEqual([
      { rowNumber: 2, reason },
    ]);
  });

  test('reads only the completed rows of the sessions export', async () => {
    const { activities } = await parseText(
      `Date,Sport,Status,Duration (min),RPE,Distance (m),Start time,Planned duration (min),Planned RPE,Workout,Event,Description
2026-03-13,swim,completed,3,5,150,2026-03-14T02:00:00.000Z,40,4,easy,Race,
2026-03-15,bike,planned,60,,,,60,4,long,Race,
2026-03-16,run,skipped,60,,,,60,4,easy,Race,
2026-03-17,run,missed,60,,,,60,4,easy,Race,`,
    );

    expect(activities).toMatchObject([
      {
        sport: 'swim',
        date: '2026-03-13',
        startedAt: '2026-03-14T02:00:00.000Z',
        durationSeconds: 180,
        distanceMeters: 150,
        rpe: 5,
      },
    ]);
  });
});

describe('values', () => {
  test.each([
    ['Duration', ['90', '1:30', '01:30:00', '1h 30m', '1h30', '1,5 h', "90'", 'PT1H30M'], 90],
    ['Duration', ['45:00', '45 min'], 45],
    ['Duration', ['1.5'], 90],
    ['Duration', ['5400'], 90],
    ['Duration (s)', ['5,400', '5 400'], 90],
    ['Duration (hh:mm)', ['10:30'], 630],
    ['Duration (mm:ss)', ['1:30'], 1.5],
    ['Hours', ['6'], 360],
    ['Time', ['0:45:00'], 45],
  ])('reads column %s with %j as %d minutes', async (header, values, minutes) => {
    const activities = await readColumn(header, values);

    expect(activities.map((activity) => activity.durationSeconds / 60)).toEqual(
      values.map(() => minutes),
    );
  });

  test('reads 11:00 as hours when the column is mostly hours', async () => {
    const activities = await readColumn('Duration', ['11:00', '1:30', '0:45']);

    expect(activities[0]?.durationSeconds).toBe(11 * 3600);
  });

  test.each([
    ['Distance (mi)', '5', 8046.72],
    ['Distance (km)', '10,125', 10_125],
    ['Distance (m)', '1,500', 1500],
    ['Distance (m)', '12.345,6', 12_345.6],
    ['Distance (km)', '800 m', 800],
    ['Distance', '8000', 8000],
    ['Distance', 'far', null],
    ['Pace (min/km)', '5', null],
  ])('reads column %s with %s as %s m', async (header, value, distanceMeters) => {
    expect(await readColumn(header, [value], true)).toMatchObject([{ distanceMeters }]);
  });

  test('keeps only an RPE from 1 to 10', async () => {
    const activities = await readColumn('RPE (1-10)', ['7,5', '7/10', '0', '15', 'hard'], true);

    expect(activities.map(({ rpe }) => rpe)).toEqual([7.5, 7, null, null, null]);
  });

  test('reads Time as the start when another column holds the duration', async () => {
    expect(await readColumn('Time', ['6:15 PM'], true)).toMatchObject([
      { startedAt: '2026-03-14T18:15:00.000Z', durationSeconds: 3600 },
    ]);
  });

  test('reads midnight as no start time', async () => {
    const { activities } = await parseText('Date,Duration\n2026-03-14 00:00:00,45');

    expect(activities).toMatchObject([{ date: '2026-03-14', startedAt: null }]);
  });
});

describe('ambiguities', () => {
  test.each([
    [undefined, '2026-04-03', ['dateOrder']],
    ['mdy', '2026-03-04', []],
  ] as const)('reads 03/04/2026 with dateOrder %s as %s', async (dateOrder, date, ambiguities) => {
    const result = await parseText('Date,Duration\n03/04/2026,45', { dateOrder });

    expect(result).toMatchObject({ activities: [{ date }], ambiguities });
  });

  test('lets a later date settle the order, over the option', async () => {
    const result = await parseText('Date,Duration\n03/04/2026,45\n03/14/2026,45', {
      dateOrder: 'dmy',
    });

    expect(result.activities.map(({ date }) => date)).toEqual(['2026-03-04', '2026-03-14']);
  });

  test.each(['03.04.2026', '04/04/2026', '2026-03-04 07:30:00'])(
    'does not ask about the date %s',
    async (date) => {
      expect((await parseText(`Date,Duration\n${date},45`)).ambiguities).toEqual([]);
    },
  );

  test.each([
    [undefined, 5000, ['distanceUnit']],
    ['mi', 8046.72, []],
  ] as const)(
    'reads 5 with distanceUnit %s as %d m',
    async (distanceUnit, distanceMeters, ambiguities) => {
      const result = await parseText('Date,Duration,Distance\n2026-03-14,45,5', { distanceUnit });

      expect(result).toMatchObject({ activities: [{ distanceMeters }], ambiguities });
    },
  );
});
