import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from '../../ui/Button';
import { layoutStyles } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { useAppTheme } from '../../ui/theme';

/** Fills the window in place of the app. It needs only the theme, not the services or the router. */
export function FailureScreen(props: { title: string; message: string; action: Action }): ReactNode {
  return (
    <View role="main" style={[layoutStyles.fill, { backgroundColor: useAppTheme().colors.background }]}>
      <EmptyState icon={CircleExclamationPoint} {...props} />
    </View>
  );
}
