import { action, makeObservable, observableRef } from 'mobx';
import type { PickedFile } from '../dependencies';
import type { ImportTarget } from '../domain/import/plan-import';
import type { ImportSummary } from '../domain/import/summarize-import';
import { yieldToEventLoop } from '../formats/activity/parse-progress';
import {
  readActivityFiles,
  type ReadFile,
  type ReadProgress,
} from '../formats/activity/read-activity-files';
import { ImportReview } from './import-review';
import { ImportSource } from './import-source';
import { readPickedFiles, type PickerDependencies } from './picked-files';
import type { RootStore } from './root-store';
import { throttleCalls } from './throttle-calls';

export interface ImportResult extends ImportSummary {
  batchId: string;
}

type ImportStage =
  | { name: 'start' }
  | { name: 'reading'; progress: ReadProgress }
  /** `files` is empty when the picker itself failed. */
  | { name: 'unreadable'; files: readonly ReadFile[] }
  | { name: 'review'; review: ImportReview }
  | { name: 'done'; result: ImportResult };

/** Leads one import from the file picker to its result. Requires the history to be loaded. */
export class ImportFlow {
  stage: ImportStage = { name: 'start' };

  /** Null unless files are being picked or read. */
  private readSignal: { aborted: boolean } | null = null;

  constructor(
    private readonly stores: Pick<RootStore, 'data' | 'events' | 'clock'>,
    private readonly dependencies: PickerDependencies,
  ) {
    makeObservable<this, 'setStage'>(this, { stage: observableRef, setStage: action });
  }

  /** Writes nothing, and never rejects. */
  async chooseFiles(): Promise<void> {
    if (this.readSignal) return;
    const signal = { aborted: false };
    this.readSignal = signal;
    try {
      const stage = await readPickedFiles(this.dependencies, { isMultiple: true }, (files) =>
        this.readFiles(files, signal),
      );
      if (stage) this.setStage(signal.aborted ? { name: 'start' } : stage);
    } catch {
      this.setStage(signal.aborted ? { name: 'start' } : { name: 'unreadable', files: [] });
    } finally {
      this.readSignal = null;
    }
  }

  cancelReading(): void {
    if (this.readSignal) this.readSignal.aborted = true;
  }

  returnToStart(): void {
    this.setStage({ name: 'start' });
  }

  /** Saves in one transaction. When that fails, it rejects and the review stays as it was. */
  async saveImport(): Promise<void> {
    if (this.stage.name !== 'review' || this.stage.review.isSaving) return;
    const { review } = this.stage;
    const showSavedCount = throttleCalls((savedCount: number) => review.setSavedCount(savedCount));
    let result = { ...review.summary, batchId: '' };
    showSavedCount(0);
    try {
      // The yields keep building, committing and rendering in separate tasks.
      await yieldToEventLoop({});
      await this.stores.data.writeChanges(
        (context) => {
          const batchId = context.createId();
          const changes = review.buildChanges(batchId, this.getTarget(), context);
          result = { ...review.summary, batchId };
          return changes;
        },
        (name, savedCount) => {
          if (name === 'sessions') showSavedCount(savedCount);
        },
      );
    } catch (error) {
      review.setSavedCount(null);
      throw error;
    }
    await yieldToEventLoop({});
    this.setStage({ name: 'done', result });
  }

  private async readFiles(
    pickedFiles: readonly PickedFile[],
    signal: { aborted: boolean },
  ): Promise<ImportStage> {
    const showProgress = throttleCalls((progress: ReadProgress) =>
      this.setStage({ name: 'reading', progress }),
    );
    const files = await readActivityFiles(pickedFiles, signal, showProgress);
    if (files.every(({ failure }) => failure !== null)) return { name: 'unreadable', files };
    const { sportMappings } = this.stores.data.tables;
    const source = new ImportSource(files, this.getTarget(), sportMappings.all);
    await source.refreshActivities();
    const review = new ImportReview(source);
    review.prepareSummary();
    await yieldToEventLoop({});
    return { name: 'review', review };
  }

  private getTarget(): ImportTarget {
    const { data, events, clock } = this.stores;
    return { events: events.all, sessions: data.tables.sessions.all, today: clock.today };
  }

  private setStage(stage: ImportStage): void {
    this.stage = stage;
  }
}
