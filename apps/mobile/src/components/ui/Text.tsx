import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '../../theme/theme';

export const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
