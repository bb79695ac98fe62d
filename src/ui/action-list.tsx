import { Fragment, type ReactNode } from 'react';
import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Divider } from './layout';
import { ListRow } from './list-row';
import { Sheet, useCloseSheet } from './sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Makes the action one of a set of exclusive choices. */
  isSelected?: boolean;
  /** Leaves the sheet open, for an action that leads to another step in it. */
  isIntermediate?: boolean;
  onPress: () => void;
}

/** The rows of a menu sheet. Each runs its action after the sheet has closed. */
export function ActionList({ actions }: { actions: readonly SheetAction[] }): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <Card isList>
      {actions.map(({ isDestructive, isSelected, isIntermediate, onPress, ...row }, index) => (
        <Fragment key={row.label}>
          {index > 0 && <Divider />}
          <ListRow
            {...row}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            color={isDestructive ? 'danger' : undefined}
            accessory={
              isIntermediate ? undefined : isSelected ? <Icon name="check" color="accent" /> : null
            }
            onPress={isIntermediate ? onPress : () => closeSheet(onPress)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function MenuSheet({
  title,
  actions,
}: {
  title: string;
  actions: readonly SheetAction[];
}): ReactNode {
  return (
    <Sheet title={title}>
      <ActionList actions={actions} />
    </Sheet>
  );
}
