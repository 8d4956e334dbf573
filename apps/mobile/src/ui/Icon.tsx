import type { LucideIconData } from '@lucide/icons';
import { createElement, memo, type ReactNode } from 'react';
import { getSvgElement, type SvgTagName } from './svg-elements';

export type IconData = LucideIconData;

/** Each shape inherits its fill and stroke from the root. */
const ROOT_PROPS = {
  'aria-hidden': true,
  style: { flexShrink: 0 },
  viewBox: '0 0 24 24',
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

interface IconProps {
  icon: IconData;
  color: string | undefined;
  size: number;
  strokeWidth?: number;
}

/** A decorative icon. The control or the text beside it carries the accessible name. */
export const Icon = memo(function Icon({ icon, color, size, strokeWidth = 2 }: IconProps): ReactNode {
  return createElement(
    getSvgElement('svg'),
    { ...ROOT_PROPS, width: size, height: size, color, stroke: color, strokeWidth },
    icon.node.map(([tagName, attributes]) => createElement(getSvgElement(tagName as SvgTagName), attributes)),
  );
});
