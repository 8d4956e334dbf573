import { clamp } from 'es-toolkit';
import { useDeferredValue } from 'react';
import { useWindowDimensions } from 'react-native';

/** The header, the heading above the first field, and the actions. */
const SURROUNDING_HEIGHT = 380;

/** How many fields to render: one window's worth in the first frame, and all of them in a background render. */
export function useRenderedFieldCount(fieldCount: number, minFieldHeight: number): number {
  const { height } = useWindowDimensions();
  const visibleCount = Math.round((height - SURROUNDING_HEIGHT) / minFieldHeight);
  return useDeferredValue(fieldCount, clamp(visibleCount, 0, fieldCount));
}
