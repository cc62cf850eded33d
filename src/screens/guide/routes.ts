import type { Routes } from "navigation/route"

export type GuideParams = {
  Guide: undefined
  Place: { id: string }
}

export const guideRoutes: Routes<GuideParams> = {}
