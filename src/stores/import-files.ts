import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import { rereadActivityFile, type ReadFile } from '../formats/activity/read-activity-files';
import type { Ambiguity, ParseOptions } from '../formats/parse-activity-file';

type Answers = Pick<ParseOptions, Ambiguity>;

/** The files of one import, read with the athlete's answers to what they leave open. */
export class ImportFiles {
  files: readonly ReadFile[];
  answers: Answers = {};
  isRereading = false;

  private rereadSignal = { aborted: false };

  constructor(files: readonly ReadFile[]) {
    this.files = files;
    makeObservable(this, {
      files: observableRef,
      answers: observableRef,
      isRereading: observable,
      setAnswers: action,
    });
  }

  get hasOpenAmbiguity(): boolean {
    return this.files.some(({ ambiguities }) => ambiguities.some((name) => !this.answers[name]));
  }

  listAmbiguousNames(ambiguity: Ambiguity): string[] {
    return this.files
      .filter(({ ambiguities }) => ambiguities.includes(ambiguity))
      .map(({ name }) => name);
  }

  /** Supersedes a reread that is still running. */
  async setAnswers(answers: Answers): Promise<void> {
    this.answers = { ...this.answers, ...answers };
    this.isRereading = true;
    this.rereadSignal.aborted = true;
    const signal = { aborted: false };
    this.rereadSignal = signal;

    const files: ReadFile[] = [];
    try {
      for (const file of this.files)
        files.push(await rereadActivityFile(file, { ...this.answers, signal }));
    } catch (error) {
      if (!signal.aborted) throw error;
    }
    if (signal.aborted) return;
    runInAction(() => {
      this.files = files;
      this.isRereading = false;
    });
  }
}
