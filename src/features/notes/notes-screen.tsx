import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { BackHeader, EventTabHeader } from '../../components/navigation';
import type { LocalDate } from '../../domain/dates/local-date';
import type { RaceEvent } from '../../domain/model/event';
import type { NoteTag } from '../../domain/model/recovery-note';
import type { NoteEntry } from '../../domain/notes/note-entries';
import { formatRelativeDate } from '../../domain/text/format-date';
import { capitalizeText } from '../../domain/text/format-quantity';
import { useEventModel, useStores } from '../../stores/store-context';
import { MenuSheet } from '../../ui/action-list';
import { Button, IconButton } from '../../ui/button';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { List } from '../../ui/list';
import { Screen, ScrollScreen, useContentPadding } from '../../ui/screen';
import { useSetSheet } from '../../ui/sheet-host';
import { NoteCard } from './note-card';
import { getTagIcon, TAG_OPTIONS } from './note-tags';

const FILTER_OPTIONS = [
  { value: null, label: 'All notes', icon: 'filter' } as const,
  ...TAG_OPTIONS,
];

function EntryCard({ entry, today }: { entry: NoteEntry; today: LocalDate }): ReactNode {
  const { id, source, date, tag, text } = entry;
  const dateText = formatRelativeDate(date, today);
  if (source === 'checkIn') {
    return (
      <NoteCard
        icon="checkIn"
        color="success"
        heading={`${dateText} · Check-in`}
        text={text}
        onPress={() => router.navigate({ pathname: '/check-in', params: { date } })}
      />
    );
  }
  return (
    <NoteCard
      icon={getTagIcon(tag)}
      color={tag === 'injury' ? 'danger' : 'info'}
      heading={tag ? `${dateText} · ${capitalizeText(tag)}` : dateText}
      text={text}
      onPress={() => router.navigate({ pathname: '/note', params: { noteId: id } })}
    />
  );
}

/** Notes are one journal across all events. `event` adds its own notes on top. */
const NotesScreen = observer(function NotesScreen({ event }: { event?: RaceEvent }): ReactNode {
  const { notes, clock } = useStores();
  const { today } = clock;
  const hasBottomBar = event !== undefined;
  const padding = useContentPadding({ hasBottomBar });
  const [tag, setTag] = useState<NoteTag | null>(null);
  const setSheet = useSetSheet();
  const filterActions = FILTER_OPTIONS.map(({ value, ...option }) => ({
    ...option,
    isSelected: value === tag,
    onPress: () => setTag(value),
  }));
  const entries = notes.listEntries(tag);
  const addNote = (): void =>
    router.navigate({ pathname: '/note', params: { eventId: event?.id } });

  const NotesHeader = event ? EventTabHeader : BackHeader;
  const header = (
    <NotesHeader
      title={tag ? `${capitalizeText(tag)} notes` : 'Notes'}
      trailing={
        <>
          <IconButton
            icon="filter"
            label="Filter by tag"
            variant={tag ? 'strong' : 'surface'}
            onPress={() => setSheet(<MenuSheet title="Filter by tag" actions={filterActions} />)}
          />
          <IconButton icon="add" label="New note" variant="primary" onPress={addNote} />
        </>
      }
    />
  );
  const eventNotesCard =
    event?.notes && tag === null ? (
      <NoteCard
        icon="flag"
        color="accent"
        heading="Event notes"
        text={event.notes}
        onPress={() =>
          router.navigate({ pathname: '/event-editor', params: { eventId: event.id } })
        }
      />
    ) : null;

  if (entries.length === 0) {
    return (
      <ScrollScreen header={header} hasBottomBar={hasBottomBar}>
        {eventNotesCard}
        <EmptyState
          illustration={<IconIllustration name={getTagIcon(tag)} />}
          title={tag ? `No ${tag} notes` : 'No notes yet'}
          message={
            tag
              ? 'Nothing has this tag so far.'
              : 'Niggles, massages, meals, travel: jot down what helps or hinders your recovery.'
          }
        >
          {tag ? (
            <Button label="Show all notes" variant="surface" onPress={() => setTag(null)} />
          ) : (
            <Button label="Add a note" icon="add" onPress={addNote} />
          )}
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <List
        data={entries}
        extraData={today}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EntryCard entry={item} today={today} />}
        contentContainerStyle={padding}
        ListHeaderComponent={eventNotesCard}
      />
    </Screen>
  );
});

export const EventNotesScreen = observer(function EventNotesScreen(): ReactNode {
  return <NotesScreen event={useEventModel().event} />;
});

export function AllNotesScreen(): ReactNode {
  return <NotesScreen />;
}
