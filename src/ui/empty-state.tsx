import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="xl" style={{ flexGrow: 1, justifyContent: 'center', padding: SPACING.xl }}>
      {illustration}
      <Column gap="sm">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

export function IconIllustration({ name }: { name: IconName }): ReactNode {
  const { tones } = usePalette();
  return (
    <View
      style={{
        alignSelf: 'center',
        padding: SPACING.xl,
        borderRadius: RADIUS.pill,
        backgroundColor: tones.accent.fill,
      }}
    >
      <Icon name={name} color="accent" size={44} />
    </View>
  );
}
