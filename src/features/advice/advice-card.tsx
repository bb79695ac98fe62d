import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { showUndoToast, useWrite } from '../../components/use-write';
import type { Advice } from '../../domain/advice/advice';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSetSheet } from '../../ui/sheet-host';
import { UnloggedSheet } from '../plan';
import { AdvicePreviewSheet, createAdvicePreview } from './advice-preview-sheet';
import { describeAdvice } from './describe-advice';

interface AdviceCardProps {
  /** Advice that asks for a change leads the dashboard; "on track" follows the day's training. */
  slot: 'warning' | 'reassurance';
}

export const AdviceCard = observer(function AdviceCard({ slot }: AdviceCardProps): ReactNode {
  const model = useEventModel();
  const adviceStore = useStores().advice;
  const { runWrite } = useWrite();
  const setSheet = useSetSheet();
  const { advice } = model;
  if (!advice || (advice.rule === 'onTrack') !== (slot === 'reassurance')) return null;
  const isLogPrompt = advice.rule === 'unlogged';
  // The countdown card already holds the prompt to log while the forecast is withheld.
  if (isLogPrompt && !model.isFreshnessReliable) return null;

  async function dismissAdvice({ rule }: Advice): Promise<void> {
    showUndoToast(
      'Dismissed for today',
      await adviceStore.respondToAdvice(model, rule, 'dismissed'),
    );
  }

  const { actionLabel = '', ...text } = describeAdvice(advice, model.event, model.today);
  const openSheet = (): void =>
    setSheet(
      isLogPrompt ? (
        <UnloggedSheet />
      ) : (
        <AdvicePreviewSheet preview={createAdvicePreview(advice, actionLabel, model)} />
      ),
    );
  return (
    <Notice {...text} onDismiss={() => runWrite(() => dismissAdvice(advice))}>
      {(isLogPrompt || advice.changedSessions.length > 0) && (
        <Button label={actionLabel} variant="strong" onPress={openSheet} />
      )}
    </Notice>
  );
});
