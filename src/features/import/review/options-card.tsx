import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { resolveRpe } from '../../../domain/import/estimate-rpe';
import { isDuplicate } from '../../../domain/import/import-activity';
import { LIMITS } from '../../../domain/model/limits';
import { listSteps } from '../../../domain/numbers';
import { formatRpe } from '../../../domain/text/session-labels';
import type { ImportReview } from '../../../stores/import-review';
import { MenuSheet } from '../../../ui/action-list';
import { Card } from '../../../ui/card';
import { SwitchRow } from '../../../ui/fields/toggle-rows';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useSetSheet } from '../../../ui/sheet-host';
import { formatActivityCount } from '../import-text';

const DEFAULT_RPE_LABEL = 'Effort when not recorded';

interface OptionsCardProps {
  review: ImportReview;
}

export const OptionsCard = observer(function OptionsCard({ review }: OptionsCardProps): ReactNode {
  const setSheet = useSetSheet();
  const { source, plan, defaultRpe } = review;
  const lightCount = source.activities.importable.filter(
    (activity) => activity.isLight && !isDuplicate(activity),
  ).length;
  const isDefaultUsed = plan.selected.some(
    (activity) =>
      resolveRpe(activity, plan.plannedSessions.get(activity), defaultRpe).source === 'default',
  );

  function openRpeSheet(): void {
    setSheet(
      <MenuSheet
        title={DEFAULT_RPE_LABEL}
        actions={listSteps(LIMITS.rpe).map((rpe) => ({
          label: formatRpe(rpe),
          isSelected: rpe === defaultRpe,
          onPress: () => review.setDefaultRpe(rpe),
        }))}
      />,
    );
  }

  if (lightCount === 0 && !isDefaultUsed) return null;
  return (
    <Card isList>
      {lightCount > 0 && (
        <SwitchRow
          label="Include walks and the like"
          detail={`${formatActivityCount(lightCount)}, as cross-training`}
          value={review.shouldIncludeLight}
          onChange={(value) => review.setShouldIncludeLight(value)}
        />
      )}
      {lightCount > 0 && isDefaultUsed && <Divider />}
      {isDefaultUsed && (
        <ListRow label={DEFAULT_RPE_LABEL} detail={formatRpe(defaultRpe)} onPress={openRpeSheet} />
      )}
    </Card>
  );
});
