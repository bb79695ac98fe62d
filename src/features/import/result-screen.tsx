import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack, ModalHeader } from '../../components/navigation';
import { formatQuantity } from '../../domain/text/format-quantity';
import type { ImportResult } from '../../stores/import-flow';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { SummaryCard } from './summary-card';
import { useUndoImport } from './use-undo-import';

interface ResultScreenProps {
  result: ImportResult;
  onUndone: () => void;
}

function describeResult({ importedCount, enrichedCount }: ImportResult): string {
  if (importedCount + enrichedCount === 0) return 'All of it was already in your log.';
  return [
    importedCount > 0 && 'Your plan, fitness and race-day estimate now include this training.',
    enrichedCount > 0 &&
      `The recorded details were added to ${formatQuantity(enrichedCount, 'session')} that you’d already logged.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function ResultScreen({ result, onUndone }: ResultScreenProps): ReactNode {
  const undoImport = useUndoImport(onUndone);
  return (
    <FormScreen
      header={<ModalHeader title="Import training" />}
      footer={<Button label="Done" onPress={goBack} />}
    >
      {result.importedCount > 0 && <SummaryCard summary={result} outcome="imported" />}
      <Notice icon="check" color="success" title="All saved" message={describeResult(result)} />
      <Card isList>
        <ListRow
          label="See your training log"
          icon="history"
          onPress={() => router.dismissTo('/training-log')}
        />
        <Divider />
        <ListRow
          label="Undo this import"
          detail="Or later, under Recent imports"
          icon="undo"
          accessory={null}
          onPress={() => undoImport(result.batchId)}
        />
      </Card>
    </FormScreen>
  );
}
