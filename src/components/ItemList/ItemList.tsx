import { FlashList } from "@shopify/flash-list"
import { usePullToRefresh } from "hooks/usePullToRefresh"
import type { ReactElement } from "react"
import { Keyboard, ScrollView, View } from "react-native"
import ListCell from "./ListCell"

const HALF_VISIBLE = { itemVisiblePercentThreshold: 50 }
const FROM_THE_TOP = { disabled: true }
const AROUND_CARDS = { paddingVertical: 8 }

export type ItemListProps<Item> = {
  items: readonly Item[]
  renderItem: (item: Item) => ReactElement
  /** Usually an `EmptyState`. */
  empty: ReactElement
  header?: ReactElement
  footer?: ReactElement
  /** Gives each item the gutter and the gap that raised cards need. */
  cards?: boolean
  onRefresh?: () => unknown
  onEndReached?: () => void
  /** Called once a row is half visible, to prefetch its detail. */
  onItemSeen?: (item: Item) => void
}

const ItemList = <Item extends { id: string | number }>({
  items,
  renderItem,
  empty,
  header,
  footer,
  cards = false,
  onRefresh,
  onEndReached,
  onItemSeen,
}: ItemListProps<Item>): ReactElement => {
  const refreshControl = usePullToRefresh(onRefresh)
  const scrollProps = {
    refreshControl,
    keyboardShouldPersistTaps: "handled",
    // The keyboard overlays the list, so its last rows would be unreachable during a search.
    onScrollBeginDrag: () => Keyboard.dismiss(),
    tabIndex: 0,
  } as const

  if (items.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow" {...scrollProps}>
        {header}
        {empty}
      </ScrollView>
    )
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) =>
        cards ? <View className="px-4 py-2">{renderItem(item)}</View> : renderItem(item)
      }
      CellRendererComponent={ListCell}
      contentContainerStyle={cards ? AROUND_CARDS : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={FROM_THE_TOP}
      onEndReached={onEndReached}
      viewabilityConfig={HALF_VISIBLE}
      onViewableItemsChanged={({ changed }) =>
        changed.forEach(({ item, isViewable }) => isViewable && item && onItemSeen?.(item))
      }
      {...scrollProps}
    />
  )
}

export default ItemList
