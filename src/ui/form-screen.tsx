import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { Screen, useContentPadding } from './screen';
import { SPACING } from './theme/metrics';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
}

/** Leaves room for the error message under the focused field. */
const FIELD_CLEARANCE = 48;

export function FormScreen({ header, footer, children }: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const padding = useContentPadding({ hasBottomBar: true });
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ ...padding, gap: SPACING.md }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
