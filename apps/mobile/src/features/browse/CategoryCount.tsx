import { useBrowsePage } from './queries';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../formatting/numbers';
import type { Category } from '../../services/catalog';

/** "7,912 for sale". Without a count the category still opens, so this then says "Browse". */
export function CategoryCount({
  category,
  emphasized,
}: {
  category: Category;
  emphasized?: boolean;
}) {
  const { data, isFetching } = useBrowsePage({});
  const count = data?.children.find((child) => child.value === category)?.count;
  if (count === undefined && isFetching)
    return <Skeleton width={72} height={12} style={{ marginVertical: 3 }} />;
  return (
    <Text
      variant={emphasized ? 'captionStrong' : 'caption'}
      color={emphasized ? 'accentText' : 'secondary'}
    >
      {count === undefined ? 'Browse' : `${formatNumber(count)} for sale`}
    </Text>
  );
}
