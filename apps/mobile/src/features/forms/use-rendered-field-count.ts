import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** A label, one line of input and the gap to the next field. */
const MIN_FIELD_HEIGHT = 98;

/** How many fields to render: one window's worth in the first frame, and all of them in a background render. */
export function useRenderedFieldCount(fieldCount: number): number {
  const { height } = useWindowDimensions();
  return useDeferredValue(fieldCount, Math.min(fieldCount, Math.floor(height / MIN_FIELD_HEIGHT)));
}
