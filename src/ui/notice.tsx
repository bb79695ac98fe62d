import type { PropsWithChildren, ReactNode } from 'react';
import { IconButton } from './button';
import { IconBadge } from './icon';
import type { IconName } from './icons';
import { Card } from './card';
import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme/colors';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  onDismiss?: () => void;
}

/** A card that explains a situation. `children` are its actions. */
export function Notice({
  icon,
  color = 'info',
  title,
  message,
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconBadge name={icon} color={color} />
        <Column isFlexible style={{ gap: 2 }}>
          <Row isSpread align="flex-start">
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {onDismiss && (
              <Column style={{ margin: -13 }}>
                <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />
              </Column>
            )}
          </Row>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
