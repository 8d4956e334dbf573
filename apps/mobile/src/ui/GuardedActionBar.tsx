import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from './Screen';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** An `ActionBar` that can appear under a finger that has just pressed another, so it ignores a double tap's second half. */
export function GuardedActionBar(props: ComponentProps<typeof ActionBar>): ReactNode {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <ActionBar {...props} />
      {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
