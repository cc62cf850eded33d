import { z } from "zod"
import { idSchema, optionalText, pointSchema, typedText } from "../core/index.ts"

export const shopCategorySchema = z.enum(["cafe", "food", "shopping", "culture", "services"])
export type ShopCategory = z.infer<typeof shopCategorySchema>

/** Everything but the id is null until the merchant fills in their business page. */
export const shopSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  category: shopCategorySchema.nullable(),
  address: z.string().nullable(),
  openingHours: z.string().nullable(),
  point: pointSchema.nullable(),
  pictureId: idSchema.nullable(),
})
export type Shop = z.infer<typeof shopSchema>

export const shopDraftSchema = z.object({
  name: typedText(2, 80),
  category: shopCategorySchema,
  address: typedText(5, 200),
  openingHours: optionalText(120),
  point: pointSchema,
  pictureId: idSchema.nullable().default(null),
})
export type ShopDraft = z.infer<typeof shopDraftSchema>
