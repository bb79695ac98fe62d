import type { ReactNode } from 'react';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import type { ColorName } from './theme/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { fill: 'accent', content: 'onAccent' },
  strong: { fill: 'textPrimary', content: 'background' },
  /** For use on the screen's background. */
  surface: { fill: 'surface', content: 'textPrimary' },
  /** For use on a card. */
  subtle: { fill: 'control', content: 'textPrimary' },
  /** For use on an inverse card. */
  raised: { fill: 'thumb', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'onAccent' },
  plain: { fill: null, content: 'textSecondary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'isDisabled' | 'haptic'> {
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

function useVariantColors(variant: keyof typeof VARIANTS): {
  backgroundColor?: string;
  content: ColorName;
} {
  const { colors } = usePalette();
  const { fill, content } = VARIANTS[variant];
  return { backgroundColor: fill ? colors[fill] : undefined, content };
}

export function Button({
  variant = 'primary',
  icon,
  isSmall = false,
  ...props
}: ButtonProps & { isSmall?: boolean }): ReactNode {
  const { backgroundColor, content } = useVariantColors(variant);
  return (
    <Touchable
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: isSmall ? MIN_TARGET_SIZE : 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm,
        borderRadius: isSmall ? MIN_TARGET_SIZE / 2 : RADIUS.button,
        backgroundColor,
      }}
      {...props}
    >
      {icon && <Icon name={icon} color={content} size={20} />}
      <Text variant={isSmall ? 'bodyStrong' : 'heading'} color={content} align="center">
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  variant = 'surface',
  icon,
  ...props
}: ButtonProps & { icon: IconName }): ReactNode {
  const { backgroundColor, content } = useVariantColors(variant);
  return (
    <Touchable
      style={{ alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor }}
      {...props}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

export function TextButton({
  color = 'accent',
  ...props
}: Omit<ButtonProps, 'variant' | 'icon'> & { color?: ColorName }): ReactNode {
  return (
    <Touchable style={{ flexShrink: 1 }} {...props}>
      <Text variant="bodyStrong" color={color}>
        {props.label}
      </Text>
    </Touchable>
  );
}
