import { readStoreRecords } from '../support/store-records';
import { openTestStores } from '../support/test-stores';
import {
  listFixtureNames,
  listRequiredNames,
  openFixture,
  readExpectedValues,
  readRoundedValues,
  writeMissingFixtures,
} from './fixture-files';

// To add the fixtures of a new version: `WRITE_FIXTURES=1 npx jest frozen-fixtures`.
test('has a fixture for every migration and every backup version', async () => {
  if (process.env.WRITE_FIXTURES) await writeMissingFixtures();
  const { databases, backups } = await listRequiredNames();

  expect(listFixtureNames().sort()).toEqual([...backups, ...databases].sort());
});

describe.each(listFixtureNames())('%s', (name) => {
  async function openWithExpectedValues() {
    const expected = readExpectedValues(name);
    return { ...(await openFixture(name, expected.today)), expected };
  }

  // `toMatchObject` requires every frozen row and column, and allows those of a later version.
  test('retains every row', async () => {
    const { stores, expected } = await openWithExpectedValues();

    expect(readStoreRecords(stores)).toMatchObject(expected.records);
  });

  test('gives the frozen fitness, freshness, forecast, readiness and totals', async () => {
    const { stores, expected } = await openWithExpectedValues();

    expect(readRoundedValues(stores)).toMatchObject(expected.derivedValues);
  });

  test('has a value in every column of every table of its version', () => {
    const emptyColumns = Object.entries<object[]>(readExpectedValues(name).records).flatMap(
      ([table, records]) =>
        Object.keys(records[0] ?? { id: null })
          .filter((column) => records.every((record) => record[column] === null))
          .map((column) => `${table}.${column}`),
    );

    expect(emptyColumns).toEqual([]);
  });

  test('opens with the schema of a new installation', async () => {
    const readSchema = ({ connection }) =>
      connection.queryRows('select type, name, sql from sqlite_master order by name');

    expect(readSchema(await openWithExpectedValues())).toEqual(readSchema(await openTestStores()));
  });
});
