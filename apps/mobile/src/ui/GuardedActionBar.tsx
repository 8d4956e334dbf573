import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from './Screen';
import { useDoubleTapGuard } from './use-double-tap-guard';

/** An `ActionBar` that can appear under a finger that has just pressed another, so it ignores a double tap's second half. */
export function GuardedActionBar(props: ComponentProps<typeof ActionBar>): ReactNode {
  const isGuarded = useDoubleTapGuard();
  return (
    <View>
      <ActionBar {...props} />
      {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
