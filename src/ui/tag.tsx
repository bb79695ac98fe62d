import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import type { Tone } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { usePalette } from './theme/palette-context';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { tones } = usePalette();
  return (
    <View
      style={{
        flexShrink: 1,
        paddingHorizontal: 9,
        paddingVertical: 3,
        borderRadius: RADIUS.control,
        backgroundColor: tones[tone].fill,
      }}
    >
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
