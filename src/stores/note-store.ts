import type { NoteDraft, NoteTag, RecoveryNote } from '../domain/model/recovery-note';
import { listNoteEntries, type NoteEntry } from '../domain/notes/note-entries';
import type { Undo } from '../domain/model/undo';
import type { DataStore } from './data-store';

export class NoteStore {
  constructor(private readonly data: DataStore) {}

  listEntries(tag: NoteTag | null): NoteEntry[] {
    const { recoveryNotes, checkIns } = this.data.tables;
    return listNoteEntries(recoveryNotes.all, checkIns.all, tag);
  }

  findNote(noteId: string): RecoveryNote | undefined {
    return this.data.tables.recoveryNotes.findById(noteId);
  }

  addNote(eventId: string | null, draft: NoteDraft): Promise<Undo> {
    return this.data.writeChanges(({ createId, now }) => ({
      recoveryNotes: { saved: [{ ...draft, id: createId(), eventId, updatedAt: now }] },
    }));
  }

  editNote(noteId: string, draft: NoteDraft): Promise<Undo> {
    return this.data.writeChanges(({ now }) => ({
      recoveryNotes: {
        saved: [{ ...this.data.tables.recoveryNotes.getById(noteId), ...draft, updatedAt: now }],
      },
    }));
  }

  deleteNote(noteId: string): Promise<Undo> {
    return this.data.writeChanges(() => ({ recoveryNotes: { deletedIds: [noteId] } }));
  }
}
