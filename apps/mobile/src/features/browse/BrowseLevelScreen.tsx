import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CATEGORIES } from './categories';
import { type BrowsePath, useBrowsePage } from './queries';
import { SearchIconButton } from './SearchIconButton';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { Button } from '../../components/ui/Button';
import { HeroCard } from '../../components/ui/Card';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useIsTextLarge } from '../../components/ui/textScale';
import { formatCount, formatNumber } from '../../formatting/numbers';
import { filterByLabel, joinDetails } from '../../formatting/text';
import type { StackScreenProps } from '../../navigation/routes';
import type { Schema } from '../../services/api/types';
import { findSubcategory, useCatalog } from '../../services/catalog';
import { radii, sizes } from '../../theme/theme';
import { type SearchParams, updateParams } from '../search/searchParams';

/** A make with this few listings opens its results, since choosing a model would only add a tap. */
const MAX_COUNT_WITHOUT_MODEL_LEVEL = 5;
const MAX_UNFILTERED_ROW_COUNT = 8;
const FILTER_LABELS = {
  category: 'Filter',
  subcategory: 'Filter types',
  make: 'Filter makes',
  model: 'Filter models',
};

type BrowsePage = Schema<'BrowsePage'>;
type BrowseChild = BrowsePage['children'][number];

function createResultsParams(
  { category, subcategory, make }: BrowsePath,
  model?: string,
): SearchParams {
  return updateParams(
    {},
    {
      // A subcategory implies its category, which would only be a second chip.
      category: category && !subcategory ? [category] : [],
      subcategory: subcategory ? [subcategory] : [],
      make: make && !model ? [make] : [],
      make_model: model ? [`${make}:${model}`] : [],
    },
  );
}

/** One level of the drill-down below a category: its types, makes or models, with counts. */
export function BrowseLevelScreen({
  navigation,
  route: { params: path },
}: StackScreenProps<'BrowseLevel'>) {
  const query = useBrowsePage(path);
  const isTextLarge = useIsTextLarge();
  const categoryLabel = CATEGORIES.find(({ slug }) => slug === path.category)?.label;
  const subcategoryLabel = findSubcategory(useCatalog().data, path.subcategory)?.plural_label;
  const labels = [categoryLabel, subcategoryLabel, path.make].filter(Boolean);
  const drawing = (
    <BodyTypeDrawing category={path.category} subcategory={path.subcategory} width="58%" />
  );

  const openChild = (level: BrowsePage['level'], { value, count }: BrowseChild) => {
    // The second tap of a double tap would push the next level again.
    if (!navigation.isFocused()) return;
    if (level === 'model') return navigation.navigate('Results', createResultsParams(path, value));
    const childPath = { ...path, [level]: value };
    if (level === 'make' && count <= MAX_COUNT_WITHOUT_MODEL_LEVEL) {
      return navigation.navigate('Results', createResultsParams(childPath));
    }
    return navigation.push('BrowseLevel', childPath);
  };

  return (
    <Screen
      title={labels.at(-1)}
      subtitle={joinDetails(labels.slice(0, -1))}
      actions={<SearchIconButton />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<BrowseSkeleton />} subject="counts">
        {(page) =>
          page.count === 0 ? (
            <StatusMessage
              art={drawing}
              title="None for sale right now"
              message="New stock is listed every day."
              action={{ label: 'See all listings', onPress: () => navigation.navigate('Results') }}
            />
          ) : (
            <Stack>
              <HeroCard style={styles.hero}>
                <Stack fill gap="none">
                  <Text variant="label" color="secondary">
                    For sale
                  </Text>
                  <Text variant="display" color="accentText">
                    {formatNumber(page.count)}
                  </Text>
                </Stack>
                {!isTextLarge && drawing}
              </HeroCard>
              <Button
                variant="secondary"
                label={
                  page.count === 1
                    ? 'See the listing'
                    : `See all ${formatCount(page.count, 'listing')}`
                }
                onPress={() => navigation.navigate('Results', createResultsParams(path))}
              />
              <ChildList
                page={page}
                category={path.category}
                onPress={(child) => openChild(page.level, child)}
              />
            </Stack>
          )
        }
      </QueryView>
    </Screen>
  );
}

type ChildListProps = { page: BrowsePage; category: string; onPress: (child: BrowseChild) => void };

function ChildList({ page, category, onPress }: ChildListProps) {
  const [filterText, setFilterText] = useState('');
  const children = filterByLabel(page.children, filterText);
  const hasDrawings = !useIsTextLarge() && page.level === 'subcategory';

  return (
    <>
      {page.children.length > MAX_UNFILTERED_ROW_COUNT && (
        <SearchInput
          label={FILTER_LABELS[page.level]}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <RowGroup>
        {children.length === 0 && (
          <ListRow
            icon="search-outline"
            title={`Nothing for sale matches “${filterText.trim()}”`}
          />
        )}
        {children.map((child) => (
          <ListRow
            key={child.value}
            leading={
              hasDrawings && (
                <BodyTypeDrawing category={category} subcategory={child.value} width={76} />
              )
            }
            title={child.label}
            value={formatNumber(child.count)}
            onPress={() => onPress(child)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function BrowseSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={124} radius={radii.card} />
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton height={6 * sizes.control} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ hero: { flexDirection: 'row', alignItems: 'center', gap: 0 } });
