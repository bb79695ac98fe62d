import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { Touchable } from './touchable';

export interface TabItem {
  name: string;
  label: string;
  icon: IconName;
}

interface TabBarProps {
  tabs: readonly TabItem[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

// iOS has no tab trait, and would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={{ flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 }}
          >
            <Icon name={icon} color={color} size={24} />
            <Text variant="tab" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
