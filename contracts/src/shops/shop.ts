import { z } from "zod"

export const shopCategorySchema = z.enum(["cafe", "food", "shopping", "culture", "services"])
export type ShopCategory = z.infer<typeof shopCategorySchema>
