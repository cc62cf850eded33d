import { MINUTE } from "@meydan/contracts"
import { LRUCache } from "lru-cache"
import { type Deps, perServer } from "../../core/deps.ts"
import { type PreparedJson, prepareJson } from "../../http/prepared-json.ts"
import { getUpcomingDuties } from "./read.ts"
import { getRevision } from "./revision.ts"

const getResponseCache = perServer(
  (deps) =>
    new LRUCache<string, PreparedJson>({
      max: 1,
      ignoreFetchAbort: true,
      fetchMethod: async () => prepareJson(await getUpcomingDuties(deps)),
    }),
)

/** Every phone prefetches this response, so it is built once per revision and minute. */
export const getUpcomingResponse = async (deps: Deps): Promise<PreparedJson> => {
  const revision = await getRevision(deps.db)
  const minute = Math.floor(deps.clock.now().getTime() / MINUTE)
  return getResponseCache(deps).forceFetch(`${revision} ${minute}`)
}
