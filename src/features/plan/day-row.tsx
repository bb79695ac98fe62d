import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateStamp } from '../../components/date-stamp';
import type { LocalDate } from '../../domain/dates/local-date';
import { formatDate } from '../../domain/text/format-date';
import { useEventModel } from '../../stores/store-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { usePalette } from '../../ui/theme/palette-context';
import { Touchable } from '../../ui/touchable';
import { DaySessions } from './day-sessions';

const DATE_COLUMN_STYLE = {
  width: MIN_TARGET_SIZE,
  alignItems: 'center',
  paddingTop: SPACING.xs,
} as const;

export const DayRow = observer(function DayRow({ date }: { date: LocalDate }): ReactNode {
  const { event, today, isDone } = useEventModel();
  const { colors } = usePalette();
  const isToday = date === today;
  // Nothing is planned from race day on, and nothing is logged ahead of today.
  const canAdd = isDone
    ? date >= event.eventDate && date <= today
    : date < event.eventDate || isToday;
  const stamp = <DateStamp date={date} heading="weekday" color={isToday ? 'accent' : undefined} />;

  function openEditor(): void {
    router.navigate({
      pathname: '/session',
      params: isDone ? { date } : { date, eventId: event.id },
    });
  }

  return (
    <Row align="flex-start" gap="xs" style={{ marginLeft: -SPACING.sm, paddingBottom: SPACING.sm }}>
      {canAdd ? (
        <Touchable
          label={`Add a session on ${formatDate(date)}${isToday ? ', today' : ''}`}
          onPress={openEditor}
          style={DATE_COLUMN_STYLE}
        >
          {stamp}
          <Icon name="add" color="textSecondary" size={16} />
        </Touchable>
      ) : (
        <Column style={DATE_COLUMN_STYLE}>{stamp}</Column>
      )}
      <View
        style={{
          flex: 1,
          paddingHorizontal: SPACING.md,
          borderRadius: RADIUS.card,
          borderWidth: 2,
          borderColor: isToday ? colors.accent : colors.surface,
          backgroundColor: colors.surface,
        }}
      >
        <DaySessions date={date} />
      </View>
    </Row>
  );
});
