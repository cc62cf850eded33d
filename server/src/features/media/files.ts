import { randomUUID } from "node:crypto"
import { access, constants, mkdir, readFile, rename, rm, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"
import type { MediaSize } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { OperatorError, rootCause } from "../../core/errors.ts"

const SIZES: MediaSize[] = ["full", "thumbnail"]

/** Spread over 256 folders, so that none grows huge. */
const pathOf = ({ settings }: Deps, id: string, size: MediaSize): string =>
  join(settings.MEDIA_DIR, id.slice(0, 2), `${id}-${size}.jpg`)

/** Another process sees either the whole file or none. */
const writeWhole = async (path: string, bytes: Buffer): Promise<void> => {
  const unfinished = `${path}.${randomUUID()}`
  await mkdir(dirname(path), { recursive: true })
  await writeFile(unfinished, bytes, { flush: true })
  await rename(unfinished, path)
}

/** Creates `MEDIA_DIR` if needed, so that a wrong path fails at start-up and not at the first upload. */
export const prepareMediaDirectory = async ({ settings }: Deps): Promise<void> => {
  try {
    await mkdir(settings.MEDIA_DIR, { recursive: true })
    await access(settings.MEDIA_DIR, constants.W_OK)
  } catch (error) {
    throw new OperatorError(
      `Cannot write to ${settings.MEDIA_DIR} (MEDIA_DIR): ${rootCause(error).message}`,
    )
  }
}

export const readIfThere = (path: string): Promise<Buffer | undefined> =>
  readFile(path).catch((error: unknown) => {
    if (rootCause(error).code !== "ENOENT") throw error
    return undefined
  })

export const writePictureFiles = async (
  deps: Deps,
  id: string,
  files: Record<MediaSize, Buffer>,
): Promise<void> => {
  await Promise.all(SIZES.map((size) => writeWhole(pathOf(deps, id, size), files[size])))
}

export const readPictureFile = (
  deps: Deps,
  id: string,
  size: MediaSize,
): Promise<Buffer | undefined> => readIfThere(pathOf(deps, id, size))

export const removePictureFiles = async (deps: Deps, id: string): Promise<void> => {
  await Promise.all(SIZES.map((size) => rm(pathOf(deps, id, size), { force: true })))
}
