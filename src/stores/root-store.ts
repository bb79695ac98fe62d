import type { SqliteConnection } from '../database/dialect';
import { prepareDatabase } from '../database/prepare-database';
import type { Database } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { AdviceStore } from './advice-store';
import { BackupStore } from './backup-store';
import { CheckInStore } from './check-in-store';
import { ClockStore } from './clock-store';
import { DataStore } from './data-store';
import { EventStore } from './event-store';
import { FitnessStore } from './fitness-store';
import { ImportStore } from './import-store';
import { NoteStore } from './note-store';
import { SessionStore } from './session-store';
import { SettingsStore } from './settings-store';

export type StoreDependencies = Pick<Dependencies, 'getNow' | 'createId' | 'deleteCachedFiles'>;

export class RootStore {
  readonly clock: ClockStore;
  readonly data: DataStore;
  readonly settings: SettingsStore;
  readonly events: EventStore;
  readonly sessions: SessionStore;
  readonly checkIns: CheckInStore;
  readonly notes: NoteStore;
  readonly fitness: FitnessStore;
  readonly advice: AdviceStore;
  readonly imports: ImportStore;
  readonly backup: BackupStore;

  constructor(database: Database, dependencies: StoreDependencies) {
    this.clock = new ClockStore(dependencies.getNow);
    this.data = new DataStore(database, this.clock, dependencies.createId);
    this.settings = new SettingsStore(this.data, dependencies.deleteCachedFiles);
    this.events = new EventStore(this.data, this.clock);
    this.sessions = new SessionStore(this.data, this.events);
    this.checkIns = new CheckInStore(this.data);
    this.notes = new NoteStore(this.data);
    this.fitness = new FitnessStore(this.clock, this.events, this.sessions);
    this.advice = new AdviceStore(this.data, this.checkIns);
    this.imports = new ImportStore(this.data, this.events);
    this.backup = new BackupStore(this.data, this.clock, this.settings, this.events);
  }
}

/** Migrates the database and loads what the events list shows. */
export async function openStores(
  connection: SqliteConnection,
  dependencies: StoreDependencies,
): Promise<RootStore> {
  const stores = new RootStore(await prepareDatabase(connection), dependencies);
  await stores.data.loadStartRecords();
  return stores;
}
