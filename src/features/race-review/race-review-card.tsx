import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { RATING_LABELS, TaperOutcome } from './taper-outcome';

export const RaceReviewCard = observer(function RaceReviewCard(): ReactNode {
  const model = useEventModel();
  const { log } = useStores().fitness;
  const { id: eventId, resultText, raceRating, eventDate } = model.event;
  const isReviewed = resultText !== null || raceRating !== null;
  return (
    <>
      <Card
        title="Race review"
        accessory={
          raceRating && (
            <Tag
              label={`Legs: ${RATING_LABELS[raceRating].toLowerCase()}`}
              tone={raceRating === 'flat' ? 'neutral' : 'success'}
            />
          )
        }
      >
        {resultText !== null && <Text variant="title">{resultText}</Text>}
        {!isReviewed && (
          <Text color="textSecondary">How did it go? Your answer helps shape your next taper.</Text>
        )}
        <TaperOutcome model={model} />
        <Button
          label={isReviewed ? 'Edit review' : 'Review your race'}
          variant={isReviewed ? 'subtle' : 'primary'}
          onPress={() => router.navigate({ pathname: '/race-review', params: { eventId } })}
        />
      </Card>
      <Card isList>
        {!log.dailyLoads.has(eventDate) && (
          <>
            <ListRow
              label="Log the race"
              detail="So that it counts towards your fitness"
              icon="add"
              onPress={() => router.navigate({ pathname: '/session', params: { date: eventDate } })}
            />
            <Divider />
          </>
        )}
        <ListRow
          label="Compare tapers"
          icon="trends"
          onPress={() => router.navigate({ pathname: '/compare-tapers', params: { eventId } })}
        />
        <Divider />
        <ListRow
          label="Race again"
          icon="repeat"
          onPress={() =>
            router.navigate({ pathname: '/event-editor', params: { templateId: eventId } })
          }
        />
      </Card>
    </>
  );
});
