import type { AnswerColumn } from '@trm/domain/results/schemas';
import { useMemo, useState } from 'react';
import { Animated, Platform, useWindowDimensions, type NativeScrollEvent, type ScrollViewProps } from 'react-native';
import { useBreakpoint } from '../../../ui/breakpoints';

const COLUMN_WIDTHS = {
  compact: { task: 128, status: 116, minAnswer: 122 },
  regular: { task: 230, status: 200, minAnswer: 140 },
};
/** The number of columns rendered on each side of the viewport. */
const OVERSCAN_COLUMN_COUNT = 4;

export interface TableLayout {
  scrollX: Animated.Value;
  widths: { viewport: number; table: number; task: number; status: number; answer: number };
  /** The answer columns in or near the viewport. A template can have 200. */
  renderedColumns: AnswerColumn[];
  /** The width of the answer columns before `renderedColumns`. */
  skippedWidth: number;
}

/** Returns the layout, and the props that connect it to the table's horizontal `Animated.ScrollView`. */
export function useTableLayout(columns: readonly AnswerColumn[]): [TableLayout, ScrollViewProps] {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const baseWidths = COLUMN_WIDTHS[useBreakpoint('split') ? 'regular' : 'compact'];
  const [viewport, setViewport] = useState(windowWidth);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);

  const task = Math.min(baseWidths.task * fontScale, viewport / 2);
  const status = baseWidths.status * fontScale;
  const answer = Math.max(baseWidths.minAnswer * fontScale, (viewport - task - status) / Math.max(columns.length, 1));

  const layout = useMemo(() => {
    const table = Math.max(task + status + columns.length * answer, viewport);
    const startIndex = Math.max(firstVisibleIndex - OVERSCAN_COLUMN_COUNT, 0);
    const endIndex = firstVisibleIndex + Math.ceil(viewport / answer) + OVERSCAN_COLUMN_COUNT;
    return {
      scrollX,
      widths: { viewport, table, task, status, answer },
      renderedColumns: columns.slice(startIndex, endIndex),
      skippedWidth: startIndex * answer,
    };
  }, [columns, scrollX, firstVisibleIndex, viewport, task, status, answer]);

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) =>
          setFirstVisibleIndex(Math.floor(Math.max(nativeEvent.contentOffset.x - status, 0) / answer)),
      }),
    [scrollX, status, answer],
  );

  const onLayout: ScrollViewProps['onLayout'] = ({ nativeEvent }) => {
    // A browser reports a width of 0 while another screen covers this one.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout.width);
  };
  return [layout, { onScroll, onLayout, scrollEventThrottle: 16 }];
}
