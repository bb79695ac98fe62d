import { computed, makeObservable } from 'mobx';
import { createEmptySnapshot } from '../domain/model/change-set';
import { DEFAULT_SETTINGS, type Settings } from '../domain/model/settings';
import type { DataStore } from './data-store';

export class SettingsStore {
  constructor(
    private readonly data: DataStore,
    private readonly deleteCachedFiles: () => Promise<void>,
  ) {
    makeObservable(this, { current: computed });
  }

  get current(): Settings {
    return this.data.tables.settings.findById(DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
  }

  async updateSettings(changes: Partial<Settings>): Promise<void> {
    await this.data.writeChanges(() => ({
      settings: { saved: [{ ...this.current, ...changes }] },
    }));
  }

  /** Deletes the cached files first, so that a failure leaves the data whole and a retry possible. */
  async eraseAllData(): Promise<void> {
    await this.deleteCachedFiles();
    await this.data.replaceAll(createEmptySnapshot());
  }
}
