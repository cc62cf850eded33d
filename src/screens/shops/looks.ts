import type { Campaign } from "@meydan/contracts"
import ShopDrawing from "assets/images/shop.svg"
import type Picture from "components/Picture/Picture"
import type { ComponentProps } from "react"

/** A campaign's own picture, or else its shop's, or else the drawing. */
export const pictureOf = ({
  pictureId,
  shop,
}: Pick<Campaign, "pictureId" | "shop">): ComponentProps<typeof Picture> => ({
  mediaId: pictureId ?? shop.pictureId,
  fallback: ShopDrawing,
})
