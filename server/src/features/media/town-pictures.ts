import { randomUUID } from "node:crypto"
import { join } from "node:path"
import type { MediaSize } from "@meydan/contracts"
import type { BaseDeps, Deps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { media, type MediaRow } from "../../db/schema/media.ts"
import { encodePicture } from "./encode.ts"
import { readIfThere, writePictureFiles } from "./files.ts"

/** Gives public ids to pictures in the town's folder, in order, without the cost of drawing them. */
export const listTownPictures = async (
  { clock }: BaseDeps,
  tx: Transaction,
  paths: string[],
): Promise<string[]> => {
  const shown = { isPublic: true, uses: 1, createdAt: clock.now() }
  const rows = paths.map((townFile) => ({ id: randomUUID(), townFile, ...shown }))
  if (rows.length > 0) await tx.insert(media).values(rows)
  return rows.map(({ id }) => id)
}

/** Draws a listed picture and keeps its files. Gives nothing for any other picture. */
export const drawTownPicture = async (
  deps: Deps,
  { id, townFile }: MediaRow,
): Promise<Record<MediaSize, Buffer> | undefined> => {
  const source = townFile && (await readIfThere(join(deps.town.dir, townFile)))
  if (!source) return undefined
  const files = await encodePicture(source)
  await writePictureFiles(deps, id, files)
  return files
}
