import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING } from './theme/metrics';
import { PaletteContext } from './theme/palette-context';
import { DARK_PALETTE } from './theme/themes';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** For a card of rows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ title, accessory, isList = false, children }: CardProps): ReactNode {
  return (
    <View style={[styles.card, isList ? styles.listContent : styles.content]}>
      {title !== undefined && (
        <Row isSpread isWrapping style={isList && { paddingTop: SPACING.md }}>
          <Text variant="label" role="heading">
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

/** A dark card in both themes. Its content uses the dark palette. */
export function InverseCard({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.inverseCard, styles.content]}>
      <PaletteContext value={DARK_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  inverseCard: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceInverse },
  content: { padding: SPACING.lg, gap: SPACING.md },
  listContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
