import { memo, useState, type ReactNode } from 'react';
import type { LocalDate } from '../domain/dates/local-date';
import type { DailyVolume } from '../domain/load/daily-volume';
import { formatDate } from '../domain/text/format-date';
import { formatDuration, formatQuantity } from '../domain/text/format-quantity';
import { FlagBars, type FlagBar } from '../ui/charts/flag-bars';
import { Column, Row } from '../ui/layout';
import { Tag } from '../ui/tag';

interface VolumeBarsProps {
  days: readonly DailyVolume[];
  /** Highlights this day and fades the taper days before it. */
  today?: LocalDate;
  height: number;
  /** Shows a day's volume under the finger. Leave it off inside a pressable. */
  isInteractive?: boolean;
}

function getEmphasis(
  { date, isTaper }: DailyVolume,
  highlightedDate: LocalDate | undefined,
  today = '',
): FlagBar['emphasis'] {
  if (date === highlightedDate) return 'current';
  if (!isTaper) return 'muted';
  return date < today ? 'faded' : 'accent';
}

export const VolumeBars = memo(function VolumeBars({
  days,
  today,
  height,
  isInteractive = false,
}: VolumeBarsProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  if (days.length === 0) return null;
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const peakMinutes = Math.max(...days.map(({ minutes }) => minutes));
  return (
    <Column>
      <FlagBars
        bars={days.map((day) => ({
          value: day.minutes,
          emphasis: getEmphasis(day, selectedDay?.date ?? today, today),
        }))}
        height={height}
        summary={`Daily training time over the ${formatQuantity(days.length, 'day')} before the race. The biggest day is ${formatDuration(peakMinutes)}.`}
        onSelect={isInteractive ? setSelectedIndex : undefined}
      />
      {selectedDay && (
        <Row style={{ position: 'absolute', right: 0, top: -12, pointerEvents: 'none' }}>
          <Tag
            label={`${formatDate(selectedDay.date)} · ${selectedDay.minutes === 0 ? 'Rest' : formatDuration(selectedDay.minutes)}`}
          />
        </Row>
      )}
    </Column>
  );
});
