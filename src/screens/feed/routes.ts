import type { Routes } from "navigation/route"

export type FeedParams = {
  NewsItem: { id: string }
  Event: { id: string }
}

export const feedRoutes: Routes<FeedParams> = {}
