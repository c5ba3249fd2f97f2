import { StyleSheet, View } from 'react-native';

import { BodyTypeDrawing } from '../../components/art/BodyTypeDrawing';
import { Card } from '../../components/ui/Card';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useIsTextLarge } from '../../components/ui/textScale';
import { spacing } from '../../theme/theme';
import { CATEGORIES, useOpenCategory } from '../browse/categories';
import { CategoryCount } from '../browse/CategoryCount';

export function CategoryTiles() {
  const openCategory = useOpenCategory();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map(({ slug, label }) => (
        <Card
          key={slug}
          onPress={() => openCategory(slug)}
          style={isTextLarge ? styles.wideTile : styles.tile}
        >
          {!isTextLarge && <BodyTypeDrawing category={slug} style={styles.drawing} />}
          <Stack gap="none">
            <Text variant="bodyStrong">{label}</Text>
            <CategoryCount category={slug} />
          </Stack>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
  },
  wideTile: { width: '100%' },
  drawing: { maxWidth: 136, alignSelf: 'center' },
});
