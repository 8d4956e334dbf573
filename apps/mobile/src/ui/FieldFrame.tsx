import CircleExclamationPoint from '@lucide/icons/icons/circle-exclamation-point';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { useInvalidFieldRef } from './field-errors';
import { Icon, type IconData } from './Icon';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';
import { CORNER_RADIUS, createThemedStyles, SPACE, TOUCH_TARGET, useAppTheme } from './theme';
import { Touchable } from './Touchable';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isRequired?: boolean;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const { colors } = useAppTheme();
  if (message === undefined) return null;
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon icon={CircleExclamationPoint} color={colors.error} size={16} />
      <Text variant="bodyMedium" tone="danger" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error around an input. */
export function FieldFrame({
  label,
  hint,
  error,
  isRequired,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const ref = useInvalidFieldRef(error !== undefined);
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Row>
        <Text variant="titleSmall">{label}</Text>
        {isRequired && (
          <Text variant="bodySmall" tone="faint" style={styles.marker}>
            Required
          </Text>
        )}
      </Row>
      {children}
      {hint ? (
        <Text variant="bodyMedium" tone="faint">
          {hint}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const useBoxStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    box: {
      minHeight: TOUCH_TARGET,
      paddingLeft: SPACE.md,
      paddingRight: SPACE.md,
      paddingVertical: 10,
      borderWidth: 1,
      borderRadius: CORNER_RADIUS,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalidBox: { borderColor: colors.error },
  }),
);

/** The box that text inputs and picker buttons share. */
export function useInputBoxStyle(isInvalid = false): StyleProp<ViewStyle & TextStyle> {
  const { box, invalidBox } = useBoxStyles();
  return [box, isInvalid && invalidBox];
}

interface PickerFieldProps extends FieldFrameProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconData;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog. */
export function PickerField({ valueText, placeholder, icon, onPress, ...frameProps }: PickerFieldProps): ReactNode {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(frameProps.error !== undefined);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[boxStyle, styles.picker]}
      >
        <Text tone={valueText === undefined ? 'faint' : undefined} numberOfLines={2} style={layoutStyles.fill}>
          {valueText ?? placeholder}
        </Text>
        <Icon icon={icon} color={colors.onSurfaceVariant} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  marker: { flexShrink: 0 },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
