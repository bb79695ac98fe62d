import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { ImportSummary } from '../../domain/import/summarize-import';
import { formatDateInContext } from '../../domain/text/format-date';
import { formatInteger, pluralizeNoun } from '../../domain/text/format-quantity';
import { useStores } from '../../stores/store-context';
import { InverseCard } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { useIsCompact } from '../../ui/theme/use-is-compact';

interface SummaryCardProps {
  summary: ImportSummary;
  /** Follows the count, as in `3 activities imported`. */
  outcome: string;
}

export const SummaryCard = observer(function SummaryCard({
  summary,
  outcome,
}: SummaryCardProps): ReactNode {
  const { today } = useStores().clock;
  const isCompact = useIsCompact();
  const { importedCount, plannedCount, duplicateCount, dateRange } = summary;
  const countText = formatInteger(importedCount);
  const caption = `${pluralizeNoun(importedCount, 'activity', 'activities')} ${outcome}`;
  const dates = dateRange ? [...new Set([dateRange.startDate, dateRange.endDate])] : [];
  return (
    <InverseCard>
      <Column>
        <Row
          align="baseline"
          isWrapping
          accessible
          role="group"
          aria-label={`${countText} ${caption}`}
          style={{ rowGap: 0 }}
        >
          <Text variant="hero">{countText}</Text>
          <Text color="textSecondary">{caption}</Text>
        </Row>
        {dateRange && (
          <Text variant="bodyStrong">
            {dates.map((date) => formatDateInContext(date, today)).join(' – ')}
          </Text>
        )}
      </Column>
      <Divider />
      <Row isSpread={!isCompact} isWrapping align="flex-start" style={{ columnGap: SPACING.lg }}>
        <Stat label="On plan" value={formatInteger(plannedCount)} />
        <Stat label="History" value={formatInteger(importedCount - plannedCount)} />
        <Stat label="Duplicates" value={formatInteger(duplicateCount)} />
      </Row>
    </InverseCard>
  );
});
