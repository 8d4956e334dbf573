import type { ElementType, SVGElementType } from 'react';

/** The browser's own elements. Those of react-native-svg convert every prop on every render. */
export function getSvgElement(tagName: SVGElementType): ElementType {
  return tagName;
}
