import type { FeedItem } from "@meydan/contracts"
import type PagedList from "components/PagedList/PagedList"
import { useOnline } from "hooks/useOnline"
import type { ComponentProps } from "react"
import { feedApi, type FeedFilter, useFeedInfiniteQuery } from "services/api/feed"

type Feed = ComponentProps<typeof PagedList<FeedItem>>["query"]

export const useFeed = (filter: FeedFilter): Feed => {
  const online = useOnline()
  const query = useFeedInfiniteQuery(filter)
  const whole = feedApi.endpoints.feed.useInfiniteQueryState("all")
  // Whoever refreshes wants the newest page, not every page that they had scrolled through.
  const feed: Feed = { ...query, refetch: () => query.refetch({ refetchCachedPages: false }) }

  const wholeIsNewer = (whole.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0)
  if (online || !whole.currentData || !wholeIsNewer) return feed
  const pages = whole.currentData.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ type }) => type === filter),
  }))
  return { ...feed, currentData: { pages }, fulfilledTimeStamp: whole.fulfilledTimeStamp }
}
