import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getControlStyle } from '../../components/ui/FieldFrame';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { sizes } from '../../theme/theme';

type SearchButtonProps = { text?: string; placeholder: string; compact?: boolean };

/** Looks like the search input, and opens the Search screen with `text` in it. */
export function SearchButton({ text, placeholder, compact }: SearchButtonProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={text ? `Search, ${text}` : 'Search'}
      onPress={() => navigation.navigate('Search', text ? { text } : undefined)}
      style={[getControlStyle({}), compact && styles.compact]}
    >
      <Icon name="search-outline" color="secondary" />
      <Text color={text ? 'text' : 'placeholder'} numberOfLines={1} style={styles.text}>
        {text ?? placeholder}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: sizes.compactControl + 2 },
  text: { flex: 1 },
});
