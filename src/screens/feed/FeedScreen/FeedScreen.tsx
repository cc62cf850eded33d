import { feedTypeSchema } from "@meydan/contracts"
import EmptyState from "components/EmptyState/EmptyState"
import FilterChips from "components/FilterChips/FilterChips"
import IconButton from "components/IconButton/IconButton"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useOnline } from "hooks/useOnline"
import Newspaper from "lucide-react-native/icons/newspaper"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { FeedFilter } from "services/api/feed"
import FeedCard from "./components/FeedCard"
import { useFeed } from "./useFeed"

const FILTERS = ["all", ...feedTypeSchema.options] as const

const FeedScreen = (): ReactElement => {
  const { t } = useTranslation()
  const online = useOnline()
  const [filter, setFilter] = useState<FeedFilter>("all")
  const [refreshes, setRefreshes] = useState(0)
  const feed = useFeed(filter)

  const refreshFromTheTop = (): void => {
    feed.refetch()
    setRefreshes(refreshes + 1)
  }

  return (
    <Screen
      layout="fixed"
      leading="none"
      title={t("tab_feed")}
      updatedAt={feed.fulfilledTimeStamp}
      trailing={
        <IconButton
          icon={RefreshCw}
          tone="accent"
          label={t("refresh")}
          disabled={feed.isFetching || !online}
          onPress={refreshFromTheTop}
        />
      }
    >
      <FilterChips
        label={t("feed_filter")}
        options={FILTERS.map((value) => ({
          value,
          label: t(value === "all" ? value : `feed_filter_${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        cards
        key={`${filter} ${refreshes}`}
        query={feed}
        renderItem={(item) => <FeedCard item={item} />}
        empty={
          <EmptyState
            icon={Newspaper}
            title={t(`feed_empty_${filter}`)}
            text={t("feed_empty_hint")}
          />
        }
      />
    </Screen>
  )
}

export default FeedScreen
