import type { ReactNode } from 'react';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<
  TouchableProps,
  'label' | 'onPress' | 'isDisabled' | 'role' | 'aria-checked' | 'aria-expanded' | 'haptic'
> {
  icon?: IconName;
  detail?: string;
  color?: ColorName;
  /** Defaults to a chevron. */
  accessory?: ReactNode;
}

export function ListRow({ icon, detail, color, accessory, ...props }: ListRowProps): ReactNode {
  return (
    <Touchable
      style={{ minHeight: 54, paddingVertical: SPACING.sm }}
      {...props}
      label={detail === undefined ? props.label : `${props.label}, ${detail}`}
    >
      <Row gap="md">
        {icon && <Icon name={icon} color={color ?? 'textSecondary'} />}
        <Column isFlexible>
          <Text variant="bodyStrong" color={color}>
            {props.label}
          </Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </Column>
        {accessory === undefined ? (
          <Icon name="forward" color="textSecondary" size={18} />
        ) : (
          accessory
        )}
      </Row>
    </Touchable>
  );
}
