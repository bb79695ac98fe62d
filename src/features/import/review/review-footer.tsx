import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ImportSummary } from '../../../domain/import/summarize-import';
import { formatInteger, formatQuantity } from '../../../domain/text/format-quantity';
import type { ImportReview } from '../../../stores/import-review';
import { Button } from '../../../ui/button';
import { FieldError } from '../../../ui/fields/field-error';
import { Column, Divider } from '../../../ui/layout';
import { ProgressStat } from '../../../ui/stat';
import { SPACING } from '../../../ui/theme/metrics';
import { formatActivityCount } from '../import-text';

function getSubmitLabel({ importedCount, enrichedCount }: ImportSummary): string {
  if (importedCount > 0) return `Import ${formatActivityCount(importedCount)}`;
  if (enrichedCount > 0) return `Update ${formatQuantity(enrichedCount, 'session')}`;
  return 'Nothing new to import';
}

interface ReviewFooterProps {
  review: ImportReview;
  shouldShowErrors: boolean;
  onSubmit: () => void;
}

export const ReviewFooter = observer(function ReviewFooter({
  review,
  shouldShowErrors,
  onSubmit,
}: ReviewFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { summary, savedCount, source } = review;
  const writeCount = summary.importedCount + summary.enrichedCount;
  const hasError = shouldShowErrors && review.hasOpenQuestion;
  return (
    <Column>
      <Divider />
      <Column
        gap="sm"
        style={{
          paddingHorizontal: SPACING.lg,
          paddingTop: SPACING.md,
          paddingBottom: bottom + SPACING.md,
        }}
      >
        <FieldError message={hasError ? 'Answer the questions above first' : undefined} />
        {savedCount !== null && (
          <ProgressStat
            label="Saving"
            completed={savedCount}
            planned={writeCount}
            formatValue={formatInteger}
          />
        )}
        <Button
          label={source.isChecking ? 'Checking…' : getSubmitLabel(summary)}
          isDisabled={writeCount === 0 || source.isChecking || review.isSaving}
          onPress={onSubmit}
        />
      </Column>
    </Column>
  );
});
