import type { PickedFile, SharedFile } from '../dependencies';
import {
  assertBackupSize,
  parseBackup,
  serializeBackup,
  type Backup,
} from '../formats/backup/backup-file';
import { serializeCheckInsCsv, serializeSessionsCsv } from '../formats/export/csv-exports';
import { serializePlanCalendar } from '../formats/export/plan-calendar';
import type { ClockStore } from './clock-store';
import type { DataStore } from './data-store';
import type { EventStore } from './event-store';
import type { SettingsStore } from './settings-store';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv', ics: 'text/calendar' };

/** Builds the files that take data off the phone, and restores a backup. */
export class BackupStore {
  constructor(
    private readonly data: DataStore,
    private readonly clock: ClockStore,
    private readonly settings: SettingsStore,
    private readonly events: EventStore,
  ) {}

  /** Records the time only when `saveFile` resolves to true. */
  async shareBackup(saveFile: (file: SharedFile) => Promise<boolean>): Promise<void> {
    const snapshot = await this.data.readSnapshot();
    const createdAt = this.clock.getNow().toISOString();
    // After a restore, this file is the last backup.
    const settings = [{ ...this.settings.current, lastBackupAt: createdAt }];
    const content = serializeBackup({ createdAt, tables: { ...snapshot, settings } });
    if (!(await saveFile(this.createFile('backup', 'json', content)))) return;
    await this.settings.updateSettings({ lastBackupAt: createdAt });
  }

  /** Changes nothing. Rejects with `BackupError` when `file` cannot be restored. */
  async readBackup(file: PickedFile): Promise<Backup> {
    assertBackupSize(file.byteCount);
    return parseBackup(await file.readBytes());
  }

  restoreBackup({ tables }: Backup): Promise<void> {
    return this.data.replaceAll(tables);
  }

  async createSessionsFile(): Promise<SharedFile> {
    const snapshot = await this.data.readSnapshot();
    return this.createFile('sessions', 'csv', serializeSessionsCsv(snapshot, this.clock.today));
  }

  async createCheckInsFile(): Promise<SharedFile> {
    const { checkIns } = await this.data.readSnapshot();
    return this.createFile('check-ins', 'csv', serializeCheckInsCsv(checkIns));
  }

  async createCalendarFile(eventId: string): Promise<SharedFile> {
    await this.data.loadHistory();
    const event = this.events.getEvent(eventId);
    const sessions = this.events.listSessions(eventId);
    const content = serializePlanCalendar(event, sessions, this.clock.getNow());
    return this.createFile('plan', 'ics', content, event.eventDate);
  }

  private createFile(
    subject: string,
    extension: keyof typeof MIME_TYPES,
    content: string,
    date = this.clock.today,
  ): SharedFile {
    const name = `race-taper-${subject}-${date}.${extension}`;
    return { name, mimeType: MIME_TYPES[extension], content };
  }
}
