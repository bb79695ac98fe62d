import { makeObservable, observable, runInAction } from 'mobx';
import { readHistoryRecords, readStartRecords } from '../database/read-records';
import type { Database } from '../database/schema';
import {
  replaceAllRecords,
  writeChanges,
  type WriteProgressListener,
} from '../database/write-records';
import {
  TABLE_NAMES,
  type ChangeSet,
  type Records,
  type Snapshot,
  type TableName,
  type WriteContext,
} from '../domain/model/change-set';
import type { Undo } from '../domain/model/undo';
import type { ClockStore } from './clock-store';
import { RecordTable } from './record-table';

type Tables = { readonly [Name in TableName]: RecordTable<Records[Name]> };

/** Mirrors the database in observable tables, and is the only path that writes to it. */
export class DataStore {
  readonly tables: Tables = {
    settings: new RecordTable(),
    events: new RecordTable(),
    baselineVolumes: new RecordTable(),
    importBatches: new RecordTable(),
    sessions: new RecordTable(),
    checkIns: new RecordTable(),
    recoveryNotes: new RecordTable(),
    sportMappings: new RecordTable(),
    adviceResponses: new RecordTable(),
  };
  isHistoryLoaded = false;

  private queueTail: Promise<unknown> = Promise.resolve();
  private revision = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
  ) {
    makeObservable(this, { isHistoryLoaded: observable });
  }

  async loadStartRecords(): Promise<void> {
    const records = await readStartRecords(this.database, this.clock.today);
    runInAction(() => this.replaceTables(records));
  }

  loadHistory(): Promise<void> {
    return this.enqueueTask(() => Promise.resolve());
  }

  /**
   * Commits the changes in one transaction, then applies them to the tables. `buildChanges` runs
   * after every earlier write has finished, so it never reads stale state.
   */
  writeChanges(
    buildChanges: (context: WriteContext) => ChangeSet,
    onProgress?: WriteProgressListener,
  ): Promise<Undo> {
    return this.enqueueTask(async () => {
      this.clock.refreshToday();
      const context = {
        today: this.clock.today,
        now: this.clock.getNow().toISOString(),
        createId: this.createId,
      };
      const inverse = await this.commitChanges(
        runInAction(() => buildChanges(context)),
        onProgress,
      );
      const { revision } = this;
      return () =>
        this.enqueueTask(async () => {
          if (this.revision !== revision) return false;
          await this.commitChanges(inverse);
          return true;
        });
    });
  }

  /** Resolves to every record, once every earlier write has finished. */
  readSnapshot(): Promise<Snapshot> {
    return this.enqueueTask(() => {
      const entries = TABLE_NAMES.map((name) => [name, this.tables[name].all]);
      return Promise.resolve(Object.fromEntries(entries) as Snapshot);
    });
  }

  replaceAll(snapshot: Snapshot): Promise<void> {
    return this.enqueueTask(async () => {
      await replaceAllRecords(this.database, snapshot);
      this.revision += 1;
      runInAction(() => this.replaceTables(snapshot));
    });
  }

  /** Runs tasks one at a time, each with the whole history loaded. */
  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(async () => {
      if (!this.isHistoryLoaded) await this.readHistory();
      return runTask();
    });
    // The caller receives the rejection through `result`.
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async readHistory(): Promise<void> {
    const records = await readHistoryRecords(this.database);
    runInAction(() => {
      this.replaceTables(records);
      this.isHistoryLoaded = true;
    });
  }

  /** Returns the inverse of `changes`. */
  private async commitChanges(
    changes: ChangeSet,
    onProgress?: WriteProgressListener,
  ): Promise<ChangeSet> {
    await writeChanges(this.database, changes, onProgress);
    this.revision += 1;
    const inverse: ChangeSet = {};
    const applyTableChanges = <Name extends TableName>(name: Name, table: Tables[Name]): void => {
      const tableChanges = changes[name];
      if (!tableChanges) return;
      inverse[name] = table.invertChanges(tableChanges) as ChangeSet[Name];
      table.applyChanges(tableChanges);
    };
    runInAction(() => {
      for (const name of TABLE_NAMES) applyTableChanges(name, this.tables[name]);
    });
    return inverse;
  }

  private replaceTables(records: Partial<Snapshot>): void {
    const replaceTable = <Name extends TableName>(name: Name, table: Tables[Name]): void => {
      const rows = records[name];
      if (rows) table.replaceAll(rows);
    };
    for (const name of TABLE_NAMES) replaceTable(name, this.tables[name]);
  }
}
