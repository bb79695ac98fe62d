import type { ReactNode } from 'react';
import { ModalHeader } from '../../components/navigation';
import { formatDecimal, formatInteger } from '../../domain/text/format-quantity';
import { BYTES_PER_MEGABYTE } from '../../formats/activity/limits';
import type { ReadProgress } from '../../formats/activity/read-activity-files';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { ScrollScreen } from '../../ui/screen';
import { ProgressStat } from '../../ui/stat';

interface ReadingScreenProps {
  progress: ReadProgress;
  onCancel: () => void;
}

function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${formatInteger(byteCount / 1024)} KB`
    : `${formatDecimal(Math.round((10 * byteCount) / BYTES_PER_MEGABYTE) / 10)} MB`;
}

export function ReadingScreen({ progress, onCancel }: ReadingScreenProps): ReactNode {
  return (
    <ScrollScreen header={<ModalHeader title="Import training" />}>
      <EmptyState
        illustration={<IconIllustration name="importFile" />}
        title="Reading your files"
        message="Nothing is saved until you’ve checked it."
      >
        <Card>
          <ProgressStat
            label={progress.fileName}
            completed={progress.readByteCount}
            planned={progress.totalByteCount}
            formatValue={formatByteCount}
          />
        </Card>
        <Button label="Cancel" variant="surface" onPress={onCancel} />
      </EmptyState>
    </ScrollScreen>
  );
}
