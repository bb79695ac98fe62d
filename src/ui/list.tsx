import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** Rows that appear above the first one push it down, as in a plain scroll view. */
const SCROLL_ANCHORING = { disabled: true };
/** About two rows beyond each edge. They are mounted with the visible ones, so more would delay a screen. */
const DRAW_DISTANCE = 200;

export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      drawDistance={DRAW_DISTANCE}
      {...props}
    />
  );
}
