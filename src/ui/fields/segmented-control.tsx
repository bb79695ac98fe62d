import type { ReactNode } from 'react';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/palette-context';
import { useIsCompact } from '../theme/use-is-compact';
import { Touchable } from '../touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

const TRACK_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = usePalette();
  const isCompact = useIsCompact();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      isWrapping
      style={{ gap: 0, borderRadius: RADIUS.control + TRACK_INSET, backgroundColor: colors.track }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              flexBasis: isCompact ? 'auto' : 0,
              maxWidth: '100%',
              paddingHorizontal: SPACING.sm,
              borderRadius: RADIUS.control + TRACK_INSET,
              borderWidth: TRACK_INSET,
              borderColor: colors.track,
              backgroundColor: isSelected ? colors.thumb : colors.track,
            }}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
