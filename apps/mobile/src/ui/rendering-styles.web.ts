import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';
import type { RenderingStyles } from './rendering-styles';

const CSS_STYLES: Record<keyof RenderingStyles, CSSProperties> = {
  // `contentVisibility` also takes the content out of each frame's work, in browsers that support it.
  invisible: { visibility: 'hidden', contentVisibility: 'hidden' },
  layoutRoot: { contain: 'size layout', display: 'flex', width: '100%' },
  // A browser never lays out a flex item apart from its container.
  layoutRootParent: { display: 'block' },
};

export const renderingStyles: RenderingStyles = StyleSheet.create(CSS_STYLES as Required<RenderingStyles>);
