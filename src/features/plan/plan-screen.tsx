import type { FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { EventTabHeader } from '../../components/navigation';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isInRange,
  listDates,
  type LocalDate,
} from '../../domain/dates/local-date';
import { getWeekRange } from '../../domain/dates/week';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button, IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { Screen, useContentPadding } from '../../ui/screen';
import { useSetSheet } from '../../ui/sheet-host';
import { SwipePager } from '../../ui/swipe-pager';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/metrics';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { AdjustSheet } from './adjust-sheet';
import { DayRow } from './day-row';
import { WeekSummary } from './week-summary';

function renderDay({ item }: { item: LocalDate }): ReactElement {
  return <DayRow date={item} />;
}

export const PlanScreen = observer(function PlanScreen(): ReactNode {
  const model = useEventModel();
  const { settings } = useStores();
  const { event, today, isDone, browsableRange } = model;
  const padding = useContentPadding({ hasBottomBar: true });
  const isCompact = useIsCompact();
  const listRef = useRef<FlashListRef<LocalDate>>(null);
  // Null follows the clock, so the plan moves on by itself at midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const setSheet = useSetSheet();

  const defaultDate = getEarlierDate(getLaterDate(today, event.planStartDate), event.eventDate);
  const week = getWeekRange(selectedDate ?? defaultDate, settings.current.weekStart);
  const paging = {
    hasPrevious: week.startDate > browsableRange.startDate,
    hasNext: week.endDate < browsableRange.endDate,
    onPageChange(direction: 1 | -1): void {
      setSelectedDate(addDays(week.startDate, 3 + 7 * direction));
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    },
  };
  const adjustProps = {
    label: 'Adjust week',
    icon: 'adjust',
    variant: 'surface',
    onPress: () => setSheet(<AdjustSheet week={week} />),
  } as const;
  const adjustButton = isCompact ? (
    <IconButton {...adjustProps} />
  ) : (
    <Button {...adjustProps} isSmall />
  );

  return (
    <Screen header={<EventTabHeader title="Plan" trailing={!isDone && adjustButton} />}>
      <SwipePager {...paging}>
        <List
          ref={listRef}
          data={listDates(week)}
          renderItem={renderDay}
          contentContainerStyle={{ ...padding, paddingBottom: MIN_TARGET_SIZE + SPACING.xl }}
          ListHeaderComponent={<WeekSummary week={week} {...paging} />}
        />
      </SwipePager>
      {!isInRange(today, week) && (
        <Column style={{ position: 'absolute', bottom: SPACING.md, alignSelf: 'center' }}>
          <Button
            isSmall
            label="Jump to today"
            icon="today"
            variant="strong"
            onPress={() => setSelectedDate(today)}
          />
        </Column>
      )}
    </Screen>
  );
});
