import { compareShallow, makeAutoObservable, observableRef, runInAction } from 'mobx';
import { checkActivities, type CheckedActivities } from '../domain/import/check-activities';
import type { SportChoice } from '../domain/import/import-activity';
import type { ImportTarget } from '../domain/import/plan-import';
import type { SportMapping } from '../domain/model/import-batch';
import { yieldToEventLoop } from '../formats/activity/parse-progress';
import { rereadActivityFile, type ReadFile } from '../formats/activity/read-activity-files';
import type { Ambiguity, ParseOptions } from '../formats/parse-activity-file';

type Answers = Pick<ParseOptions, Ambiguity>;

/** The activities of one import, read with the athlete's answers and checked for duplicates. */
export class ImportSource {
  answers: Answers = {};
  sportChoices: ReadonlyMap<string, SportChoice>;
  activities: CheckedActivities = { importable: [], future: [] };
  /** True while `activities` do not yet reflect the latest answer. */
  isChecking = false;

  /** The answers that `files` were read with. */
  private appliedAnswers = this.answers;
  private checkSignal = { aborted: false };

  /** `target` is a copy: following the stores would make every activity a duplicate on saving. */
  constructor(
    public files: readonly ReadFile[],
    public target: ImportTarget,
    sportMappings: readonly SportMapping[],
  ) {
    this.sportChoices = new Map(sportMappings.map(({ id, kind }) => [id, kind]));
    makeAutoObservable<this, 'appliedAnswers' | 'checkSignal'>(this, {
      files: observableRef,
      target: observableRef,
      answers: observableRef,
      sportChoices: observableRef,
      activities: observableRef,
      appliedAnswers: false,
      checkSignal: false,
    });
  }

  get hasOpenAmbiguity(): boolean {
    return this.files.some(({ ambiguities }) => ambiguities.some((name) => !this.answers[name]));
  }

  setAnswers(answers: Answers): Promise<void> {
    this.answers = { ...this.answers, ...answers };
    return this.refreshActivities();
  }

  chooseSport(questionKeys: readonly string[], choice: SportChoice): Promise<void> {
    const sportChoices = new Map(this.sportChoices);
    for (const key of questionKeys) sportChoices.set(key, choice);
    this.sportChoices = sportChoices;
    return this.refreshActivities();
  }

  /** Checks again without yielding, as a write requires, when `target` has changed. */
  setTarget(target: ImportTarget): void {
    if (compareShallow(target, this.target)) return;
    this.target = target;
    const steps = checkActivities(this.files, this.sportChoices, target);
    let step = steps.next();
    while (!step.done) step = steps.next();
    this.activities = step.value;
  }

  /** Yields to the event loop between steps, and supersedes a check that is still running. */
  async refreshActivities(): Promise<void> {
    this.checkSignal.aborted = true;
    const signal = { aborted: false };
    this.checkSignal = signal;
    this.isChecking = true;
    const { answers, sportChoices, target } = this;
    try {
      const files = answers === this.appliedAnswers ? this.files : await this.rereadFiles(signal);
      const steps = checkActivities(files, sportChoices, target);
      let step: ReturnType<typeof steps.next>;
      do {
        step = steps.next();
        await yieldToEventLoop({ signal });
      } while (!step.done);
      const activities = step.value;
      runInAction(() => {
        this.files = files;
        this.appliedAnswers = answers;
        this.activities = activities;
        this.isChecking = false;
      });
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  private async rereadFiles(signal: ParseOptions['signal']): Promise<ReadFile[]> {
    const options = { ...this.answers, signal };
    const files: ReadFile[] = [];
    for (const file of this.files) files.push(await rereadActivityFile(file, options));
    return files;
  }
}
