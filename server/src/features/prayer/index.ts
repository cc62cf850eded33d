import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { endpoints } from "./endpoints.ts"

export { getPrayerDay } from "./read.ts"

export const prayer: Feature = { endpoints, commands }
