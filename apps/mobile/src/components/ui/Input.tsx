import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { FieldFrame, type FieldFrameProps, getControlStyle } from './FieldFrame';
import { MAX_FONT_SCALE, Text } from './Text';
import { colors, fonts, spacing, typography } from '../../theme/theme';

export type InputProps = FieldFrameProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** A string such as "$", or an element. */
    prefix?: ReactNode;
    /** A string such as "km", or an element. */
    suffix?: ReactNode;
    controlStyle?: StyleProp<ViewStyle>;
  };

function renderAffix(affix: ReactNode) {
  return typeof affix === 'string' ? <Text color="secondary">{affix}</Text> : affix;
}

/** A labelled text input. Inside a form, use form/TextField. */
export function Input({
  label,
  hideLabel,
  optional,
  hint,
  error,
  fill,
  prefix,
  suffix,
  controlStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const disabled = inputProps.editable === false;

  return (
    <FieldFrame {...{ label, hideLabel, optional, hint, error, fill }}>
      <View style={[getControlStyle({ error, isFocused, disabled }), controlStyle]}>
        {renderAffix(prefix)}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {renderAffix(suffix)}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    // No line height: iOS misaligns single-line input text that has one.
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The control's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 120,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
});
