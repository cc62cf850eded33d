import { mkdirSync } from "node:fs"
import sharp from "sharp"

const GAP = 12
const CAPTION = 24

/** Lays `{ caption, png }` shots side by side in screenshots/NAME.png. */
export const saveContactSheet = async (name, shots) => {
  const layers = []
  let [width, height] = [GAP, 0]
  for (const { caption, png } of shots) {
    const size = await sharp(png).metadata()
    const label = `<svg width="${size.width}" height="${CAPTION}"><text y="17" font-family="sans-serif" font-size="14" fill="#fff">${caption}</text></svg>`
    layers.push({ input: Buffer.from(label), left: width, top: 0 })
    layers.push({ input: png, left: width, top: CAPTION })
    width += size.width + GAP
    height = Math.max(height, CAPTION + size.height + GAP)
  }
  mkdirSync("screenshots", { recursive: true })
  await sharp({ create: { width, height, channels: 3, background: "#55555f" } })
    .composite(layers)
    .toFile(`screenshots/${name}.png`)
}
