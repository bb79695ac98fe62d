import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { showUndoToast, useWrite } from '../../components/use-write';
import type { Advice } from '../../domain/advice/advice';
import { useEventModel, useStores } from '../../stores/store-context';
import { Button } from '../../ui/button';

import { Notice } from '../../ui/notice';
import {
  AdvicePreviewSheet,
  createAdvicePreview,
  type AdvicePreview,
} from './advice-preview-sheet';
import { describeAdvice } from './describe-advice';

interface AdviceCardProps {
  /** Advice that asks for a change leads the dashboard; "on track" follows the day's training. */
  slot: 'warning' | 'reassurance';
  onLogSessions: () => void;
}

export const AdviceCard = observer(function AdviceCard({
  slot,
  onLogSessions,
}: AdviceCardProps): ReactNode {
  const model = useEventModel();
  const adviceStore = useStores().advice;
  const { runWrite } = useWrite();
  const [preview, setPreview] = useState<AdvicePreview | null>(null);
  const advice = adviceStore.getAdvice(model);

  async function dismissAdvice({ rule }: Advice): Promise<void> {
    showUndoToast(
      'Dismissed for today',
      await adviceStore.respondToAdvice(model, rule, 'dismissed'),
    );
  }

  function renderNotice(shownAdvice: Advice): ReactNode {
    const { actionLabel = '', ...text } = describeAdvice(shownAdvice, model.event, model.today);
    const isLogPrompt = shownAdvice.rule === 'unlogged';
    const openPreview = (): void =>
      setPreview(createAdvicePreview(shownAdvice, actionLabel, model));
    return (
      <Notice {...text} onDismiss={() => runWrite(() => dismissAdvice(shownAdvice))}>
        {(isLogPrompt || shownAdvice.changedSessions.length > 0) && (
          <Button
            label={actionLabel}
            variant="strong"
            onPress={isLogPrompt ? onLogSessions : openPreview}
          />
        )}
      </Notice>
    );
  }

  // The countdown card already holds the prompt to log while the forecast is withheld.
  const isRedundant = advice?.rule === 'unlogged' && !model.isFreshnessReliable;
  const isInSlot = (advice?.rule === 'onTrack') === (slot === 'reassurance');
  return (
    <>
      {advice && isInSlot && !isRedundant && renderNotice(advice)}
      {preview && <AdvicePreviewSheet preview={preview} onClosed={() => setPreview(null)} />}
    </>
  );
});
