import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { BackHeader } from '../../components/navigation';
import { compareText } from '../../domain/collections';
import { listIds } from '../../domain/model/change-set';
import { isEventDone, type RaceEvent } from '../../domain/model/event';
import { formatDate } from '../../domain/text/format-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { CheckboxRow } from '../../ui/fields/toggle-rows';
import { ScrollScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ComparisonChart, MAX_COMPARED_COUNT } from './comparison-chart';
import { RATING_LABELS } from './taper-outcome';

function describeTaper({ eventDate, taperDays, reductionPct, raceRating }: RaceEvent): string {
  return [
    formatDate(eventDate, 'monthYear'),
    `${taperDays} days, ${reductionPct}% less`,
    raceRating && RATING_LABELS[raceRating],
  ]
    .filter(Boolean)
    .join(' · ');
}

export const CompareTapersScreen = observer(function CompareTapersScreen(): ReactNode {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { events, clock } = useStores();
  const pastEvents = events.all
    .filter((event) => isEventDone(event, clock.today))
    .sort((first, second) => compareText(second.eventDate, first.eventDate));
  const [selectedIds, setSelectedIds] = useState(() => {
    const ids = listIds(pastEvents);
    return [...ids.filter((id) => id === eventId), ...ids.filter((id) => id !== eventId)].slice(
      0,
      MAX_COMPARED_COUNT,
    );
  });

  function toggleEvent(id: string, isSelected: boolean): void {
    setSelectedIds(
      isSelected
        ? [...selectedIds, id].slice(-MAX_COMPARED_COUNT)
        : selectedIds.filter((other) => other !== id),
    );
  }

  return (
    <ScrollScreen header={<BackHeader title="Compare tapers" />}>
      <ComparisonChart events={selectedIds.flatMap((id) => events.findEvent(id) ?? [])} />
      <Card isList title={`Choose up to ${MAX_COMPARED_COUNT} races`}>
        {pastEvents.map((event) => (
          <CheckboxRow
            key={event.id}
            label={event.name}
            detail={describeTaper(event)}
            value={selectedIds.includes(event.id)}
            onChange={(isSelected) => toggleEvent(event.id, isSelected)}
          />
        ))}
      </Card>
      {pastEvents.length < 2 && (
        <Text variant="caption" align="center">
          After your next race, its taper appears here beside this one.
        </Text>
      )}
    </ScrollScreen>
  );
});
