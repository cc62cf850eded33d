import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { endpoints } from "./endpoints.ts"

export const roles: Feature = { commands, endpoints }
