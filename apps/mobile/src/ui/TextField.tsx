import Search from '@lucide/icons/icons/search';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldFrame, useInputBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import type { FieldBinding } from './input-form';
import { renderingStyles } from './rendering-styles';
import { FONT_FAMILY, SPACE, useAppTheme } from './theme';

type InputProps = FieldBinding<string> & { label: string } & Omit<TextInputProps, 'value' | 'onChange'>;

function Input({ label, error, onChange, style, ...inputProps }: InputProps): ReactNode {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(error !== undefined);
  return (
    <View style={renderingStyles.layoutRootParent}>
      <TextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={error !== undefined}
        onChangeText={onChange}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[
          boxStyle,
          // A keystroke would otherwise lay out the whole form.
          renderingStyles.layoutRoot,
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.onSurface, outlineColor: colors.primary },
          style,
        ]}
      />
    </View>
  );
}

type TextFieldProps = InputProps & FieldFrameProps;

export function TextField({ hint, isRequired, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={inputProps.label} error={inputProps.error} hint={hint} isRequired={isRequired}>
      <Input {...inputProps} />
    </FieldFrame>
  );
}

// Only Android's number pad has a minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** Holds a number as typed. `parseDecimal` converts it. */
export function NumberField({
  allowsNegative = false,
  ...props
}: TextFieldProps & { allowsNegative?: boolean }): ReactNode {
  return (
    <TextField {...props} autoCorrect={false} keyboardType={allowsNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'} />
  );
}

export function SearchField(props: FieldBinding<string> & { label: string }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.search}>
      <Input
        {...props}
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={120}
        style={styles.searchInput}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color={colors.onSurfaceVariant} size={18} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILY.regular, fontSize: 16 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  search: { justifyContent: 'center' },
  searchInput: { paddingLeft: 38 },
  searchIcon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
});
