import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { useRowHighlight } from '@/contexts/RowHighlightContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { searchAccounts } from '@/oath/accountSearch';
import type { ListedAccount } from '@/oath/codeList';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { AccountRow, type RowActions, useRowHeight } from './AccountRow';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_ACCOUNT_COUNT = 8;
/** A list ignores scrolling while the navigation back to it is still in progress. */
const SCROLL_TO_SAVED_DELAY_MS = 350;

interface AccountListProps {
  items: readonly ListedAccount[];
  actions: RowActions;
}

export function AccountList({ items, actions }: AccountListProps): ReactElement {
  const listRef = useRef<FlatList<ListedAccount>>(null);
  const rowHeight = useRowHeight();
  const { highlight } = useRowHighlight();
  const [query, setQuery] = useState('');
  const isSearchable = items.length >= MIN_SEARCHABLE_ACCOUNT_COUNT;
  const savedId = highlight?.reason === 'saved' ? highlight.credentialId : null;

  // A query must not hide an account that was just saved, or outlive its field.
  const [previousSavedId, setPreviousSavedId] = useState(savedId);
  if (savedId !== previousSavedId) {
    setPreviousSavedId(savedId);
    if (savedId !== null) setQuery('');
  }
  if (!isSearchable && query !== '') setQuery('');

  const visibleItems = useMemo(() => searchAccounts(items, query), [items, query]);
  const savedIndex =
    query === '' ? items.findIndex((item) => item.account.credentialId === savedId) : -1;

  useEffect(() => {
    if (savedIndex < 0) return;
    const timer = setTimeout(
      () => listRef.current?.scrollToIndex({ index: savedIndex, viewPosition: 0.3 }),
      SCROLL_TO_SAVED_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [savedIndex]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      {isSearchable && (
        <SearchField accountCount={items.length} query={query} onChangeQuery={changeQuery} />
      )}
      <FlatList
        ref={listRef}
        testID="account-list"
        data={visibleItems}
        extraData={highlight}
        keyExtractor={(item) => item.account.credentialId}
        getItemLayout={(_data, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
        initialNumToRender={12}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => (
          <AccountRow
            item={item}
            actions={actions}
            highlight={
              highlight?.credentialId === item.account.credentialId ? highlight.reason : null
            }
          />
        )}
      />
    </>
  );
}

function NoMatches(): ReactElement {
  useAnnouncement('No matches');
  return (
    <View style={styles.noMatches}>
      <IconBadge icon="magnify" size={72} />
      <AppText variant="title" style={styles.noMatchesTitle}>
        No matches
      </AppText>
      <AppText color="secondaryText" style={styles.centered}>
        Try another issuer or account name.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lets the last row scroll clear of a toast.
  listContent: { paddingBottom: 64 },
  noMatches: { alignItems: 'center', gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 48 },
  noMatchesTitle: { paddingTop: 12 },
  centered: { textAlign: 'center' },
});
