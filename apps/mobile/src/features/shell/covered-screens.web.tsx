import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../ui/layout';
import { renderingStyles } from '../../ui/rendering-styles';
import type { CoveredScreenOptions } from './covered-screens';

function CoverableScreen({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[layoutStyles.fill, !isFocused && renderingStyles.invisible]}>{children}</View>;
}

/**
 * The stack gives a screen `display: none` unless the one above it is transparent. A list would then measure its rows as
 * empty, mount all of them and lose its scroll position.
 */
export const COVERED_SCREEN_OPTIONS: CoveredScreenOptions = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => <CoverableScreen>{children}</CoverableScreen>,
};
