import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { SelectionMark } from './Checkbox';
import { ListRow } from './ListRow';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { StatusMessage } from './StatusMessage';
import type { Option } from './types';
import { formatNumber } from '../../formatting/numbers';
import { createMatchKey, filterByLabel } from '../../formatting/text';
import { spacing } from '../../theme/theme';

const MAX_UNSEARCHED_OPTION_COUNT = 8;

type OptionListProps<Value extends string> = {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  /** Draws checkboxes in place of radio marks, and a Done button. */
  multiple?: boolean;
  /** Offers typed text that matches no option, as "Use “text”". */
  onSelectCustom?: (text: string) => void;
};

type OptionSheetProps<Value extends string> = OptionListProps<Value> & {
  visible: boolean;
  title: string;
  onClose: () => void;
};

/** A sheet of options, with a search input when there are many. */
export function OptionSheet<Value extends string>({
  visible,
  title,
  onClose,
  ...listProps
}: OptionSheetProps<Value>) {
  const isSearchable =
    listProps.options.length > MAX_UNSEARCHED_OPTION_COUNT || Boolean(listProps.onSelectCustom);
  const footer = listProps.multiple && <Button label="Done" onPress={onClose} />;
  return (
    <Sheet {...{ visible, title, onClose, footer }} tall={isSearchable}>
      {isSearchable ? (
        // One sheet can show several lists in turn, and each starts without search text.
        <SearchableOptionList key={title} {...listProps} />
      ) : (
        <View>
          {listProps.options.map((option) => (
            <OptionRow key={option.value} option={option} {...listProps} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function SearchableOptionList<Value extends string>(props: OptionListProps<Value>) {
  const { options, onSelectCustom } = props;
  const [searchText, setSearchText] = useState('');
  const customText = searchText.trim();
  const isListed = options.some(
    ({ label }) => createMatchKey(label) === createMatchKey(customText),
  );
  const canUseCustomText = onSelectCustom && customText !== '' && !isListed;

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label={onSelectCustom ? 'Search or type your own' : 'Search'}
          autoCapitalize={onSelectCustom ? 'words' : 'none'}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        data={filterByLabel(options, searchText)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <OptionRow option={item} {...props} />}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          onSelectCustom ? null : (
            <StatusMessage
              icon="search-outline"
              title="No matches"
              message="Try another spelling."
            />
          )
        }
        ListFooterComponent={
          canUseCustomText ? (
            <ListRow
              flush
              icon="add-circle-outline"
              title={`Use “${customText}”`}
              trailing={null}
              onPress={() => onSelectCustom(customText)}
            />
          ) : null
        }
      />
    </>
  );
}

function OptionRow<Value extends string>({
  option,
  selectedValues,
  onSelect,
  multiple,
}: OptionListProps<Value> & { option: Option<Value> }) {
  const isSelected = selectedValues.includes(option.value);
  const role = multiple ? 'checkbox' : 'radio';
  return (
    <ListRow
      flush
      role={role}
      aria-checked={isSelected}
      title={option.label}
      subtitle={option.description}
      value={option.count === undefined ? undefined : formatNumber(option.count)}
      trailing={<SelectionMark shape={role} checked={isSelected} />}
      onPress={() => onSelect(option.value)}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
