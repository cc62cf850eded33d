import type { Routes } from "navigation/route"

export type TransitParams = {
  Line: { id: string }
}

export const transitRoutes: Routes<TransitParams> = {}
