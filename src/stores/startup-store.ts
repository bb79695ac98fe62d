import { makeObservable, observableRef, runInAction } from 'mobx';
import {
  classifyDatabaseFailure,
  getErrorMessage,
  type DatabaseFailure,
} from '../database/database-failure';
import type { SqliteConnection } from '../database/dialect';
import type { Dependencies } from '../dependencies';
import { openStores, type RootStore, type StoreDependencies } from './root-store';

export type { DatabaseFailure };

type StartupState =
  | { status: 'opening' }
  | { status: 'ready'; stores: RootStore }
  | { status: 'failed'; failure: DatabaseFailure; detail: string };

/** Opens the database, and holds the stores or the reason that it could not be opened. */
export class StartupStore {
  state: StartupState = { status: 'opening' };

  private connection: SqliteConnection | null = null;

  constructor(
    private readonly dependencies: StoreDependencies &
      Pick<Dependencies, 'openDatabase' | 'deleteDatabase'>,
  ) {
    makeObservable(this, { state: observableRef });
  }

  openDatabase(): Promise<void> {
    return this.reportFailure(async () => {
      await this.closeConnection();
      this.connection = await this.dependencies.openDatabase();
      this.setState({
        status: 'ready',
        stores: await openStores(this.connection, this.dependencies),
      });
    });
  }

  loadHistory(): Promise<void> {
    return this.reportFailure(async () => {
      if (this.state.status === 'ready') await this.state.stores.data.loadHistory();
    });
  }

  /** Deletes the database file. Call it only after the athlete has confirmed. */
  recreateDatabase(): Promise<void> {
    return this.reportFailure(async () => {
      await this.closeConnection();
      await this.dependencies.deleteDatabase();
      await this.openDatabase();
    });
  }

  private async closeConnection(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    await connection?.closeAsync();
  }

  private async reportFailure(runTask: () => Promise<void>): Promise<void> {
    try {
      await runTask();
    } catch (error) {
      this.setState({
        status: 'failed',
        failure: classifyDatabaseFailure(error),
        detail: getErrorMessage(error),
      });
    }
  }

  private setState(state: StartupState): void {
    runInAction(() => {
      this.state = state;
    });
  }
}
