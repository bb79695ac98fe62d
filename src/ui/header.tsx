import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { MIN_TARGET_SIZE, SPACING } from './theme/metrics';

interface HeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

const SIDE_STYLE = { flexGrow: 1, flexShrink: 0, flexBasis: MIN_TARGET_SIZE } as const;

/** Without `leading`, the title is large and aligned to the start, as on a root screen. */
export function Header({ title, leading, trailing }: HeaderProps): ReactNode {
  const isRoot = leading === undefined;
  return (
    <Row style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }}>
      {!isRoot && <Row style={SIDE_STYLE}>{leading}</Row>}
      <Text
        variant={isRoot ? 'title' : 'heading'}
        role="heading"
        align={isRoot ? undefined : 'center'}
        numberOfLines={2}
      >
        {title}
      </Text>
      <Row style={[SIDE_STYLE, { justifyContent: 'flex-end' }, isRoot && { flexBasis: 'auto' }]}>
        {trailing}
      </Row>
    </Row>
  );
}
