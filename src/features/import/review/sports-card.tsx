import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { toKindOptions } from '../../../components/sport-icons';
import type { SportChoice } from '../../../domain/import/import-activity';
import type { SportGroup } from '../../../domain/import/sport-groups';
import { ACTIVITY_KINDS } from '../../../domain/model/sport';
import type { ImportReview } from '../../../stores/import-review';
import { MenuSheet } from '../../../ui/action-list';
import { Card } from '../../../ui/card';
import type { ChipOption } from '../../../ui/fields/chips';
import { SelectField } from '../../../ui/fields/select-field';
import { useSetSheet } from '../../../ui/sheet-host';
import { Text } from '../../../ui/text';
import { formatActivityCount } from '../import-text';

const SPORT_OPTIONS: ChipOption<SportChoice>[] = [
  ...toKindOptions(ACTIVITY_KINDS),
  { value: 'leaveOut', label: 'Leave out', icon: 'close' },
];

function describeSubject({ subject }: SportGroup): string {
  if (subject.type === 'remainder') return 'All the rest';
  return subject.type === 'sportName' ? `“${subject.name}”` : subject.name;
}

interface SportsCardProps {
  review: ImportReview;
  shouldShowErrors: boolean;
}

export const SportsCard = observer(function SportsCard({
  review,
  shouldShowErrors,
}: SportsCardProps): ReactNode {
  const setSheet = useSetSheet();

  function openSportSheet(group: SportGroup): void {
    setSheet(
      <MenuSheet
        title={describeSubject(group)}
        actions={SPORT_OPTIONS.map(({ value, ...option }) => ({
          ...option,
          isSelected: value === group.choice,
          onPress: () => void review.chooseSport(group.questionKeys, value),
        }))}
      />,
    );
  }

  const groups = review.sportGroups;
  if (groups.length === 0) return null;
  return (
    <Card title="Which sport is it?">
      {groups.map((group) => (
        <SelectField
          key={group.questionKeys[0]}
          label={describeSubject(group)}
          hint={formatActivityCount(group.activityCount)}
          icon="expand"
          placeholder="Choose a sport"
          value={SPORT_OPTIONS.find(({ value }) => value === group.choice)?.label ?? null}
          error={shouldShowErrors && !group.choice ? 'Choose a sport, or Leave out' : undefined}
          onPress={() => openSportSheet(group)}
        />
      ))}
      {groups.some(({ subject }) => subject.type === 'sportName') && (
        <Text variant="caption">Each name is remembered for next time.</Text>
      )}
    </Card>
  );
});
