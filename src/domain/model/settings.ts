import type { WeekStart } from '../dates/week';

export type DistanceUnit = 'km' | 'mi';
export type ThemePreference = 'light' | 'dark' | 'system';
export type FreshnessScale = 'points' | 'raw';

export interface Settings {
  id: 'settings';
  distanceUnit: DistanceUnit;
  weekStart: WeekStart;
  theme: ThemePreference;
  freshnessScale: FreshnessScale;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  distanceUnit: 'km',
  weekStart: 'mon',
  theme: 'system',
  freshnessScale: 'points',
  lastBackupAt: null,
};
