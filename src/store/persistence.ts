import type { Reducer } from "@reduxjs/toolkit"
import { SECOND } from "@meydan/contracts"
import type { Device } from "device/Device"
import { createMigrate, type MigrationManifest, persistReducer } from "redux-persist"
import { OFFLINE_KEY } from "./offline/restore"

/**
 * Keeps a slice in the device's storage, under its own name and format version. A slice starts at
 * version 1. To change its stored shape, pass a migration under the next number.
 */
export const persisted = <State extends object>(
  { storage }: Pick<Device, "storage">,
  { name, reducer }: { name: string; reducer: Reducer<State> },
  migrations: MigrationManifest = {},
): Reducer<State> =>
  persistReducer(
    {
      key: name,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      throttle: name === OFFLINE_KEY ? SECOND / 20 : 0,
      // With a timeout, a slow start would replace what is stored with an empty state.
      timeout: 0,
      storage: {
        getItem: (key: string) => Promise.resolve(storage.get(key)),
        setItem: (key: string, value: string) => Promise.resolve(storage.set(key, value)),
        removeItem: (key: string) => Promise.resolve(storage.remove(key)),
      },
    },
    reducer,
  ) as unknown as Reducer<State>
