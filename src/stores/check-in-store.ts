import { computed, makeObservable } from 'mobx';
import {
  compareByDate,
  listDates,
  type DateRange,
  type LocalDate,
} from '../domain/dates/local-date';
import type { CheckIn, CheckInDraft } from '../domain/model/check-in';
import {
  deleteCheckIn,
  getRescoringRange,
  saveCheckIn,
} from '../domain/readiness/check-in-changes';
import type { Undo } from '../domain/model/undo';
import type { DataStore } from './data-store';

export class CheckInStore {
  constructor(private readonly data: DataStore) {
    makeObservable(this, { byDate: computed({ keepAlive: true }), newestFirst: computed });
  }

  get byDate(): ReadonlyMap<LocalDate, CheckIn> {
    const checkInsByDate = new Map<LocalDate, CheckIn>();
    for (const checkIn of this.data.tables.checkIns.all) checkInsByDate.set(checkIn.date, checkIn);
    return checkInsByDate;
  }

  get newestFirst(): readonly CheckIn[] {
    return [...this.data.tables.checkIns.all].sort(compareByDate).reverse();
  }

  /** Returns the latest check-in on or before `date`. */
  findLatest(date: LocalDate): CheckIn | undefined {
    let latest: CheckIn | undefined;
    for (const checkIn of this.data.tables.checkIns.all) {
      if (checkIn.date <= date && checkIn.date > (latest?.date ?? '')) latest = checkIn;
    }
    return latest;
  }

  listInRange(range: DateRange): CheckIn[] {
    const { byDate } = this;
    return listDates(range).flatMap((date) => byDate.get(date) ?? []);
  }

  saveCheckIn(draft: CheckInDraft): Promise<Undo> {
    return this.data.writeChanges((context) => ({
      checkIns: saveCheckIn(draft, this.listInRange(getRescoringRange(draft.date)), context),
    }));
  }

  deleteCheckIn(checkInId: string): Promise<Undo> {
    return this.data.writeChanges(() => {
      const checkIn = this.data.tables.checkIns.getById(checkInId);
      return {
        checkIns: deleteCheckIn(checkIn, this.listInRange(getRescoringRange(checkIn.date))),
      };
    });
  }
}
