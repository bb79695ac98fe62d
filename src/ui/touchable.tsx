import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDependencies, type HapticKind } from '../dependencies';
import { MIN_TARGET_SIZE } from './theme/metrics';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'disabled'
> {
  label: string;
  onPress: () => void;
  haptic?: HapticKind;
  isDisabled?: boolean;
  /** Plain styles only: a themed Unistyles style would not follow a theme change here. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a role, a label, a thumb-sized target and press feedback. */
export function Touchable({
  label,
  role = 'button',
  haptic,
  isDisabled = false,
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const { triggerHaptic } = useDependencies();

  function handlePress(): void {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
