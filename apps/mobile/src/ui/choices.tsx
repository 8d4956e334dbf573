import Circle from '@lucide/icons/icons/circle';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Square from '@lucide/icons/icons/square';
import SquareCheck from '@lucide/icons/icons/square-check';
import { xor } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, useInputBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { FieldBinding } from './input-form';
import { layoutStyles, Row } from './layout';
import { Text } from './Text';
import { SPACE, TOUCH_TARGET, useAppTheme } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface CheckState {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

const CHECK_ICONS = { checkbox: { on: SquareCheck, off: Square }, radio: { on: CircleCheck, off: Circle } };

export const CheckMark = memo(function CheckMark({ role, isChecked }: CheckState): ReactNode {
  const { colors } = useAppTheme();
  const icon = CHECK_ICONS[role][isChecked ? 'on' : 'off'];
  return (
    <View>
      <Icon icon={icon} color={isChecked ? colors.primary : colors.outline} size={22} />
    </View>
  );
});

function ChoiceButton({ label, onPress, ...check }: CheckState & { label: string; onPress: () => void }): ReactNode {
  const { colors } = useAppTheme();
  const checkedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <Touchable
      role={check.role}
      aria-checked={check.isChecked}
      onPress={onPress}
      style={[useInputBoxStyle(), styles.choice, check.isChecked && checkedStyle]}
    >
      <CheckMark {...check} />
      <Text>{label}</Text>
    </Touchable>
  );
}

interface RadioFieldProps<Value> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One of a few options, all in view. For a long list use `SelectField`. */
export function RadioField<Value>({ options, value, onChange, ...frameProps }: RadioFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap role="radiogroup" aria-label={frameProps.label}>
        {options.map((option) => (
          <ChoiceButton
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

type CheckboxGroupFieldProps<Value> = FieldFrameProps & FieldBinding<Value[]> & { options: readonly Option<Value>[] };

export function CheckboxGroupField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: CheckboxGroupFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Row wrap role="group" aria-label={frameProps.label}>
        {options.map((option) => (
          <ChoiceButton
            key={option.label}
            role="checkbox"
            label={option.label}
            isChecked={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

type CheckboxProps = FieldBinding<boolean> & { label: string; description?: string; disabled?: boolean };

export function Checkbox({ label, description, value, disabled, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.checkbox}
    >
      <CheckMark role="checkbox" isChecked={value} />
      <View style={layoutStyles.fill}>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="bodyMedium" tone="faint">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minWidth: 88, maxWidth: '100%' },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH_TARGET },
});
