import { TABLE_NAMES } from '../../src/domain/model/change-set';
import { ACTIONS, startRecordedStores } from './recorded-stores';

test('runs as many statements at start with ten years of data as with one', async () => {
  const small = await startRecordedStores(1);
  const large = await startRecordedStores(10);

  expect(large.statements).toEqual(small.statements);
});

test('reads no history at start, except the active plan', async () => {
  const { stores } = await startRecordedStores(10);

  const filledNames = TABLE_NAMES.filter((name) => stores.data.tables[name].all.length > 0);
  expect(filledNames).toEqual(['events', 'baselineVolumes', 'sessions']);
  expect(stores.sessions.all).toEqual(stores.events.listSessions(stores.events.activeEventId));
});

test('loads the history with one statement a table', async () => {
  const { stores, statements } = await startRecordedStores(10);
  statements.length = 0;

  await stores.data.loadHistory();

  expect(statements).toHaveLength(6);
});

test.each(Object.entries(ACTIONS))(
  '%s runs as many statements with ten years of data as with one',
  async (_, runAction) => {
    async function countStatements(yearCount: number) {
      const { stores, statements } = await startRecordedStores(yearCount);
      await stores.data.loadHistory();
      statements.length = 0;
      await runAction(stores);
      return statements.length;
    }

    expect(await countStatements(10)).toBe(await countStatements(1));
  },
);
