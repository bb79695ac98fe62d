import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { DEFAULT_IMPORT_RPE } from '../domain/import/estimate-rpe';
import {
  listImportActivities,
  type ImportActivity,
  type SportChoice,
} from '../domain/import/import-activity';
import { createImportChanges } from '../domain/import/import-changes';
import { markDuplicates } from '../domain/import/mark-duplicates';
import { planImport, type ImportPlan, type ImportSelection } from '../domain/import/plan-import';
import { listSportGroups, type SportGroup } from '../domain/import/sport-groups';
import { summarizeImport, type ImportSummary } from '../domain/import/summarize-import';
import type { Session } from '../domain/model/session';
import type { ImportFiles } from './import-files';
import type { RootStore } from './root-store';

export type ImportStores = Pick<RootStore, 'data' | 'events' | 'clock'>;

export interface ImportResult extends ImportSummary {
  batchId: string;
}

/** The athlete's choices about the activities of one import, and what saving them would do. */
export class ImportReview {
  sportChoices: ReadonlyMap<string, SportChoice>;
  shouldIncludeLight = false;
  overrides: ReadonlyMap<number, boolean> = new Map();
  defaultRpe = DEFAULT_IMPORT_RPE;
  /** True once there are choices that leaving the review would lose. */
  isEdited = false;
  /** The number of sessions written so far. Null unless a save is running. */
  savedCount: number | null = null;

  /** A copy: following the table would turn every activity into a duplicate as the save commits. */
  private sessions: readonly Session[];

  constructor(
    private readonly stores: ImportStores,
    readonly source: ImportFiles,
  ) {
    const { sessions, sportMappings } = stores.data.tables;
    this.sessions = sessions.all;
    this.sportChoices = new Map(sportMappings.all.map(({ id, kind }) => [id, kind]));
    makeAutoObservable<this, 'stores' | 'sessions'>(this, {
      stores: false,
      source: false,
      sessions: observableRef,
      sportChoices: observableRef,
      overrides: observableRef,
    });
  }

  /** `importable` has its duplicates marked. Nothing can be completed in the `future`. */
  get activities(): Record<'importable' | 'future', ImportActivity[]> {
    const { today } = this.stores.clock;
    const activities = listImportActivities(this.source.files, this.sportChoices);
    const importable = activities.filter(({ date }) => date <= today);
    markDuplicates(importable, this.sessions);
    return { importable, future: activities.filter(({ date }) => date > today) };
  }

  /** Plain values, since reading an observable for each of 50,000 activities is slow. */
  get selection(): ImportSelection {
    const { sportChoices, shouldIncludeLight, overrides } = this;
    return { sportChoices, shouldIncludeLight, overrides };
  }

  get plan(): ImportPlan {
    const { events, clock } = this.stores;
    const target = { events: events.all, sessions: this.sessions, today: clock.today };
    return planImport(this.activities.importable, this.selection, target);
  }

  get summary(): ImportSummary {
    return summarizeImport(this.activities.importable, this.plan);
  }

  get sportGroups(): SportGroup[] {
    return listSportGroups(this.activities.importable, this.selection);
  }

  get isSaving(): boolean {
    return this.savedCount !== null;
  }

  get hasOpenQuestion(): boolean {
    return this.source.hasOpenAmbiguity || this.plan.selected.some(({ kind }) => kind === null);
  }

  chooseSport(questionKeys: readonly string[], choice: SportChoice): void {
    const sportChoices = new Map(this.sportChoices);
    for (const key of questionKeys) sportChoices.set(key, choice);
    this.sportChoices = sportChoices;
    this.isEdited = true;
  }

  setSelected(activityId: number, isSelected: boolean): void {
    this.overrides = new Map(this.overrides).set(activityId, isSelected);
    this.isEdited = true;
  }

  setShouldIncludeLight(shouldIncludeLight: boolean): void {
    const { importable } = this.activities;
    const lightIds = new Set(importable.filter(({ isLight }) => isLight).map(({ id }) => id));
    this.overrides = new Map([...this.overrides].filter(([id]) => !lightIds.has(id)));
    this.shouldIncludeLight = shouldIncludeLight;
  }

  setDefaultRpe(defaultRpe: number): void {
    this.defaultRpe = defaultRpe;
  }

  /** Saves in one transaction, matched against the sessions as they are at that moment. */
  async saveImport(): Promise<ImportResult> {
    const { data } = this.stores;
    const readFiles = this.source.files.filter(({ failure }) => failure === null);
    const fileFields = { firstFileName: readFiles[0]?.name ?? '', fileCount: readFiles.length };
    let result = { ...this.summary, batchId: '' };
    this.savedCount = 0;
    try {
      await data.writeChanges(
        (context) => {
          this.sessions = data.tables.sessions.all;
          result = { ...this.summary, batchId: context.createId() };
          const batch = { ...fileFields, id: result.batchId };
          return createImportChanges(this.plan, batch, this.defaultRpe, context);
        },
        (name, savedCount) => {
          if (name === 'sessions') runInAction(() => (this.savedCount = savedCount));
        },
      );
    } catch (error) {
      runInAction(() => (this.savedCount = null));
      throw error;
    }
    return result;
  }
}
