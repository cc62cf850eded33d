import { HOUR } from "@meydan/contracts"
import type { Deps } from "../../server/src/core/deps.ts"
import type { Stop } from "../../server/src/core/feature.ts"
import { repeat } from "../../server/src/core/repeat.ts"
import { once } from "../../server/src/db/once.ts"
import { blood } from "./blood.ts"
import { feed } from "./feed.ts"
import type { SamplePart } from "./part.ts"
import { samplePeople } from "./people.ts"
import { pharmacies } from "./pharmacies.ts"
import { requests } from "./requests.ts"
import { shops } from "./shops.ts"
import { streets } from "./streets.ts"
import { transit } from "./transit.ts"

const PARTS: Record<string, SamplePart> = {
  streets,
  transit,
  feed,
  shops,
  requests,
  blood,
  pharmacies,
}

/** Seeds the sample town, and keeps its stories, rota and open requests current. */
export const keepSampleCurrent = async (deps: Deps): Promise<Stop> => {
  const update = async (): Promise<void> => {
    const people = await samplePeople(deps)
    for (const [name, { seed, renew }] of Object.entries(PARTS)) {
      if (seed) await once(deps, `sample:${name}`, () => seed(deps, people))
      await renew?.(deps, people)
    }
  }
  await update()
  return repeat(deps.log, "renewing the sample", HOUR, update)
}
