import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { endpoints } from "./endpoints.ts"

export { getDutiesAt } from "./read.ts"

export const pharmacies: Feature = { endpoints, commands }
