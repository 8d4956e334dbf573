import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** FlashList's default on a device. On the web it would render twice as many rows outside the window. */
const DRAW_DISTANCE = 250;

/** About a window of rows. The default mounts and measures two rows at a time. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 8 };

/** A list that renders only the rows near the window. */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
