import { Kysely, sql } from 'kysely';
import { buildCheckInDraft, TODAY } from '../../test/support/builders';
import { openMemoryConnection } from '../../test/support/memory-connection';
import { openTestStores } from '../../test/support/test-stores';
import { addDays } from '../domain/dates/local-date';
import { TABLE_NAMES } from '../domain/model/change-set';
import { createDialect } from './dialect';
import { migrateDatabase } from './migrate';
import { createTables } from './migrations/0001-create-tables';
import { prepareDatabase } from './prepare-database';

const listTables = (connection) =>
  connection
    .queryRows(
      "select name from sqlite_master where type = 'table' and name not like 'schemaVersion%'",
    )
    .map(({ name }) => name);

describe('constraints', () => {
  test('cascade from an event to its sessions and baselines', async () => {
    const { connection, createEvent } = await openTestStores();
    await createEvent();

    connection.queryRows('delete from events');

    expect(
      connection.queryRows('select id from sessions union all select id from baselineVolumes'),
    ).toEqual([]);
  });

  test('reject a second active event', async () => {
    const { connection, createEvent } = await openTestStores();
    await createEvent();
    await createEvent({}, false);

    expect(() => connection.queryRows('update events set isActive = 1')).toThrow(/UNIQUE/);
  });

  test('reject a second check-in on one date', async () => {
    const { stores, connection } = await openTestStores();
    await stores.checkIns.saveCheckIn(buildCheckInDraft());
    await stores.checkIns.saveCheckIn(buildCheckInDraft({ date: addDays(TODAY, -1) }));

    expect(() => connection.queryRows('update checkIns set date = ?', [TODAY])).toThrow(/UNIQUE/);
  });

  test('reject a date that does not exist', async () => {
    const { connection, createEvent } = await openTestStores();
    await createEvent();

    expect(() => connection.queryRows("update events set eventDate = '2027-02-30'")).toThrow(
      /CHECK/,
    );
  });
});

test.each(['true', '2027-03-01', '{"a":1}', '007', "'); drop table events; --", ' two\nlines 🏃 '])(
  'returns the note %p as typed',
  async (text) => {
    const { stores, connection } = await openTestStores();
    await stores.notes.addNote(null, { date: TODAY, tag: null, text });

    const reopened = await openTestStores({ connection });

    expect(reopened.stores.notes.listEntries(null)).toMatchObject([{ text }]);
  },
);

describe('migrations', () => {
  test('create exactly the tables that the stores mirror', async () => {
    const { connection } = await openTestStores();

    expect(listTables(connection).sort()).toEqual([...TABLE_NAMES].sort());
  });

  test('roll back whole when a statement fails', async () => {
    const connection = await openMemoryConnection();
    connection.onStatement = (statement) => {
      if (statement.includes('create table checkIns')) throw new Error('disk I/O error');
    };

    await expect(prepareDatabase(connection)).rejects.toThrow('migration failed');

    expect(listTables(connection)).toEqual([]);
  });

  async function runSecondMigration(statements) {
    const { connection, createEvent } = await openTestStores();
    await createEvent();
    const runStep = async (database) => {
      for (const statement of statements) await sql.raw(statement).execute(database);
    };
    const result = migrateDatabase(new Kysely({ dialect: createDialect(connection) }), {
      '0001-create-tables': createTables,
      '0002-test': runStep,
    });
    return { connection, result };
  }

  test('retain child rows when a parent table is rebuilt', async () => {
    const { connection, result } = await runSecondMigration([
      'create table rebuilt (id text primary key)',
      'insert into rebuilt select id from events',
      'drop table events',
      'alter table rebuilt rename to events',
    ]);

    await result;

    expect(connection.queryRows('select id from sessions')).not.toEqual([]);
  });

  test('fail when they would leave an orphan', async () => {
    const { result } = await runSecondMigration(['delete from events']);

    await expect(result).rejects.toThrow('foreign key violations');
  });
});

describe('erasing', () => {
  const SECRET = 'private-detail';

  async function openWithSecrets() {
    const context = await openTestStores();
    const { event } = await context.createEvent({ name: SECRET });
    for (let day = 0; day < 150; day += 1) {
      const date = addDays(TODAY, -day);
      await context.stores.notes.addNote(event.id, {
        date,
        tag: null,
        text: SECRET.repeat(1 + ((day * 37) % 400)),
      });
      await context.stores.checkIns.saveCheckIn(buildCheckInDraft({ date, note: SECRET }));
    }
    return context;
  }

  const readFileText = (connection) => Buffer.from(connection.exportFile()).toString('latin1');

  test('starts from a file that holds the text', async () => {
    const { connection } = await openWithSecrets();

    expect(readFileText(connection)).toContain(SECRET);
  });

  test('leaves no text or date in the file’s bytes', async () => {
    const { stores, connection } = await openWithSecrets();

    await stores.settings.eraseAllData();

    expect(readFileText(connection).match(/private-detail|2027-0[2-6]-\d\d(?!T)/)).toBeNull();
  });

  test('uses a journal that is deleted at each commit', async () => {
    const { connection } = await openTestStores();

    expect(connection.queryRows('pragma journal_mode')).toEqual([{ journal_mode: 'delete' }]);
  });

  test('deletes cached imports and exports', async () => {
    const { stores, dependencies } = await openTestStores();

    await stores.settings.eraseAllData();

    expect(dependencies.deleteCachedFiles).toHaveBeenCalled();
  });

  test('leaves the schema as it was', async () => {
    const { stores, connection } = await openTestStores();
    const readSchema = () =>
      connection.queryRows('select name, sql from sqlite_master order by name');
    const schema = readSchema();

    await stores.settings.eraseAllData();

    expect(readSchema()).toEqual(schema);
  });
});
