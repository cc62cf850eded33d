import { z } from "zod"
import { idSchema, optionalText, pointSchema, typedText } from "../core/index.ts"

export const MOST_PLACE_PHOTOS = 6

export const placeCategorySchema = z.enum(["historic", "nature", "food", "museum"])
export type PlaceCategory = z.infer<typeof placeCategorySchema>

/** What staff write about a place. */
export const placeContentSchema = pointSchema.extend({
  name: typedText(1, 100),
  nameEn: optionalText(100),
  category: placeCategorySchema,
  description: typedText(1, 3000),
  descriptionEn: optionalText(3000),
  openingHours: optionalText(300),
  openingHoursEn: optionalText(300),
  photoIds: z.array(idSchema).max(MOST_PLACE_PHOTOS).default([]),
})
export type PlaceContent = z.infer<typeof placeContentSchema>

export const placeSchema = pointSchema.extend({
  id: idSchema,
  name: z.string(),
  nameEn: z.string().nullable(),
  category: placeCategorySchema,
  description: z.string(),
  descriptionEn: z.string().nullable(),
  openingHours: z.string().nullable(),
  openingHoursEn: z.string().nullable(),
  photoIds: z.array(idSchema),
})
export type Place = z.infer<typeof placeSchema>

export const placeFilterSchema = z.object({
  q: z.string().max(200).optional(),
  category: placeCategorySchema.optional(),
})
export type PlaceFilter = z.infer<typeof placeFilterSchema>
