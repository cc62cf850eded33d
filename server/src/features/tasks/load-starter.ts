import { existsSync } from "node:fs"
import { join } from "node:path"
import { type TaskContent, taskContentSchema } from "@meydan/contracts"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { once } from "../../db/once.ts"
import { places } from "../../db/schema/places.ts"
import { storeTask } from "./store.ts"

const FILE = "tasks.json"

/** An entry is what staff would write, but names its places by their keys in `places.json`. */
const entrySchema = (idsByKey: Map<string | null, string>): z.ZodType<TaskContent> => {
  const placeKey = z.string().refine((key) => idsByKey.has(key), "is not a place in the guide")
  return z
    .looseObject({ places: z.array(placeKey).default([]) })
    .transform((entry): unknown => ({
      ...entry,
      placeIds: entry.places.map((key) => idsByKey.get(key)),
    }))
    .pipe(taskContentSchema)
}

/** Adds the town folder's tasks, once. The guide's places must be there first. */
export const loadStarterTasks = async (deps: Deps): Promise<void> => {
  if (!existsSync(join(deps.town.dir, FILE))) return
  await once(deps, "starter-tasks", async (tx) => {
    const guide = await tx.select({ key: places.key, id: places.id }).from(places)
    const idsByKey = new Map(guide.map(({ key, id }) => [key, id]))
    const entries = deps.town.read(FILE, z.array(entrySchema(idsByKey))) ?? []
    // Lists show the newest first.
    for (const entry of entries.toReversed()) await storeTask(tx, entry)
  })
}
