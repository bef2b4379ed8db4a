import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, type ScaffoldProps } from './screen-frame';

const CELL_PADDING = 5;
const LIST_PADDING = spacing.lg - CELL_PADDING;
/** FlashList mounts twice this many dp of rows beyond the viewport. A sort or filter renders them all. */
const DRAW_DISTANCE = 200;
// FlashList otherwise follows the first visible row to its new index after a sort or a filter.
const SCROLL_ANCHORING = { disabled: true };

interface ListScreenProps<Item>
  extends
    ScaffoldProps,
    Pick<
      FlashListProps<Item>,
      'data' | 'getItemType' | 'numColumns' | 'onEndReached' | 'extraData'
    > {
  renderItem: (info: ListRenderItemInfo<Item>) => ReactNode;
  keyExtractor: (item: Item) => string;
  /** Content between the header and the first row. */
  children?: ReactNode;
  /** Content shown while `data` is empty: a skeleton, an error or an empty state. */
  empty?: ReactNode;
  footer?: ReactNode;
}

/** A virtualised screen. It supplies the margins and the gaps between rows. */
export function ListScreen<Item>({
  header,
  onRefresh,
  bottomBar,
  children,
  empty,
  footer,
  renderItem,
  ...listProps
}: ListScreenProps<Item>) {
  const renderCell = (info: ListRenderItemInfo<Item>) => (
    <View style={styles.cell}>{renderItem(info)}</View>
  );

  return (
    <ScreenFrame
      onRefresh={onRefresh}
      bottomBar={bottomBar}
      renderScrollView={(scrollProps, paddingBottom) => (
        <FlashList
          {...listProps}
          {...scrollProps}
          renderItem={renderCell}
          drawDistance={DRAW_DISTANCE}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <>
              <View style={styles.header}>{header}</View>
              <View style={styles.section}>
                {children}
                {/* Ends the section with a gap, unless `children` draws nothing. */}
                <View />
              </View>
            </>
          }
          ListEmptyComponent={<View style={styles.section}>{empty}</View>}
          ListFooterComponent={<View style={[styles.section, { paddingBottom }]}>{footer}</View>}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING },
  header: { marginHorizontal: -LIST_PADDING },
  section: { gap: spacing.md, paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING * 2 },
});
