import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { FormDateField, FormTextField } from '../../components/form/form-fields';
import { useEditor } from '../../components/form/use-editor';
import { ModalHeader } from '../../components/navigation';
import { showUndoToast } from '../../components/use-write';
import { noteSchema } from '../../domain/input/note-form';
import type { NoteDraft } from '../../domain/model/recovery-note';
import { useStores } from '../../stores/store-context';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chips } from '../../ui/fields/chips';
import { Field } from '../../ui/fields/field';
import { FormScreen } from '../../ui/form-screen';
import { showToast } from '../../ui/toasts';
import { TAG_OPTIONS } from './note-tags';

export function NoteEditorScreen(): ReactNode {
  const { noteId = '', eventId } = useLocalSearchParams<{ noteId?: string; eventId?: string }>();
  const { notes, events, clock } = useStores();
  const [note] = useState(() => notes.findNote(noteId));
  const form = useForm<NoteDraft>({
    mode: 'onChange',
    resolver: zodResolver(noteSchema),
    defaultValues: {
      date: note?.date ?? clock.today,
      tag: note?.tag ?? null,
      text: note?.text ?? '',
    },
  });
  const { field: tag } = useController({ control: form.control, name: 'tag' });
  const { runWrite, closeEditor } = useEditor(form.formState.isDirty);

  async function saveNote(draft: NoteDraft): Promise<void> {
    await (note
      ? notes.editNote(note.id, draft)
      : notes.addNote(events.findEvent(eventId)?.id ?? null, draft));
    showToast({ message: 'Note saved' });
    closeEditor();
  }

  async function deleteNote(): Promise<void> {
    showUndoToast('Note deleted', await notes.deleteNote(noteId));
    closeEditor();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        header={
          <ModalHeader
            title={note ? 'Edit note' : 'New note'}
            trailing={
              note && (
                <IconButton
                  icon="delete"
                  label="Delete note"
                  onPress={() => runWrite(deleteNote)}
                />
              )
            }
          />
        }
        footer={<Button label="Save note" onPress={() => runWrite(form.handleSubmit(saveNote))} />}
      >
        <Card>
          <FormTextField name="text" label="Note" placeholder="How is your body doing?" multiline />
          <Field
            label="Tag"
            hint={tag.value === 'injury' ? 'Your advice will be to rest' : 'Optional'}
          >
            <Chips
              columnCount={3}
              label="Tag"
              options={TAG_OPTIONS}
              selection={tag.value}
              onPress={(value) => tag.onChange(value === tag.value ? null : value)}
            />
          </Field>
          <FormDateField name="date" label="Date" range={{}} initialDate={clock.today} />
        </Card>
      </FormScreen>
    </FormProvider>
  );
}
