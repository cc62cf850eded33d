import type { MediaSize } from "@meydan/contracts"
import pLimit from "p-limit"
import sharp, { type Sharp } from "sharp"
import { AppError } from "../../core/errors.ts"

const MOST_MEGAPIXELS = 64
const MOST_BYTES = 1_000_000
const LONGEST_SIDE = 1600
const DRAWING_SIDE = 1200

type Grade = { side: number; quality: number }

const THUMBNAIL: Grade = { side: 480, quality: 75 }
const BEST: Grade = { side: LONGEST_SIDE, quality: 82 }
/** Tried in turn until the file is small enough. Even pure noise fits at the last. */
const COARSER: Grade[] = [
  { side: LONGEST_SIDE, quality: 60 },
  { side: 1280, quality: 55 },
  { side: 960, quality: 50 },
]

/** One large picture can take hundreds of megabytes to decode. */
const fewAtOnce = pLimit(3)

const refuse = (): never => {
  throw new AppError("not_a_picture")
}

/** Upright pixels and nothing else, so no metadata can reach what is encoded from them. */
const decode = async (bytes: Uint8Array): Promise<Sharp> => {
  const source = sharp(bytes, { failOn: "error", limitInputPixels: false })
  const { format, width, height } = await source.metadata().catch(refuse)
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new AppError("too_many_pixels", { megapixels: MOST_MEGAPIXELS })
  }
  const side = format === "svg" ? DRAWING_SIDE : Math.min(LONGEST_SIDE, Math.max(width, height))
  const { data, info } = await source
    .autoOrient()
    .resize(side, side, { fit: "inside" })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse)
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
}

const jpegOf = (pixels: Sharp, { side, quality }: Grade): Promise<Buffer> =>
  pixels
    .clone()
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer()

export const encodePicture = (bytes: Uint8Array): Promise<Record<MediaSize, Buffer>> =>
  fewAtOnce(async () => {
    const pixels = await decode(bytes)
    let full = await jpegOf(pixels, BEST)
    for (const grade of COARSER) {
      if (full.length > MOST_BYTES) full = await jpegOf(pixels, grade)
    }
    return { full, thumbnail: await jpegOf(pixels, THUMBNAIL) }
  })
