import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '../../theme/theme';

type SpinnerProps = {
  /** The accessible name. Without one the spinner is decorative, as inside a busy control. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
};

/** The View carries the `aria-*` props, which ActivityIndicator ignores on a phone. */
export function Spinner({ label, color = 'accent', size, style }: SpinnerProps) {
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      style={style}
    >
      <ActivityIndicator aria-hidden color={colors[color]} size={size} />
    </View>
  );
}
