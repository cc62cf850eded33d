import type { Deps } from "../../server/src/core/deps.ts"
import type { People } from "./people.ts"

/** One feature's share of the sample town. */
export type SamplePart = {
  /** Runs once in a database's life. */
  seed?: (deps: Deps, people: People) => Promise<void>
  /** Runs at each start and hourly, to replace what has lapsed. */
  renew?: (deps: Deps, people: People) => Promise<void>
}
