import ChevronRight from '@lucide/icons/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from './choices';
import { Icon, type IconData } from './Icon';
import { Column } from './layout';
import { useToneBackgrounds } from './Tag';
import { Text } from './Text';
import { createThemedStyles, SPACE, useAppTheme } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconData;
  /** Defaults to a chevron on a pressable row. It must not be interactive if the row is. */
  trailing?: ReactNode;
  /** Marks the row whose detail is shown beside the list. */
  isOpen?: boolean;
  /** Makes the row a checkbox or a radio button. */
  check?: { role: 'checkbox' | 'radio'; isChecked: boolean };
  onPress?: () => void;
  onLongPress?: () => void;
}

/** A ruled row. `children`, such as tags, go under the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isOpen,
  check,
  onPress,
  onLongPress,
  children,
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const style = [styles.row, isOpen && styles.openRow];
  const hasChevron = trailing === undefined && onPress && !check;
  const content = (
    <>
      {check && <CheckMark {...check} />}
      {icon && <Icon icon={icon} color={colors.onSurfaceVariant} size={22} />}
      <Column fill gap="xs">
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodyMedium" tone="faint" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {hasChevron ? <Icon icon={ChevronRight} color={colors.outline} size={20} /> : trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={check?.role ?? 'button'}
      aria-checked={check?.isChecked}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** The kraft band above a group of rows. */
export function ListHeading({
  title,
  count,
  isUrgent,
}: {
  title: string;
  count?: number;
  isUrgent?: boolean;
}): ReactNode {
  const styles = useStyles();
  const tone = isUrgent ? 'danger' : 'neutral';
  return (
    <View style={[styles.heading, useToneBackgrounds()[tone]]}>
      <Text variant="labelMedium" tone={tone} role="heading" style={styles.headingTitle}>
        {title}
      </Text>
      <Text variant="labelMedium" tone={tone}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: 56,
      paddingVertical: 10,
      paddingLeft: SPACE.md,
      paddingRight: SPACE.lg,
      borderBottomWidth: 1,
      borderLeftWidth: SPACE.xs,
      borderLeftColor: 'transparent',
      borderBottomColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    openRow: { backgroundColor: colors.primaryContainer, borderLeftColor: colors.primary },
    heading: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACE.lg, paddingVertical: 6 },
    headingTitle: { textTransform: 'uppercase', letterSpacing: 0.6 },
  }),
);
