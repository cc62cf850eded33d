import { type Day, getMonth, getNextMonth, HOUR, MINUTE, SECOND } from "@meydan/contracts"
import { Image } from "expo-image"
import { useEffect, useState } from "react"
import { api } from "services/api/base"
import { feedApi } from "services/api/feed"
import { pharmaciesApi } from "services/api/pharmacies"
import { placesApi } from "services/api/places"
import { prayerApi } from "services/api/prayer"
import { shopsApi } from "services/api/shops"
import { serverNow } from "services/serverClock"
import type { Thunk } from "store"
import { mediaUrl } from "utils/mediaUrl"
import { useOnline } from "./useOnline"
import { useDevice } from "./useServices"
import { useAppDispatch, useAppSelector } from "./useStore"
import { useTown } from "./useTown"

const INITIAL_DELAY_MS = SECOND
const CHECK_INTERVAL_MS = MINUTE

/** Sends a request only if the cached response is missing or older than an hour. */
const IF_STALE = { subscribe: false, forceRefetch: HOUR / SECOND, refetchCachedPages: false }

/** Returns the media ids that the responses refer to. Each query must be `keptOffline`. */
const prefetchQueries =
  (today: Day): Thunk<Promise<string[]>> =>
  async (dispatch, getState) => {
    await dispatch(pharmaciesApi.endpoints.getUpcomingDuties.initiate(undefined, IF_STALE))
    for (const month of [getMonth(today), getNextMonth(getMonth(today))]) {
      await dispatch(prayerApi.endpoints.getPrayerMonth.initiate(month, IF_STALE))
    }
    if (getState().session.user) {
      await dispatch(shopsApi.endpoints.wallet.initiate(undefined, IF_STALE))
    }
    const places = await dispatch(placesApi.endpoints.places.initiate(undefined, IF_STALE))
    const feed = await dispatch(feedApi.endpoints.feed.initiate("all", IF_STALE))
    return [
      ...(places.data ?? []).flatMap(({ photoIds }) => photoIds),
      ...(feed.data?.pages[0]?.items ?? []).flatMap(({ imageId }) => imageId ?? []),
    ]
  }

/**
 * Prefetches the data and thumbnails of the screens that must open offline, whether or not the user
 * has opened them. Requests are sequential, and start after those of the visible screen. The check
 * repeats, because signing in or out and a push evict the cache entries that have no subscriber.
 */
export const useOfflineReadiness = (): void => {
  const dispatch = useAppDispatch()
  const { apiUrl, reportCrash } = useDevice()
  const { time } = useTown()
  const isOnline = useOnline()
  const isInForeground = useAppSelector((state) => state.api.config.focused)
  const [cachedMediaIds] = useState(() => new Set<string>())

  useEffect(() => {
    if (!isOnline || !isInForeground) return
    let timer: ReturnType<typeof setTimeout>
    let isCancelled = false

    const prefetchAll = async (): Promise<void> => {
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()))
      const mediaIds = await dispatch(prefetchQueries(time.dayOf(serverNow())))
      for (const id of mediaIds) {
        if (isCancelled || cachedMediaIds.has(id)) continue
        if (await Image.prefetch(mediaUrl(apiUrl, id, "thumbnail"), "disk")) cachedMediaIds.add(id)
      }
    }
    const schedulePrefetch = (delayMs: number): void => {
      if (isCancelled) return
      timer = setTimeout(
        () => void prefetchAll().then(() => schedulePrefetch(CHECK_INTERVAL_MS), reportCrash),
        delayMs,
      )
    }

    schedulePrefetch(INITIAL_DELAY_MS)
    return () => {
      isCancelled = true
      clearTimeout(timer)
    }
  }, [isOnline, isInForeground, dispatch, time, apiUrl, reportCrash, cachedMediaIds])
}
