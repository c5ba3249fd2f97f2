import { useFormikContext } from 'formik';
import { StyleSheet } from 'react-native';

import { BodyTypeDrawing } from '../../../components/art/BodyTypeDrawing';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Catalog } from '../../../services/catalog';
import { colors, radii, spacing, tones } from '../../../theme/theme';
import type { ListingFormValues } from '../form/values';

export function CategoryField({ catalog }: { catalog: Catalog }) {
  const { values, setValues } = useFormikContext<ListingFormValues>();
  return (
    <Row role="radiogroup" aria-label="Category" align="stretch" style={styles.tiles}>
      {catalog.categories.map(({ slug, label: catalogLabel }) => {
        // The catalog's label is too long for a quarter of a small phone's width.
        const label = slug === 'light_commercial' ? 'Utes, vans' : catalogLabel;
        const isSelected = slug === values.category;
        return (
          <Touchable
            key={slug}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) void setValues({ ...values, category: slug, subcategory: '' });
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <BodyTypeDrawing
              category={slug}
              subcategory={isSelected ? values.subcategory : undefined}
              width="90%"
            />
            <Text
              variant="badge"
              align="center"
              color={isSelected ? 'accentText' : 'text'}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: tones.accent.background },
});
