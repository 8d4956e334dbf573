import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconData } from './Icon';
import { Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, FLOATING_SHADOW, SPACE, TOUCH_TARGET, useAppTheme } from './theme';
import { Touchable } from './Touchable';

export interface Action {
  /** Also the accessible name. */
  label: string;
  icon?: IconData;
  disabled?: boolean;
  onPress: () => void;
}

type IconAction = Action & { icon: IconData };

export interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'text';
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  loading = false,
  disabled = false,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const color = { primary: colors.onPrimary, secondary: colors.onSurface, text: colors.primary }[variant];
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {loading ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon icon={icon} color={color} size={20} />}
      <Text variant="labelLarge" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon, disabled, onPress }: IconAction): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} color={colors.onSurfaceVariant} size={22} />
    </Touchable>
  );
}

/** The bottom padding that keeps a list's last row clear of a `FloatingButton`. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** The primary action of a list. */
export function FloatingButton({ label, icon, onPress }: Omit<IconAction, 'disabled'>): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, styles.primary, styles.floatingButton]}>
      <Icon icon={icon} color={colors.onPrimary} size={24} />
      <Text variant="labelLarge" style={{ color: colors.onPrimary }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: TOUCH_TARGET,
      minWidth: TOUCH_TARGET,
      maxWidth: '100%',
      paddingHorizontal: SPACE.lg,
      borderWidth: 1,
      borderRadius: CORNER_RADIUS,
    },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary, minWidth: 104 },
    secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
    text: { borderColor: 'transparent', paddingHorizontal: SPACE.sm },
    iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    floatingButton: {
      position: 'absolute',
      right: SPACE.lg,
      bottom: SPACE.lg,
      minHeight: 56,
      boxShadow: FLOATING_SHADOW,
    },
  }),
);
