import { z } from "zod"
import { idSchema } from "../core/index.ts"

export const mediaQuerySchema = z.object({ size: z.enum(["thumbnail", "full"]).default("full") })
export type MediaSize = z.infer<typeof mediaQuerySchema>["size"]

export const uploadedSchema = z.object({ id: idSchema })
export type Uploaded = z.infer<typeof uploadedSchema>
