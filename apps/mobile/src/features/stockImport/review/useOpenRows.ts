import { useNavigation } from '@react-navigation/native';

import type { RowAction, StockImport } from '../queries';

export function useOpenRows({ id }: StockImport) {
  const navigation = useNavigation();
  return (action: RowAction) =>
    navigation.navigate('StockImportRows', { stockImportId: id, action });
}
