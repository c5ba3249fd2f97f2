import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Touchable } from './Touchable';
import { sizes } from '../../theme/theme';

type SearchInputProps = InputProps & { value: string; onChangeText: (text: string) => void };

export function SearchInput(props: SearchInputProps) {
  const clearButton = (
    <Touchable
      aria-label="Clear search"
      onPress={() => props.onChangeText('')}
      style={styles.clear}
    >
      <Icon name="close-circle" size={18} color="secondary" />
    </Touchable>
  );
  return (
    <Input
      hideLabel
      role="searchbox"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      prefix={<Icon name="search-outline" color="secondary" />}
      suffix={props.value !== '' && clearButton}
      controlStyle={styles.control}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.compactControl + 2 },
  clear: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
