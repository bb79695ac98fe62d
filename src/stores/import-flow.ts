import { action, makeObservable, observableRef } from 'mobx';
import {
  readActivityFiles,
  type ReadFile,
  type ReadProgress,
} from '../formats/activity/read-activity-files';
import { ImportFiles } from './import-files';
import { ImportReview, type ImportResult, type ImportStores } from './import-review';
import { readPickedFiles, type PickerDependencies } from './picked-files';

type ImportStage =
  | { name: 'start' }
  | { name: 'reading'; progress: ReadProgress }
  /** `files` is empty when the picker itself failed. */
  | { name: 'unreadable'; files: readonly ReadFile[] }
  | { name: 'review'; review: ImportReview }
  | { name: 'done'; result: ImportResult };

/** Leads one import from the file picker to its result. */
export class ImportFlow {
  stage: ImportStage = { name: 'start' };

  /** Null unless files are being picked or read. */
  private readSignal: { aborted: boolean } | null = null;

  constructor(
    private readonly stores: ImportStores,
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
      const files = await readPickedFiles(this.dependencies, { isMultiple: true }, (pickedFiles) =>
        readActivityFiles(pickedFiles, signal, (progress) =>
          this.setStage({ name: 'reading', progress }),
        ),
      );
      if (files) this.setStage(this.createStage(files));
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

  /** Stays in the review when the write fails. */
  async saveImport(): Promise<void> {
    if (this.stage.name !== 'review' || this.stage.review.isSaving) return;
    this.setStage({ name: 'done', result: await this.stage.review.saveImport() });
  }

  private createStage(files: readonly ReadFile[]): ImportStage {
    return files.every(({ failure }) => failure !== null)
      ? { name: 'unreadable', files }
      : { name: 'review', review: new ImportReview(this.stores, new ImportFiles(files)) };
  }

  private setStage(stage: ImportStage): void {
    this.stage = stage;
  }
}
