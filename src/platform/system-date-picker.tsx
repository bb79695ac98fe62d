import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import type { DatePickerProps } from '../dependencies';
import { toLocalDate, toLocalNoon, type LocalDate } from '../domain/dates/local-date';
import { Button } from '../ui/button';
import { Column } from '../ui/layout';
import { SPACING } from '../ui/theme/metrics';
import { usePalette } from '../ui/theme/palette-context';

/** The iOS calendar never shrinks below this, so on a narrow screen it extends past its card. */
const MIN_CALENDAR_WIDTH = 320;

/** A dialog on Android. On iOS, an inline calendar with a Done button. */
export function SystemDatePicker({ value, range, onChange, onClose }: DatePickerProps): ReactNode {
  const { colors, isDark } = usePalette();
  const { width } = useWindowDimensions();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = {
    value: toLocalNoon(selectedDate),
    minimumDate: range.startDate === undefined ? undefined : toLocalNoon(range.startDate),
    maximumDate: range.endDate === undefined ? undefined : toLocalNoon(range.endDate),
    accentColor: colors.accent,
  };

  function selectDate(date: LocalDate): void {
    setSelectedDate(date);
    onChange(date);
  }

  function confirmDate(date: LocalDate): void {
    onChange(date);
    onClose();
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        presentation="dialog"
        onValueChange={(_, date) => confirmDate(toLocalDate(date))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Column>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        style={{ marginHorizontal: Math.min(0, (width - 4 * SPACING.lg - MIN_CALENDAR_WIDTH) / 2) }}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => selectDate(toLocalDate(date))}
      />
      <Button label="Done" variant="subtle" onPress={() => confirmDate(selectedDate)} />
    </Column>
  );
}
