import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"

export const roles: Feature = { commands }
