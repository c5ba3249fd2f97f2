import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/ui/IconButton';

export function SearchIconButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="search-outline"
      label="Search"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
