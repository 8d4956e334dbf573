import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import Trash from '@lucide/icons/icons/trash';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Button, IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, layoutStyles, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CORNER_RADIUS, SPACE, TOUCH_TARGET, useAppTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FIELD_TYPE_LABELS, type FieldDraft } from './field-drafts';

interface FieldCardProps extends PropsWithChildren {
  draft: FieldDraft;
  isExpanded: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: () => void;
  onMove: (offset: -1 | 1) => void;
  onDelete: () => void;
}

/** One field in the builder's list. `children` are its settings, shown while it is expanded. */
export function FieldCard({
  draft,
  isExpanded,
  isFirst,
  isLast,
  onToggle,
  onMove,
  onDelete,
  children,
}: FieldCardProps): ReactNode {
  const { colors } = useAppTheme();
  const name = draft.label || 'New field';
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isExpanded ? colors.primary : colors.outlineVariant },
      ]}
    >
      <View style={layoutStyles.row}>
        <Sortable.Handle>
          <View role="img" aria-label={`Drag ${name}`} style={styles.handle}>
            <Icon icon={GripVertical} color={colors.onSurfaceVariant} size={22} />
          </View>
        </Sortable.Handle>
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
          <Text variant="titleMedium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="bodyMedium" tone="faint">
            {FIELD_TYPE_LABELS[draft.type]}
            {draft.mandatory && ' · Mandatory'}
          </Text>
        </Touchable>
        <IconButton label={`Move ${name} up`} icon={ArrowUp} disabled={isFirst} onPress={() => onMove(-1)} />
        <IconButton label={`Move ${name} down`} icon={ArrowDown} disabled={isLast} onPress={() => onMove(1)} />
      </View>
      {isExpanded && (
        <Column gap="sm" style={[styles.settings, { borderColor: colors.outlineVariant }]}>
          {children}
          <Row>
            <Button variant="text" label="Delete field" icon={Trash} onPress={onDelete} />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: CORNER_RADIUS },
  handle: { width: TOUCH_TARGET, height: 56, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, paddingVertical: SPACE.sm },
  settings: { padding: SPACE.md, paddingBottom: SPACE.xs, borderTopWidth: 1 },
});
