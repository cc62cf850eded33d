import { randomUUID } from "node:crypto"
import { describe, expect, test, vi } from "vitest"
import { api } from "../../src/services/api/base"
import { pharmaciesApi } from "../../src/services/api/pharmacies"
import { createCore } from "../../src/store"
import { refreshEverything } from "../../src/store/session/effects"

vi.mock("expo-crypto", () => ({ randomUUID }))

const DUTIES = [{ id: "duty" }]
const { getUpcomingDuties } = pharmaciesApi.endpoints

/** Subscribes as a mounted screen does, and returns the cache entry that the screen would get. */
const visitScreen = async (store) => {
  const subscription = store.dispatch(getUpcomingDuties.initiate(undefined, { forceRefetch: true }))
  await subscription
  const entry = getUpcomingDuties.select()(store.getState())
  subscription.unsubscribe()
  return entry
}

/** A store that fetched the duties once, and whose requests now fail. */
const createDisconnectedStore = async () => {
  const storage = Object.assign(new Map(), { remove: Map.prototype.delete })
  const { store, services } = createCore({ storage })
  services.client.send = () => Promise.resolve({ data: DUTIES })
  const { fulfilledTimeStamp } = await visitScreen(store)
  services.client.send = () => Promise.reject(new Error("Network unreachable"))
  return { store, fulfilledTimeStamp }
}

describe.each([
  ["returning to the foreground", api.internalActions.onFocus()],
  ["a reconnect", api.internalActions.onOnline()],
  ["a refresh of Home", refreshEverything],
])("after %s evicts an unsubscribed entry", (_title, evictingAction) => {
  test("a failed request falls back to the stored response and its timestamp", async () => {
    const { store, fulfilledTimeStamp } = await createDisconnectedStore()
    store.dispatch(evictingAction)
    expect(await visitScreen(store)).toMatchObject({
      data: DUTIES,
      fulfilledTimeStamp,
      isError: true,
    })
  })
})
