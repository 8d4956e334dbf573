import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, type Action } from './Button';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, SPACE, useAppTheme } from './theme';

interface EmptyStateProps {
  icon: IconData;
  title: string;
  /** What to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.surfaceVariant }]}>
        <Icon icon={icon} color={colors.onSurfaceVariant} size={32} strokeWidth={1.5} />
      </View>
      <Text variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      <Text tone="faint" style={styles.text}>
        {message}
      </Text>
      {action && <Button variant="primary" {...action} />}
    </View>
  );
}

export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={useAppTheme().colors.primary} />
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactNode {
  return (
    <EmptyState
      icon={CircleExclamationPoint}
      title="Can’t show this"
      message={error.message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
  icon: { padding: SPACE.lg, borderRadius: CORNER_RADIUS },
  text: { textAlign: 'center', maxWidth: 380 },
});
