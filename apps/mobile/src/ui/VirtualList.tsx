import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';

/** About two rows beyond each edge of the window. Every further row would be rendered again by each filter change. */
const DRAW_DISTANCE = 150;

/** About a window of rows. The default mounts and measures two rows at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls back to the top when this changes. */
  scrollKey?: unknown;
}

/** A list that renders only the rows near the window. */
export function VirtualList<Item>({ scrollKey, ...props }: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    if (scrollKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollKey]);
  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
