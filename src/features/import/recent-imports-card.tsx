import { observer } from 'mobx-react-lite';
import { Fragment, type ReactNode } from 'react';
import { toLocalDate } from '../../domain/dates/local-date';
import { formatRelativeDate } from '../../domain/text/format-date';
import { useStores } from '../../stores/store-context';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/touchable';
import { describeFiles, formatActivityCount } from './import-text';
import { useUndoImport } from './use-undo-import';

export const RecentImportsCard = observer(function RecentImportsCard(): ReactNode {
  const { imports, clock } = useStores();
  const undoImport = useUndoImport();
  if (imports.recentBatches.length === 0) return null;
  return (
    <Card isList title="Recent imports">
      {imports.recentBatches.map((batch, index) => {
        const fileText = describeFiles(batch.firstFileName, batch.fileCount);
        const dateText = formatRelativeDate(toLocalDate(new Date(batch.importedAt)), clock.today);
        return (
          <Fragment key={batch.id}>
            {index > 0 && <Divider />}
            <Row gap="md" style={{ paddingVertical: SPACING.sm }}>
              <Column isFlexible>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {fileText}
                </Text>
                <Text variant="caption">
                  {dateText} ·{' '}
                  {batch.activityCount > 0
                    ? formatActivityCount(batch.activityCount)
                    : 'Details added'}
                </Text>
              </Column>
              <Touchable
                label={`Undo import of ${fileText}`}
                onPress={() => undoImport(batch.id)}
                style={{ alignItems: 'flex-end' }}
              >
                <Text variant="bodyStrong" color="accent">
                  Undo
                </Text>
              </Touchable>
            </Row>
          </Fragment>
        );
      })}
    </Card>
  );
});
