import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/dates/local-date';
import { formatDateRange } from '../../domain/text/format-date';

import { useEventModel } from '../../stores/store-context';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompact } from '../../ui/theme/use-is-compact';
import { useChangeAnnouncement } from '../../ui/use-change-announcement';
import { describeWeek } from './describe-week';
import { listWeekStats } from './week-stats';

interface WeekSummaryProps {
  week: DateRange;
  hasPrevious: boolean;
  hasNext: boolean;
  onPageChange: (direction: 1 | -1) => void;
}

export const WeekSummary = observer(function WeekSummary({
  week,
  hasPrevious,
  hasNext,
  onPageChange,
}: WeekSummaryProps): ReactNode {
  const model = useEventModel();
  const isCompact = useIsCompact();
  useChangeAnnouncement(formatDateRange(week));
  const year = week.endDate.slice(0, 4);
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      <Card>
        <Row style={{ gap: 0, marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs }}>
          <IconButton
            icon="back"
            label="Previous week"
            variant="plain"
            isDisabled={!hasPrevious}
            onPress={() => onPageChange(-1)}
          />
          <Column isFlexible>
            <Text variant="heading" align="center" role="heading">
              {formatDateRange(week)}
              {!model.today.startsWith(year) && ` ${year}`}
            </Text>
            <Text variant="caption" align="center">
              {describeWeek(model.event, week)}
              {model.isDone && ' · Read-only'}
            </Text>
          </Column>
          <IconButton
            icon="forward"
            label="Next week"
            variant="plain"
            isDisabled={!hasNext}
            onPress={() => onPageChange(1)}
          />
        </Row>
        <Divider />
        <Row isSpread={!isCompact} isWrapping align="flex-start" gap={isCompact ? 'lg' : 'md'}>
          {listWeekStats(model.computeTotals(week)).map((stat) => (
            <Stat key={stat.label} {...stat} />
          ))}
        </Row>
      </Card>
    </Column>
  );
});
