import ChevronDown from '@lucide/icons/icons/chevron-down';
import { intersection, union, xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from './choices';
import { PickerField, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { FieldBinding } from './input-form';
import { OptionDialog } from './OptionDialog';
import { Text } from './Text';
import { SPACE, TOUCH_TARGET, useAppTheme } from './theme';
import { Touchable } from './Touchable';

const MAX_LISTED_LABELS = 3;

interface SingleChoice<Value> {
  label: string;
  options: readonly Option<Value>[];
  isSearchable?: boolean;
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

interface SingleChoiceDialog {
  selectedLabel: string | undefined;
  openDialog: () => void;
  dialog: ReactNode;
}

function useSingleChoiceDialog<Value>({
  label,
  options,
  isSearchable,
  value,
  onChange,
}: SingleChoice<Value>): SingleChoiceDialog {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return {
    selectedLabel: selectedOption?.label,
    openDialog: () => setIsOpen(true),
    dialog: isOpen && (
      <OptionDialog
        title={label}
        role="radio"
        options={options}
        isSearchable={isSearchable}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onPick={(pickedValue) => {
          setIsOpen(false);
          onChange(pickedValue);
        }}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

export function SelectField<Value>(props: SingleChoice<Value> & FieldFrameProps & { placeholder?: string }): ReactNode {
  const { label, hint, error, isRequired, placeholder = 'Choose' } = props;
  const { selectedLabel, openDialog, dialog } = useSingleChoiceDialog(props);
  return (
    <>
      <PickerField
        {...{ label, hint, error, isRequired, placeholder }}
        valueText={selectedLabel}
        icon={ChevronDown}
        onPress={openDialog}
      />
      {dialog}
    </>
  );
}

/** A compact select for the bar above a list. */
export function FilterSelect<Value>(props: SingleChoice<Value>): ReactNode {
  const { colors } = useAppTheme();
  const { label } = props;
  const { selectedLabel = label, openDialog, dialog } = useSingleChoiceDialog(props);
  return (
    <>
      <Touchable aria-label={`${label}: ${selectedLabel}`} onPress={openDialog} style={styles.filter}>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {selectedLabel}
        </Text>
        <Icon icon={ChevronDown} color={colors.primary} size={16} />
      </Touchable>
      {dialog}
    </>
  );
}

type MultiSelectFieldProps<Value> = FieldFrameProps &
  FieldBinding<Value[]> & { options: readonly Option<Value>[]; placeholder?: string };

export function MultiSelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frameProps
}: MultiSelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const labels = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  // A value that is no longer offered, such as a deactivated member, cannot be unticked, so any change drops it.
  const offeredValues = intersection(
    value,
    options.map((option) => option.value),
  );
  const summary = labels.length > MAX_LISTED_LABELS ? `${labels.length} selected` : labels.join(', ');
  return (
    <>
      <PickerField
        {...frameProps}
        valueText={summary || undefined}
        placeholder={placeholder}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={frameProps.label}
          role="checkbox"
          options={options}
          isSearchable
          selectedValues={value}
          onPick={(pickedValue) => onChange(xor(offeredValues, [pickedValue]))}
          onPickAll={(pickedValues) => onChange(union(offeredValues, pickedValues))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingRight: SPACE.sm,
  },
});
