import type { Page } from "@meydan/contracts"
import ItemList, { type ItemListProps } from "components/ItemList/ItemList"
import QueryView, { type QueryState } from "components/QueryView/QueryView"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { colors } from "theme"

type Props<Item> = Omit<ItemListProps<Item>, "items" | "footer" | "onRefresh" | "onEndReached"> & {
  query: QueryState<{ pages: Page<Item>[] }> & {
    hasNextPage: boolean
    isFetchingNextPage: boolean
    fetchNextPage: () => unknown
  }
}

/** An infinite query as a list, with its loading, empty and failed states and pull to refresh. */
const PagedList = <Item extends { id: string | number }>({
  query,
  ...list
}: Props<Item>): ReactElement => {
  const { t } = useTranslation()
  const pages = query.currentData?.pages
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages])

  return (
    <QueryView query={query} skeleton={list.cards ? "cards" : "rows"}>
      {() => (
        <ItemList
          {...list}
          items={items}
          onRefresh={query.refetch}
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          footer={
            query.isFetchingNextPage ? (
              <ActivityIndicator aria-label={t("loading")} color={colors.accent} className="p-4" />
            ) : undefined
          }
        />
      )}
    </QueryView>
  )
}

export default PagedList
