import { StyleSheet } from 'react-native';

import type { Catalog, Category } from '../../services/catalog';
import { colors, radii, spacing, tones } from '../../theme/theme';
import { BodyTypeDrawing } from '../art/BodyTypeDrawing';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type CategoryChoiceProps = {
  catalog: Catalog;
  value: Category;
  /** The selected tile draws this body type. */
  subcategory: string;
  onChange: (category: Category) => void;
};

/** One of the categories, as a row of drawn tiles. */
export function CategoryChoice({ catalog, value, subcategory, onChange }: CategoryChoiceProps) {
  return (
    <Row role="radiogroup" aria-label="Category" align="stretch" style={styles.tiles}>
      {catalog.categories.map(({ slug, label: catalogLabel }) => {
        // The catalog's label is too long for a quarter of a small phone's width.
        const label = slug === 'light_commercial' ? 'Utes, vans' : catalogLabel;
        const isSelected = slug === value;
        return (
          <Touchable
            key={slug}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) onChange(slug);
            }}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <BodyTypeDrawing
              category={slug}
              subcategory={isSelected ? subcategory : undefined}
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
