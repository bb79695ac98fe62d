import { computed, makeAutoObservable, observableRef } from 'mobx';
import { DEFAULT_IMPORT_RPE } from '../domain/import/estimate-rpe';
import type { SportChoice } from '../domain/import/import-activity';
import { createImportChanges } from '../domain/import/import-changes';
import {
  planImport,
  type ImportPlan,
  type ImportSelection,
  type ImportTarget,
} from '../domain/import/plan-import';
import { listSportGroups, type SportGroup } from '../domain/import/sport-groups';
import { summarizeImport, type ImportSummary } from '../domain/import/summarize-import';
import type { ChangeSet, WriteContext } from '../domain/model/change-set';
import type { ImportSource } from './import-source';

/** The athlete's choices about the activities of one import, and what saving them would do. */
export class ImportReview {
  shouldIncludeLight = false;
  defaultRpe = DEFAULT_IMPORT_RPE;
  /** The number of sessions written so far. Null unless a save is running. */
  savedCount: number | null = null;

  private overrides: ReadonlyMap<number, boolean> = new Map();
  private isEdited = false;

  constructor(readonly source: ImportSource) {
    makeAutoObservable<this, 'overrides'>(this, {
      source: false,
      overrides: observableRef,
      summary: computed({ keepAlive: true }),
    });
  }

  /** Plain values, since reading an observable for each of 50,000 activities is slow. */
  get selection(): ImportSelection {
    const { shouldIncludeLight, overrides } = this;
    return { sportChoices: this.source.sportChoices, shouldIncludeLight, overrides };
  }

  get plan(): ImportPlan {
    return planImport(this.source.activities.importable, this.selection, this.source.target);
  }

  get summary(): ImportSummary {
    return summarizeImport(this.source.activities.importable, this.plan);
  }

  get sportGroups(): SportGroup[] {
    return listSportGroups(this.source.activities.importable, this.selection);
  }

  get hasOpenQuestion(): boolean {
    return this.source.hasOpenAmbiguity || this.plan.selected.some(({ kind }) => kind === null);
  }

  get isSaving(): boolean {
    return this.savedCount !== null;
  }

  get hasUnsavedChoices(): boolean {
    return this.isEdited && !this.isSaving;
  }

  /** Matches the activities now, so that the review's first render does not have to. */
  prepareSummary(): ImportSummary {
    return this.summary;
  }

  chooseSport(questionKeys: readonly string[], choice: SportChoice): Promise<void> {
    this.isEdited = true;
    return this.source.chooseSport(questionKeys, choice);
  }

  setSelected(activityId: number, isSelected: boolean): void {
    if (this.isSaving) return;
    this.overrides = new Map(this.overrides).set(activityId, isSelected);
    this.isEdited = true;
  }

  setShouldIncludeLight(shouldIncludeLight: boolean): void {
    const { importable } = this.source.activities;
    const lightIds = new Set(importable.filter(({ isLight }) => isLight).map(({ id }) => id));
    this.overrides = new Map([...this.overrides].filter(([id]) => !lightIds.has(id)));
    this.shouldIncludeLight = shouldIncludeLight;
  }

  setDefaultRpe(defaultRpe: number): void {
    this.defaultRpe = defaultRpe;
  }

  setSavedCount(savedCount: number | null): void {
    this.savedCount = savedCount;
  }

  /** Matches against `target`, which may have changed since the review was shown. */
  buildChanges(batchId: string, target: ImportTarget, context: WriteContext): ChangeSet {
    this.source.setTarget(target);
    const files = this.source.files.filter(({ failure }) => failure === null);
    const batch = { id: batchId, firstFileName: files[0]?.name ?? '', fileCount: files.length };
    return createImportChanges(this.plan, batch, this.defaultRpe, context);
  }
}
