import { computed, makeObservable } from 'mobx';
import { compareText } from '../domain/collections';
import { revertImport } from '../domain/import/import-changes';
import type { ImportBatch } from '../domain/model/import-batch';
import type { DataStore } from './data-store';
import type { EventStore } from './event-store';

const RECENT_BATCH_COUNT = 10;

/** The saved imports. `ImportFlow` makes a new one. */
export class ImportStore {
  constructor(
    private readonly data: DataStore,
    private readonly events: EventStore,
  ) {
    makeObservable(this, { recentBatches: computed });
  }

  /** Newest first. */
  get recentBatches(): ImportBatch[] {
    return [...this.data.tables.importBatches.all]
      .sort((first, second) => compareText(first.importedAt, second.importedAt))
      .slice(-RECENT_BATCH_COUNT)
      .reverse();
  }

  async undoImport(batchId: string): Promise<void> {
    const { importBatches, sessions } = this.data.tables;
    await this.data.writeChanges(({ now }) =>
      revertImport(
        importBatches.getById(batchId),
        { events: this.events.all, sessions: sessions.all },
        now,
      ),
    );
  }
}
