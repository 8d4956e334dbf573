import { noop } from 'es-toolkit';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { InvalidFieldContext } from './field-errors';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';
import { CORNER_RADIUS, SPACE, useAppTheme } from './theme';

interface DialogProps extends PropsWithChildren {
  title: string;
  /** `fill` gives the children a fixed height and no scrolling, for a list. */
  layout?: 'page' | 'fill';
  closeLabel?: string;
  /** Makes Back and Escape do nothing, so that a slip cannot discard typed input. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  /** Buttons after the one that closes. */
  actions?: ReactNode;
}

/** Open while it is mounted. Built on the platform's Modal, which traps focus and handles Back and Escape. */
export function Dialog({
  title,
  layout = 'page',
  closeLabel = 'Cancel',
  hasUnsavedChanges,
  onClose,
  actions,
  children,
}: DialogProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={hasUnsavedChanges ? noop : onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View
          style={[
            styles.dialog,
            layout === 'fill' && styles.tallDialog,
            {
              backgroundColor: colors.surface,
              marginTop: insets.top + SPACE.lg,
              marginBottom: insets.bottom + SPACE.lg,
            },
          ]}
        >
          <Text variant="titleLarge" role="heading" style={styles.title}>
            {title}
          </Text>
          <InvalidFieldContext value={null}>
            {layout === 'fill' ? (
              <View style={layoutStyles.fill}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
          </InvalidFieldContext>
          <Row wrap style={styles.actions}>
            <Button label={closeLabel} onPress={onClose} />
            {actions}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.lg },
  dialog: { width: '100%', maxWidth: 576, flexShrink: 1, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  tallDialog: { height: 620 },
  title: { flexShrink: 0, padding: SPACE.lg },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  actions: { justifyContent: 'flex-end', padding: SPACE.lg },
});
