import { makeAutoObservable } from 'mobx';
import { toCurrentZoneDate, type LocalDate } from '../domain/dates/local-date';

export class ClockStore {
  today: LocalDate;

  constructor(readonly getNow: () => Date) {
    this.today = toCurrentZoneDate(getNow());
    makeAutoObservable(this, { getNow: false });
  }

  refreshToday(): void {
    this.today = toCurrentZoneDate(this.getNow());
  }
}
