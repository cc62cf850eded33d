import { SECOND } from "@meydan/contracts"
import type { BaseDeps, Deps } from "../core/deps.ts"
import type { Stop } from "../core/feature.ts"
import { repeat } from "../core/repeat.ts"
import type { Database, Transaction } from "./connect.ts"
import { takeTurn } from "./locks.ts"

const POLL_INTERVAL_MS = SECOND

type DatasetOptions<Dataset> = {
  /** Names the advisory lock and the log lines. */
  name: string
  /** The value before the first import. */
  empty: Dataset
  readVersion: (db: Database) => Promise<string | undefined>
  /** Runs in a snapshot, so it may read in batches while another process imports. */
  load: (tx: Transaction) => Promise<Dataset>
  /** Deletes the stored rows and inserts those of `dataset`. */
  save: (tx: Transaction, dataset: Dataset, importedAt: Date) => Promise<void>
}

type DatasetStore<Dataset> = {
  /** Reads from memory, so it never waits on the database. */
  getCurrent: (deps: BaseDeps) => Dataset
  /** Swaps the stored dataset in one transaction. */
  replace: (deps: BaseDeps, dataset: Dataset) => Promise<void>
  /** Loads the stored dataset, unless that version is already in memory. */
  refresh: (deps: BaseDeps) => Promise<Dataset>
  /** Loads the stored dataset, then polls for imports by other processes. */
  startPolling: (deps: Deps) => Promise<Stop>
}

/** A dataset that an import replaces whole, and that every server process holds in memory. */
export const createDatasetStore = <Dataset extends { version: string }>(
  options: DatasetOptions<Dataset>,
): DatasetStore<Dataset> => {
  const { name, empty, readVersion, load, save } = options
  const cache = new WeakMap<Database, Dataset>()

  const getCurrent = ({ db }: BaseDeps): Dataset => cache.get(db) ?? empty

  const replace = async ({ db, clock }: BaseDeps, dataset: Dataset): Promise<void> => {
    await db.transaction(async (tx) => {
      await takeTurn(tx, name)
      await save(tx, dataset, clock.now())
    })
    cache.set(db, dataset)
  }

  const refresh = async (deps: BaseDeps): Promise<Dataset> => {
    const previous = getCurrent(deps)
    const storedVersion = (await readVersion(deps.db)) ?? empty.version
    if (storedVersion !== previous.version) {
      const dataset = await deps.db.transaction(load, { isolationLevel: "repeatable read" })
      // This process may itself have stored a newer version during the load.
      if (getCurrent(deps) === previous) cache.set(deps.db, dataset)
    }
    return getCurrent(deps)
  }

  const startPolling = async (deps: Deps): Promise<Stop> => {
    await refresh(deps)
    return repeat(deps.log, `loading the ${name}`, POLL_INTERVAL_MS, () => refresh(deps))
  }

  return { getCurrent, replace, refresh, startPolling }
}
