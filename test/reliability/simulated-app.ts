import { computed, type IComputedValue } from 'mobx';
import { toCurrentZoneDate, toLocalNoon } from '../../src/domain/dates/local-date';
import type { Snapshot } from '../../src/domain/model/change-set';
import type { Undo } from '../../src/domain/model/undo';
import { openStores, type RootStore } from '../../src/stores/root-store';
import { TODAY } from '../support/builders';
import { openMemoryConnection, type MemoryConnection } from '../support/memory-connection';
import { readDerivedValues } from './derived-values';

interface OfferedUndo {
  undo: Undo;
  recordsBefore: Snapshot;
  recordsAfter: Snapshot;
}

/** The real stores on one database, with a clock, a time zone and a process that a test controls. */
export class SimulatedApp {
  stores: RootStore;
  /** Observed, as by a screen, so that a value which misses a change goes stale. */
  derivedValues: IComputedValue<ReturnType<typeof readDerivedValues>>;
  /** Newest first. */
  offeredUndos: OfferedUndo[] = [];
  backupText: string | null = null;
  now = toLocalNoon(TODAY);

  private idCount = 0;

  private constructor(readonly connection: MemoryConnection) {}

  static async open(): Promise<SimulatedApp> {
    const app = new SimulatedApp(await openMemoryConnection());
    await app.restart();
    return app;
  }

  /** Differs from `stores.clock.today` until the app notices a clock change. */
  get actualToday(): string {
    return toCurrentZoneDate(this.now);
  }

  async restart(): Promise<void> {
    const stores = await this.loadStores(() => this.now);
    this.stores = stores;
    this.derivedValues = computed(() => readDerivedValues(stores), { keepAlive: true });
    this.offeredUndos = [];
  }

  async loadStores(getNow: () => Date): Promise<RootStore> {
    const stores = await openStores(this.connection, {
      getNow,
      createId: () => `id-${String((this.idCount += 1)).padStart(7, '0')}`,
      deleteCachedFiles: async () => {},
    });
    await stores.data.loadHistory();
    return stores;
  }
}
