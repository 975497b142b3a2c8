import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { IconAction } from '@/components/ui/IconAction';
import { VERBATIM_INPUT_PROPS } from '@/components/ui/TextField';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN } from '@/theme/metrics';

/** No label is longer, so a longer query could match nothing. */
const MAX_QUERY_LENGTH = 64;

interface SearchFieldProps {
  accountCount: number;
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchField({
  accountCount,
  query,
  onChangeQuery,
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.container }]}>
      <AppIcon name="magnify" size={22} color="secondaryText" />
      <TextInput
        {...VERBATIM_INPUT_PROPS}
        role="searchbox"
        aria-label="Search accounts"
        placeholder={`Search ${accountCount} accounts`}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={onChangeQuery}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconAction
          icon="close"
          iconSize={20}
          color="secondaryText"
          label="Clear search"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 4,
    marginBottom: 6,
    paddingLeft: 16,
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
