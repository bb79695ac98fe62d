import type { SheetAction } from '../../../ui/action-list';

/** The screen shows the sheet, because the list would clip one that opened inside its header. */
export interface ChoiceSheet {
  title: string;
  actions: SheetAction[];
}
