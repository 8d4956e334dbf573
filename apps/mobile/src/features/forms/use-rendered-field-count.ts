import { clamp } from 'es-toolkit';
import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** A label, one line of input and the gap to the next field. */
const MIN_FIELD_HEIGHT = 98;
/** The header, the heading above the first field, and the actions. */
const MIN_SURROUNDING_HEIGHT = 280;

/** How many fields to render: one window's worth in the first frame, and all of them in a background render. */
export function useRenderedFieldCount(fieldCount: number): number {
  const { height } = useWindowDimensions();
  const visibleCount = Math.round((height - MIN_SURROUNDING_HEIGHT) / MIN_FIELD_HEIGHT);
  return useDeferredValue(fieldCount, clamp(visibleCount, 0, fieldCount));
}
