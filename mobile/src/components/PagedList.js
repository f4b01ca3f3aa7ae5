import { t } from '@event-sales/core/language';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { itemsOf } from '../api/paging';
import { scrollPacing, useFreshness } from '../sync';
import { colors, size, space } from '../theme';
import { useLanguage } from '../utils/language';
import Button from './Button';
import { useCentered } from './layout/room';
import { Spinner } from './paper';
import QueryView from './QueryView';
import { usePullToRefresh } from './usePullToRefresh';

const Gap = () => <View style={styles.gap} />;
const Rule = () => <View style={styles.rule} />;
const idOf = (item) => item.id;
// New rows at the top should push the list down, in view, rather than hide above it.
const FOLLOW_TOP = { disabled: true };

const More = ({ query }) => {
  if (query.isFetchingNextPage) {
    return <Spinner aria-label={t('Loading more')} style={styles.more} />;
  }
  if (!query.hasNextPage) return null;
  return <Button kind="quiet" label={t('Show more')} onPress={() => query.fetchNextPage()} />;
};

/** A list reports its end once, perhaps while it is fetched again, so the wish for more is kept. */
const useLoadMore = (query) => {
  const next = query.currentData?.pages?.at(-1)?.next;
  const [wanted, setWanted] = useState();
  useEffect(() => {
    if (next && next === wanted && !query.isFetching && !query.isError) query.fetchNextPage();
  }, [next, wanted, query]);
  return () => setWanted(next);
};

const PagedList = ({
  query,
  renderItem,
  header,
  empty,
  skeleton,
  ruled,
  onRefresh,
  itemsIn = itemsOf,
  ...props
}) => {
  useFreshness(query);
  const data = query.currentData;
  const items = useMemo(() => itemsIn(data), [data, itemsIn]);
  const loadMore = useLoadMore(query);
  const { margins } = useCentered(size.page);
  return (
    <FlashList
      data={items}
      extraData={useLanguage()}
      keyExtractor={idOf}
      renderItem={renderItem}
      onScroll={scrollPacing.onScroll}
      onEndReached={loadMore}
      refreshControl={usePullToRefresh(() => Promise.all([query.refetch(), onRefresh?.()]))}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_TOP}
      contentContainerStyle={[styles.content, margins]}
      ItemSeparatorComponent={ruled ? Rule : Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={data && <More query={query} />}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  gap: { height: space.md },
  rule: { height: 1, backgroundColor: colors.border },
  more: { padding: space.lg },
});

export default PagedList;
