import { type Day, HOUR, MINUTE, SECOND } from "@meydan/contracts"
import { Image } from "expo-image"
import { useEffect, useState } from "react"
import { api } from "services/api/base"
import { feedApi } from "services/api/feed"
import { placesApi } from "services/api/places"
import { shopsApi } from "services/api/shops"
import { serverNow } from "services/serverClock"
import type { Thunk } from "store"
import { mediaUrl } from "utils/mediaUrl"
import { useOnline } from "./useOnline"
import { useDevice } from "./useServices"
import { useAppDispatch, useAppSelector } from "./useStore"
import { useTown } from "./useTown"

const HEAD_START_FOR_HOME = SECOND

/** Makes a call only if the cache has no answer from the last hour. */
const IF_STALE = { subscribe: false, forceRefetch: HOUR / SECOND, refetchCachedPages: false }

/** Brings one answer into the cache, and gives the ids of its pictures. */
type Readiness = (today: Day) => Thunk<Promise<string[]>>

const ready =
  <Data>(
    ask: (today: Day) => Thunk<PromiseLike<{ data?: Data }>>,
    picturesOf: (data: Data) => string[] = () => [],
  ): Readiness =>
  (today) =>
  async (dispatch) => {
    const { data } = await dispatch(ask(today))
    return data === undefined ? [] : picturesOf(data)
  }

/** What must open with no connection. Each query must be `keptOffline`. */
const KEPT_READY: Readiness[] = [
  () => async (dispatch, getState) => {
    if (getState().session.user)
      await dispatch(shopsApi.endpoints.wallet.initiate(undefined, IF_STALE))
    return []
  },
  ready(
    () => placesApi.endpoints.places.initiate(undefined, IF_STALE),
    (places) => places.flatMap(({ photoIds }) => photoIds),
  ),
  ready(
    () => feedApi.endpoints.feed.initiate("all", IF_STALE),
    ({ pages }) => pages[0]?.items.flatMap(({ imageId }) => imageId ?? []) ?? [],
  ),
]

/**
 * Fetches what must open offline, even if the user never opens it online. It waits for the calls of
 * the screen on show, then takes one thing at a time. It looks again each minute, because signing
 * in or out and a push drop the answers that no screen is using.
 */
export const useOfflineReadiness = (): void => {
  const dispatch = useAppDispatch()
  const { apiUrl, reportCrash } = useDevice()
  const { time } = useTown()
  const online = useOnline()
  const inFront = useAppSelector((state) => state.api.config.focused)
  const [keptPictures] = useState(() => new Set<string>())

  useEffect(() => {
    if (!online || !inFront) return
    let timer: ReturnType<typeof setTimeout>
    let stopped = false

    const fetchWhatIsMissing = async (): Promise<void> => {
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()))
      const today = time.dayOf(serverNow())
      const pictures: string[] = []
      for (const readiness of KEPT_READY) pictures.push(...(await dispatch(readiness(today))))
      for (const id of pictures) {
        if (stopped || keptPictures.has(id)) continue
        if (await Image.prefetch(mediaUrl(apiUrl, id, "thumbnail"), "disk")) keptPictures.add(id)
      }
    }
    const lookIn = (wait: number): void => {
      if (stopped) return
      timer = setTimeout(
        () => void fetchWhatIsMissing().then(() => lookIn(MINUTE), reportCrash),
        wait,
      )
    }

    lookIn(HEAD_START_FOR_HOME)
    return () => {
      stopped = true
      clearTimeout(timer)
    }
  }, [online, inFront, dispatch, time, apiUrl, reportCrash, keptPictures])
}
