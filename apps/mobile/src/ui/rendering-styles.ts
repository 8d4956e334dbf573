import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

export interface RenderingStyles {
  /** Hides a view from sight and input, but keeps its layout. */
  invisible: ViewStyle;
  /** For a view whose size does not depend on its content: a change inside it lays out nothing around it. */
  layoutRoot?: ViewStyle & TextStyle;
  /** For the parent of a `layoutRoot` that is not positioned absolutely. */
  layoutRootParent?: ViewStyle;
}

export const renderingStyles: RenderingStyles = StyleSheet.create({
  invisible: { opacity: 0, pointerEvents: 'none' },
});
