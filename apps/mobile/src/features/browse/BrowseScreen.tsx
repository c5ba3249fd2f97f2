import { StyleSheet } from 'react-native';

import { CATEGORIES, useOpenCategory } from './categories';
import { CategoryCount } from './CategoryCount';
import { useBrowsePage } from './queries';
import { SearchIconButton } from './SearchIconButton';
import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { QueryBanner } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useIsTextLarge } from '../../components/ui/textScale';
import type { DrawerScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/theme';

/** The top of the drill-down: the four categories. */
export function BrowseScreen({ navigation }: DrawerScreenProps<'Browse'>) {
  const query = useBrowsePage({});
  const openCategory = useOpenCategory();
  const isTextLarge = useIsTextLarge();

  return (
    <Screen title="Browse" actions={<SearchIconButton />} onRefresh={query.refetch}>
      <QueryBanner query={{ ...query, data: CATEGORIES }} subject="counts" />
      <Stack>
        {CATEGORIES.map(({ slug, label, description }) => (
          <Card key={slug} onPress={() => openCategory(slug)} style={styles.card}>
            <Stack fill gap="xs">
              <Text variant="subheading">{label}</Text>
              <Text variant="caption" color="secondary">
                {description}
              </Text>
              <CategoryCount category={slug} emphasized />
            </Stack>
            {!isTextLarge && <BodyTypeDrawing category={slug} width="48%" />}
          </Card>
        ))}
      </Stack>
      <Button
        variant="secondary"
        label="See all vehicles and trailers"
        onPress={() => navigation.navigate('Results')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xl },
});
