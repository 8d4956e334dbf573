import { createContext, useDeferredValue, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderingStyles } from './rendering-styles';

/** False inside the panel of a tab that is not selected. It changes in the background, after the switch is painted. */
export const IsPanelSelectedContext = createContext(true);

interface TabPanelProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
}

/**
 * Fills its parent. It mounts when first selected and then keeps its state and its layout, so that returning to a tab
 * renders and measures nothing.
 */
export function TabPanel({ label, isSelected, children }: TabPanelProps): ReactNode {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  const isDeselected = useDeferredValue(wasSelected && !isSelected);
  if (!wasSelected) return null;
  return (
    <View
      role="tabpanel"
      aria-label={label}
      aria-hidden={!isSelected}
      style={[StyleSheet.absoluteFill, renderingStyles.layoutRoot, !isSelected && renderingStyles.invisible]}
    >
      <IsPanelSelectedContext value={!isDeselected}>{children}</IsPanelSelectedContext>
    </View>
  );
}
