import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBreakpoint } from '../../ui/breakpoints';
import { layoutStyles } from '../../ui/layout';
import { usePrefetchPickers } from '../../ui/PickerDialog';
import { useAppTheme } from '../../ui/theme';
import { useIsKeyboardOpen } from '../../ui/use-is-keyboard-open';
import { QueueBreadcrumbs } from '../monitoring/QueueBreadcrumbs';
import { NotificationEffects } from '../notifications/NotificationEffects';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { SyncStatusBar } from '../sync/SyncStatusBar';
import { COVERED_SCREEN_OPTIONS } from './covered-screens';
import { NavigationBar } from './NavigationBar';

export function Shell(): ReactNode {
  const { colors } = useAppTheme();
  const hasRail = useBreakpoint('rail');
  const isKeyboardOpen = useIsKeyboardOpen();
  const { presentation, screenLayout } = COVERED_SCREEN_OPTIONS;
  usePrefetchPickers();
  return (
    <View style={hasRail ? styles.withRail : styles.withBottomBar}>
      {(hasRail || !isKeyboardOpen) && <NavigationBar isRail={hasRail} />}
      <SafeAreaView role="main" edges={['top', 'right', hasRail ? 'bottom' : 'left']} style={layoutStyles.fill}>
        <SyncStatusBar />
        {!isKeyboardOpen && <PermissionPrompt />}
        <Stack
          screenLayout={screenLayout}
          screenOptions={{ presentation, headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        />
      </SafeAreaView>
      <NotificationEffects />
      <QueueBreadcrumbs />
    </View>
  );
}

const styles = StyleSheet.create({
  withRail: { flex: 1, flexDirection: 'row' },
  withBottomBar: { flex: 1, flexDirection: 'column-reverse' },
});
