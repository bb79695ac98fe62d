import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../src/dependencies';
import { splitIntoChunks } from '../../src/domain/collections';
import { addDays, listDates, type LocalDate } from '../../src/domain/dates/local-date';
import { getWeekRange, WEEKDAYS } from '../../src/domain/dates/week';
import { formatDate, formatWeekday } from '../../src/domain/text/format-date';
import { IconButton } from '../../src/ui/button';
import { Column, Row } from '../../src/ui/layout';
import { Text } from '../../src/ui/text';
import { RADIUS } from '../../src/ui/theme/metrics';
import { usePalette } from '../../src/ui/theme/palette-context';
import { Touchable } from '../../src/ui/touchable';

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

/** A month calendar. Each day is labelled with its ISO date, for the browser tests. */
export function DatePickerStub({ value, range, onChange, onClose }: DatePickerProps): ReactNode {
  const { colors } = usePalette();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const dates = listDates({
    startDate: getWeekRange(monthStart, 'mon').startDate,
    endDate: getWeekRange(addDays(nextMonthStart, -1), 'mon').endDate,
  });

  function selectDate(date: LocalDate): void {
    onChange(date);
    onClose();
  }

  return (
    <Column>
      <Row isSpread>
        <IconButton
          icon="back"
          label="Previous month"
          variant="plain"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <Text variant="bodyStrong">{formatDate(monthStart, 'monthYear')}</Text>
        <IconButton
          icon="forward"
          label="Next month"
          variant="plain"
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row style={{ gap: 0 }}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="tab"
            color="textSecondary"
            align="center"
            style={{ flex: 1 }}
          >
            {formatWeekday(weekday, 'weekday')}
          </Text>
        ))}
      </Row>
      {splitIntoChunks(dates, 7).map((week) => (
        <Row key={week[0]} style={{ gap: 0 }}>
          {week.map((date) => (
            <Touchable
              key={date}
              label={date}
              isDisabled={date < (range.startDate ?? date) || date > (range.endDate ?? date)}
              onPress={() => selectDate(date)}
              style={{
                flex: 1,
                minWidth: 0,
                borderRadius: RADIUS.control,
                backgroundColor: date === value ? colors.control : undefined,
              }}
            >
              <Text
                align="center"
                color={getMonthStart(date) === monthStart ? 'textPrimary' : 'textSecondary'}
              >
                {Number(date.slice(8))}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}
