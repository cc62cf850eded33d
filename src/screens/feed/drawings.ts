import type { FeedType } from "@meydan/contracts"
import EventDrawing from "assets/images/event.svg"
import NewsDrawing from "assets/images/news.svg"
import ShopDrawing from "assets/images/shop.svg"
import type { FC } from "react"
import type { SvgProps } from "react-native-svg"

/** What stands in for a missing picture. */
export const FEED_DRAWINGS: Record<FeedType | "story", FC<SvgProps>> = {
  news: NewsDrawing,
  event: EventDrawing,
  campaign: ShopDrawing,
  story: NewsDrawing,
}
