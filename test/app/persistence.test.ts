import { randomUUID } from "node:crypto"
import { configureStore } from "@reduxjs/toolkit"
import { persistStore } from "redux-persist"
import { describe, expect, it, vi } from "vitest"
import { createCore } from "../../src/store"
import { selectOwnDrafts } from "../../src/store/drafts/selectors"
import { persisted } from "../../src/store/persistence"
import storageV1 from "./storage-v1.json"

vi.mock("expo-crypto", () => ({ randomUUID }))

/** redux-persist stores a slice as a JSON object whose values are themselves JSON strings. */
const serializeSlice = (slice) =>
  JSON.stringify(
    Object.fromEntries(Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)])),
  )

const createStorage = (entries) =>
  new Map(
    Object.entries(entries).map(([key, value]) => [
      key,
      key.startsWith("persist:") ? serializeSlice(value) : JSON.stringify(value),
    ]),
  )

const waitForRehydration = (persistor) => vi.waitUntil(() => persistor.getState().bootstrapped)

describe("storage format version 1", () => {
  const startApp = async () => {
    const { store, services, persistor } = createCore({ storage: createStorage(storageV1) })
    await waitForRehydration(persistor)
    return { state: store.getState(), client: services.client }
  }

  it("restores the signed-in user's draft", async () => {
    const { state } = await startApp()
    expect(selectOwnDrafts(state)).toEqual(storageV1["persist:drafts"].all)
  })

  it("restores the tokens", async () => {
    const { client } = await startApp()
    expect(client.holdsTokens()).toBe(true)
  })

  it("restores the settings", async () => {
    const { state } = await startApp()
    expect(state.settings).toMatchObject({ language: "en", onboarded: true })
  })

  it("restores the favourite stops", async () => {
    const { state } = await startApp()
    expect(state.rider.favouriteStopIds).toEqual(["101", "205"])
  })
})

describe("a slice with a migration to version 2", () => {
  const slice = { name: "notes", reducer: (state = { texts: [] }) => state }
  const migrations = { 2: ({ text, ...rest }) => ({ ...rest, texts: [text] }) }

  const rehydrateSlice = async (storedSlice) => {
    const storage = createStorage({ "persist:notes": storedSlice })
    const store = configureStore({
      reducer: persisted({ storage }, slice, migrations),
      middleware: () => [],
    })
    await waitForRehydration(persistStore(store))
    return store.getState()
  }

  it("migrates state that was stored as version 1", async () => {
    const state = await rehydrateSlice({ text: "first", _persist: { version: 1 } })
    expect(state).toEqual({ texts: ["first"], _persist: { version: 2, rehydrated: true } })
  })

  it("does not migrate state that was stored as version 2", async () => {
    const state = await rehydrateSlice({ texts: ["first", "second"], _persist: { version: 2 } })
    expect(state.texts).toEqual(["first", "second"])
  })
})
