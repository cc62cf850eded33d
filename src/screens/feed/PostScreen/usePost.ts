import type { FeedItem, Page, Post, PostRef } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { feedApi, useFeedPostQuery } from "services/api/feed"
import { withListedCopy } from "utils/withListedCopy"

const { useInfiniteQueryState: useCachedFeed } = feedApi.endpoints.feed

/** A news item or an event, from the server or else from whichever feed it was opened in. */
export const usePost = ({ type, id }: PostRef): QueryState<Post> => {
  const own = useFeedPostQuery({ type, id })
  const feeds = [useCachedFeed("all"), useCachedFeed(type)]
  const isWanted = (item: FeedItem): item is Post => item.type === type && item.id === id
  const copyIn = (pages: Page<FeedItem>[] = []): Post | undefined =>
    pages.flatMap(({ items }) => items).find(isWanted)

  const feed = feeds.find(({ data }) => copyIn(data?.pages))
  return withListedCopy(own, copyIn(feed?.data?.pages), feed?.fulfilledTimeStamp)
}
