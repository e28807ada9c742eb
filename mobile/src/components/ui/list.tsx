import { FlashList } from '@shopify/flash-list';
import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLeftBehind } from '../../lib/left-behind';
import { corner, space, themedStyles } from '../../theme';
import { useOnceArrived } from '../sync/use-once-arrived';
import { EmptyView, type EmptyViewProps } from './empty-view';
import { Column } from './layout';
import { Loaded, type Loadable } from './loaded';
import { readingColumn, useScreenFrame } from './screen-frame';
import { Text } from './text';

type Props<Item> = {
  query: Loadable<readonly Item[]> & { loadMore?(): unknown };
  /** Rows are recycled, so they must keep no state of their own. */
  renderRow(item: Item): ReactNode;
  /** Neighbours with the same heading share a card. */
  headingOf?(item: Item): string;
  empty: EmptyViewProps;
  /** These two scroll with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
};

const NEW_ROWS_SHOW = { disabled: true };
const FEW_LAYOUT_PASSES = { initialDrawBatchSize: 12 };
/** FlashList's default on phones. In a browser it would draw twice as far. */
const DRAWN_AHEAD = 250;

/** A long list with its skeleton, empty state and error. It goes into `<Screen layout="list">`. */
export function List<Item extends { id: string }>({
  query,
  renderRow,
  headingOf,
  empty,
  header,
  footer,
}: Props<Item>) {
  const styles = useStyles();
  const { bottom } = useScreenFrame();
  const items = query.data ?? [];
  const headingAt = memoize((index: number) => items[index] && (headingOf?.(items[index]) ?? ''));

  if (useLeftBehind()) return null;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      maintainVisibleContentPosition={NEW_ROWS_SHOW}
      drawDistance={DRAWN_AHEAD}
      overrideProps={FEW_LAYOUT_PASSES}
      onEndReached={query.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Column style={[readingColumn, styles.header, !!header && styles.filledHeader]}>{header}</Column>
      }
      ListFooterComponent={
        <Column style={[readingColumn, styles.footer, { marginBottom: bottom }]}>{footer}</Column>
      }
      ListEmptyComponent={
        <View style={readingColumn}>
          <WithoutRows query={query} empty={empty} />
        </View>
      }
      renderItem={({ item, index }) => {
        const heading = headingAt(index);
        const opens = heading !== headingAt(index - 1);
        const closes = heading !== headingAt(index + 1);
        return (
          <View style={readingColumn}>
            {opens && !!heading && (
              <Text
                variant="label"
                tone="muted"
                role="heading"
                aria-level={2}
                style={[styles.heading, index > 0 && styles.laterHeading]}
              >
                {heading}
              </Text>
            )}
            <View style={[styles.row, opens && styles.opens, closes && styles.closes]}>
              {renderRow(item)}
            </View>
          </View>
        );
      }}
    />
  );
}

function WithoutRows({ query, empty }: Pick<Props<unknown>, 'query' | 'empty'>) {
  return <Loaded query={useOnceArrived(query)}>{() => <EmptyView {...empty} />}</Loaded>;
}

const useStyles = themedStyles((color) => ({
  header: { paddingTop: space.xs },
  filledHeader: { paddingBottom: space.gutter },
  footer: { paddingVertical: space.gutter },
  heading: { paddingBottom: space.sm },
  laterHeading: { paddingTop: space.lg },
  row: {
    backgroundColor: color.card,
    borderColor: color.divider,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  opens: { borderTopWidth: 1, borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  closes: { borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
}));
