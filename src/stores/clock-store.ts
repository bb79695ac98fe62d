import { makeAutoObservable } from 'mobx';
import { toLocalDate, type LocalDate } from '../domain/dates/local-date';

export class ClockStore {
  today: LocalDate;

  constructor(readonly getNow: () => Date) {
    this.today = toLocalDate(getNow());
    makeAutoObservable(this, { getNow: false });
  }

  refreshToday(): void {
    this.today = toLocalDate(this.getNow());
  }
}
