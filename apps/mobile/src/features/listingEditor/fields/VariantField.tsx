import { useFormikContext } from 'formik';

import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { TextField } from '../../../components/ui/form/fields';
import { Stack } from '../../../components/ui/Stack';
import type { Catalog } from '../../../services/catalog';
import type { ListingFormValues } from '../form/values';

const MAX_SUGGESTION_COUNT = 6;

export function VariantField({ catalog }: { catalog: Catalog }) {
  const { values, setFieldValue } = useFormikContext<ListingFormValues>();
  const models = catalog.makes.find(({ name }) => name === values.make)?.models;
  const variants = models?.find(({ name }) => name === values.model)?.variants ?? [];

  return (
    <Stack gap="xs">
      <TextField optional name="variant" label="Variant" autoCorrect={false} maxLength={80} />
      {values.variant === '' && variants.length > 0 && (
        <ChipGroup>
          {variants.slice(0, MAX_SUGGESTION_COUNT).map((variant) => (
            <Chip
              key={variant}
              label={variant}
              onPress={() => void setFieldValue('variant', variant)}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
