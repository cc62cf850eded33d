const WHITE = "#FFFFFF"
const BLACK = "#000000"
const READABLE_CONTRAST = 4.5
const NEARLY_WHITE = 0xf0
const GOLDEN_ANGLE = 137.508

const hexIn = (cell: string): string | undefined =>
  /^#?[\da-f]{6}$/i.test(cell) ? `#${cell.slice(-6).toUpperCase()}` : undefined

const channelsOf = (colour: string): number[] => [...Buffer.from(colour.slice(1), "hex")]

const luminanceOf = (colour: string): number => {
  const [red = 0, green = 0, blue = 0] = channelsOf(colour).map((channel) => {
    const share = channel / 255
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

/** As WCAG defines it, from 1 to 21. */
const contrastBetween = (a: string, b: string): number => {
  const ratio = (luminanceOf(a) + 0.05) / (luminanceOf(b) + 0.05)
  return Math.max(ratio, 1 / ratio)
}

/** White is what exporters write for "no colour", and it vanishes on the map and on the screens. */
export const lineColourIn = (cell: string): string | undefined => {
  const colour = hexIn(cell)
  return colour && Math.min(...channelsOf(colour)) < NEARLY_WHITE ? colour : undefined
}

/** The file's own text colour if it can be read on `background`, or else white or black. */
export const readableOn = (background: string, cell: string): string =>
  [hexIn(cell), WHITE].find(
    (colour) => colour && contrastBetween(colour, background) >= READABLE_CONTRAST,
  ) ?? BLACK

/** Each step turns the hue by the golden angle, which keeps any run of steps far apart. */
export const paletteColour = (step: number): string => {
  const hue = 210 + step * GOLDEN_ANGLE
  const brightness = 205 - (step % 3) * 35
  const channels = [0, 120, 240].map((primary) => {
    const closeness = (1 + Math.cos(((hue - primary) * Math.PI) / 180)) / 2
    return Math.round(brightness * closeness ** 1.5)
  })
  return `#${Buffer.from(channels).toString("hex").toUpperCase()}`
}
