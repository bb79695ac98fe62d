import { createContext, use, type ComponentType } from 'react';
import type { SqliteConnection } from './database/dialect';
import type { DateRange, LocalDate } from './domain/dates/local-date';

import type { ThemePreference } from './domain/model/settings';

interface DialogAction<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface Dialog<Value> {
  title: string;
  message?: string;
  /** With the cancel button, these fill the three buttons that an Android alert can hold. */
  actions: readonly [DialogAction<Value>] | readonly [DialogAction<Value>, DialogAction<Value>];
  cancelLabel?: string;
}

export interface DatePickerProps {
  value: LocalDate;
  range: Partial<DateRange>;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export type HapticKind = 'selection' | 'success';

/** Everything that differs between a phone, the browser preview and the tests. */
export interface Dependencies {
  getNow: () => Date;
  createId: () => string;
  openDatabase: () => Promise<SqliteConnection>;
  deleteDatabase: () => Promise<void>;
  /** Resolves to the chosen action's value, or to null when the dialog is cancelled. */
  showDialog: <Value>(dialog: Dialog<Value>) => Promise<Value | null>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves to no files when the picker is cancelled. */
  pickFiles: (options: { isMultiple: boolean }) => Promise<PickedFile[]>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the app's copies of picked and shared files. */
  deleteCachedFiles: () => Promise<void>;
  triggerHaptic: (kind: HapticKind) => void;
  /** Makes system views, such as alerts, pickers and the keyboard, follow the app's theme. */
  setSystemTheme: (theme: ThemePreference) => void;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
