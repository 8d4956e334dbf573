import type { ReactElement } from 'react';

/** How the stack treats a screen that another one covers. */
export interface CoveredScreenOptions {
  presentation?: 'transparentModal';
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}

/** A device's own stack keeps the layout of a covered screen. */
export const COVERED_SCREEN_OPTIONS: CoveredScreenOptions = {};
