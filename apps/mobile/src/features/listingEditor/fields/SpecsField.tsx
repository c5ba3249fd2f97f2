import { useField } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Chip, ChipGroup } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Input } from '../../../components/ui/Input';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { Stack } from '../../../components/ui/Stack';
import type { Catalog, Category } from '../../../services/catalog';
import { spacing } from '../../../theme/theme';

const MAX_NAME_LENGTH = 60;

/** Free-form specifications, with the catalog's suggestions for names and values. */
export function SpecsField({ catalog, category }: { catalog: Catalog; category: Category }) {
  const [{ value: specs }, , { setValue }] = useField<Record<string, string>>('specs');
  const [isOpen, setIsOpen] = useState(false);
  const suggestions = catalog.spec_suggestions.filter(({ categories }) =>
    categories.includes(category),
  );

  const setSpec = (name: string, text: string) => void setValue({ ...specs, [name]: text });
  const removeSpec = (name: string) =>
    void setValue(Object.fromEntries(Object.entries(specs).filter(([other]) => other !== name)));
  const addSpec = (name: string) => {
    setIsOpen(false);
    setSpec(name.slice(0, MAX_NAME_LENGTH), specs[name] ?? '');
  };

  return (
    <>
      {Object.entries(specs).map(([name, text]) => (
        <Stack key={name} gap="xs">
          <Input
            label={name}
            value={text}
            maxLength={200}
            onChangeText={(nextText) => setSpec(name, nextText)}
            suffix={
              <IconButton
                icon="close"
                color="secondary"
                label={`Remove ${name}`}
                onPress={() => removeSpec(name)}
                style={styles.removeButton}
              />
            }
          />
          {text === '' && (
            <ChipGroup>
              {suggestions
                .find(({ label }) => label === name)
                ?.options.map((option) => (
                  <Chip key={option} label={option} onPress={() => setSpec(name, option)} />
                ))}
            </ChipGroup>
          )}
        </Stack>
      ))}
      {Object.keys(specs).length < catalog.limits.max_spec_count && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Add a specification"
          onPress={() => setIsOpen(true)}
        />
      )}
      <OptionSheet
        visible={isOpen}
        title="Add a specification"
        options={suggestions.map(({ label }) => ({ value: label, label }))}
        selectedValues={Object.keys(specs)}
        onSelect={addSpec}
        onSelectCustom={addSpec}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
