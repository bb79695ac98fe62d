import { compareShallow, computed, makeObservable } from 'mobx';
import type { CheckIn } from '../domain/model/check-in';
import type { NoteDraft, NoteTag, RecoveryNote } from '../domain/model/recovery-note';
import { listNoteEntries, type NoteEntry } from '../domain/notes/note-entries';
import type { Undo } from '../domain/model/undo';
import type { DataStore } from './data-store';

export class NoteStore {
  constructor(private readonly data: DataStore) {
    makeObservable(this, { annotatedCheckIns: computed({ equals: compareShallow }) });
  }

  /** A check-in without a note leaves this unchanged, so that the list does not render again. */
  get annotatedCheckIns(): CheckIn[] {
    return this.data.tables.checkIns.all.filter(({ note }) => note !== null);
  }

  listEntries(tag: NoteTag | null): NoteEntry[] {
    return listNoteEntries(this.data.tables.recoveryNotes.all, this.annotatedCheckIns, tag);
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
