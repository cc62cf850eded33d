import { existsSync } from "node:fs"
import { join } from "node:path"
import { placeContentSchema } from "@meydan/contracts"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import type { TownFolder } from "../../core/town.ts"
import { once } from "../../db/once.ts"
import { places } from "../../db/schema/places.ts"
import { listTownPictures } from "../media/index.ts"

const FILE = "places.json"

const entrySchema = placeContentSchema
  .omit({ photoIds: true })
  .extend({ key: z.string().min(1).max(60), picture: z.string().min(1).optional() })
type Entry = z.infer<typeof entrySchema>

const readEntries = (town: TownFolder): Entry[] => {
  const fileSchema = z.array(entrySchema).superRefine((entries, context) => {
    const keys = new Set<string>()
    entries.forEach(({ key, picture }, index) => {
      const refuse = (field: keyof Entry, message: string): void =>
        context.addIssue({ code: "custom", path: [index, field], message })
      if (keys.has(key)) refuse("key", `"${key}" is used twice`)
      if (picture && !existsSync(join(town.dir, picture)))
        refuse("picture", `${picture} is missing`)
      keys.add(key)
    })
  })
  return town.read(FILE, fileSchema) ?? []
}

/** Fills the guide from the town's folder, once: what staff later edit or delete stays so. */
export const loadStarterPlaces = async (deps: Deps): Promise<void> => {
  if (!existsSync(join(deps.town.dir, FILE))) return
  await once(deps, "starter-places", async (tx) => {
    const entries = readEntries(deps.town)
    if (entries.length === 0) return
    const files = entries.flatMap(({ picture }) => picture ?? [])
    const pictureIds = await listTownPictures(deps, tx, files)
    await tx.insert(places).values(
      entries.map(({ picture, ...place }) => ({
        ...place,
        photoIds: picture ? pictureIds.splice(0, 1) : [],
      })),
    )
  })
}
