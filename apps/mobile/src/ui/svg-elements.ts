import type { ElementType } from 'react';
import { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect, Svg } from 'react-native-svg';

const ELEMENTS_BY_TAG_NAME = {
  svg: Svg,
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

export type SvgTagName = keyof typeof ELEMENTS_BY_TAG_NAME;

export function getSvgElement(tagName: SvgTagName): ElementType {
  return ELEMENTS_BY_TAG_NAME[tagName];
}
