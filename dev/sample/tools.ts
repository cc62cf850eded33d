import { readFile } from "node:fs/promises"
import { after, HOUR } from "@meydan/contracts"
import type { Deps } from "../../server/src/core/deps.ts"
import { storePicture } from "../../server/src/features/media/index.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"

/** One of the sample's pictures, as if `owner` had just uploaded it. */
export const upload = async (deps: Deps, owner: Caller, picture: string): Promise<string> => {
  const bytes = await readFile(new URL(`pictures/${picture}.svg`, import.meta.url))
  return storePicture(deps, deps.db, bytes, { ownerId: owner.id, isPublic: false })
}

export const earlier = (deps: Deps, hours: number): Deps => ({
  ...deps,
  clock: { now: () => after(deps.clock.now(), -hours * HOUR) },
})
