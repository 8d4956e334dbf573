import { useWindowDimensions } from 'react-native';

const MIN_WIDTHS = { rail: 600, split: 768, wide: 1100 } as const;

export function useBreakpoint(name: keyof typeof MIN_WIDTHS): boolean {
  return useWindowDimensions().width >= MIN_WIDTHS[name];
}
