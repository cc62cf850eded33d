import { epochOf, MINUTE, type Story } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { useNow } from "hooks/useNow"
import { useStoriesQuery } from "services/api/stories"

/** Stories expire on an open screen and in the offline copy too. */
export const useLiveStories = (): { query: QueryState<Story[]>; stories: Story[] } => {
  const query = useStoriesQuery()
  const now = useNow(MINUTE)
  return { query, stories: query.data?.filter(({ expiresAt }) => epochOf(expiresAt) > now) ?? [] }
}
