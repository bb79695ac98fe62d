import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { SPACING } from './theme/metrics';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
}

/** Owns the background and the top inset. Its content must scroll by itself. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

/** Returns the padding of scrolling content. A bar below the content takes the bottom inset. */
export function useContentPadding({ hasBottomBar = false } = {}): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl + (hasBottomBar ? 0 : bottom),
  };
}

export function ScrollScreen({
  header,
  hasBottomBar,
  children,
}: ScreenProps & { hasBottomBar?: boolean }): ReactNode {
  const padding = useContentPadding({ hasBottomBar });
  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={{ ...padding, flexGrow: 1, gap: SPACING.md }}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
