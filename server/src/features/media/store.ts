import { randomUUID } from "node:crypto"
import type { Deps } from "../../core/deps.ts"
import type { Queries } from "../../db/connect.ts"
import { media } from "../../db/schema/media.ts"
import { encodePicture } from "./encode.ts"
import { writePictureFiles } from "./files.ts"

/**
 * Keeps a picture, which may be an SVG, and gives its id. A public one counts as in use from the
 * start; a private one waits for `attachPictures`.
 */
export const storePicture = async (
  deps: Deps,
  db: Queries,
  bytes: Uint8Array,
  { ownerId, isPublic }: { ownerId: string | null; isPublic: boolean },
): Promise<string> => {
  const files = await encodePicture(bytes)
  const id = randomUUID()
  // The row comes first, so that the files of a write that fails are found and cleared.
  await db
    .insert(media)
    .values({ id, ownerId, isPublic, uses: isPublic ? 1 : 0, createdAt: deps.clock.now() })
  await writePictureFiles(deps, id, files)
  return id
}
